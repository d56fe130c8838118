import {
  AndroidAudioUsage,
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { wordsFor } from "../../words/index.js";
import { isIos } from "./host";

const KINDS = {
  offer: { channelId: "offers", sound: "offer.wav" },
  reminder: { channelId: "reminders", sound: "reminder.wav" },
  message: { channelId: "messages", sound: true },
};
const URGENT = { importance: AndroidImportance.MAX, enableVibrate: true };

// An alarm is heard on a phone that is set to silent.
const makeAlarmChannel = ({ channelId, sound }, name, vibrationPattern) =>
  setNotificationChannelAsync(channelId, {
    ...URGENT,
    name,
    sound,
    vibrationPattern,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });

const makeChannels = async (language) => {
  if (isIos) return;
  const { offersChannel, remindersChannel, dispatchChannel } = wordsFor(language).phone;
  await makeAlarmChannel(KINDS.offer, offersChannel, [0, 600, 800, 600, 800, 600]);
  await makeAlarmChannel(KINDS.reminder, remindersChannel, [0, 600]);
  await setNotificationChannelAsync(KINDS.message.channelId, { ...URGENT, name: dispatchChannel });
};

/** A driver can allow the app's notifications and still switch off, or silence, those of offers. */
const areOffersSilenced = async ({ ios }) => {
  if (isIos) return ios.allowsSound === false;
  const channel = await getNotificationChannelAsync(KINDS.offer.channelId);
  return channel?.importance < AndroidImportance.DEFAULT;
};

export const alerts = {
  readAccess: async () => {
    const permission = await getPermissionsAsync();
    // Android's status is "denied" even before it has asked.
    if (!permission.granted) return permission.canAskAgain ? "undetermined" : "denied";
    return (await areOffersSilenced(permission)) ? "denied" : "granted";
  },

  requestAccess: async (language) => {
    // Android shows no prompt until a channel exists.
    await makeChannels(language);
    await requestPermissionsAsync();
  },

  /** With `afterSeconds` the system holds it, and shows it even if none of the app is running. */
  show: async ({ id, title, body, afterSeconds, kind = "message" }, language) => {
    // After an update, the first alert may come before the app has been opened.
    await makeChannels(language);
    const { channelId, sound } = KINDS[kind];
    const later = { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: afterSeconds };
    await cancelScheduledNotificationAsync(id);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound, interruptionLevel: "timeSensitive" },
      trigger: { channelId, ...(afterSeconds > 0 && later) },
    });
  },

  dismiss: async (id) => {
    await cancelScheduledNotificationAsync(id);
    await dismissNotificationAsync(id);
  },
};
