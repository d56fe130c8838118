import { absentFontPdf, textPdf } from "./documents.js";
import { expect, renameDropoff, sendWaybill } from "./phone.js";
import { DROPOFF, PICKUP, ROADSIDE } from "./town.js";

const STORIES = {
  en: {
    notes: "Front left wheel is locked. Keys are with the attendant.",
    comment: "The customer is by the north gate.",
    dropAddress: "Police pound, 12 Mill Road",
    reason: "The truck is needed on the ring road",
  },
  es: {
    notes: "La llanta delantera está trabada. El encargado tiene las llaves.",
    comment: "El cliente está en la puerta norte.",
    dropAddress: "Corralón, calle Molino 12",
    reason: "La grúa hace falta en el periférico",
  },
};

const beforeTheJob = async ({ phone, dispatch, driver, see }) => {
  const { page, words, button, text, tap } = phone;
  await dispatch.driverOnDuty(
    { displayName: "Ben Okafor" },
    { unitNumber: "10", plate: "HVY-3350", type: "heavy" },
  );
  await dispatch.addTruck({ unitNumber: "11", plate: "TOW-4821" });
  await dispatch.addTruck({ unitNumber: "12", plate: "TOW-1907", type: "wheel_lift" });

  await page.context().clearPermissions();
  await page.goto("/app/");
  await see("sign-in", button(words.signIn.submit));
  await phone.signIn({ ...driver, password: "wrong" });
  await see("sign-in-refused", text(words.signIn.faults.invalid_credentials));
  await phone.signIn(driver);
  await see("location", button(words.notNow));
  await tap(words.notNow);
  await see("trucks-no-location", button(/TOW-4821/));
  await page.context().grantPermissions(["geolocation"]);
  await expect(text(words.location.cannotGoOnDuty)).toBeHidden();
  await see("trucks", button(/TOW-4821/));
  await tap(/TOW-4821/);
  await phone.duty.click();
  await see("home-no-notifications", text(words.warnings.notifications.title));
  await page.context().grantPermissions(["geolocation", "notifications"]);
  await expect(text(words.warnings.notifications.title)).toBeHidden();
  await see("home-empty", text(words.home.sharing.seen));
  await tap(words.history.title);
  await see("history-empty", text(words.history.empty));
  await tap(words.back);
};

const theOffer = async ({ phone, job, see }) => {
  const { words, button, text, tap } = phone;
  await see("home-offer", button(/AT-1042/));
  await phone.openOffer(job);
  await see("offer", text(/^\d+ min$/));
  await tap(words.offer.decline);
  await see("decline", phone.dialog);
  await phone.choose(words.notNow);
  await tap(words.offer.accept);
  await phone.advance(words.status.en_route);
  await see("job", text(words.job.reached));
  await tap(words.job.advance("on_scene"));
  await see("confirm", phone.dialog);
  await phone.choose(words.job.notYet);
  await tap(words.job.cancelRequest);
  await see("cancel-request", phone.dialog);
  await phone.choose(words.notNow);
  await tap(words.back);
  await see("home-job", button(/AT-1042/));
  await tap(/AT-1042/);
};

const thePapers = async ({ phone, dispatch, job, story, see }) => {
  const { page, words, button, field, text, tap } = phone;
  const path = `/dispatch/jobs/${job.id}`;
  await tap(words.documents.title);
  await see("documents-empty", text(words.job.noWaybill));
  await sendWaybill(dispatch, job, absentFontPdf("STSong by Unicode"));
  await tap(new RegExp(words.documents.version({ version: 1 })));
  await see("waybill-text-missing", button(words.documents.openElsewhere));
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(words.documents.openElsewhere),
  ]);
  expect(download.suggestedFilename()).toBe(`${words.viewer.title}.pdf`);
  await sendWaybill(dispatch, job, textPdf({ pages: 2 }));
  await see("waybill-replaced", button(words.documents.openNewest));
  await tap(words.documents.openNewest);
  await expect(button(words.documents.openNewest)).toBeHidden();
  await see("waybill", page.locator("iframe").contentFrame().locator("canvas").first());
  await tap(words.back);
  await see("documents", text(words.documents.replaced));
  await tap(words.back);

  await renameDropoff(dispatch, job, story.dropAddress);
  await dispatch.patch(path, { client: "Seguros Atlas" });
  await dispatch.post(`${path}/comments`, { body: story.comment });
  await see("job-notices", button(words.warnings.more(1)));
  await tap(words.comments.title);
  await see("comments-notice", button(words.comments.replies[0]));
  await button(words.dismiss).first().click();
  await expect(button(words.dismiss)).toHaveCount(1);
  await tap(words.dismiss);
  await tap(words.comments.replies[0]);
  await expect(text(words.comments.states.sent)).toBeVisible();
  await phone.loseSignal();
  await field(words.comments.message).fill(words.job.cancelReasons[0]);
  await tap(words.comments.send);
  await see("comments", text(words.comments.states.failed));
  await tap(words.back);
};

