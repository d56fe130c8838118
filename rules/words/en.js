const status = {
  offered: "Offered",
  accepted: "Accepted",
  en_route: "En route",
  on_scene: "On scene",
  loaded: "Loaded",
  in_transit: "In transit",
  delivered: "Delivered",
  completed: "Completed",
  cancelled: "Cancelled",
};

const trackingLost = {
  servicesOff: "Location was switched off on the driver's phone, so the truck is not tracked.",
  stopped: "Tracking stopped on the driver's phone, as after a restart, until they open the app.",
  permission:
    "Background location was turned off on the driver's phone, so the truck may not be tracked.",
};

export default {
  locale: "en",
  languageName: "English",
  status,
  truckType: { flatbed: "Flatbed", wheel_lift: "Wheel-lift", heavy: "Heavy" },
  stop: { pickup: "Pickup", dropoff: "Drop-off" },
  approximately: (time) => `${time} approx.`,
  systemComments: {
    tracking_lost: ({ cause }) =>
      Object.hasOwn(trackingLost, cause) ? trackingLost[cause] : trackingLost.permission,
    off_duty: () => "The driver is off duty, so the truck is not tracked.",
    tracking_restored: () => "The truck is tracked again.",
    late_steps: ({ toStatus, after }) =>
      `Before hearing of the ${after === "handover" ? "hand-over" : "cancellation"}, the driver reported: ${status[toStatus]}`,
  },
};
