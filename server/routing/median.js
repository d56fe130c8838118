export { median } from "./statistics.js";
