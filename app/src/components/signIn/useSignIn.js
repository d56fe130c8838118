import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectUnsent } from "../../store/selectors/index.js";
import { WORDS } from "../../words.js";
import { useBusy } from "../common/useBusy.js";

export const useSignIn = () => {
  const { reason, handover } = useSelector((state) => state.session);
  const hasRadio = useSelector((state) => state.device.hasRadio);
  const unsent = useSelector(selectUnsent);
  const [username, setUsername] = useState("");
  const [password, setPassword] = useState("");
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [fault, setFault] = useState(reason);
  const [isBusy, run] = useBusy();

  const submit = async () => {
    if (!hasRadio) return;
    if (!username.trim()) return setFault("no_username");
    if (!password) return setFault("no_password");
    setFault(null);
    setFault(await driverApp.signIn(username, password));
  };

  const errorIf = (applies) => (applies ? WORDS.signIn.faults[fault] : null);
  const isOfField = ["no_username", "no_password"].includes(fault);

  return {
    state: {
      username,
      password,
      isPasswordShown,
      hasRadio,
      isBusy,
      handover,
      usernameError: errorIf(fault === "no_username" && !username.trim()),
      passwordError: errorIf(fault === "no_password" && !password),
      error: errorIf(!isOfField),
      keptNote: unsent.total > 0 ? WORDS.signIn.kept(unsent) : null,
    },
    actions: {
      setUsername,
      setPassword,
      togglePassword: () => setIsPasswordShown(!isPasswordShown),
      submit: () => run(submit),
      confirmHandover: () => run(async () => setFault(await driverApp.confirmHandover())),
      abandonHandover: driverApp.abandonHandover,
    },
  };
};
