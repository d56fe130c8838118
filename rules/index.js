export * from "./estimates.js";
export * from "./fixes.js";
export * from "./geo.js";
export * from "./limits.js";
export * from "./messages.js";
export * from "./offers.js";
export * from "./status.js";
export * from "./trucks.js";
