import { hasReached, stepsOf } from "@tow/rules";
import { PASSWORD } from "../../../testing/client.js";
import { selectJob, selectUnsent } from "../../src/store/selectors/index.js";
import { placeAt } from "../fakes/fakeGps.js";
import { createFakePhone } from "../fakes/fakePhone.js";
import { createTimeline } from "../fakes/timeline.js";
import { NO_SIGNAL, createLink } from "./link.js";
import { openLocalServer } from "./localServer.js";

export const MINUTE = 60_000;

/** A fix taken now, `northM` metres north of a spot 2 km south of the usual pickup. */
export const fixAt = (phone, northM = 0, fields) => ({
  ...placeAt(northM),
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

/** The uploads that carried points, each as its list of them. The rest only ask for news. */
export const sentBatches = (phone) =>
  phone.link
    .sent(/locations/)
    .map(({ body }) => JSON.parse(body).points)
    .filter((points) => points.length > 0);

export const shownStatus = (phone, job) => selectJob(phone.state(), job.id)?.status;
export const unsent = (phone) => selectUnsent(phone.state());

export const loseSignal = (phone) => {
  phone.link.weather = NO_SIGNAL;
  phone.network.set({ isConnected: false });
};

/** The phone moves to another network, which has the app open its socket again and refetch. */
export const switchNetwork = (phone) => {
  phone.network.set({ isConnected: false });
  phone.network.set({ isConnected: true });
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
    const shown = selectJob(phone.state(), job.id);
    for (const { status: step } of stepsOf(shown)) {
      if (hasReached(shown.status, step) || !hasReached(status, step)) continue;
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
    /** One run of the location task, and the time that a good link takes over what it starts. */
    locate: async (phone, northM, fields) => {
      await phone.finish(phone.deliver([fixAt(phone, northM, fields)]));
      await timeline.pass(200);
    },
    regainSignal: (phone) => {
      phone.link.mend();
      switchNetwork(phone);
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
