import { LIMITS } from "@tow/rules";
import { findDriver } from "../fleet/roster.js";
import {
  ListedDriver,
  displayName,
  externalId,
  phone,
  username,
  withPhoneOrNull,
} from "../fleet/schemas.js";
import { routesFor } from "../http/route.js";
import { boolean, record, text } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { addDriver, editDriver } from "./accounts.js";
import { hashPassword, requireSoundPassword } from "./passwords.js";
import { hashSecret } from "./secrets.js";

const password = {
  ...text(LIMITS.longestPassword, LIMITS.shortestPassword),
  description: "Refused with the `reason` `outer_spaces`, `too_common` or `same_as_username`",
};

// A repeat is compared by its password's hash, so it needs the first call's salt. A quick hash of the
// password itself, kept with the answer, could be guessed at.
const saltFor = ({ caller, headers, body }) => {
  const key = headers["idempotency-key"];
  return key ? Buffer.from(hashSecret(`${caller.companyId} ${body.username} ${key}`)) : undefined;
};

export default async (app, { inCompanyTx, idempotent, readCtx, hashCost }) => {
  // Hashing is slow, so it happens before the transaction opens.
  const accountIn = async ({ password, ...fields }, username, salt) => {
    if (password) await requireSoundPassword(password, username);
    const passwordHash = password && (await hashPassword(password, { ...hashCost, salt }));
    return { ...withPhoneOrNull(fields), passwordHash };
  };

  const route = routesFor(app, "dispatch", "Dispatch: fleet");

  route(
    "POST /dispatch/drivers",
    {
      summary: "Issue a driver's credentials",
      creates: true,
      body: record({ username, password, displayName }, { phone, externalId }),
      answer: ListedDriver,
      refusals: { 409: "username_taken, external_id_taken" },
    },
    async (request) => {
      const fields = await accountIn(request.body, request.body.username, saltFor(request));
      return idempotent(request, (ctx) => addDriver(ctx, fields), fields);
    },
  );

  route(
    "PATCH /dispatch/drivers/:id",
    {
      summary: "Rename, disable or enable a driver, or set a new password",
      body: record({}, { active: boolean, password, displayName, phone, externalId }),
      answer: ListedDriver,
      refusals: { 409: "external_id_taken" },
    },
    async (request) => {
      const driver = await findDriver(readCtx(request.caller), request.params.id);
      const changes = await accountIn(changesIn(request), driver.username);
      return inCompanyTx(request.caller, (ctx) => editDriver(ctx, request.params.id, changes));
    },
  );
};
