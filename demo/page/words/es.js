export default {
  title: "Demostración de grúas",
  next: "Ahora",
  controls: "Controles de la demostración",
  noSignal: "Sin señal",
  send: "Enviar un servicio de prueba",
  drivers: "Operadores",
  password: "Contraseña",
  reference: "Guía de la API",
  phone: "Teléfono del operador",
  desk: "Cabina",
  cannotSend: "El operador del teléfono debe estar en servicio y libre",
  notSent: "No se envió el servicio. Inténtalo de nuevo.",
  outage: "El servidor de la demostración no responde. Inícialo otra vez y recarga esta página.",
  guide: {
    starting: "Iniciando la demostración…",
    signIn: (username, password) =>
      `Inicia sesión en el teléfono como *${username}*, con la contraseña *${password}*.`,
    allowLocation: "Toca *Permitir ubicación*. La posición es simulada; la tuya nunca se lee.",
    takeTruck: "Toca una grúa libre para tomarla.",
    goOnDuty: "Activa *En servicio* para que cabina pueda enviarte servicios.",
    sendJob: (place) =>
      `Presiona *Enviar un servicio de prueba*. O presiona *Nuevo servicio* en cabina y busca *${place}* para ver qué grúa llega primero.`,
    openOffer: (reference) => `Te ofrecen el servicio *${reference}*. Tócalo en el teléfono.`,
    accept: "Toca *Aceptar* antes de que se acabe el tiempo.",
    openJob: (reference) => `Abre el servicio *${reference}* en el teléfono para seguir.`,
    driving: (next) =>
      `La grúa va avanzando: mira cómo baja el tiempo. Cuando se detenga, toca *Avanzar a ${next}*.`,
    steps: {
      accepted: (next) => `Toca *Avanzar a ${next}* y luego *Confirmar*, y la grúa arranca.`,
      en_route: (next) => `La grúa llegó al origen. Toca *Avanzar a ${next}*.`,
      on_scene: (next) =>
        `Ahora prueba sin cobertura: activa *Sin señal* y toca *Avanzar a ${next}*.`,
      loaded: (next) => `El auto ya está en la grúa. Toca *Avanzar a ${next}*.`,
      in_transit: (next) => `La grúa llegó al destino. Toca *Avanzar a ${next}*.`,
      delivered: (next) => `Falta un paso: toca *Avanzar a ${next}*.`,
    },
    done: (reference) =>
      `El servicio *${reference}* terminó y cabina tiene su historial. Para otro, presiona *Enviar un servicio de prueba*.`,
    offlineIdle: "El teléfono no tiene señal. Desactiva *Sin señal* para seguir.",
    offlineOnJob: "El teléfono no tiene señal. Avanza de todos modos: no se pierde nada.",
    offlineAhead: (status) =>
      `El teléfono ya avanzó y cabina todavía dice ${status}. Desactiva *Sin señal* y mira cómo se pone al día.`,
  },
  breakdowns: [
    ["Nissan Versa gris, KLM-204", "No arranca. El dueño espera junto al auto."],
    ["Toyota Corolla rojo, JRT-881", "Sin batería. Solo necesita paso de corriente.", "roadside"],
    ["Ford Transit blanca, BXD-517", "Se calentó. La camioneta va vacía."],
    ["Honda Civic azul, PWA-936", "Golpe de frente, con la dirección trabada."],
  ],
};
