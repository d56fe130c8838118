export default {
  map: "mapa",
  zoomIn: "Acercar",
  zoomOut: "Alejar",
  credit: "© Colaboradores de OpenStreetMap",
  truckState: { free: "Libre", busy: "Ocupada", silent: "Sin señal" },
  freeTrucks: (count) => (count === 1 ? "1 libre" : `${count} libres`),
  cluster: ({ count, free }) => `${count} grúas, ${free === 1 ? "1 libre" : `${free} libres`}`,
};
