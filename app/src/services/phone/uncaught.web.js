export const catchUncaught = (log) => {
  window.addEventListener("error", ({ error, message }) => log(error ?? message));
  window.addEventListener("unhandledrejection", ({ reason }) => log(reason));
};

// In a browser, React reports an error in rendering as it does any other.
export { Fragment as RenderErrors } from "react";
