import { unauthorized } from "../http/refusal.js";
import { routesFor } from "../http/route.js";
import { listOf, oneOf, orNull, record, string, text, time } from "../http/schemas.js";
import { ACCESS_LEVELS } from "./callers.js";
import { addKey, listKeys, revokeKey } from "./companyKeys.js";
import { bearerOf } from "./guard.js";
import { deriveSecret, newSecret } from "./secrets.js";

const keyFields = {
  name: { ...text(100), description: "Whose it is. The log and the driver's thread show it" },
  access: {
    ...oneOf(ACCESS_LEVELS),
    description: "`read` changes nothing. Only an `owner` manages keys and the company",
  },
};

const Key = record({
  id: string,
  ...keyFields,
  createdAt: { ...orNull(time), description: "Null for a key from before release 3.0.0" },
});

const NewKey = record({
  ...Key.properties,
  key: { ...string, description: "The bearer token. Only its hash is stored" },
});

const findOwnKey = async (ctx, { key }) => {
  const own = (await listKeys(ctx)).find(({ id }) => id === key.id);
  if (!own) throw unauthorized();
  return own;
};

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
  const route = routesFor(app, "dispatch", "Dispatch: keys");

  route(
    "GET /dispatch/me",
    { summary: "The key that makes this call", answer: Key },
    ({ caller }) => findOwnKey(readCtx(caller), caller),
  );

  route(
    "GET /dispatch/keys",
    { summary: "The company's keys", needs: "owner", answer: listOf(Key) },
    ({ caller }) => listKeys(readCtx(caller)),
  );

  // A repeat must get the same key, which may not be stored. So it is made from a seed, which is,
  // and the caller's own key, which is not.
  const issueKey = async (request) => {
    const { caller, body } = request;
    const secretFrom = (seed) => deriveSecret(bearerOf(request), `key ${seed}`);
    const add = async (ctx) => {
      // The caller may have been revoked while this call waited for its turn.
      await findOwnKey(ctx, caller);
      const seed = newSecret();
      return { ...(await addKey(ctx, body, secretFrom(seed))), seed };
    };
    const { seed, ...key } = await idempotent(request, add, { ...body, by: secretFrom("caller") });
    return { ...key, key: secretFrom(seed) };
  };

  route(
    "POST /dispatch/keys",
    {
      summary: "Make a key for a person or a program",
      needs: "owner",
      creates: true,
      body: record(keyFields),
      answer: NewKey,
      refusals: { 409: "too_many_keys" },
    },
    issueKey,
  );

  route(
    "DELETE /dispatch/keys/:id",
    {
      summary: "Revoke a key, and close its sockets",
      needs: "owner",
      refusals: { 409: "last_owner_key" },
    },
    ({ caller, params }) => inCompanyTx(caller, (ctx) => revokeKey(ctx, params.id)),
  );
};
