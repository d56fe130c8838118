import { STATUS_NAMES, TRUCK_TYPE_NAMES } from "@tow/rules";

const count = (number, thing) =>
  `${number.toLocaleString("en")} ${thing}${number === 1 ? "" : "s"}`;

const listed = (parts) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts[0];

const unsentWork = ({ steps, comments, points }) =>
  listed(
    [
      steps > 0 && count(steps, "status update"),
      comments > 0 && count(comments, "comment"),
      points > 0 && count(points, "location point"),
    ].filter(Boolean),
  );

const DETAILS = { pickup: "pickup", dropoff: "drop-off", vehicle: "vehicle", notes: "notes" };
const NO_ANSWER = "The server did not answer. Try again.";
const NOT_SAVED = "Not saved: the phone's storage is full. Free some space and try again.";

/** Every string that a driver reads. */
export const WORDS = {
  appName: "Towing Driver",
  back: "Back",
  retry: "Retry",
  dismiss: "Dismiss",
  loading: "Loading",
  notNow: "Not now",
  noAnswer: NO_ANSWER,
  notSaved: NOT_SAVED,
  status: STATUS_NAMES,
  truckTypes: TRUCK_TYPE_NAMES,
  unit: ({ unitNumber }) => `Unit ${unitNumber}`,
  pickup: "Pickup",
  dropoff: "Drop-off",
  vehicle: "Vehicle",
  reference: "Reference",
  notes: "Notes",
  charactersLeft: (left) => (left < 0 ? `${count(-left, "character")} too many` : `${left} left`),
  locationLost:
    "Background location was turned off on the driver's phone, so the truck may not be tracked.",

  halted: {
    unreadable: {
      text: "What is saved on this phone could not be read",
      hint: "Nothing was erased. If trying again does not help, update the app.",
      action: "Try again",
    },
    insecure: { text: "Open the app at its https:// address." },
    elsewhere: { text: "The app is open in another tab.", action: "Use it here" },
  },

  /** By the server's error code. */
  refusals: {
    truck_taken: "Another driver just took that truck. Pick another.",
    already_attached: "You already have a truck.",
    offer_expired: "Offer expired",
    job_taken: "Job taken",
    job_cancelled: "Dispatch cancelled this job",
    job_active: "Finish your current job first.",
    no_truck: "Take a truck first.",
  },

  signIn: {
    caption: "Driver access",
    username: "Username",
    password: "Password",
    show: "Show password",
    hide: "Hide password",
    submit: "Sign in",
    offline: "No connection",
    issued: "Dispatch gives you your username and password.",
    faults: {
      no_username: "Enter your username",
      no_password: "Enter your password",
      invalid_credentials: "Invalid username or password",
      account_disabled: "Account disabled, contact dispatch",
      too_many_attempts: "Too many attempts. Wait 15 minutes, then try again.",
      no_answer: NO_ANSWER,
      not_saved: NOT_SAVED,
      expired: "Your session has ended. Sign in again.",
      disabled: "Account disabled, contact dispatch",
    },
    kept: (unsent) => `Saved on this phone, and not sent yet: ${unsentWork(unsent)}.`,
    handoverTitle: "Unsent work",
    handover: ({ name, unsent }) =>
      `${name} has ${unsentWork(unsent)} on this phone that dispatch has not received. If you continue, that is erased. To send it, ${name} must sign in here first.`,
    erase: "Erase and continue",
    backOut: "Go back",
  },

  location: {
    headline: "Share your location on duty",
    why: "It is used for job routing and arrival times. Dispatch can see it, and can give a customer a link that shows your truck until their job ends. Off duty, nothing is recorded.",
    steps: [
      "Allow precise location while using the app",
      "Then allow it all the time, so it works with the screen off",
    ],
    allow: "Allow location",
    openSettings: "Open settings",
    browserSettings: "Allow location in this site's settings, beside the address bar.",
    neededForDuty: "Allow location to go on duty.",
    notTracking: "Not tracking",
    faults: {
      undetermined: "Location is not allowed yet.",
      denied: "Location permission is off.",
      foregroundOnly: "Background location is off. Allow it all the time.",
      approximate: "Precise location is off.",
      servicesOff: "The phone's location is switched off.",
      offDuty: "You are off duty.",
      otherPhone: "Your duty was not started on this phone.",
      noFix: "The phone has no position.",
    },
    cannotGoOnDuty: "You cannot go on duty",
    cures: { offDuty: "Go on duty", otherPhone: "Track here", noFix: "Restart tracking" },
    serviceTitle: "On duty",
    serviceBody: "Dispatch can see your location.",
  },

  offline: {
    title: "Offline",
    lastSync: (time) => (time ? `Last sync ${time}` : "Not synced yet"),
    waiting: (number) => `${count(number, "update")} waiting`,
    points: (number) => `${count(number, "location point")} saved`,
  },

  trucks: {
    title: "Choose a truck",
    free: "Free",
    held: "In use",
    empty: "No trucks yet. Ask dispatch to add one.",
    failed: "The trucks could not be loaded.",
  },

  home: {
    onDuty: "On duty",
    offDuty: "Off duty",
    seen: "Dispatch can see your location",
    unseen: "Your location is not shared",
    empty: "No jobs right now",
    waitHint: "New offers appear here.",
    dutyHint: "Go on duty to get offers.",
    offer: ({ reference }) => `Offer ${reference}`,
    activeJob: ({ reference, status }) => `Job ${reference}, ${STATUS_NAMES[status]}`,
    leaveTitle: "Go off duty?",
    leaveText: "You have a job in progress. Dispatch will stop seeing your truck.",
    leave: "Go off duty",
    stay: "Stay on duty",
  },

  offer: {
    title: "Job offer",
    answerIn: "Answer within",
    timeToPickup: "Time to pickup",
    accept: "Accept",
    decline: "Decline",
    declineTitle: "Decline this job?",
    reason: "Reason (optional)",
    reasons: ["Too far", "Wrong truck", "On a break"],
    closed: {
      declined: "Offer declined",
      expired: "Offer expired",
      taken: "Job taken",
      cancelled: "Dispatch cancelled this job",
      withdrawn: "Dispatch withdrew this offer",
    },
  },

  estimate: {
    noPosition: "No position, so no estimate",
    working: "Estimating…",
    arrival: (target, time) => `${target === "pickup" ? "Pickup" : "Drop-off"} at ${time}`,
  },

  job: {
    advance: (status) => `Advance to ${STATUS_NAMES[status]}`,
    confirmTitle: (status) => `${STATUS_NAMES[status]}?`,
    confirmText: ({ reference }, status) =>
      `This marks job ${reference} as ${STATUS_NAMES[status].toLowerCase()}, and cannot be undone.`,
    confirm: "Confirm",
    notYet: "Not yet",
    completed: ({ reference }) => `Job ${reference} completed`,
    waiting: "Waiting to send",
    reached: "Dispatch has it",
    navigate: "Navigate",
    noNavigation: "No navigation app could be opened.",
    map: "Map of the job",
    noWaybill: "No waybill received",
    unread: (number) => `${number} unread`,
    cancelRequest: "Cancel request",
    cancelTitle: "Ask dispatch to cancel",
    cancelReason: "Reason",
    cancelReasons: ["Client not present", "Vehicle cannot be towed", "Truck broke down"],
    needsReason: "Choose or type a reason",
    sendRequest: "Send request",
    cancelWaiting: "Cancellation requested. Waiting for dispatch.",
    cancelUnsent: "Cancellation request not sent yet. It goes when the signal is back.",
  },

  comments: {
    title: "Comments",
    subtitle: ({ reference }) => `Dispatch · ${reference}`,
    message: "Message",
    send: "Send",
    empty: "No comments yet",
    emptyHint: "Write to dispatch below.",
    dispatch: "Dispatch",
    states: { pending: "Sending", sent: "Sent", failed: "Failed" },
  },

  documents: {
    title: "Documents",
    version: ({ version }) => `Version ${version}`,
    issued: (time) => `Issued ${time}`,
    replaced: "Replaced",
    saved: "Available offline",
    downloading: "Downloading",
    notSaved: "Tap to download",
    failed: "Download failed",
    emptyHint: "It appears here when dispatch sends it.",
    cannotShow: "This file could not be shown.",
    askAgain: "Ask dispatch to send it again.",
    openElsewhere: "Open in another app",
  },

  history: {
    title: "History",
    empty: "No jobs in the last 30 days",
    failed: "Your history could not be loaded.",
    cancelReason: "Why it was cancelled",
  },

  settings: {
    title: "Settings",
    name: "Name",
    truck: "Truck",
    noTruck: "None",
    detach: "Detach truck",
    detachBlockedTitle: "Truck in use",
    detachBlocked:
      "You cannot detach the truck while a job is active. Complete the job, or ask dispatch to cancel it.",
    ok: "OK",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutText: "You go off duty and tracking stops.",
    signOutOnJob: "You have a job in progress. It stays yours, but tracking stops.",
    signOutUnsent: (unsent) => `${unsentWork(unsent)} will still be sent when there is signal.`,
    signOutAndDetach: "Detach and sign out",
    stay: "Stay signed in",
    version: (version) => `Version ${version}`,
  },

  notices: {
    cancelled: ({ reference, cancelReason }) =>
      `Dispatch cancelled job ${reference}: ${cancelReason}`,
    changed: ({ reference }, details) =>
      `Dispatch changed the ${listed(details.map((detail) => DETAILS[detail]))} of job ${reference}.`,
    fromDispatch: ({ reference }, body) => `Dispatch, about job ${reference}: ${body}`,
    stepTakenElsewhere: ({ reference, toStatus }) =>
      `Job ${reference} was already marked ${STATUS_NAMES[toStatus]} from another phone. That time counts.`,
    stepRefused: ({ reference, toStatus }, why) =>
      `${STATUS_NAMES[toStatus]} was not recorded for job ${reference} (${why}). Tell dispatch.`,
    commentRefused: ({ body }, why) => `This comment was not delivered (${why}): ${body}`,
    pointsRejected:
      "The server rejected some location points, so the route has gaps. Check the phone's date and time.",
    dutyRefused: "You could not go on duty, because you no longer have a truck.",
    damaged:
      "Some updates saved on this phone were damaged and could not be sent. Check your job's status.",
  },

  alerts: {
    channel: "Offers and dispatch",
    offer: ({ reference }) => `New offer ${reference}`,
    dispatch: "Dispatch",
    comment: ({ reference }) => `Dispatch, about job ${reference}`,
  },
};
