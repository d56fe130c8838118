import { POST_PREFIX } from "../placesFile.js";
import { wordsOf } from "../words.js";

const NEARBY_NUMBERS = 200;
// A neighbour on the same side of the street is a better guess than the house opposite.
const OTHER_SIDE = 20;
const NEARBY_POSTS = 5;

/**
 * Among a street's `houses`, the one with this number (`isExact`), or else the one that is
 * nearest by number, if any is near enough to say something about where it is.
 */
export const findHouse = (houses, number) => {
  const exact = houses.find((house) => wordsOf(house.number).join("") === number);
  if (exact) return { ...exact, isExact: true };
  const gapTo = (house) => {
    const gap = Math.abs(parseInt(house.number) - parseInt(number));
    return gap + (gap % 2) * OTHER_SIDE;
  };
  return houses
    .filter((house) => gapTo(house) <= NEARBY_NUMBERS)
    .sort((a, b) => gapTo(a) - gapTo(b))[0];
};

/** As `findHouse`, for the post at a distance along a road. */
export const findMilestone = (houses, distance) =>
  houses
    .filter(({ number }) => number.startsWith(POST_PREFIX))
    .map((post) => ({ ...post, gap: Math.abs(post.number.slice(POST_PREFIX.length) - distance) }))
    .filter(({ gap }) => gap <= NEARBY_POSTS)
    .sort((a, b) => a.gap - b.gap)
    .map((post) => ({ ...post, isExact: post.gap === 0 }))[0];
