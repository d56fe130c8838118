import { SHARED_WORDS } from "@tow/rules";
import { grammarOf } from "./grammar.js";

const { distance, estimate, locale, status, stop } = SHARED_WORDS.en;
const { count, listed, range } = grammarOf({ locale, estimate, to: "to", and: "and" });

const unsentWork = ({ steps, comments, detach, points }) =>
  listed(
    steps > 0 && count(steps, "status update"),
    comments > 0 && count(comments, "comment"),
    detach && "the truck's detach",
    points > 0 && count(points, "location point"),
  );

const DETAILS = {
  pickup: "pickup",
  dropoff: "drop-off",
  vehicle: "vehicle",
  notes: "notes",
  reference: "reference",
  contact: "customer's contact",
  client: "client",
  dueAt: "time due",
};
const CAUSES = {
  not_found: "the job is no longer yours",
  wrong_step: "the job is at another step",
  job_cancelled: "the job was cancelled",
  job_ended: "the job had ended",
  too_many_comments: "the job has too many comments, so call dispatch",
};
const because = (cause) => CAUSES[cause] ?? "the server refused it";

/** What dispatch did to a detail, after "Dispatch" or "dispatch had". */
const change = ({ code, reference, detail, value, movedM, isPinOnly, isAdded }) => {
  const what = `the ${DETAILS[detail]} of job ${reference}`;
  if (isAdded) return `made job ${reference} a tow${value ? `, to: ${value}` : "."}`;
  if (!value) return `${code === "changed" ? "removed" : "changed"} ${what}.`;
  if (isPinOnly) return `moved ${what} by ${distance(movedM)}. The address is the same.`;
  return `changed ${what}: ${value}${movedM ? ` (the pin moved ${distance(movedM)})` : ""}`;
};

const NO_ANSWER = "The server did not answer. Try again.";
const NOT_SAVED = "Not saved: the phone's storage is full. Free some space and try again.";

const reminder = ({ kind, stop: at }) =>
  ({
    set_off: "On your way?",
    arrived: `Arrived at the ${DETAILS[at]}?`,
    left: `Left the ${DETAILS[at]}?`,
  })[kind];

