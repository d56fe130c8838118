const worker = async () =>
  window.Notification?.permission === "granted"
    ? navigator.serviceWorker.getRegistration("/app/")
    : null;

export const alerts = {
  readAccess: async () => {
    // Safari on an iPhone has notifications only once the app is on the home screen.
    const permission = window.Notification?.permission ?? "denied";
    return permission === "default" ? "undetermined" : permission;
  },
  requestAccess: async () => window.Notification?.requestPermission(),
  show: async ({ id, title, body, afterSeconds, kind }) => {
    // A browser cannot hold one for later.
    if (afterSeconds > 0) return;
    // Without `renotify`, one that replaces another makes no sound.
    const options = {
      body,
      tag: id,
      icon: "icon-192.png",
      renotify: true,
      requireInteraction: kind === "offer",
    };
    await (await worker())?.showNotification(title, options);
  },
  dismiss: async (id) => {
    const shown = await (await worker())?.getNotifications({ tag: id });
    shown?.forEach((notification) => notification.close());
  },
};
