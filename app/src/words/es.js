import { SHARED_WORDS } from "@tow/rules";
import { grammarOf } from "./grammar.js";

const { distance, estimate, locale, status, stop } = SHARED_WORDS.es;
const { count, listed, range } = grammarOf({ locale, estimate, to: "a", and: "y" });

const unsentWork = ({ steps, comments, detach, points }) =>
  listed(
    steps > 0 && count(steps, "cambio de estado", "cambios de estado"),
    comments > 0 && count(comments, "mensaje"),
    detach && "el aviso de que se dejó la grúa",
    points > 0 && count(points, "punto de ubicación", "puntos de ubicación"),
  );

const DETAILS = {
  pickup: "el origen",
  dropoff: "el destino",
  vehicle: "el vehículo",
  notes: "las notas",
  reference: "el folio",
  contact: "el contacto",
  client: "la cuenta",
  dueAt: "la hora prometida",
};
const CAUSES = {
  not_found: "el servicio ya no es tuyo",
  wrong_step: "el servicio va en otro paso",
  job_cancelled: "el servicio se canceló",
  job_ended: "el servicio ya había terminado",
  too_many_comments: "el servicio tiene demasiados mensajes, así que llama a cabina",
};
const because = (cause) => CAUSES[cause] ?? "el servidor lo rechazó";

/** What dispatch did to a detail, after "Cabina". */
const change = ({ code, reference, detail, value, movedM, isPinOnly, isAdded }) => {
  const what = `${DETAILS[detail]} del servicio ${reference}`;
  if (isAdded)
    return `convirtió el servicio ${reference} en traslado${value ? ` a: ${value}` : "."}`;
  if (!value) return `${code === "changed" ? "quitó" : "cambió"} ${what}.`;
  if (isPinOnly) return `movió ${distance(movedM)} ${what}. La dirección es la misma.`;
  return `cambió ${what}: ${value}${movedM ? ` (el punto se movió ${distance(movedM)})` : ""}`;
};

const NO_ANSWER = "El servidor no respondió. Intenta de nuevo.";
const NOT_SAVED = "No se guardó: el teléfono no tiene espacio. Libera espacio e intenta de nuevo.";

const reminder = ({ kind, stop: at }) =>
  ({
    set_off: "¿Ya vas en camino?",
    arrived: `¿Llegaste al ${stop[at]?.toLowerCase()}?`,
    left: `¿Saliste del ${stop[at]?.toLowerCase()}?`,
  })[kind];

