import { createHmac, hash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Secrets are 256 random bits, so a fast hash is enough to make a copy of the database useless. */
export const hashSecret = (secret) => hash("sha256", secret, "base64url");

/** A secret that can be handed out again, to whoever holds `secret`, without being stored. */
export const deriveSecret = (secret, purpose) =>
  createHmac("sha256", secret).update(purpose).digest("base64url");
