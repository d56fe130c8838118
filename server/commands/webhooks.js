import { InvalidArgumentError } from "commander";
import { addWebhook, listWebhooks, removeWebhook } from "../webhooks/webhooks.js";
import { companyIdOf, onDatabase, pickOne } from "./records.js";

const asUrl = (given) => {
  const { protocol, username, password } = URL.canParse(given) ? new URL(given) : {};
  if (/^https?:$/.test(protocol) && !username && !password) return given.trim();
  throw new InvalidArgumentError("Give an http:// or https:// address, with no user or password.");
};

const webhooksOf = async ({ db }, company) =>
  listWebhooks(db, company && (await companyIdOf(db, company)));

export const addWebhookCommands = (program) => {
  const webhooks = program.command("webhook").description("manage where events are posted");

  onDatabase(
    webhooks
      .command("add <company>")
      .argument("<url>", "the receiver's address", asUrl)
      .description("post each later event of the company there, and show the secret, once"),
    async ({ db }, company, url) => addWebhook(db, await companyIdOf(db, company), url),
  );

  onDatabase(
    webhooks.command("list [company]").description("list webhooks, and how far behind each is"),
    webhooksOf,
  );

  onDatabase(
    webhooks
      .command("remove <company-or-webhook> [webhook]")
      .usage("[options] [company] <webhook>")
      .description("stop posting to the webhook with this id or address"),
    async (database, first, second) => {
      const known = await webhooksOf(database, second && first);
      const { id, url } = pickOne("webhook", known, second ?? first, "url");
      await removeWebhook(database.db, id);
      return { id, url };
    },
  );
};
