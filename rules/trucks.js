export const TRUCK_TYPE_NAMES = { flatbed: "Flatbed", wheel_lift: "Wheel-lift", heavy: "Heavy" };

export const TRUCK_TYPES = Object.keys(TRUCK_TYPE_NAMES);
