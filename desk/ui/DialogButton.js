import { useState } from "react";

/**
 * A button that opens `dialog`, handing it the other props. While `hidden`, an open dialog stays,
 * so that a change from elsewhere does not take typed text away.
 */
const DialogButton = ({ dialog: Dialog, look, hidden, children, ...props }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button className={look} hidden={hidden} onClick={() => setOpen(true)}>
        {children}
      </button>
      {isOpen && <Dialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

export default DialogButton;
