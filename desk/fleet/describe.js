export const describePosition = (position, now, words) =>
  position ? words.fleet.positionAge(words.age(position.recordedAt, now)) : words.fleet.noPosition;
