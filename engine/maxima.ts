import type { AircraftLimits } from "@/contract/aircraft";

export type Maxima = Required<AircraftLimits>;

/** The database's maxima, lowered by the registration's own. */
export const maximaOf = (limits: Maxima, own: AircraftLimits = {}): Maxima => ({
	maxZeroFuelKg: Math.min(limits.maxZeroFuelKg, own.maxZeroFuelKg ?? Infinity),
	maxRampKg: Math.min(limits.maxRampKg, own.maxRampKg ?? Infinity),
	maxTakeoffKg: Math.min(limits.maxTakeoffKg, own.maxTakeoffKg ?? Infinity),
	maxLandingKg: Math.min(limits.maxLandingKg, own.maxLandingKg ?? Infinity),
});
