export const TRUCK_TYPES = ["flatbed", "wheel_lift", "heavy"];
