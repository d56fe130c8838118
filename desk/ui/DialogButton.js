import { useContext } from "react";
import { OpenDialog } from "./DialogHost.js";

/** A button that opens `dialog`, handing it the other props as they are at the click. */
const DialogButton = ({ dialog: Dialog, look, children, ...props }) => {
  const open = useContext(OpenDialog);
  return (
    <button className={look} onClick={() => open({ Dialog, props })}>
      {children}
    </button>
  );
};

export default DialogButton;
