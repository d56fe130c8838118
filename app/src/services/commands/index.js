import { NO_ANSWER } from "../api/outcomes.js";
import { retryComments } from "../sync/commentQueue.js";
import { dismissNotice, markRead, saveDraft, sendComment } from "./comments.js";
import { noteUpdatesStarted, recordFixes } from "./fixes.js";
import { accept, decline } from "./offers.js";
import { dismissLostJob, loadHistory, loadThread } from "./pastJobs.js";
import { attach, detach, loadTrucks, noteLocationAsked, setDuty } from "./shift.js";
import { advance } from "./steps.js";
import { downloadWaybill, openWaybill } from "./waybills.js";

/** Resolves to the street map's JSON at `path`, fetched when the link is free, or to null. */
const fetchMapData = ({ scheduler, wantedMapData }, path) => {
  const answer = wantedMapData.ask(path);
  scheduler.startDue();
  return answer;
};

/**
 * What a tap does. A command's first argument is the session's services. With nobody signed in it
 * does nothing, and resolves to the value beside it.
 */
export const createCommands = ({ latestServices, isSignedIn }) => {
  const commandIf =
    (canRun) =>
    (run, whenSignedOut) =>
    async (...args) =>
      canRun() ? run(latestServices(), ...args) : whenSignedOut;
  const command = commandIf(isSignedIn);
  // What the driver confirms just as the session ends under them is still stored.
  const confirmation = commandIf(latestServices);

  return {
    loadTrucks: command(loadTrucks, NO_ANSWER),
    attach: command(attach, NO_ANSWER),
    detach: command(detach, NO_ANSWER),
    setDuty: command(setDuty),
    noteLocationAsked: command(noteLocationAsked),
    recordFixes: command(recordFixes),
    noteUpdatesStarted: command(noteUpdatesStarted),
    accept: command(accept, NO_ANSWER),
    decline: command(decline, NO_ANSWER),
    advance: confirmation(advance, false),
    sendComment: confirmation(sendComment),
    retryComments: command(retryComments),
    markRead: command(markRead),
    saveDraft: command(saveDraft),
    loadThread: command(loadThread, NO_ANSWER),
    downloadWaybill: command(downloadWaybill, false),
    openWaybill: command(openWaybill, null),
    loadHistory: command(loadHistory, NO_ANSWER),
    fetchMapData: command(fetchMapData, null),
    dismissNotice: command(dismissNotice),
    dismissLostJob: command(dismissLostJob),
  };
};
