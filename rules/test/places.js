const METRES_PER_DEGREE = 111_195;

/** A place so many metres north of the centre of Mexico City. */
export const north = (metres) => ({ lat: 19.4326 + metres / METRES_PER_DEGREE, lng: -99.1332 });
