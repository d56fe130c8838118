import fs from "node:fs";
import { expect, expectAtDispatch, renameDropoff, sendWaybill, test } from "./phone.js";
import { inTown } from "./town.js";

const PARTS = ["rules", "app/src", "desk", "desk/share", "street-map"];
const WORD = /\p{L}{3,}/gu;
const wordsIn = (text) => text.toLowerCase().match(WORD) ?? [];

const JOB = {
  reference: "AT-1042",
  pickupAddress: "Mercado central",
  dropAddress: "Taller Ortega",
  vehicleDesc: "Sedán gris",
  notes: "Llanta trabada",
  contactName: "Rosa Vidal",
  contactPhone: "55 5555 0142",
};
const TYPED = {
  company: "Grúas del Valle",
  driver: "Ana López",
  plate: "48-21",
  comment: "Pregunta por Rosa",
  dropAddress: "Corralón norte",
};

/** The words inside a catalogue's quotes. Its keys and its code are English. */
const vocabularyOf = (part) => {
  const source = fs.readFileSync(new URL(`../${part}/words/es.js`, import.meta.url), "utf8");
  const sentences = source.replaceAll(/^import .*|\$\{[^}`]*\}?/gm, "").match(/"[^"\n]*"|`[^`]*`/g);
  return sentences.filter((quoted) => !/^"\w*_\w*"$/.test(quoted)).flatMap(wordsIn);
};

const monthsOf = (month) =>
  Array.from({ length: 12 }, (_, index) =>
    new Date(2000, index, 15).toLocaleString("es-MX", { month }),
  );

const KNOWN = new Set([
  ...PARTS.flatMap(vocabularyOf),
  ...wordsIn([...Object.values(JOB), ...Object.values(TYPED), ...monthsOf("short")].join(" ")),
  ...["min", "english"],
]);

/** Everything that a person or a screen reader gets from the page, and its frames. */
const textsOn = (page) =>
  Promise.all(
    page.frames().map((frame) =>
      frame.evaluate(() => {
        const names = ["aria-label", "aria-roledescription", "title", "placeholder", "alt"];
        const named = [...document.body.querySelectorAll("*")].flatMap((element) =>
          names.map((name) => element.getAttribute(name)),
        );
        return [document.title, document.body.innerText, ...named].join(" ");
      }),
    ),
  );

const foreignWordsOn = async (page) => {
  const text = (await textsOn(page)).join(" ").replaceAll(/https?:\S+/g, "");
  return [...new Set(wordsIn(text))].filter((word) => !KNOWN.has(word));
};

test.use({ locale: "es-MX" });

test("a whole job in Spanish leaves no English in the app, on the desk or for the customer", async ({
  phone,
  server,
  page,
  context,
}) => {
  const dispatch = inTown(await server.newCompany(TYPED.company));
  const [desk, customer] = [await context.newPage(), await context.newPage()];
  // A tab behind others draws a frame a second, and every tap waits for two.
  await page.bringToFront();
  const expectSpanish = async (moment) => {
    for (const shown of [page, desk, customer]) {
      expect.soft(await foreignWordsOn(shown), `${moment}, at ${shown.url()}`).toEqual([]);
    }
  };

  await dispatch.patch("/dispatch/company", { phone: "55 5555 0100" });
  const driver = await dispatch.addDriver({ username: `ana.${Date.now()}` });
  await dispatch.addTruck({ unitNumber: "11", plate: TYPED.plate });
  await page.goto("/app/");
  await phone.field("Usuario").fill(driver.username);
  await phone.field("Contraseña").fill(driver.password);
  await expectSpanish("sign-in");
  await phone.tap("Iniciar sesión");
  await phone.tap(/^Unidad 11/);
  await page.getByRole("switch", { name: "En servicio" }).click();
  await expect(phone.text("Cabina puede ver tu ubicación")).toBeVisible();

  const job = await dispatch.offer(driver, JOB);
  const path = `/dispatch/jobs/${job.id}`;
  await desk.setViewportSize({ width: 1280, height: 800 });
  await desk.goto(`/desk/#key=${dispatch.dispatchKey}&job=${job.id}`);
  await customer.goto((await dispatch.post(`${path}/share`)).path);
  await phone.openOffer(job);
  await expect(phone.button("Rechazar")).toBeVisible();
  await expect(desk.getByRole("article")).toContainText("Ofrecido");
  await expect(customer.getByText(TYPED.company).first()).toBeVisible();
  await expectSpanish("offered");
  await phone.tap("Aceptar");

  await expect(phone.button("Llamar al cliente")).toBeVisible();
  await expect(phone.button("Llamar a cabina")).toBeVisible();
  await context.clearPermissions();
  await expectAtDispatch(() => dispatch.get(path), { attention: [{ kind: "tracking_lost" }] });
  await context.grantPermissions(["geolocation"]);
  await phone.tap("Pedir cancelación");
  await page.getByRole("radio").first().click();
  await phone.choose("Enviar solicitud");
  await expect(desk.getByRole("article")).toContainText("El cliente no está");
  await dispatch.post(`${path}/comments`, { body: TYPED.comment });
  await renameDropoff(dispatch, job, TYPED.dropAddress);
  await phone.tap("Mensajes");
  await expect(page.getByRole("note")).toContainText("ubicación");
  await expect(phone.text(/^Cabina cambió el destino/)).toBeVisible();
  await expectSpanish("comments");

  await sendWaybill(dispatch, job);
  await phone.tap("Abrir");
  await phone.tap(/Versión 1/);
  await expect(
    page.getByTitle("Carta porte").contentFrame().getByText("Página 1 de 1"),
  ).toBeVisible();
  await expectSpanish("waybill");
  await page.reload();

  for (const status of [
    "En camino",
    "En el lugar",
    "Cargado",
    "En traslado",
    "Entregado",
    "Terminado",
  ]) {
    await phone.tap(`Avanzar a ${status}`);
    await expectSpanish(`before ${status}`);
    await phone.tap("Confirmar");
    await expect(desk.getByRole("article")).toContainText(status);
    await customer.reload();
    await expect(customer.getByText(TYPED.company).first()).toBeVisible();
  }
  await phone.tap("Historial");
  await phone.tap(/AT-1042/);
  await expect(phone.text(TYPED.comment)).toBeVisible();
  await expectSpanish("history");
});

test("the language changes at once with no signal, and stays with the phone", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job } = await phone.startJob(dispatch);
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Ya arrancó" });
  await phone.tap("Ajustes");
  await expect(phone.text(/^Cabina canceló el servicio/)).toBeVisible();
  await phone.installed();
  await phone.loseSignal();
  await phone.tap("English");
  await expect(phone.text(`Dispatch cancelled job ${job.reference}: Ya arrancó`)).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
  expect(await foreignWordsOn(page)).toEqual(expect.arrayContaining(["settings", "back", "job"]));

  await phone.tap("Sign out");
  await phone.choose("Sign out");
  await expect(phone.button("Sign in")).toBeVisible();
  await page.reload();
  await expect(phone.text("No connection")).toBeVisible();
  await phone.tap("Español");
  await expect(phone.text("Sin conexión")).toBeVisible();
  await phone.regainSignal();
  await expect(phone.button("Iniciar sesión")).toBeEnabled();
});
