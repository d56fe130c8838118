import { BROKEN, OWNER_KEY, decode, encode, eraseOthers } from "./records.js";
import { createTurns } from "./turns.js";

/**
 * Whose phone this is. The owner, `{driver, leaving?, reason?}`, is in plain storage, and their
 * tokens are in the vault. Tokens count only while they name the owner.
 */
export const createCustody = ({ storage, vault }) => {
  const inTurn = createTurns();
  const writeOwner = (owner) => storage.setItem(OWNER_KEY, encode(owner));

  return {
    /** Rejects when either store cannot be read, which on a locked phone means "try later". */
    read: () =>
      inTurn(async () => {
        const text = await storage.getItem(OWNER_KEY);
        const owner = text === null ? BROKEN : decode(text);
        if (owner === BROKEN) {
          // On iOS the vault outlives a reinstall, and plain storage does not.
          await vault.clear();
          return {};
        }
        const tokens = await vault.read();
        await eraseOthers(storage, owner.driver.id).catch(() => {});
        return { owner, tokens: tokens?.driverId === owner.driver.id ? tokens : null };
      }),

    /** The old tokens go first and the new ones come last, so a crash can mix nobody up. */
    hand: (owner, tokens) =>
      inTurn(async () => {
        await vault.clear();
        await writeOwner(owner);
        await eraseOthers(storage, owner.driver.id);
        await vault.write(tokens);
      }),

    note: (owner) => inTurn(() => writeOwner(owner)),

    // These two may fail: stale tokens are refreshed, or refused, again at the next start.
    renew: (tokens) => inTurn(() => vault.write(tokens)).catch(() => {}),
    release: (owner) =>
      inTurn(async () => {
        await vault.clear();
        await writeOwner(owner);
      }).catch(() => {}),
  };
};
