import { AS_PDF, PDF } from "../testing/files.js";
import { expect, townTest as test } from "./deskFixtures.js";
import { brokenWords } from "./fit.js";
import { PICKUP, YARD } from "./town.js";

test.use({ locale: "es-MX", viewport: { width: 320, height: 640 } });

const DIALOGS = {
  Servicios: ["Nuevo servicio", "Exportar"],
  Operadores: ["Nuevo operador", "Terminar turno", "Cambiar contraseña", "Desactivar"],
  Grúas: ["Nueva grúa", "Liberar"],
  Empresa: ["Editar", "Nueva clave"],
};
const JOB_DIALOGS = [
  "Registrar paso",
  "Reasignar",
  "Editar",
  "Cancelar servicio",
  "Anular enlaces",
];

test("no word of the desk is broken in Spanish, on a small phone with large text", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  for (const step of ["en_route", "on_scene", "loaded"]) await driver.step(job.id, step, YARD);
  await phone.say(driver, job, "[CANCEL REQUEST] Llanta ponchada");
  await phone.locate(await dispatch.driverOnDuty(), null, 0, PICKUP);
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { notes: "Puerta 2" });
  await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
  await desk.open(job);
  await page.evaluate(() => (document.documentElement.style.fontSize = "150%"));

  const expectWhole = async (name) => {
    await expect(page.getByText(/Cargando|Buscando/)).toHaveCount(0);
    expect.soft(await page.evaluate(brokenWords), name).toEqual([]);
  };
  const tour = async (view, dialogs) => {
    await expectWhole(view);
    for (const name of dialogs) {
      await desk.button(name).first().click();
      await expectWhole(name);
      await desk.submit("Cerrar");
    }
  };
  await tour(job.reference, JOB_DIALOGS);
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Ya arrancó" });
  await expect(desk.region("Reporte")).toContainText("Observado");
  await tour("Reporte", ["Corregir"]);
  for (const [view, dialogs] of Object.entries(DIALOGS)) {
    await page.getByRole("navigation").getByRole("link", { name: view }).click();
    await expect(desk.button(dialogs[0]).first()).toBeVisible();
    await tour(view, dialogs);
  }
});
