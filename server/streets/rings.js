export const encloses = (ring, [x, y]) =>
  ring.reduce((inside, [bx, by], index) => {
    const [ax, ay] = ring.at(index - 1);
    return (ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax)) !== inside;
  }, false);

/** By the even-odd rule: a ring inside another is a hole in it. */
export const isInRings = (rings, point) =>
  rings.filter((ring) => encloses(ring, point)).length % 2 === 1;
