import { BROKEN, OWNER_KEY, decode, encode, eraseOthers } from "../storage/records.js";
import { serialQueue } from "../concurrency.js";

/**
 * Whose phone this is. The owner, `{driver, deviceKey, leaving?, reason?}`, is in plain storage; their
 * tokens are in the token store. Tokens count only while they name the owner.
 */
export const createSessionStore = ({ storage, tokenStore }) => {
  const enqueue = serialQueue();
  const writeOwner = (owner) => storage.setItem(OWNER_KEY, encode(owner));

  return {
    /** Rejects when either store cannot be read, which on a locked phone means "try later". */
    read: () =>
      enqueue(async () => {
        const text = await storage.getItem(OWNER_KEY);
        const owner = text === null ? BROKEN : decode(text);
        if (owner === BROKEN) {
          // On iOS the keychain outlives a reinstall, and plain storage does not.
          await tokenStore.clear();
          return {};
        }
        const tokens = await tokenStore.read();
        await eraseOthers(storage, owner.driver.id).catch(() => {});
        return { owner, tokens: tokens?.driverId === owner.driver.id ? tokens : null };
      }),

    /** The old tokens go first and the new ones come last, so a crash can mix nobody up. */
    switchDriver: (owner, tokens) =>
      enqueue(async () => {
        await tokenStore.clear();
        await writeOwner(owner);
        await eraseOthers(storage, owner.driver.id);
        await tokenStore.write(tokens);
      }),

    saveOwner: (owner) => enqueue(() => writeOwner(owner)),

    // These two may fail: stale tokens are refreshed, or refused, again at the next start.
    saveTokens: (tokens) => enqueue(() => tokenStore.write(tokens)).catch(() => {}),
    clearTokens: (owner) =>
      enqueue(async () => {
        await tokenStore.clear();
        await writeOwner(owner);
      }).catch(() => {}),
  };
};
