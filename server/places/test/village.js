import fs from "node:fs";
import path from "node:path";
import { importMap } from "../../routing/importMap.js";
import { node, way } from "../../streets/test/osmXml.js";

// Places are [north, east], in thousandths of a degree. Santa Rosa and Mill Town are 55 km apart.
const STREETS = [
  ["Avenida Benito Juárez", "10,10 10,12 10,14 10,16 10,18", { highway: "primary" }],
  ["Calle Miguel Hidalgo", "8,12 10,12 12,12 14,12"],
  ["Calle 5 de Mayo", "8,14 10,14 12,14"],
  ["Ortega y Gasset", "8,16 10,16"],
  ["Calzada General Zaragoza", "20,10 20,13"],
  ["Niños Héroes", "21,14 24,14"],
  [null, "20,13 21,14 20,15 19,14 20,13", { junction: "roundabout" }],
  ["Calle Miguel Hidalgo", "10,510 12,510"],
  ["North Main Street", "10,500 10,504 10,510"],
  ["West 36th Avenue", "8,504 10,504"],
  ["St. Paul Road", "14,500 14,504"],
  ["Calle de la Iglesia", "12,12 12,11"],
  ["Calle de la Iglesia", "24,14 24,15"],
  ["Calle 58", "10,18 8,18 6,18"],
  ["Calle 53", "8,18 8,19"],
  ["Calle 55", "6,18 6,19"],
  ["Avenida Chapultepec", "8,12 6,12"],
  ["Mar del Sur", "26,15 28,15"],
  ["Pedro Moreno", "8,14 6,14"],
  ["Moreno", "8,16 6,16"],
  ["Jalisco", "6,16 6,17"],
];

const house = (street, number) => ({ "addr:street": street, "addr:housenumber": number });

const POINTS = [
  ["12,13", { place: "town", name: "Santa Rosa" }],
  ["11,502", { place: "town", name: "Mill Town" }],
  ["43,15", { place: "suburb", name: "Chapultepec Country" }],
  ["7,16.1", house("Moreno", "40")],
  ["8.5,12.1", house("Calle Miguel Hidalgo", "4")],
  ["10,10", { highway: "milestone", distance: "3" }],
  ["9,12.1", house("Calle Miguel Hidalgo", "35")],
  ["13,12.1", house("C. Miguel Hidalgo", "120-B")],
  ["11,14.1", house("Calle 5 de Mayo", "12")],
  ["10.1,503", house("N Main St", "200;202")],
  ["10.3,18", { amenity: "fuel", brand: "Pemex" }],
  ["20.3,10", { amenity: "fuel", brand: "Pemex" }],
  ["14.2,504", { shop: "car_repair", name: "O'Malley's &lt;Garage&gt;" }],
];

export const importVillage = (dataDir) => {
  const places = [...new Set(STREETS.flatMap(([, line]) => line.split(" ")))];
  const nodes = [...places.map((place) => [place]), ...POINTS].map(([place, tags], at) =>
    node(at + 1, ...place.split(",").map(Number), tags),
  );
  const ways = STREETS.map(([name, line, tags], at) => {
    const refs = line.split(" ").map((place) => places.indexOf(place) + 1);
    return way(at + 1, refs, { highway: "residential", ...(name && { name }), ...tags });
  });
  const file = path.join(dataDir, "village.osm");
  fs.writeFileSync(file, `<osm version="0.6">${nodes.join("")}${ways.join("")}</osm>`);
  return importMap({ file, dataDir });
};
