import { useSelector } from "react-redux";
import { openApp } from "../../services/phone/lifecycle.js";

export const useStarting = () => ({
  state: { phase: useSelector((state) => state.session.phase) },
  actions: { open: openApp },
});
