/** A direction as it is spoken, above 0 and up to 360: north is 360. */
export const compass = (degrees: number) => ((degrees % 360) + 360) % 360 || 360;

/** The smaller angle between two directions. */
export const angleBetween = (aDeg: number, bDeg: number) => 180 - Math.abs(compass(aDeg - bDeg) - 180);

/** Variation is positive to the east. */
export const toMagnetic = (trueDeg: number, magVarDeg: number) => compass(Math.round(trueDeg - magVarDeg));
