// The names of controls are between asterisks.
export default {
  title: "Towing demo",
  next: "Next",
  controls: "Demo controls",
  noSignal: "No signal",
  send: "Send a sample job",
  drivers: "Drivers",
  password: "Password",
  reference: "API reference",
  phone: "Driver's phone",
  desk: "Dispatch desk",
  cannotSend: "The phone's driver must be on duty and free",
  notSent: "The job was not sent. Try again.",
  outage: "The demo server is not answering. Start it again, then reload this page.",
  guide: {
    starting: "Starting the demo…",
    signIn: (username, password) =>
      `Sign in on the phone as *${username}*, with the password *${password}*.`,
    allowLocation: "Tap *Allow location*. The position is simulated, and yours is never read.",
    takeTruck: "Tap a free truck to take it.",
    goOnDuty: "Switch *On duty* on, so that dispatch can send you jobs.",
    sendJob: (place) =>
      `Press *Send a sample job*. Or press *New job* at the desk, and look up *${place}* to see the trucks ranked.`,
    openOffer: (reference) => `Job *${reference}* is on offer. Tap it on the phone.`,
    accept: "Tap *Accept* before the countdown ends.",
    openJob: (reference) => `Open job *${reference}* on the phone to carry on.`,
    driving: (next) =>
      `The truck is driving: watch the estimate fall. When it stops, tap *Advance to ${next}*.`,
    steps: {
      accepted: (next) => `Tap *Advance to ${next}*, then *Confirm*, and the truck sets off.`,
      en_route: (next) => `The truck is at the pickup. Tap *Advance to ${next}*.`,
      on_scene: (next) =>
        `Now try it in a dead zone: switch on *No signal*, then tap *Advance to ${next}*.`,
      loaded: (next) => `The car is on the truck. Tap *Advance to ${next}*.`,
      in_transit: (next) => `The truck is at the drop-off. Tap *Advance to ${next}*.`,
      delivered: (next) => `One step left: tap *Advance to ${next}*.`,
    },
    done: (reference) =>
      `Job *${reference}* is done, and the desk has its timeline. *Send a sample job* for another.`,
    offlineIdle: "The phone has no signal. Switch *No signal* off to carry on.",
    offlineOnJob: "The phone has no signal. Advance the job anyway: nothing is lost.",
    offlineAhead: (status) =>
      `The phone has moved on, and the desk still says ${status}. Switch *No signal* off to watch it catch up.`,
  },
  breakdowns: [
    ["Grey Nissan Versa, KLM-204", "Will not start. The owner is waiting beside it."],
    ["Red Toyota Corolla, JRT-881", "Flat battery. It only needs a jump start.", "roadside"],
    ["White Ford Transit, BXD-517", "Overheated. The van is empty."],
    ["Blue Honda Civic, PWA-936", "Front damage, and the steering is locked."],
  ],
};
