const worker = async () =>
  window.Notification?.permission === "granted"
    ? navigator.serviceWorker.getRegistration("/app/")
    : null;

export const alerts = {
  requestAccess: async () => window.Notification?.requestPermission(),
  show: async ({ id, title, body }) => (await worker())?.showNotification(title, { body, tag: id }),
  dismiss: async (id) => {
    const shown = await (await worker())?.getNotifications({ tag: id });
    shown?.forEach((notification) => notification.close());
  },
};
