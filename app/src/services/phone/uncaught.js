import { Component } from "react";
import { withTimeout } from "../concurrency.js";

const CRASH_WAITS_MS = 1000;

/** Hands `log` each error that nothing caught. A fatal one still ends the app, once it is logged. */
export const catchUncaught = (log) => {
  const { ErrorUtils, HermesInternal } = global;
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await withTimeout(log(error), CRASH_WAITS_MS);
    crash(error, isFatal);
  });
  // A release build drops these in silence. A development build has its own tracker, to show them.
  if (__DEV__) return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => log(error),
  });
};

/** React Native does not pass an error in rendering to the global handler, so this does. */
export class RenderErrors extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch(error) {
    global.ErrorUtils.reportFatalError(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
