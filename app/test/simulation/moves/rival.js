import { nextStep } from "@tow/rules";
import { PASSWORD } from "../../../../testing/client.js";

/** A second driver on duty, who calls the API with no phone and no faults, and takes jobs over. */
export const addRival = async ({ world, ledger, dice, hired }) => {
  const { server } = world;
  const driver = await server.addDriver("Rafael Ortiz");
  hired.push(driver);
  const call = async (line, body) => {
    // Signing in each time, because the shift's faults make tokens expire.
    const credentials = { username: driver.username, password: PASSWORD };
    const { accessToken } = await server.callAs("")("POST /auth/login", credentials);
    return server.callAs(accessToken)(line, body);
  };
  await call(`POST /trucks/${(await server.addTruck()).id}/attach`);
  await call("PUT /me/duty", { onDuty: true });

  return {
    id: driver.id,
    accept: ({ id }) => call(`POST /jobs/${id}/accept`),
    advance: (job) => {
      const { id, assignmentSeq } = job;
      const [toStatus, clientEventId] = [nextStep(job), dice.newId()];
      ledger.steps.push({ jobId: id, assignmentSeq, toStatus, at: world.now(), driver });
      ledger.secrets.set(clientEventId, id);
      return call(`POST /jobs/${id}/status`, { clientEventId, toStatus });
    },
  };
};
