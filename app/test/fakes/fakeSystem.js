import { createFakeProcess } from "./fakeProcess.js";
import { createFakeRuns } from "./fakeRuns.js";

const COLD_RUNTIME_LINGERS_MS = 2000;

/**
 * The operating system's hold on the app: whether it has a process and screens, whether its timers
 * run, and whether the processor sleeps. `onKill` is for what goes with the process.
 */
export const createFakeSystem = ({ timeline, isAndroid, clock, location, battery, onKill }) => {
  let awaitsLeft = Infinity;
  let teardown = null;

  const isInFront = () => system.hasScreens && !system.isLocked;

  const change = (facts) => {
    const { process, hasScreens, isLocked, isSleeping } = Object.assign(system, facts);
    const isAtWork = isInFront() || runs.isPending() || (!isAndroid && location.isRunning);
    process?.timers.setRunning(isAtWork && !isSleeping);
    clock.setAwake(!isSleeping && (isAtWork || !isLocked || battery.isCharging));
    timeline.cancel(teardown);
    const isSpent = isAndroid && process && !hasScreens && !runs.isPending();
    teardown = isSpent ? timeline.after(COLD_RUNTIME_LINGERS_MS, kill) : null;
  };

  const runs = createFakeRuns({
    timeline,
    isCounted: () => isAndroid && !isInFront() && !battery.isCharging,
    onChange: change,
  });

  const kill = () => {
    system.process?.kill();
    onKill();
    Object.assign(system, { process: null, hasScreens: false });
    awaitsLeft = Infinity;
    runs.endAll();
  };

  const system = {
    process: null,
    hasScreens: false,
    isLocked: false,
    isSleeping: false,
    isInFront,
    change,
    runs,
    kill,
    killAfter: (awaits) => void (awaitsLeft = awaits),
    startProcess: ({ link, nativeMs }) => {
      kill();
      const atEachAwait = () => (awaitsLeft -= 1) < 0 && kill();
      system.process = createFakeProcess({ timeline, link, nativeMs, atEachAwait });
      return system.process;
    },
  };
  return system;
};
