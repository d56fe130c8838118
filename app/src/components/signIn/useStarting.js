import { useSelector } from "react-redux";
import { openApp } from "../../services/phone/lifecycle.js";
import { WORDS } from "../../words.js";

export const useStarting = () => ({
  state: { halt: WORDS.halted[useSelector((state) => state.session.phase)] },
  actions: { open: openApp },
});
