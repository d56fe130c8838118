import { textPdf } from "./documents.js";
import { expect } from "./phone.js";

const PDF = { "content-type": "application/pdf" };

/** Works a shift through every screen and dialog, and calls `look(name)` at each. */
export const tour = async ({ phone, dispatch, username, look }) => {
  const { page, button, field, text, tap } = phone;
  const see = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await look(name);
  };
  const driver = await dispatch.addDriver({ username });
  await dispatch.addTruck({ unitNumber: "11", plate: "TOW-4821" });
  await dispatch.addTruck({ unitNumber: "12", plate: "TOW-1907", type: "wheel_lift" });
  await dispatch.driverOnDuty(
    { displayName: "Ben Okafor" },
    { unitNumber: "20", plate: "HVY-3350", type: "heavy" },
  );

  await page.context().clearPermissions();
  await page.goto("/app/");
  await see("sign-in", button("Sign in"));
  await phone.signIn({ ...driver, password: "wrong" });
  await see("sign-in-refused", text("Invalid username or password"));
  await phone.signIn(driver);
  await see("location", button("Allow location"));
  await tap("Not now");
  await see("trucks", button(/Unit 11/));
  await tap(/Unit 11/);
  await see("home-no-location", text("You cannot go on duty"));
  await page.context().grantPermissions(["geolocation"]);
  await expect(text("You cannot go on duty")).toBeHidden();
  await phone.duty.click();
  await see("home-empty", text("New offers appear here."));
  await tap("History");
  await see("history-empty", text("No jobs in the last 30 days"));
  await tap("Back");

  const job = await dispatch.offer(driver, {
    reference: "AT-1042",
    notes: "Front left wheel is locked. Keys are with the attendant.",
  });
  await see("home-offer", button(/AT-1042/));
  await phone.openOffer(job);
  await see("offer", text(/^\d+ min$/));
  await tap("Decline");
  await see("decline", phone.dialog);
  await phone.choose("Not now");
  await tap("Accept");
  await phone.advance("En route");
  await see("job", text("Dispatch has it"));
  await tap("Advance to On scene");
  await see("confirm", phone.dialog);
  await phone.choose("Not yet");
  await tap("Cancel request");
  await see("cancel-request", phone.dialog);
  await phone.choose("Not now");
  await tap("Back");
  await see("home-job", button(/AT-1042/));
  await tap(/AT-1042/);

  await tap("Documents");
  await see("documents-empty", text("No waybill received"));
  for (const pages of [1, 2])
    await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, await textPdf({ pages }), PDF);
  await see("documents", text("Replaced"));
  await tap(/Version 2/);
  await see("waybill", page.getByTitle("Waybill").contentFrame().locator("canvas").first());
  await tap("Back");
  await tap("Back");

  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, {
    body: "The customer is by the north gate.",
  });
  await tap("Comments");
  await field("Message").fill("Five minutes away");
  await tap("Send");
  await expect(text("Sent")).toBeVisible();
  await phone.loseSignal();
  await field("Message").fill("Client not present");
  await tap("Send");
  await see("comments", text("Failed"));
  await tap("Back");
  await phone.advance("On scene", "Loaded");
  await see("job-offline", text(/approx\./));
  await phone.advance("In transit", "Delivered", "Completed");
  await see("completed", text("Job AT-1042 completed"));
  await phone.regainSignal();
  await expect
    .poll(() => dispatch.get(`/dispatch/jobs/${job.id}`))
    .toMatchObject({ status: "completed" });
  await expect(text("Job AT-1042 completed")).toBeHidden();

  await tap("History");
  await see("history", button(/AT-1042/));
  await tap(/AT-1042/);
  await see("summary", text("In transit"));
  await tap("Back");
  await tap("Back");
  await tap("Settings");
  await see("settings", button("Detach truck"));
  await tap("Sign out");
  await see("sign-out", phone.dialog);
};
