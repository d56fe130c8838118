export * from "./estimates.js";
export * from "./jobs.js";
export * from "./notices.js";
export * from "./outbox.js";
export * from "./shift.js";
export * from "./threads.js";
export * from "./tracking.js";
