import { device, isIos } from "../device.js";

const SERVICE = { identifier: "expo-notifications://foreign_notifications?id=481756" };
const FALLBACK_CHANNEL = "expo_notifications_fallback_notification_channel";

const getPermissionsAsync = async () => {
  const answer = device.permission.notifications;
  const granted = answer === true;
  // Before it has asked, Android says "denied".
  const refusal = isIos && answer === null ? "undetermined" : "denied";
  return {
    granted,
    status: granted ? "granted" : refusal,
    canAskAgain: answer !== false,
    ...(isIos && { ios: { allowsSound: granted && !device.isSoundOff } }),
  };
};

const onAndroid = (call) => async (id, options) => {
  if (isIos) throw new Error("Notification channels are only supported on Android");
  return call(id, options);
};

export const notifications = {
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  getPermissionsAsync,
  requestPermissionsAsync: () => {
    if (isIos || device.channels.size > 0) {
      device.asked.push("notifications");
      device.permission.notifications ??= device.allowsNotifications;
    }
    return getPermissionsAsync();
  },

  getNotificationChannelAsync: onAndroid((id) => device.channels.get(id) ?? null),
  // Once a channel exists, only its name can be changed.
  setNotificationChannelAsync: onAndroid((id, options) =>
    device.channels.set(id, { ...(device.channels.get(id) ?? options), name: options.name }),
  ),

  scheduleNotificationAsync: async ({ trigger, ...request }) => {
    if (!device.permission.notifications) return;
    if (trigger?.seconds) {
      const dueAt = Date.now() + trigger.seconds * 1000;
      return void device.scheduled.set(request.identifier, { ...request, trigger, dueAt });
    }
    const channelId = device.channels.has(trigger?.channelId)
      ? trigger.channelId
      : FALLBACK_CHANNEL;
    device.notifications.set(request.identifier, { ...request, ...(!isIos && { channelId }) });
  },
  getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void device.scheduled.delete(id),
  getPresentedNotificationsAsync: async () => {
    const isShown = device.hasService && !device.isServiceHidden && device.permission.notifications;
    const requests = [...device.notifications.values(), ...(isShown ? [SERVICE] : [])];
    return requests.map((request) => ({ request }));
  },
  dismissNotificationAsync: async (id) => device.notifications.delete(id),
};
