import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectCanErase, selectIsStranded, selectLeftBehind } from "../../store/selectors/index.js";
import { useBusy } from "../common/useBusy.js";
import { usePhoneLinks } from "../common/usePhoneLinks.js";
import { useWords } from "../common/useWords.js";

const FIELD_FAULTS = ["no_username", "no_password"];

export const useSignIn = () => {
  const { signIn: words } = useWords();
  const { reason, lastDriver, shiftChange, waitingFor } = useSelector((state) => state.session);
  const hasRadio = useSelector((state) => state.device.hasRadio);
  // A session that the server ended is explained under its driver's username, and no other.
  const [username, setUsername] = useState(reason ? lastDriver.username : "");
  const [password, setPassword] = useState("");
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [fault, setFault] = useState(null);
  const [isBusy, run] = useBusy();

  const submit = async () => {
    if (!hasRadio) return;
    if (!username.trim()) return setFault("no_username");
    if (!password) return setFault("no_password");
    setFault(null);
    setFault(await driverApp.signIn(username, password));
  };

  const statusOf = () => {
    if (shiftChange) return {};
    if (!hasRadio) return { isError: true, icon: "cloud-off", text: words.offline };
    if (waitingFor) return { icon: "hourglass-top", text: words.waitingFor[waitingFor] };
    if (fault && !FIELD_FAULTS.includes(fault)) return { isError: true, text: words.faults[fault] };
    if (!reason || username !== lastDriver.username) return {};
    return { isError: true, title: words.whose(lastDriver), text: words.faults[reason] };
  };

  return {
    state: {
      username,
      password,
      isPasswordShown,
      hasRadio,
      isBusy,
      shiftChange,
      unsent: useSelector(selectLeftBehind),
      strandedFor: useSelector(selectIsStranded) && lastDriver,
      usernameError: fault === "no_username" && words.faults[fault],
      passwordError: fault === "no_password" && !password && words.faults[fault],
      status: statusOf(),
    },
    actions: {
      links: usePhoneLinks(),
      setUsername: (text) => {
        setUsername(text);
        setFault(null);
      },
      setPassword,
      togglePassword: () => setIsPasswordShown(!isPasswordShown),
      submit: () => run(submit),
      erase: useSelector(selectCanErase) ? driverApp.confirmShiftChange : null,
      abandonShiftChange: () => {
        // The phone goes back to the last driver.
        setPassword("");
        setIsPasswordShown(false);
        driverApp.abandonShiftChange();
      },
    },
  };
};
