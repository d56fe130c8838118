import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatCoordinates, parseCoordinates } from "../index.js";

const READABLE = [
  "19.4326, -99.1332",
  "19.4326,-99.1332",
  "  19.4326\t-99.1332\n",
  "(19.4326, −99.1332)",
  "[+19.4326; -99.1332]",
  "\u202a19.4326,\u00a0-99.1332\u202c",
  "19,4326; -99,1332",
  "19,4326, -99,1332",
  "19,4326 -99,1332",
  "Lat: 19.4326, Lng: -99.1332",
  "latitude 19.4326 longitude -99.1332",
  "19.4326° N, 99.1332° W",
  "n19.4326 w99.1332",
  "19.4326 N, 99.1332 O",
  "maps.google.com/?q=19.4326,-99.1332",
  "Aquí: www.maps.example/maps?q=19.4326,-99.1332",
  `https://maps.example/maps/place/19%C2%B025'57.4%22N+99%C2%B007'59.5%22W/@19.5,-99.2,17z`,
  `maps.example/maps/search/?api=1&query=19°25'57.4"N+99°07'59.5"O`,
  "99.1332W 19.4326N",
  `19°25'57.4"N 99°07'59.5"W`,
  "19º 25′ 57,4″ N, 99º 7′ 59,5″ W",
  "N 19° 25.956' W 99° 7.992'",
  "geo:19.4326,-99.1332?z=16",
  "https://maps.example/maps?q=19.4326%2C-99.1332&z=17",
  "https://maps.example/?ll=19.4326,-99.1332&q=Dropped%20Pin",
  "https://maps.example/maps/@19.4326,-99.1332,15z",
  "https://maps.example/maps/place/Plaza/@19.5,-99.2,17z/data=!4m6!8m2!3d19.4326!4d-99.1332",
  "https://maps.example/?mlat=19.4326&mlon=-99.1332#map=12/19.5/-99.2",
  "https://maps.example/#map=17/19.4326/-99.1332",
  "https://maps.example/maps?q=19.4326, -99.1332",
  "https://maps.example/maps/search/19.4326,+-99.1332/@19.5,-99.2,12z",
  "Estoy aquí: https://maps.example/?q=19.4326,-99.1332",
  "See https://help.example/12,34 and then (https://maps.example/?q=19.4326,-99.1332).",
  "https://maps.example/live-map/directions?to=ll.19.4326%2C-99.1332",
  "https://maps.example/live-map/directions?from=ll.19.5%2C-99.2&to=ll.19.4326%2C-99.1332",
];

const UNREADABLE = [
  "",
  "19.4326",
  "19,4326",
  "19,43,99",
  "0, 0",
  "-99.1332, 19.4326",
  "19.4326, -199.1332",
  "19.4326, -99.1332, 12",
  "19.4326 N, 99.1332 S",
  "-19.4326 N, 99.1332 W",
  "19°75'N 99°07'W",
  "12 Harbour Street 45",
  "https://maps.example/aB3dE",
  "https://maps.example/maps/dir/Here/There/@19.5,-99.2,12z",
  "https://maps.example/maps/search/gasolinera/@19.5,-99.2,12z",
  "https://maps.example/maps/place/Plaza/@19.5,-99.2,12z",
  "https://maps.example/search?query=gasolinera#map=12/19.5/-99.2",
  "From https://maps.example/?q=19.5,-99.2 to https://maps.example/?q=19.4326,-99.1332",
];

test("coordinates are read as people paste them", () => {
  for (const text of READABLE) {
    const place = parseCoordinates(text);
    assert.deepEqual([place?.lat.toFixed(4), place?.lng.toFixed(4)], ["19.4326", "-99.1332"], text);
  }
});

test("anything doubtful is refused, never guessed", () => {
  for (const text of UNREADABLE) assert.equal(parseCoordinates(text), null, text);
});

test("a place picked on the map reads back as itself", () => {
  const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
  const places = fc.record({ lat: degrees(90), lng: degrees(180) }).filter((p) => p.lat || p.lng);
  fc.assert(
    fc.property(places, (place) =>
      assert.deepEqual(parseCoordinates(formatCoordinates(place)), { ...place }),
    ),
    { seed: 1 },
  );
});
