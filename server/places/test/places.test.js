import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import fc from "fast-check";
import { startTestServer } from "../../../testing/server.js";
import { mapFolder } from "../../streets/mapFolder.js";
import { placesFileIn } from "../placesFile.js";
import { createSearchThread } from "../searchThread.js";
import { importVillage } from "./village.js";

const server = await startTestServer({ prepare: importVillage });
after(() => server.close());

const search = (q, dispatch = server.dispatch) =>
  dispatch.get(`/dispatch/places?${new URLSearchParams({ q })}`);

/** Reads like "street: Niños Héroes, Santa Rosa @21,14". */
const written = ({ kind, label, lat, lng }) =>
  `${kind}: ${label} @${[lat, lng].map((degrees) => Math.round(degrees * 10_000) / 10)}`;

const firstFor = async (q, dispatch) => written((await search(q, dispatch))[0]);

const BEST = {
  "street: Avenida Benito Juárez, Santa Rosa @10,14": [
    "Avenida Benito Juárez",
    "  AV. JUAREZ ",
    "calle juarez",
    "benito ju",
    "jaurez",
    "Juárez s/n",
    "juarez y",
  ],
  "street: Calzada General Zaragoza, Santa Rosa @20,10": ["calz gral zaragosa"],
  "street: Calle 5 de Mayo, Santa Rosa @10,14": ["5 de mayo", "cinco de mayo"],
  "street: Ortega y Gasset, Santa Rosa @10,16": ["ortega y gasset"],
  "street: North Main Street, Mill Town @10,504": ["n main st", "mian street"],
  "street: West 36th Avenue, Mill Town @10,504": ["w 36 ave", "36th"],
  "street: St. Paul Road, Mill Town @14,500": ["saint paul rd"],
  "street: Calle Miguel Hidalgo, Mill Town @10,510": ["hidalgo, mill town"],
  "address: Calle Miguel Hidalgo 35, Santa Rosa @9,12.1": [
    "hidalgo 35",
    "Hidalgo #35, Col. Santa Rosa",
    "hidalgo no. 35",
    "Hidalgo 35 int. 4-B",
    "hidalgo 35-37",
    "Hidalgo 35, Santa Rosa, Jalisco, C.P. 44100",
    "HIDALGO NO. 35 COL. JUAREZ SANTA ROSA JALISCO",
    "Hidalgo 35 frente a la Pemex",
    "frente a la Pemex de Hidalgo 35",
    "Jalisco, Col. Moreno, Hidalgo 35",
    "Calle: Hidalgo, Núm. ext: 35, Mz 4 Lt 12",
    "Hidalgo 35 entre Juárez y Zaragoza",
  ],
  "address: Calle Miguel Hidalgo 120-B, Santa Rosa @13,12.1": [
    "hidalgo 120b",
    "hidalgo 120-B",
    "hidalgo 120 B",
  ],
  "address: Calle 5 de Mayo 12, Santa Rosa @11,14.1": ["5 de mayo 12"],
  "address: 202 North Main Street, Mill Town @10.1,503": [
    "202 N. Main St.",
    "202 block of Main St",
    "202-204 N Main St",
    "202 N Main St Apt 4",
    "302-202 N Main St",
    "1502 - 202 Main St, Mill Town",
    "#4 202 Main St",
    "PH2-202 Main St",
    "4/202 Main St",
    "Apt 4, 202 Main St",
    "Unit 4-202 Main St",
    "stalled outside 202 Main St #200, Springfield 12345",
    "Apartment B, 202 Main St",
  ],
  "street: Calle Miguel Hidalgo 118, Santa Rosa @13,12.1": ["hidalgo 118 santa rosa"],
  "street: Avenida Benito Juárez 900, Santa Rosa @10,14": ["juarez 900"],
  "crossing: Calle Miguel Hidalgo & Avenida Benito Juárez, Santa Rosa @10,12": [
    "hidalgo esquina juarez",
    "Hidalgo esq. con Av. Juárez",
    "hidalgo y juarez",
    "en la esquina de hidalgo y juarez",
    "hidalgo&juar",
    "hidalgo / juarez",
    "hidalgo 35 esquina juarez",
    "hidalgo entre juarez y zaragoza",
    "sobre Hidalgo casi esquina con Juárez CP 44100",
    "Hidalgo S/N Mz 4 Lt 12 esquina Juárez",
  ],
  "crossing: Calle 58 & Calle 53, Santa Rosa @8,18": [
    "Calle 58 x 53",
    "58 por 53",
    "58x53",
    "C. 58 #499 x 53 y 55, Centro",
  ],
  "street: Avenida Chapultepec 480, Santa Rosa @8,12": ["Av. Chapultepec Sur 480"],
  "street: Pedro Moreno 40, Santa Rosa @8,14": ["Pedro Moreno 40, a un lado de la escuela"],
  "milestone: Avenida Benito Juárez km 3, Santa Rosa @10,10": [
    "Av. Juárez km 3",
    "km 3 de la avenida juarez",
  ],
  "pin: 20.676438, -103.346937 @20676.4,-103346.9": ["75GRMMG3+H6", "plus.example/75grmmg3%2Bh6"],
  "pin: 20.6764, -103.3469 @20676.4,-103346.9": [
    "20.6764 N, 103.3469 O",
    "maps.example/?q=20.6764,-103.3469",
    "Hidalgo 35 (20.6764, -103.3469)",
  ],
  "crossing: Ortega y Gasset & Avenida Benito Juárez, Santa Rosa @10,16": [
    "ortega y gasset y juarez",
  ],
  "crossing: North Main Street & Calle Miguel Hidalgo, Mill Town @10,510": [
    "main and hidalgo",
    "corner of main and hidalgo",
    "main near hidalgo",
  ],
  "place: Pemex, Calzada General Zaragoza, Santa Rosa @20.3,10": ["pemex zaragoza"],
  "place: O'Malley's <Garage>, St. Paul Road, Mill Town @14.2,504": ["omalleys", "O’Malley"],
};

