import { useEffect, useMemo, useState } from "react";
import { Provider } from "react-redux";
import Desk from "./Desk.js";
import SignIn from "./SignIn.js";
import { takeKeyFromAddress } from "./hashRoute.js";
import { createDeskStore } from "./store/index.js";
import { followServer } from "./store/live.js";

const STORED_KEY = "towing.dispatchKey";

// Each key gets a store of its own, so nothing of one company outlives its sign-in.
const SignedIn = ({ dispatchKey, setSession }) => {
  const store = useMemo(() => {
    const onRefused = () =>
      setSession((session) => (session.key === dispatchKey ? { refused: true } : session));
    return createDeskStore({ dispatchKey, onRefused });
  }, [dispatchKey, setSession]);
  useEffect(() => followServer(store, dispatchKey), [store, dispatchKey]);

  return (
    <Provider store={store}>
      <Desk onSignOut={() => setSession({})} />
    </Provider>
  );
};

const Session = () => {
  const [{ key, refused }, setSession] = useState(() => ({
    key: takeKeyFromAddress() ?? sessionStorage.getItem(STORED_KEY),
  }));

  useEffect(() => {
    if (key) sessionStorage.setItem(STORED_KEY, key);
    else sessionStorage.removeItem(STORED_KEY);
  }, [key]);

  useEffect(() => {
    const onHashChange = () => {
      const given = takeKeyFromAddress();
      if (given) setSession({ key: given });
    };
    window.addEventListener("hashchange", onHashChange);
    return () => window.removeEventListener("hashchange", onHashChange);
  }, []);

  if (!key) return <SignIn refused={refused} onSignIn={(typed) => setSession({ key: typed })} />;
  return <SignedIn key={key} dispatchKey={key} setSession={setSession} />;
};

export default Session;
