import {
  AndroidImportance,
  dismissNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { WORDS } from "../../words.js";

const CHANNEL = "dispatch";

export const alerts = {
  requestAccess: async () => {
    // Android shows no prompt until a channel exists, and takes the sound from the channel.
    await setNotificationChannelAsync(CHANNEL, {
      name: WORDS.alerts.channel,
      importance: AndroidImportance.MAX,
    });
    await requestPermissionsAsync();
  },
  show: ({ id, title, body }) =>
    scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    }),
  dismiss: (id) => dismissNotificationAsync(id),
};
