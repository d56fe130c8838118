import path from "node:path";

/** Where an imported map lives: its streets, and the road graph built from them. */
export const mapFolder = (dataDir) => path.join(dataDir, "map");
