import { LIMITS } from "@tow/rules";
import {
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
} from "expo-notifications";
import { wordsFor } from "../../words/index.js";
import { serialQueue } from "../concurrency.js";
import { isIos } from "./host";

const ID = "tracking-stopped";
// As soon as the desk shows the driver as having no signal.
const AFTER_SECONDS = LIMITS.silentAfterMs / 1000;
const POSTPONE_EVERY_MS = 60_000;

const enqueue = serialQueue();
let scheduledAt = 0;

// Tracking matters more than its reminder, which iOS refuses when notifications are not allowed.
const onIos = (work) => async (language) => isIos && enqueue(() => work(language)).catch(() => {});

const schedule = ({ title, body }) => {
  scheduledAt = Date.now();
  return scheduleNotificationAsync({
    identifier: ID,
    content: { title, body, sound: true, interruptionLevel: "timeSensitive" },
    trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: AFTER_SECONDS },
  });
};

/**
 * After a restart or a force-quit an iPhone may run none of the app, which then cannot say that
 * tracking has stopped. So the system holds that notification, and each fix puts it off. Android
 * does run the app, and gives a parked phone no fixes, so it has no reminder.
 */
export const stopReminder = {
  set: onIos(async (language) => {
    const { reopenTitle, reopenBody } = wordsFor(language).alerts;
    await dismissNotificationAsync(ID);
    await schedule({ title: reopenTitle, body: reopenBody });
  }),
  postpone: onIos(async () => {
    if (Math.abs(Date.now() - scheduledAt) < POSTPONE_EVERY_MS) return;
    const waiting = (await getAllScheduledNotificationsAsync()).find((it) => it.identifier === ID);
    if (waiting) await schedule(waiting.content);
  }),
  cancel: onIos(() => cancelScheduledNotificationAsync(ID)),
};
