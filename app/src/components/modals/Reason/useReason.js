import { charactersLeft } from "@tow/rules";
import { useState } from "react";
import { useBusy } from "../../common/useBusy.js";

/**
 * The state of a `ReasonDialog`. `send(reason)` resolves to an error to show, or to nothing.
 * `toMessage` gives the text that counts toward the limit. Closing keeps what was typed.
 */
export const useReason = (send, toMessage = (reason) => reason) => {
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState("");
  const [error, setError] = useState(null);
  const [isBusy, run] = useBusy();
  const left = charactersLeft(toMessage(reason));

  const submit = async () => {
    const fault = await send(reason.trim());
    setError(fault);
    if (fault) return;
    setIsOpen(false);
    setReason("");
  };

  return {
    isOpen,
    reason,
    left,
    error,
    isBusy,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    type: (text) => {
      setReason(text);
      setError(null);
    },
    submit: () => run(submit),
  };
};
