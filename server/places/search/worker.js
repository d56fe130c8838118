// Indexing a region takes seconds and a search milliseconds, so neither runs on the event loop.
import { parentPort, workerData } from "node:worker_threads";
import { openMapSearch } from "./mapSearch.js";
import { searchPlaces } from "./searchPlaces.js";

const searchNear = workerData.file && openMapSearch(workerData.file);

parentPort.on("message", (query) => parentPort.postMessage(searchPlaces(query, searchNear)));
