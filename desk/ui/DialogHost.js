import { createContext, useState } from "react";

export const OpenDialog = createContext(null);

/** Holds the open dialog above the views, so that no change under it takes typed text away. */
const DialogHost = ({ children }) => {
  const [opened, setOpened] = useState(null);
  return (
    <OpenDialog value={setOpened}>
      {children}
      {opened && <opened.Dialog {...opened.props} onClose={() => setOpened(null)} />}
    </OpenDialog>
  );
};

export default DialogHost;