export default {
  back: "Back",
  retry: "Retry",
  dismiss: "Dismiss",
  loading: "Loading",
  notNow: "Not now",
  ok: "OK",
  noAnswer: NO_ANSWER,
  refused: "The server refused that. Tell dispatch if it happens again.",
  notSaved: NOT_SAVED,
  cannotOpen: "No app on this phone could open it.",
  unit: ({ unitNumber }) => `Unit ${unitNumber}`,
  vehicle: "Vehicle",
  notes: "Notes",
  receivedBy: "Received by",
  roadside: "Roadside job, no tow",
  jobNamed: ({ reference }) => `Job ${reference}`,
  call: (number) => `Call ${number}`,
  callDispatch: "Call dispatch",
  privacyPolicy: "Privacy policy",
  charactersLeft: (left) => (left < 0 ? `${count(-left, "character")} too many` : `${left} left`),

  /** What the phone's system shows for the app. */
  phone: {
    appName: "Towing Driver",
    locationPermission:
      "While you are on duty, your location is used for job routing and arrival times, even when the app is closed, and dispatch can see it.",
    trackingTitle: "On duty",
    trackingBody: "Your location is recorded for dispatch.",
    offersChannel: "Job offers",
    dispatchChannel: "Messages from dispatch",
    remindersChannel: "Step reminders",
  },

  alerts: {
    offer: ({ reference }) => `New offer ${reference}`,
    dispatch: "Dispatch",
    comment: ({ reference }) => `Dispatch, about job ${reference}`,
    reminder: (asked, { reference }) => [
      reminder(asked),
      `Open job ${reference}, and confirm ${status[asked.toStatus]}.`,
    ],
    reopenTitle: "Tracking has stopped",
    reopenBody: "You are still on duty. Open the app, so that dispatch can see you again.",
  },

  halted: {
    unreadable: {
      text: "What is saved on this phone could not be read",
      hint: "Nothing was erased. If trying again does not help, update the app.",
      action: "Try again",
    },
    insecure: { text: "Open the app at its https:// address." },
    elsewhere: { text: "The app is open in another tab.", action: "Use it here" },
  },

  /** By the server's error code, or its finer `reason`. */
  refusals: {
    truck_taken: "Another driver just took that truck. Pick another.",
    out_of_service: "Dispatch took that truck out of service. Pick another.",
    already_attached: "An earlier choice went through, so you already have a truck.",
    job_active: "Finish your current job first.",
    no_truck: "Take a truck first.",
    not_found: "Dispatch has removed that.",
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
    stranded: ({ displayName }) =>
      `It cannot be sent until ${displayName} signs in again on this phone.`,
    whose: ({ displayName }) => `For ${displayName}:`,
    waitingFor: {
      server: "Waiting for the server to check your password…",
      shift: "Signed in. Loading your truck and job…",
    },
  },

  shiftChange: {
    title: "Unsent work",
    left: (name, unsent) =>
      `${name} has ${unsentWork(unsent)} on this phone that dispatch has not received.`,
    finishing: (name) => `Telling dispatch that ${name} has signed out.`,
    sending: "Sending now. You are signed in as soon as it has gone.",
    blocked: {
      no_signal: () => "No signal. Sending goes on when it is back, and then you are signed in.",
      session_ended: (name) => `To send it, ${name} must sign in here first.`,
      server_refuses: () => "The server is not taking it. The phone keeps trying.",
    },
    loss: (name, { detach }) =>
      `If you erase it, dispatch never gets it.${detach ? ` The truck stays with ${name} until dispatch releases it.` : ""}`,
    erase: "Erase and continue",
    backOut: "Go back",
  },

  location: {
    headline: "Share your location on duty",
    why: "On duty, this app records your location in the background, even when the app is closed, for job routing and arrival times. Dispatch can see it, and can give a customer a link that shows your truck until their job ends. Off duty, nothing is recorded.",
    steps: [
      "Allow precise location while using the app",
      "Then allow it all the time, so it works with the screen off",
    ],
    allow: "Allow location",
    continue: "Continue",
    neededForDuty: "Allow location to go on duty.",
    notTracking: "Not tracking",
    faults: {
      undetermined: "Location is not allowed yet.",
      denied: "Location permission is off.",
      foregroundOnly: "Background location is off. Allow it all the time.",
      approximate: "Precise location is off.",
      servicesOff: "The phone's location is switched off.",
      offDuty: "You are off duty.",
      otherPhone: "This phone does not hold your shift.",
      noFix: "The phone has no position.",
    },
    cannotGoOnDuty: "You cannot go on duty",
    cures: { offDuty: "Go on duty", otherPhone: "Track here", noFix: "Restart tracking" },
  },

  warnings: {
    openSettings: "Open settings",
    browserSettings: "Allow it in this site's settings, beside the address bar.",
    notifications: {
      title: "Notifications are off",
      text: "Offers will not sound while the phone is locked.",
      action: "Allow notifications",
    },
    battery: {
      title: "Battery use is restricted",
      text: "The phone may stop tracking and miss offers. Choose Unrestricted for this app.",
      action: "Battery settings",
    },
    more: (number) => `${count(number, "more notice")}`,
    /** All that another job's screen says of a notice, by its code. */
    otherJob: {
      comment: ({ reference }) => `Dispatch wrote about job ${reference}`,
      missedChange: ({ reference }) => `You missed a change to job ${reference}`,
      jobLost: ({ reference }) => `Call dispatch about job ${reference}`,
    },
    fewer: "Show only the newest",
    open: "Open",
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
    loading: "Loading the trucks…",
    failed: "The trucks could not be loaded.",
    attachUnanswered: "No answer came, so the truck may already be yours. Tap it again.",
    detachUnanswered: "No answer came, so the truck may still be yours. Try again.",
  },

  home: {
    onDuty: "On duty",
    offDuty: "Off duty",
    sharing: {
      seen: "Dispatch can see your location",
      offDuty: "Your location is not shared",
      offline: "No signal: dispatch cannot see you now",
      starting: "Getting your location to dispatch",
      leaving: "Dispatch has not been told yet",
      otherPhone: "This phone is not sharing your location",
      untracked: "Dispatch cannot see your location",
    },
    empty: "No jobs right now",
    waitHint: "New offers appear here.",
    dutyHint: "Go on duty to get offers.",
    busyHint: "Dispatch has you on your last job until its steps arrive.",
    offer: ({ reference }) => `Offer ${reference}`,
    activeJob: (job) => `Job ${job.reference}, ${status[job.status]}`,
    leaveTitle: "Go off duty?",
    leaveText: "You have a job in progress. Dispatch will stop seeing your truck.",
    leave: "Go off duty",
    stay: "Stay on duty",
  },

  offer: {
    title: "Job offer",
    timeToPickup: "Time to pickup",
    towLength: "Tow",
    straightLine: "In a straight line",
    accept: "Accept",
    decline: "Decline",
    declineTitle: "Decline this job?",
    reason: "Reason (optional)",
    reasons: ["Too far", "Wrong truck", "On a break"],
    alreadyYours: "You had already accepted, so the job is yours.",
    closed: {
      declined: "Offer declined",
      expired: "Offer expired",
      taken: "Job taken",
      cancelled: "Dispatch cancelled this job",
      withdrawn: "Dispatch withdrew this offer",
      closed: "This offer is no longer open",
    },
  },

  eta: {
    noPosition: "No position, so no estimate",
    working: "Estimating…",
    range,
    arrival: (kind, time) => `${stop[kind]} at ${time}`,
  },

  job: {
    title: "Active job",
    advance: (step) => `Advance to ${status[step]}`,
    confirmTitle: (step) => `${status[step]}?`,
    confirmText: ({ reference }, step) =>
      `This marks job ${reference} as ${status[step].toLowerCase()}, and cannot be undone.`,
    reminder,
    forClient: (client) => `For ${client}`,
    dueAt: (time) => `Due ${time}`,
    wasDueAt: (time) => `Was due ${time}`,
    optional: "Optional",
    farFromStop: (kind, metres) =>
      `You are ${distance(metres)} from the ${DETAILS[kind]}. Dispatch will see that.`,
    confirm: "Confirm",
    notYet: "Not yet",
    completed: ({ reference }) => `Job ${reference} completed`,
    waiting: "Waiting to send",
    reached: "Dispatch has it",
    byDispatch: "Recorded by dispatch",
    timeUncertain: "This time may be wrong",
    stepTimes: "Times of the steps",
    navigate: "Navigate",
    callCustomer: "Call customer",
    customer: "Customer",
    dispatchNumber: (number) => `Dispatch: ${number}`,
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
    replies: ["Got it", "Running late", "Call me"],
    empty: "No comments yet",
    emptyHint: "Write to dispatch below.",
    unseen: { below: "New comment below", above: "Unread comment above" },
    dispatch: "Dispatch",
    cancelRequest: (reason) => `Cancel request: ${reason}`,
    toAnother: "To another driver",
    automatic: "Automatic",
    states: { pending: "Sending", sent: "Sent", failed: "Failed" },
  },

  documents: {
    title: "Documents",
    version: ({ version }) => `Version ${version}`,
    issued: (time) => `Issued ${time}`,
    replaced: "Replaced",
    replacedBy: ({ version }) => `This waybill was replaced by version ${version}.`,
    openNewest: "Open the new one",
    progress: {
      saved: "Available offline",
      running: "Downloading",
      absent: "Tap to download",
      failed: "Download failed",
    },
    emptyHint: "It appears here when dispatch sends it.",
    cannotShow: "This file could not be shown.",
    textMissing: "Some text is missing or wrong here, because the file does not include its font.",
    notFetched: "The waybill could not be downloaded.",
    checkSignal: "Check your signal, and try again.",
    askAgain: "Ask dispatch to send it again.",
    openElsewhere: "Open in another app",
  },

  /** Sent to the viewer's page, so these are plain strings. */
  viewer: {
    title: "Waybill",
    page: "Page {number} of {count}",
    opening: "Opening…",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
  },

  history: {
    title: "History",
    empty: "No jobs in the last 30 days",
    loading: "Loading your history…",
    failed: "Your history could not be loaded.",
    endings: {
      completed: status.completed,
      cancelled: status.cancelled,
      handedOver: "Handed over",
    },
    reasons: { cancelled: "Why it was cancelled", handedOver: "Why it was handed over" },
    partial: "Only the jobs saved on this phone are shown. There may be more.",
    threadFailed: "The comments could not be loaded.",
  },

  lostJob: {
    title: "Dispatch no longer has this job for you",
    text: "Call dispatch. It stays here for you to read.",
    remove: "Remove from this phone",
    removeTitle: "Remove this job?",
    removeText: "Its stops, contact and waybill are erased from this phone, for good.",
    confirm: "Remove",
    keep: "Keep it",
  },

  phoneCheck: {
    title: "Phone check",
    names: {
      location: "Location",
      notifications: "Notifications",
      battery: "Battery use",
      lastFix: "Last position",
      lastUpload: "Last upload",
      longestGap: "Longest gap in the last shift",
      socket: "Live connection",
      waiting: "Waiting to send",
    },
    allowed: "Allowed",
    notAllowed: "Not allowed",
    restricted: "Restricted",
    unrestricted: "Not restricted",
    never: "None yet",
    gap: (length, time) => `${length}, until ${time}`,
    connected: "Connected",
    notConnected: "Not connected",
    unsent: (unsent) => unsentWork(unsent) ?? "Nothing",
    trySound: "Try the offer sound",
    noSound: "The sound could not be played.",
    shareLog: "Share the log",
    logHint: "The log lists the app's faults. It holds no password, place or message.",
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
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutText: "You go off duty and tracking stops.",
    signOutOnJob: "You have a job in progress. It stays yours, but tracking stops.",
    signOutElsewhere: "Your shift is on another phone. It goes on there unless you end it.",
    signOutAndEnd: "End shift and sign out",
    signOutUnsent: (unsent) => `${unsentWork(unsent)} will still be sent when there is signal.`,
    signOutAndDetach: "Detach and sign out",
    stay: "Stay signed in",
    version: (version) => `Version ${version}`,
  },

  /** By the stored notice's code. */
  notices: {
    cancelled: ({ reference, reason }) => `Dispatch cancelled job ${reference}: ${reason}`,
    handedOver: ({ reference, reason }) =>
      `Dispatch took you off job ${reference}${reason ? `: ${reason}` : "."}`,
    completedByDispatch: ({ reference }) => `Dispatch marked job ${reference} as completed.`,
    changed: (notice) => `Dispatch ${change(notice)}`,
    missedChange: (notice) => `You missed a change. Dispatch had ${change(notice)}`,
    jobGoesOn: ({ reference }) => `Dispatch did not cancel job ${reference}. The job goes on.`,
    jobBack: ({ reference }) => `Dispatch has job ${reference} as yours again. Call dispatch.`,
    jobLost: ({ reference }) => `Dispatch no longer has job ${reference} for you. Call dispatch.`,
    comment: ({ reference, body }) => `Dispatch, about job ${reference}: ${body}`,
    waybill: ({ reference, version }) =>
      version > 1
        ? `Version ${version} replaces the waybill of job ${reference}.`
        : `Dispatch sent the waybill of job ${reference}.`,
    truckReleased: () => "Dispatch released your truck, so you are off duty. Choose a truck.",
    dutyEnded: () => "Dispatch ended your duty.",
    dutyMoved: () => "Your shift moved to another phone, so this one stopped tracking.",
    dutyEndedElsewhere: () => "Your duty was ended from another phone.",
    shiftLost: () => "Dispatch no longer has you on duty. Go on duty again.",
    detachDropped: ({ unitNumber }) =>
      `Unit ${unitNumber} was not detached, because you signed in before that was sent. It is still yours.`,
    stepTakenElsewhere: ({ reference, toStatus }) =>
      `Job ${reference} was already marked ${status[toStatus]} from another phone. That time counts.`,
    stepRefused: ({ reference, toStatus, cause }) =>
      `${status[toStatus]} was not recorded for job ${reference}: ${because(cause)}. Tell dispatch.`,
    commentRefused: ({ body, cause }) =>
      `This comment was not delivered (${because(cause)}): ${body}`,
    pointsRejected: () =>
      "The server rejected some location points, so the route has gaps. Check the phone's date and time.",
    pointsDropped: () =>
      "After so long with no signal, the oldest location points were dropped. The route will have a gap; your steps are safe.",
    dutyRefused: () => "You could not go on duty, because you no longer have a truck.",
    damaged: () =>
      "Some updates saved on this phone were damaged and could not be sent. Check your job's status.",
  },
};