for (const [best, queries] of Object.entries(BEST)) {
  test(`finds the ${best.split(" @")[0]}, however it is typed`, async () => {
    for (const q of queries) assert.equal(await firstFor(q), best, q);
  });
}

test("streets that meet at a roundabout cross there, and streets that never meet do not", async () => {
  assert.match(await firstFor("zaragoza y ninos heroes"), /^crossing: .* @20,13$/);
  assert.match(await firstFor("zaragoza y juarez"), /^street: Calzada General Zaragoza/);
});

test("other words never make a result, nor move one to another house or corner", async () => {
  assert.deepEqual(await search("Olmo 12, Col. Juárez, C.P. 44100, Santa Rosa, Jalisco"), []);
  assert.deepEqual(await search("7/11"), []);
  for (const q of ["Miguel Hidalgo Mz 4", "Lote 4 Miguel Hidalgo", "Miguel Hidalgo, Col. Juárez"]) {
    assert.match(await firstFor(q), /^street: Calle Miguel Hidalgo,/, q);
  }
});

test("a pin that may not be the place asked for is a guess", async () => {
  const guesses = [
    "hidalgo 118",
    "juarez km 4",
    "zaragoza km 2",
    "zaragoza y juarez",
    "hidalgo entre juarez y zaragoza",
    "Luis Hidalgo 35",
    "hidlago 35",
    "pemex de la salida",
  ];
  const certain = ["hidalgo 35, Col. Otra", "juarez km 3", "hidalgo y juarez", "pemex zaragoza"];
  for (const q of [...guesses, ...certain]) {
    assert.equal((await search(q))[0].guess, guesses.includes(q), q);
  }
  assert.match(await firstFor("juarez km 3+500"), /^street: .* km 3\+500, .* @10,10$/);
});

