/** Floating-point noise: a value this close to a limit is on it, and so inside. */
export const NOISE = 1e-6;

export const exceeds = (value: number, limit: number) => value > limit + NOISE;

// Adding 0 turns -0 into 0.
export const roundUp = (value: number) => Math.ceil(value - NOISE) + 0;
export const roundDown = (value: number) => Math.floor(value + NOISE);

export const clamp = (value: number, min: number, max: number) => (value < min ? min : value > max ? max : value);

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const finiteOrNull = (value: number) => (Number.isFinite(value) ? value : null);

/** Inside the engine, NaN stands for "no data". It never leaves. */
export const orNull = (value: number) => (Number.isNaN(value) ? null : value);
