const status = {
  offered: "Ofrecido",
  accepted: "Aceptado",
  en_route: "En camino",
  on_scene: "En el lugar",
  loaded: "Cargado",
  in_transit: "En traslado",
  delivered: "Entregado",
  completed: "Terminado",
  cancelled: "Cancelado",
};

const trackingLost = {
  servicesOff:
    "Se apagó la ubicación en el teléfono del operador, así que la grúa no se está rastreando.",
  stopped:
    "El rastreo se detuvo en el teléfono del operador, como tras un reinicio, hasta que abra la app.",
  permission:
    "Se quitó la ubicación en segundo plano en el teléfono del operador; puede que la grúa no se esté rastreando.",
};

export default {
  locale: "es-MX",
  languageName: "Español",
  status,
  truckType: { flatbed: "Plataforma", wheel_lift: "De arrastre", heavy: "Pesada" },
  stop: { pickup: "Origen", dropoff: "Destino" },
  approximately: (time) => `${time} aprox.`,
  systemComments: {
    tracking_lost: ({ cause }) =>
      Object.hasOwn(trackingLost, cause) ? trackingLost[cause] : trackingLost.permission,
    off_duty: () => "El operador terminó su turno, así que la grúa no se está rastreando.",
    tracking_restored: () => "La grúa se está rastreando de nuevo.",
    late_steps: ({ toStatus, after }) =>
      `Antes de enterarse de la ${after === "handover" ? "reasignación" : "cancelación"}, el operador reportó: ${status[toStatus]}`,
  },
};