test("a short Plus Code is read near its town, and is a guess if the map lacks that", async () => {
  for (const [town, isGuess] of [
    ["Santa Rosa", false],
    ["Monterrey", true],
  ]) {
    const [{ label, guess }] = await search(`2266+C2 ${town}`);
    assert.deepEqual([label, guess], ["0.011063, 0.010062", isGuess]);
  }
});

test("a label completes what was typed, but never takes the place of words that it lacks", async () => {
  assert.equal((await search("hidal no. 35"))[0].address, "Calle Miguel Hidalgo 35, Santa Rosa");
  for (const q of ["Hidalgo 35 int. 4", "302-202 Main St", "Hidalgo Mz 4 Lt 12", "75GRMMG3+H6"]) {
    assert.equal((await search(q))[0].address, q);
  }
});

test("two streets of one name in one town are told apart by a street that crosses each", async () => {
  assert.deepEqual((await search("iglesia")).map(({ label }) => label).sort(), [
    "Calle de la Iglesia, Santa Rosa (Calle Miguel Hidalgo)",
    "Calle de la Iglesia, Santa Rosa (Niños Héroes)",
  ]);
});

const dropOff = async (dispatch, dropAddress, dropLat, dropLng) =>
  dispatch.offer(await dispatch.driverOnDuty(), { dropAddress, dropLat, dropLng });

test("a company's drop-offs come first, for it alone, and say which town it means", async () => {
  const [east, west] = [await server.newCompany(), await server.newCompany()];
  await dropOff(east, "Taller Pérez", 0.011, 0.501);
  await dropOff(east, "Taller Pérez", 0.012, 0.502);
  await dropOff(west, "Corralón Juárez", 0.011, 0.011);

  assert.deepEqual((await search("taler perez", east)).map(written), [
    "recent: Taller Pérez @12,502",
  ]);
  assert.deepEqual(await search("taller perez", west), []);
  assert.match(await firstFor("juarez", west), /^recent: Corralón/);
  assert.match(await firstFor("hidalgo", east), /Mill Town/);
  assert.match(await firstFor("hidalgo", west), /Santa Rosa/);
});

test("any text gets at most eight places, and nothing gets none", async () => {
  const word = fc.constantFrom(..."y & e de 5 35 calle h juarez , # - constructor 街".split(" "));
  const text = fc.array(fc.oneof(word, fc.string({ maxLength: 6 })), { maxLength: 20 });
  const property = fc.asyncProperty(text, async (words) => {
    assert.ok((await search(words.join(" "))).length <= 8);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
  for (const q of ["", " ", "&", "zzzzzz"]) assert.deepEqual(await search(q), []);
  await assert.rejects(search("a".repeat(2001)), /400.*too_long/);
});

test("one company's many searches hold up no other's", async () => {
  const thread = createSearchThread({ log: console });
  const answered = [];
  const ask = (company) =>
    thread.search(company, { text: "x", recents: [] }).then(() => answered.push(company));
  await Promise.all(["busy", "busy", "busy", "other"].map(ask));
  await thread.stop();
  assert.deepEqual(answered, ["busy", "other", "busy", "busy"]);
});

test("the desk learns what the map covers, and when it must be imported again", async () => {
  const { dispatch, dataDir } = server;
  const { bounds } = await server.anyone.get("/map/about");
  assert.deepEqual(await dispatch.get("/dispatch/map"), { bounds, search: "ready" });
  await dropOff(dispatch, "Taller Juárez", 0.011, 0.011);

  const stateWithout = async (part) => {
    await server.stop();
    fs.rmSync(part, { recursive: true });
    await server.resume();
    assert.deepEqual((await search("juarez")).map(written), ["recent: Taller Juárez @11,11"]);
    return dispatch.get("/dispatch/map");
  };
  const folder = mapFolder(dataDir);
  assert.deepEqual(await stateWithout(placesFileIn(folder)), { bounds, search: "needs_import" });
  assert.deepEqual(await stateWithout(folder), { bounds: null, search: "no_map" });
});
