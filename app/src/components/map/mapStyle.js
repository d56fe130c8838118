const fill = (featureType, color) => ({
  featureType,
  elementType: "geometry",
  stylers: [{ color }],
});
const hide = (featureType) => ({ featureType, stylers: [{ visibility: "off" }] });

/** Google's map drained of colour, so that the route and the stops are all that stand out. */
export const mapStyleOf = (colors) => [
  fill("all", colors.mapLand),
  fill("road", colors.mapRoad),
  fill("water", colors.mapWater),
  hide("poi"),
  hide("transit"),
  { elementType: "labels.text.fill", stylers: [{ color: colors.muted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
];
