import * as Notifications from "expo-notifications";
import { WORDS } from "../../words.js";

const CHANNEL = "dispatch";

export const alerts = {
  requestAccess: async () => {
    // Android shows no prompt until a channel exists, and takes the sound from the channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: WORDS.alerts.channel,
      importance: Notifications.AndroidImportance.MAX,
    });
    await Notifications.requestPermissionsAsync();
  },
  show: ({ id, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    }),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
};
