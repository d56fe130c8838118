import { useContext } from "react";
import { useAccess } from "../store/access.js";
import { OpenDialog } from "./DialogHost.js";

/**
 * A button that opens `dialog`, handing it the other props as they are at the click. It is there
 * only for a key with the access that it `needs`.
 */
const DialogButton = ({ dialog: Dialog, needs = "dispatch", look, children, ...props }) => {
  const open = useContext(OpenDialog);
  if (!useAccess(needs)) return null;
  return (
    <button className={look} onClick={() => open({ Dialog, props })}>
      {children}
    </button>
  );
};

export default DialogButton;
