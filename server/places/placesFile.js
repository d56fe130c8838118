import path from "node:path";

export const placesFileIn = (folder) => path.join(folder, "places.sqlite");

/** A kilometre post is an `address` on its road, with this before its distance as the number. */
export const POST_PREFIX = "post ";

/**
 * A `place` is a street or something named beside one. `name` is shown, with the street
 * that it is on as `detail`. `aliases` (its other
 * names) and `context` (what it is near) are only searched. An `area` is a district or a town.
 */
export const PLACES_SCHEMA = `
  create table place (id integer primary key, kind text, name text, aliases text, detail text,
    context text, weight real, area text, lng real, lat real);
  create table address (street integer, number text, area text, lng real, lat real);
  create index address_by_street on address (street);
  create table crossing (street integer, other integer, area text, lng real, lat real);
  create index crossing_by_street on crossing (street)`;
