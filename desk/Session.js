import { useEffect, useMemo, useState } from "react";
import { Provider } from "react-redux";
import Desk from "./Desk.js";
import SignIn from "./SignIn.js";
import { takeFromAddress } from "./hashRoute.js";
import { forgetDrafts } from "./store/drafts.js";
import { createDeskStore } from "./store/index.js";
import DialogHost from "./ui/DialogHost.js";

const STORED_KEY = "towing.dispatchKey";

// Each key gets a store of its own, so nothing of one company outlives its sign-in.
const SignedIn = ({ dispatchKey, setSession }) => {
  const { store, follow } = useMemo(() => {
    const onRefused = () =>
      setSession((session) => (session.key === dispatchKey ? { refused: true } : session));
    return createDeskStore({ dispatchKey, onRefused });
  }, [dispatchKey, setSession]);
  useEffect(follow, [follow]);
  const signOut = () => {
    forgetDrafts();
    setSession({});
  };

  return (
    <Provider store={store}>
      <DialogHost>
        <Desk onSignOut={signOut} />
      </DialogHost>
    </Provider>
  );
};

const Session = () => {
  const [{ key, refused }, setSession] = useState(() => ({
    key: takeFromAddress("key") ?? sessionStorage.getItem(STORED_KEY),
  }));

  useEffect(() => {
    if (key) sessionStorage.setItem(STORED_KEY, key);
    else sessionStorage.removeItem(STORED_KEY);
  }, [key]);

  useEffect(() => {
    const onHashChange = () => {
      const given = takeFromAddress("key");
      if (given) setSession({ key: given });
    };
    window.addEventListener("hashchange", onHashChange);
    return () => window.removeEventListener("hashchange", onHashChange);
  }, []);

  if (!key) return <SignIn refused={refused} onSignIn={(typed) => setSession({ key: typed })} />;
  return <SignedIn key={key} dispatchKey={key} setSession={setSession} />;
};

export default Session;
