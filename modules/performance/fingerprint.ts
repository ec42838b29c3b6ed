const DRAWING = ["geometry", "taxiways", "widthM"];

/** Equal for two values exactly when they calculate alike: a runway's drawing is left out. */
export const fingerprint = (value: unknown) =>
	JSON.stringify(value, (key, part: unknown) => (DRAWING.includes(key) ? undefined : part));
