export default {
  map: "map",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  credit: "© OpenStreetMap contributors",
  truckState: { free: "Free", busy: "On a job", silent: "No signal" },
  freeTrucks: (count) => `${count} free`,
  cluster: ({ count, free }) => `${count} trucks, ${free} free`,
};
