import { after } from "node:test";
import { testRaces } from "../races.js";
import { startPair } from "./pair.js";

const { a, b, dispatch, close } = await startPair();
after(close);

testRaces(dispatch, [a.url, b.url]);
