import { build } from "esbuild";
import { expect, test } from "./fixtures.js";
import { loseSignal, regainSignal } from "./signal.js";
import { importTown } from "./town.js";

const PICKUP = { kind: "pickup", lat: 39.504, lng: -98.496, label: "Market Hall", time: "4 min" };
const TRUCK = { id: "t", lat: 39.495, lng: -98.51, heading: 350, label: "T-11" };
const [ROUTE_BLUE, WATER, NIGHT_WATER] = ["0,137,255", "179,208,232", "18,48,74"];
const TRACK_GREY = "109,130,153";

test.use({
  viewport: { width: 600, height: 500 },
  serverOptions: { prepare: importTown },
});

/** Opens a page that holds only the map, and returns the function that sets its props. */
const openMap = async (page) => {
  const contents = `
    import { createElement as h, StrictMode } from "react";
    import { createRoot } from "react-dom/client";
    import StreetMap from "@tow/street-map";
    const root = createRoot(document.querySelector("div"));
    const onPick = (place) => (window.picked = place);
    const fetchJson = window.takeTurn;
    window.show = (props) => root.render(h(StrictMode, null, props && h(StreetMap, { onPick, fetchJson, ...props })));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: "." },
    bundle: true,
    write: false,
  });
  const body = `<!doctype html><body style="margin:0"><div style="height:100vh"></div>`;
  await page.route("**/only-map", (route) => route.fulfill({ contentType: "text/html", body }));
  await page.goto("/only-map");
  await page.addScriptTag({ content: outputFiles[0].text });
  return (props) => page.evaluate((given) => window.show(given), props);
};

const expectPainted = (page, colour, isPainted = true) =>
  expect
    .poll(() =>
      page.evaluate((wanted) => {
        const [red, green, blue] = wanted.split(",").map(Number);
        return [...document.querySelectorAll("canvas")].some((canvas) => {
          const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
          return data.some(
            (value, at) => value === red && data[at + 1] === green && data[at + 2] === blue,
          );
        });
      }, colour),
    )
    .toBe(isPainted);

test("frames the whole town by day and night, from our server alone, and picks a place", async ({
  page,
  server,
}) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  const show = await openMap(page);
  await show({});
  await expectPainted(page, WATER);
  await show({ dark: true });
  await expectPainted(page, NIGHT_WATER);

  await page.mouse.click(300, 250);
  const { lat, lng } = await page.evaluate(() => window.picked);
  expect(lat).toBeCloseTo(39.5, 2);
  expect(lng).toBeCloseTo(-98.5, 2);
  expect([...origins]).toEqual([server.url]);
  await expect(page.getByText("OpenStreetMap")).toHaveCount(0);
});

test("offline it shows the route and markers, and the streets return with the link", async ({
  page,
  context,
}) => {
  const show = await openMap(page);
  await loseSignal(context);
  await show({ stops: [PICKUP], trucks: [TRUCK], route: [TRUCK, PICKUP] });
  await expectPainted(page, ROUTE_BLUE);
  await expectPainted(page, WATER, false);
  await expect(page.getByText("Market Hall")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("T-11")).toBeInViewport({ ratio: 1 });

  await regainSignal(context);
  await expectPainted(page, WATER);
});

test("a truck moves and turns the short way without being replaced, and labels stay text", async ({
  page,
}) => {
  const show = await openMap(page);
  const stops = [
    { ...PICKUP, label: "<b>Mill</b> & Co" },
    { kind: "dropoff", lat: null, lng: null },
  ];
  await show({ stops, trucks: [TRUCK] });
  await expect(page.getByText("<b>Mill</b> & Co")).toBeVisible();
  const truck = await page.locator(".street-map-truck svg").elementHandle();
  const before = await truck.boundingBox();

  await show({ stops, trucks: [{ ...TRUCK, lat: 39.499, heading: 20 }] });
  await expect.poll(async () => (await truck.boundingBox()).y).toBeLessThan(before.y - 50);
  expect(await truck.evaluate((svg) => svg.style.rotate)).toBe("20deg");
  await show({ stops, trucks: [TRUCK] });
  await expect.poll(() => truck.evaluate((svg) => svg.style.rotate)).toBe("-10deg");
  await show(null);
  await expect(page.locator("canvas")).toHaveCount(0);
});

test("keeps everything in view until someone moves the map, and again on a new fitKey", async ({
  page,
}) => {
  const show = await openMap(page);
  const at = (lat, fitKey) =>
    show({ stops: [PICKUP], trucks: [{ ...TRUCK, lat }], zoomButtons: true, fitKey });
  await at(39.495, "first");
  await at(39.48, "first");
  await expect(page.getByText("T-11")).toBeInViewport();

  await page.getByRole("button", { name: "Zoom in" }).click({ clickCount: 2 });
  await at(39.481, "first");
  await expect(page.getByText("T-11")).not.toBeInViewport();
  await at(39.481, "second");
  await expect(page.getByText("T-11")).toBeInViewport();
});

test("a track is never drawn from one driver's point to another's, or across a gap", async ({
  page,
}) => {
  const show = await openMap(page);
  const trackOf = (...drivers) => [TRUCK, PICKUP].map((at, n) => ({ ...at, driverId: drivers[n] }));
  await show({ track: trackOf("ana", "ana") });
  await expectPainted(page, TRACK_GREY);
  await show({ track: trackOf("ana", "ben") });
  await expectPainted(page, TRACK_GREY, false);
  for (const [apartMs, isDrawn] of [
    [60_000, true],
    [600_000, false],
  ]) {
    await show({ track: trackOf("ana", "ana").map((point, n) => ({ ...point, at: n * apartMs })) });
    await expectPainted(page, TRACK_GREY, isDrawn);
  }
});

test("credits OpenStreetMap on an imported map, and keeps a truck clear of the credit", async ({
  page,
  server,
}) => {
  const about = { ...(await server.anyone.get("/map/about")), fromOpenStreetMap: true };
  await page.route("**/map/about", (route) => route.fulfill({ json: about }));
  const show = await openMap(page);
  await show({ stops: [PICKUP], trucks: [{ ...TRUCK, lng: PICKUP.lng }] });
  const credit = page.getByRole("link", { name: "© OpenStreetMap contributors" });
  const gap = async () => {
    const [above, below] = [await page.getByText("T-11").boundingBox(), await credit.boundingBox()];
    return below.y - above.y - above.height;
  };
  await expect.poll(gap).toBeGreaterThanOrEqual(0);
});

test("a job across the 180th meridian is framed as closely as any other", async ({ page }) => {
  const show = await openMap(page);
  await show({
    stops: [
      { kind: "pickup", lat: -16.8, lng: 179.995 },
      { kind: "dropoff", lat: -16.8, lng: -179.995 },
    ],
  });
  for (const name of ["Pickup", "Drop-off"]) await expect(page.getByText(name)).toBeInViewport();
});

test("a blank map says why, in its language, and nothing can be picked on it", async ({ page }) => {
  await page.route("**/map/about", (route) => route.fulfill({ json: { bounds: null } }));
  const show = await openMap(page);
  const stops = [{ ...PICKUP, label: undefined }];
  await show({ language: "es", blankNote: "No hay mapa", zoomButtons: true, stops });
  await expect(page.getByText("No hay mapa")).toBeVisible();
  await expect(page.getByText("Origen")).toBeVisible();
  await page.mouse.click(100, 100);
  await page.getByRole("button", { name: "Acercar" }).click();
  expect(await page.evaluate(() => window.picked)).toBeUndefined();
});

test("a fleet is drawn as a few counted groups, which part into trucks that say their state", async ({
  page,
}) => {
  const show = await openMap(page);
  const parked = Array.from({ length: 1000 }, (_, id) => ({ id, lat: 39.51, lng: -98.48 }));
  const trucks = [
    ...parked,
    { ...TRUCK, id: "a", label: "T-1", state: "free" },
    { ...TRUCK, id: "b", label: "T-2", state: "silent", lat: TRUCK.lat + 0.005 },
  ];
  await show({ trucks, onPick: null });
  await expect(page.getByRole("img", { name: "1000 trucks, 0 free" })).toBeAttached();
  expect(await page.locator(".leaflet-marker-pane *").count()).toBeLessThan(10);

  await page.getByRole("img", { name: "2 trucks, 1 free" }).getByText("2").click();
  await expect(page.locator(".street-map-truck")).toHaveText([/T-\d/, /T-\d/]);
  await expect(page.locator(".street-map-truck", { hasText: "T-1" })).toContainText("Free");
  await expect(page.locator(".street-map-truck", { hasText: "T-2" })).toContainText("No signal");
});

test("given a turn on the link, it loads one tile at a time, and goes on after a failure", async ({
  page,
  server,
}) => {
  let [underWay, most, calls] = [0, 0, 0];
  await page.exposeFunction("takeTurn", async (path) => {
    if (!path.includes("tiles")) return server.anyone.get(path);
    if ((calls += 1) === 1) throw new Error("A step needed the link");
    most = Math.max(most, (underWay += 1));
    return server.anyone.get(path).finally(() => (underWay -= 1));
  });
  const direct = [];
  page.on("request", (request) => request.url().includes("/map/") && direct.push(request.url()));
  const show = await openMap(page);
  await show({});
  await expectPainted(page, WATER);
  expect([most, direct]).toEqual([1, []]);
});