export default {
  back: "Regresar",
  retry: "Reintentar",
  dismiss: "Cerrar aviso",
  loading: "Cargando",
  notNow: "Ahora no",
  ok: "Entendido",
  noAnswer: NO_ANSWER,
  refused: "El servidor lo rechazó. Avisa a cabina si vuelve a pasar.",
  notSaved: NOT_SAVED,
  cannotOpen: "Ninguna app de este teléfono pudo abrirlo.",
  unit: ({ unitNumber }) => `Unidad ${unitNumber}`,
  vehicle: "Vehículo",
  notes: "Notas",
  receivedBy: "Recibió",
  roadside: "Auxilio vial, sin traslado",
  jobNamed: ({ reference }) => `Servicio ${reference}`,
  call: (number) => `Llamar al ${number}`,
  callDispatch: "Llamar a cabina",
  privacyPolicy: "Aviso de privacidad",
  charactersLeft: (left) =>
    left < 0 ? `${count(-left, "carácter", "caracteres")} de más` : `Espacio para ${left} más`,

  phone: {
    appName: "Operador de Grúa",
    locationPermission:
      "Mientras estás en servicio, tu ubicación se usa para calcular rutas y tiempos de llegada, incluso con la app cerrada, y cabina puede verla.",
    trackingTitle: "En servicio",
    trackingBody: "Tu ubicación se registra para cabina.",
    offersChannel: "Ofertas de servicio",
    dispatchChannel: "Mensajes de cabina",
    remindersChannel: "Recordatorios de pasos",
  },

  alerts: {
    offer: ({ reference }) => `Nueva oferta ${reference}`,
    dispatch: "Cabina",
    comment: ({ reference }) => `Cabina, sobre el servicio ${reference}`,
    reminder: (asked, { reference }) => [
      reminder(asked),
      `Abre el servicio ${reference} y confirma «${status[asked.toStatus]}».`,
    ],
    reopenTitle: "El rastreo se detuvo",
    reopenBody: "Sigues en servicio. Abre la app para que cabina te vuelva a ver.",
  },

  halted: {
    unreadable: {
      text: "No se pudo leer lo que está guardado en este teléfono",
      hint: "No se borró nada. Si vuelve a fallar, actualiza la app.",
      action: "Intentar de nuevo",
    },
    insecure: { text: "Abre la app en su dirección https://." },
    elsewhere: { text: "La app está abierta en otra pestaña.", action: "Usarla aquí" },
  },

  refusals: {
    truck_taken: "Otro operador acaba de tomar esa grúa. Elige otra.",
    out_of_service: "Cabina sacó esa grúa de servicio. Elige otra.",
    already_attached: "Tu elección anterior sí llegó, así que ya tienes una grúa.",
    job_active: "Primero termina tu servicio actual.",
    no_truck: "Primero toma una grúa.",
    not_found: "Cabina ya lo quitó.",
  },

  signIn: {
    caption: "Acceso de operadores",
    username: "Usuario",
    password: "Contraseña",
    show: "Mostrar contraseña",
    hide: "Ocultar contraseña",
    submit: "Iniciar sesión",
    offline: "Sin conexión",
    issued: "Cabina te da tu usuario y tu contraseña.",
    faults: {
      no_username: "Escribe tu usuario",
      no_password: "Escribe tu contraseña",
      invalid_credentials: "Usuario o contraseña incorrectos",
      account_disabled: "Cuenta desactivada, habla con cabina",
      too_many_attempts: "Demasiados intentos. Espera 15 minutos e intenta de nuevo.",
      no_answer: NO_ANSWER,
      not_saved: NOT_SAVED,
      expired: "Tu sesión terminó. Inicia sesión otra vez.",
      disabled: "Cuenta desactivada, habla con cabina",
    },
    kept: (unsent) => `Guardado en este teléfono y todavía sin enviar: ${unsentWork(unsent)}.`,
    stranded: ({ displayName }) =>
      `No se puede enviar hasta que ${displayName} vuelva a iniciar sesión en este teléfono.`,
    whose: ({ displayName }) => `Para ${displayName}:`,
    waitingFor: {
      server: "Esperando a que el servidor revise tu contraseña…",
      shift: "Ya entraste. Cargando tu grúa y tu servicio…",
    },
  },

  shiftChange: {
    title: "Trabajo sin enviar",
    left: (name, unsent) => `Cabina todavía no recibe esto de ${name}: ${unsentWork(unsent)}.`,
    finishing: (name) => `Avisando a cabina que ${name} cerró su sesión.`,
    sending: "Se está enviando. Entras en cuanto termine.",
    blocked: {
      no_signal: () => "Sin señal. El envío sigue cuando vuelva, y entonces entras.",
      session_ended: (name) => `Para enviarlo, ${name} debe iniciar sesión aquí primero.`,
      server_refuses: () => "El servidor no lo está recibiendo. El teléfono sigue intentando.",
    },
    loss: (name, { detach }) =>
      `Si lo borras, cabina nunca lo recibirá.${detach ? ` La grúa sigue con ${name} hasta que cabina la libere.` : ""}`,
    erase: "Borrar y continuar",
    backOut: "Regresar",
  },

  location: {
    headline: "Comparte tu ubicación en servicio",
    why: "En servicio, esta app registra tu ubicación en segundo plano, incluso con la app cerrada, para calcular rutas y tiempos de llegada. Cabina puede verla y darle al cliente un enlace que muestra tu grúa hasta que termine su servicio. Fuera de servicio no se registra nada.",
    steps: [
      "Permite la ubicación precisa mientras usas la app",
      "Luego permítela todo el tiempo, para que funcione con la pantalla apagada",
    ],
    allow: "Permitir ubicación",
    continue: "Continuar",
    neededForDuty: "Permite la ubicación para entrar en servicio.",
    notTracking: "Sin rastreo",
    faults: {
      undetermined: "Todavía no has permitido la ubicación.",
      denied: "El permiso de ubicación está apagado.",
      foregroundOnly: "La ubicación en segundo plano está apagada. Permítela todo el tiempo.",
      approximate: "La ubicación precisa está apagada.",
      servicesOff: "La ubicación del teléfono está apagada.",
      offDuty: "Estás fuera de servicio.",
      otherPhone: "Tu turno no está en este teléfono.",
      noFix: "El teléfono no encuentra su posición.",
    },
    cannotGoOnDuty: "No puedes entrar en servicio",
    cures: {
      offDuty: "Entrar en servicio",
      otherPhone: "Rastrear aquí",
      noFix: "Reiniciar el rastreo",
    },
  },

  warnings: {
    openSettings: "Abrir ajustes",
    browserSettings: "Permítelo en los ajustes de este sitio, junto a la barra de direcciones.",
    notifications: {
      title: "Los avisos están apagados",
      text: "Las ofertas no van a sonar con el teléfono bloqueado.",
      action: "Permitir avisos",
    },
    battery: {
      title: "La batería está restringida",
      text: "El teléfono puede cortar el rastreo y perder ofertas. Elige «Sin límites» o «No optimizar» para esta app.",
      action: "Ajustes de batería",
    },
    more: (number) => `${count(number, "aviso")} más`,
    otherJob: {
      comment: ({ reference }) => `Cabina escribió sobre el servicio ${reference}`,
      missedChange: ({ reference }) => `No viste un cambio del servicio ${reference}`,
      jobLost: ({ reference }) => `Llama a cabina por el servicio ${reference}`,
    },
    fewer: "Ver solo el último",
    open: "Abrir",
  },

  offline: {
    title: "Sin conexión",
    lastSync: (time) => (time ? `Última conexión ${time}` : "Todavía no se ha conectado"),
    waiting: (number) => `${count(number, "cambio")} por enviar`,
    points: (number) => count(number, "punto guardado", "puntos guardados"),
  },

  trucks: {
    title: "Elige una grúa",
    free: "Libre",
    held: "En uso",
    empty: "Todavía no hay grúas. Pide a cabina que agregue una.",
    loading: "Cargando las grúas…",
    failed: "No se pudieron cargar las grúas.",
    attachUnanswered: "No llegó respuesta, así que quizá la grúa ya es tuya. Tócala otra vez.",
    detachUnanswered: "No llegó respuesta, así que quizá la grúa sigue contigo. Intenta de nuevo.",
  },

  home: {
    onDuty: "En servicio",
    offDuty: "Fuera de servicio",
    sharing: {
      seen: "Cabina puede ver tu ubicación",
      offDuty: "Tu ubicación no se comparte",
      offline: "Sin señal: cabina no te ve ahora",
      starting: "Enviando tu ubicación a cabina",
      leaving: "Cabina todavía no lo sabe",
      otherPhone: "Este teléfono no comparte tu ubicación",
      untracked: "Cabina no puede ver tu ubicación",
    },
    empty: "No hay servicios por ahora",
    waitHint: "Aquí aparecen las ofertas nuevas.",
    dutyHint: "Entra en servicio para recibir ofertas.",
    busyHint: "Para cabina sigues en tu último servicio hasta que lleguen sus pasos.",
    offer: ({ reference }) => `Oferta ${reference}`,
    activeJob: (job) => `Servicio ${job.reference}, ${status[job.status]}`,
    leaveTitle: "¿Salir de servicio?",
    leaveText: "Tienes un servicio en curso. Cabina dejará de ver tu grúa.",
    leave: "Salir de servicio",
    stay: "Seguir en servicio",
  },

  offer: {
    title: "Oferta",
    timeToPickup: "Al origen",
    towLength: "Traslado",
    straightLine: "En línea recta",
    accept: "Aceptar",
    decline: "Rechazar",
    declineTitle: "¿Rechazar el servicio?",
    reason: "Motivo (opcional)",
    reasons: ["Está muy lejos", "Necesita otra grúa", "Estoy en descanso"],
    alreadyYours: "Ya lo habías aceptado, así que el servicio es tuyo.",
    closed: {
      declined: "Oferta rechazada",
      expired: "La oferta venció",
      taken: "Otro operador lo tomó",
      cancelled: "Cabina canceló este servicio",
      withdrawn: "Cabina retiró esta oferta",
      closed: "Esta oferta ya no está abierta",
    },
  },

  eta: {
    noPosition: "Sin posición no hay tiempo estimado",
    working: "Calculando…",
    range,
    arrival: (kind, time) => `${stop[kind]}: ${time}`,
  },

  job: {
    title: "Servicio",
    advance: (step) => `Avanzar a ${status[step]}`,
    confirmTitle: (step) => `¿${status[step]}?`,
    confirmText: ({ reference }, step) =>
      `El servicio ${reference} quedará como «${status[step]}». No se puede deshacer.`,
    reminder,
    forClient: (client) => `Para ${client}`,
    dueAt: (time) => `Prometido: ${time}`,
    wasDueAt: (time) => `Se prometió: ${time}`,
    optional: "Opcional",
    farFromStop: (kind, metres) =>
      `Estás a ${distance(metres)} del ${stop[kind].toLowerCase()}. Cabina lo va a ver.`,
    confirm: "Confirmar",
    notYet: "Todavía no",
    completed: ({ reference }) => `Servicio ${reference} terminado`,
    waiting: "Por enviar",
    reached: "Cabina ya lo tiene",
    byDispatch: "Lo registró cabina",
    timeUncertain: "Esta hora puede estar mal",
    stepTimes: "Horas de los pasos",
    navigate: "Navegar",
    callCustomer: "Llamar al cliente",
    customer: "Cliente",
    dispatchNumber: (number) => `Cabina: ${number}`,
    map: "Mapa del servicio",
    noWaybill: "No ha llegado la carta porte",
    unread: (number) => `${number} sin leer`,
    cancelRequest: "Pedir cancelación",
    cancelTitle: "Pide a cabina que cancele",
    cancelReason: "Motivo",
    cancelReasons: ["El cliente no está", "No se puede remolcar", "La grúa se descompuso"],
    needsReason: "Elige o escribe un motivo",
    sendRequest: "Enviar solicitud",
    cancelWaiting: "Pediste la cancelación. Falta que cabina responda.",
    cancelUnsent: "Tu solicitud de cancelación no ha salido. Se enviará cuando vuelva la señal.",
  },

  comments: {
    title: "Mensajes",
    subtitle: ({ reference }) => `Cabina · ${reference}`,
    message: "Mensaje",
    send: "Enviar",
    replies: ["Enterado", "Voy tarde", "Llámame"],
    empty: "Todavía no hay mensajes",
    emptyHint: "Escribe a cabina aquí abajo.",
    unseen: { below: "Mensaje nuevo abajo", above: "Mensaje sin leer arriba" },
    dispatch: "Cabina",
    cancelRequest: (reason) => `Solicitud de cancelación: ${reason}`,
    toAnother: "Para otro operador",
    automatic: "Automático",
    states: { pending: "Enviando", sent: "Enviado", failed: "No se envió" },
  },

  documents: {
    title: "Documentos",
    version: ({ version }) => `Versión ${version}`,
    issued: (time) => `Emitida: ${time}`,
    replaced: "Reemplazada",
    replacedBy: ({ version }) => `La versión ${version} reemplazó esta carta porte.`,
    openNewest: "Abrir la nueva",
    progress: {
      saved: "Disponible sin conexión",
      running: "Descargando",
      absent: "Toca para descargar",
      failed: "Falló la descarga",
    },
    emptyHint: "Aparece aquí cuando cabina la envía.",
    cannotShow: "No se pudo mostrar este archivo.",
    textMissing: "Aquí falta texto o se ve mal, porque el archivo no incluye su tipo de letra.",
    notFetched: "No se pudo descargar la carta porte.",
    checkSignal: "Revisa tu señal e intenta de nuevo.",
    askAgain: "Pide a cabina que lo envíe otra vez.",
    openElsewhere: "Abrir en otra app",
  },

  viewer: {
    title: "Carta porte",
    page: "Página {number} de {count}",
    opening: "Abriendo…",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
  },

  history: {
    title: "Historial",
    empty: "No hay servicios en los últimos 30 días",
    loading: "Cargando tu historial…",
    failed: "No se pudo cargar tu historial.",
    endings: {
      completed: status.completed,
      cancelled: status.cancelled,
      handedOver: "Reasignado",
    },
    reasons: { cancelled: "Por qué se canceló", handedOver: "Por qué se reasignó" },
    partial: "Solo se ven los servicios guardados en este teléfono. Puede haber más.",
    threadFailed: "No se pudieron cargar los mensajes.",
  },

  lostJob: {
    title: "Cabina ya no tiene este servicio a tu nombre",
    text: "Llama a cabina. Aquí lo puedes seguir consultando.",
    remove: "Quitar de este teléfono",
    removeTitle: "¿Quitar el servicio?",
    removeText:
      "Sus direcciones, su contacto y su carta porte se borran de este teléfono para siempre.",
    confirm: "Quitar",
    keep: "Conservarlo",
  },

  phoneCheck: {
    title: "Revisión del teléfono",
    names: {
      location: "Ubicación",
      notifications: "Avisos",
      battery: "Uso de batería",
      lastFix: "Última posición",
      lastUpload: "Último envío",
      longestGap: "Hueco más largo del último turno",
      socket: "Conexión en vivo",
      waiting: "Por enviar",
    },
    allowed: "Con permiso",
    notAllowed: "Sin permiso",
    restricted: "Restringido",
    unrestricted: "Sin restricción",
    never: "Todavía no hay",
    gap: (length, time) => `${length} (fin: ${time})`,
    connected: "Conectada",
    notConnected: "Sin conectar",
    unsent: (unsent) => unsentWork(unsent) ?? "Nada",
    trySound: "Probar el sonido de oferta",
    noSound: "No se pudo reproducir el sonido.",
    shareLog: "Compartir el registro",
    logHint: "El registro lista las fallas de la app. No tiene contraseñas, lugares ni mensajes.",
  },

  settings: {
    title: "Ajustes",
    name: "Nombre",
    truck: "Grúa",
    noTruck: "Ninguna",
    detach: "Dejar la grúa",
    detachBlockedTitle: "Grúa en uso",
    detachBlocked:
      "No puedes dejar la grúa con un servicio en curso. Termínalo, o pide a cabina que lo cancele.",
    signOut: "Cerrar sesión",
    signOutTitle: "¿Cerrar sesión?",
    signOutText: "Sales de servicio y se detiene el rastreo.",
    signOutOnJob: "Tienes un servicio en curso. Sigue siendo tuyo, pero se detiene el rastreo.",
    signOutElsewhere: "Tu turno está en otro teléfono. Sigue allá, a menos que lo termines.",
    signOutAndEnd: "Terminar turno y salir",
    signOutUnsent: (unsent) => `Se enviará cuando haya señal: ${unsentWork(unsent)}.`,
    signOutAndDetach: "Dejar la grúa y salir",
    stay: "Seguir aquí",
    version: (version) => `Versión ${version}`,
  },

  notices: {
    cancelled: ({ reference, reason }) => `Cabina canceló el servicio ${reference}: ${reason}`,
    handedOver: ({ reference, reason }) =>
      `Cabina te retiró del servicio ${reference}${reason ? `: ${reason}` : "."}`,
    completedByDispatch: ({ reference }) => `Cabina marcó el servicio ${reference} como terminado.`,
    changed: (notice) => `Cabina ${change(notice)}`,
    missedChange: (notice) => `No viste un cambio a tiempo. Cabina ${change(notice)}`,
    jobGoesOn: ({ reference }) => `Cabina no canceló el servicio ${reference}. El servicio sigue.`,
    jobBack: ({ reference }) =>
      `Cabina vuelve a tener el servicio ${reference} a tu nombre. Llama a cabina.`,
    jobLost: ({ reference }) =>
      `Cabina ya no tiene el servicio ${reference} a tu nombre. Llama a cabina.`,
    comment: ({ reference, body }) => `Cabina, sobre el servicio ${reference}: ${body}`,
    waybill: ({ reference, version }) =>
      version > 1
        ? `La versión ${version} reemplaza la carta porte del servicio ${reference}.`
        : `Cabina envió la carta porte del servicio ${reference}.`,
    truckReleased: () => "Cabina liberó tu grúa, así que estás fuera de servicio. Elige una grúa.",
    dutyEnded: () => "Cabina te puso fuera de servicio.",
    dutyMoved: () => "Tu turno pasó a otro teléfono, así que este dejó de rastrear.",
    dutyEndedElsewhere: () => "Saliste de servicio desde otro teléfono.",
    shiftLost: () => "Cabina ya no te tiene en servicio. Entra en servicio otra vez.",
    detachDropped: ({ unitNumber }) =>
      `No dejaste la unidad ${unitNumber}, porque iniciaste sesión antes de que eso se enviara. Sigue contigo.`,
    stepTakenElsewhere: ({ reference, toStatus }) =>
      `El servicio ${reference} ya se había marcado «${status[toStatus]}» desde otro teléfono. Cuenta esa hora.`,
    stepRefused: ({ reference, toStatus, cause }) =>
      `No se registró «${status[toStatus]}» en el servicio ${reference}: ${because(cause)}. Avisa a cabina.`,
    commentRefused: ({ body, cause }) => `Este mensaje no se entregó (${because(cause)}): ${body}`,
    pointsRejected: () =>
      "El servidor rechazó algunos puntos de ubicación, así que la ruta tiene huecos. Revisa la fecha y la hora del teléfono.",
    pointsDropped: () =>
      "Tras tanto tiempo sin señal, se borraron los puntos de ubicación más viejos. La ruta tendrá un hueco; tus pasos están a salvo.",
    dutyRefused: () => "No pudiste entrar en servicio, porque ya no tienes grúa.",
    damaged: () =>
      "Algunos cambios guardados en este teléfono se dañaron y no se enviaron. Revisa el estado de tu servicio.",
  },
};