const theEnd = async ({ phone, dispatch, job, story, see }) => {
  const { words, button, text, tap } = phone;
  await phone.advance(words.status.on_scene);
  await see("job-on-scene", text(words.job.waiting).first());
  await phone.advance(words.status.loaded);
  await see("job-offline", text(/ min ap+rox\./));
  await phone.regainSignal();
  await expect(text(words.job.reached)).toBeVisible();
  await phone.advance(words.status.in_transit);
  await tap(words.job.advance("delivered"));
  await see("confirm-delivered", phone.field(words.receivedBy));
  await phone.choose(words.job.notYet);
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: story.reason });
  await see("handed-over", text(words.home.empty));
  await tap(words.dismiss);

  await tap(words.history.title);
  await see("history", button(/AT-1042/));
  await tap(/AT-1042/);
  await see("summary", text(story.comment));
  await tap(words.back);
  await tap(words.back);
  await tap(words.settings.title);
  await see("settings", button(words.settings.detach));
  await tap(words.phoneCheck.title);
  await see("phone-check", button(words.phoneCheck.shareLog));
  await tap(words.back);
  await tap(words.settings.signOut);
  await see("sign-out", phone.dialog);
  await phone.choose(words.settings.stay);
  await tap(words.back);
};

const theLostJob = async ({ phone, dispatch, server, driver, see }) => {
  const { words, button, text, tap } = phone;
  const restore = await server.backUp();
  const job = await dispatch.offer(driver, {
    ...ROADSIDE,
    reference: "AT-1043",
    client: "Seguros Atlas",
    dueAt: new Date(Date.now() + 30 * 60_000).toISOString(),
    contactName: "Luis Mora",
    contactPhone: "55 5555 0143 / 55 5555 0144",
  });
  await phone.openOffer(job);
  await see("offer-roadside", text(/^\d+ min$/));
  await tap(words.offer.accept);
  await see("job-roadside", text(words.job.reached));
  for (const place of [DROPOFF, PICKUP]) await phone.jumpTo(place);
  await see("job-reminder", button(words.job.reminder({ kind: "set_off" })));
  await restore();
  const card = button(new RegExp(words.lostJob.title));
  await see("home-lost-job", card);
  await card.click();
  await see("lost-job", button(words.lostJob.remove));
  await tap(words.lostJob.remove);
  await phone.choose(words.lostJob.confirm);
};

const theShiftChange = async ({ phone, dispatch, driver, see }) => {
  const { words, button, text } = phone;
  await phone.acceptOffer(await dispatch.offer(driver));
  await phone.loseSignal();
  await phone.advance(words.status.en_route);
  await dispatch.patch(`/dispatch/drivers/${driver.id}`, { active: false });
  await phone.regainSignal();
  await see("sign-in-disabled", text(words.signIn.faults.disabled));
  await phone.signIn(await dispatch.addDriver());
  await see("shift-change", button(words.shiftChange.erase));
};

/** Works a shift through every screen and dialog, and calls `look(name)` at each. */
export const tour = async ({ phone, dispatch, server, look }) => {
  const see = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await look(name);
  };
  const story = STORIES[phone.words.language];
  await dispatch.patch("/dispatch/company", { phone: "55 5555 0100" });
  const driver = await dispatch.addDriver();
  await beforeTheJob({ phone, dispatch, driver, see });
  const job = await dispatch.offer(driver, {
    reference: "AT-1042",
    notes: story.notes,
    contactName: "Rosa Vidal",
    contactPhone: "55 5555 0142",
  });
  for (const part of [theOffer, thePapers, theEnd, theLostJob, theShiftChange]) {
    await part({ phone, dispatch, server, driver, job, story, see });
  }
};
