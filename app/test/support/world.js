import { STEPS } from "@tow/rules";
import { PASSWORD, TRIP } from "../../../testing/client.js";
import { selectJob, selectUnsent } from "../../src/store/selectors/index.js";
import { createFakePhone } from "../fakes/fakePhone.js";
import { createTimeline } from "../fakes/timeline.js";
import { NO_SIGNAL, createLink } from "./link.js";
import { openLocalServer } from "./localServer.js";

const METRES_PER_DEGREE = 111_195;
export const MINUTE = 60_000;

/** A fix taken now, `northM` metres north of a spot 2 km south of the usual pickup. */
export const fixAt = (phone, northM = 0, fields) => ({
  lat: TRIP.pickupLat + (northM - 2000) / METRES_PER_DEGREE,
  lng: TRIP.pickupLng,
  speed: 8.5,
  heading: 12,
  accuracyM: 10,
  timestamp: phone.now(),
  ...fields,
});

/** The phone sleeps, and then hands over `count` fixes 15 s apart. Resolves to those fixes. */
export const queuePoints = async (phone, count) => {
  await phone.sleep(count * 15_000);
  const fixes = Array.from({ length: count }, (_, index) =>
    fixAt(phone, index, { timestamp: phone.now() - (count - 1 - index) * 15_000 }),
  );
  await phone.app.recordFixes(fixes);
  return fixes;
};

export const shownStatus = (phone, job) => selectJob(phone.state(), job.id)?.status;
export const unsent = (phone) => selectUnsent(phone.state());

export const loseSignal = (phone) => {
  phone.link.weather = NO_SIGNAL;
  phone.app.radioChanged(false);
};

/** A server, a clock and phones, with shortcuts that set a scene through the app itself. */
export const openWorld = async (options) => {
  const timeline = createTimeline();
  const server = await openLocalServer(timeline, options);
  const phones = [];
  const moment = () => timeline.pass(1000);

  const newPhone = (settings) => {
    phones.push(createFakePhone({ timeline, link: createLink(timeline, server), ...settings }));
    return phones.at(-1);
  };

  const signIn = (phone, { username }) => phone.finish(phone.app.signIn(username, PASSWORD));

  const signedIn = async ({ driver, phone = newPhone() } = {}) => {
    driver ??= await server.addDriver();
    await phone.launch();
    await signIn(phone, driver);
    await moment();
    return { driver, phone };
  };

  const onDuty = async (scene) => {
    const { driver, phone } = await signedIn(scene);
    const truck = await server.addTruck();
    await phone.finish(phone.app.attach(truck.id));
    await phone.finish(phone.app.setDuty(true));
    await moment();
    return { driver, phone, truck };
  };

  const advance = (phone, job, toStatus) => phone.finish(phone.app.advance(job.id, toStatus));

  /** Takes each step up to `status`, a second apart. */
  const advanceTo = async (phone, job, status) => {
    const from = STEPS.indexOf(shownStatus(phone, job));
    for (const step of STEPS.slice(from + 1, STEPS.indexOf(status) + 1)) {
      await advance(phone, job, step);
      await moment();
    }
  };

  const onJob = async ({ status = "accepted", fields, ...scene } = {}) => {
    const { driver, phone, truck } = await onDuty(scene);
    const job = await server.offer(driver, fields);
    await phone.finish(phone.app.accept(job.id));
    await moment();
    await advanceTo(phone, job, status);
    return { driver, phone, truck, job };
  };

  return {
    ...timeline,
    timeline,
    server,
    moment,
    newPhone,
    signIn,
    signedIn,
    onDuty,
    onJob,
    advance,
    advanceTo,
    locate: (phone, northM, fields) => phone.finish(phone.deliver([fixAt(phone, northM, fields)])),
    regainSignal: (phone) => {
      phone.link.mend();
      phone.app.radioChanged(true);
      return moment();
    },
    /** Switches every phone off, and returns the errors that they reported. */
    reset: () => {
      phones.forEach((phone) => phone.kill());
      server.connections.forEach((connection) => connection.close());
      server.isDown = false;
      timeline.clear();
      return phones.splice(0).flatMap((phone) => phone.reports);
    },
  };
};
