// Over the few miles of a screen or a street, the earth can be treated as flat.

export const MILES_IN_A_DEGREE = 69.0934;
export const METERS_IN_A_MILE = 1609.344;

/** The length of a degree of longitude at `lat`, as a share of a degree of latitude. */
export const squeezeAt = (lat) => Math.cos((lat * Math.PI) / 180);
