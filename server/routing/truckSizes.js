/** Metres and tonnes of a typical loaded truck of each type. */
const SIZES = {
  wheel_lift: { height: 2.6, width: 2.4, length: 7, weight: 7, axle_load: 4 },
  flatbed: { height: 3.6, width: 2.5, length: 9, weight: 12, axle_load: 7 },
  heavy: { height: 4, width: 2.55, length: 12, weight: 26, axle_load: 9 },
};

/** The engine's name for the limit on each measure. */
const MEASURES = {
  max_height: "height",
  max_width: "width",
  max_length: "length",
  max_weight: "weight",
  max_axle_load: "axle_load",
};

export const SMALL_CAR = { height: 1.5, width: 1.6, length: 3.5, weight: 1, axle_load: 0.5 };

export const sizeOf = (truckType) => SIZES[truckType] ?? SIZES.flatbed;

/** `limits` are a road's `access_restrictions`, as the engine lists them. */
export const fits = (size, limits) =>
  limits.every(({ type, value }) => !(size[MEASURES[type]] > value));
