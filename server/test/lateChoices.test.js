import { test } from "node:test";
import { signIn } from "../../testing/client.js";
import { MINUTE_MS, toIso } from "../http/times.js";
import { expectFields, sharedServer } from "./checks.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;

/** The time of a tap that reaches the server only later. */
const tap = () => {
  server.travel(MINUTE_MS);
  const chosenAt = toIso(server.now());
  server.travel(MINUTE_MS);
  return chosenAt;
};

const signOut = async (phone, truck, chosenAt) => {
  await phone.put("/me/duty", { onDuty: false, chosenAt });
  await phone.send("POST", `/trucks/${truck.id}/detach`, { chosenAt });
  await phone.post("/auth/logout", { refreshToken: phone.refreshToken });
};

const twoPhones = async () => {
  const first = await dispatch.driverOnDuty();
  return { first, second: await signIn(url, first), truck: first.truck };
};

test("a sign-out ends the shift that was current at the tap, whichever phone began it", async () => {
  const { second, first, truck } = await twoPhones();
  expectFields(await second.get("/me"), { onDuty: true, isDutyHere: false });
  await signOut(second, truck, tap());
  expectFields(await first.get("/me"), { onDuty: false, truck: null });
});

test("a late sign-out leaves alone a shift begun since on another phone", async () => {
  const { first, second, truck } = await twoPhones();
  const chosenAt = tap();
  await second.put("/me/duty", { onDuty: true });
  await signOut(first, truck, chosenAt);
  expectFields(await second.get("/me"), { onDuty: true, isDutyHere: true, truck });
});

test("a request of the first phone that was held up on the way does not let its sign-out through", async () => {
  const { first, second, truck } = await twoPhones();
  const chosenAt = tap();
  await second.put("/me/duty", { onDuty: true });
  await first.post(`/jobs/${(await dispatch.offer(first)).id}/accept`);
  await signOut(first, truck, chosenAt);
  expectFields(await second.get("/me"), { onDuty: true, isDutyHere: true, truck });
});

test("a late sign-out ends its own duty, and leaves a truck taken since on another phone", async () => {
  const { first, second, truck } = await twoPhones();
  const chosenAt = tap();
  await second.post(`/trucks/${truck.id}/attach`);
  await signOut(first, truck, chosenAt);
  expectFields(await second.get("/me"), { onDuty: false, truck });
});

test("a late sign-out hands its duty to the phone that has since accepted a job under it", async () => {
  const { first, second, truck } = await twoPhones();
  const chosenAt = tap();
  await second.post(`/jobs/${(await dispatch.offer(first)).id}/accept`);
  await signOut(first, truck, chosenAt);
  expectFields(await second.get("/me"), { onDuty: true, isDutyHere: true, truck });
});

test("a late going on duty undoes neither another phone's choice nor dispatch's", async () => {
  const { first, second } = await twoPhones();
  const goOn = (chosenAt) => first.put("/me/duty", { onDuty: true, chosenAt });
  let chosenAt = tap();
  await second.put("/me/duty", { onDuty: true });
  expectFields(await goOn(chosenAt), { onDuty: true, isDutyHere: false });

  chosenAt = tap();
  await dispatch.post(`/dispatch/drivers/${first.id}/end-duty`);
  expectFields(await goOn(chosenAt), { onDuty: false });
  expectFields(await goOn(tap()), { onDuty: true, isDutyHere: true });
});

test("choices stored before the server's clock was set back hold up no new one", async () => {
  const { first, second, truck } = await twoPhones();
  server.travel(-60 * MINUTE_MS);
  await signOut(second, truck, tap());
  expectFields(await first.get("/me"), { onDuty: false, truck: null });
});
