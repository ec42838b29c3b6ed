import type { CgLimits, Curve } from "@/contract/database";

import { type Balance, breachOf, type CgBreach, type Moment, withFuel } from "./balance";

/** Edges that are straight in %MAC curve in index, so corners alone do not bound the path. */
const CURVED_STEP_KG = 50;

/** The quantities of fuel at which the path can be furthest out, in no order. */
function burnStationsKg({ envelope }: Balance, fuelIndex: Curve, zeroFuelKg: number, takeoffFuelKg: number): number[] {
	const stations = fuelIndex.map((point) => point[0]);
	for (const edge of [envelope.inFlight?.forward, envelope.inFlight?.aft]) {
		edge?.forEach((corner) => stations.push(corner[0] - zeroFuelKg));
	}
	if (envelope.unit === "macPct") for (let kg = 0; kg < takeoffFuelKg; kg += CURVED_STEP_KG) stations.push(kg);
	return [takeoffFuelKg, ...stations.filter((kg) => kg >= 0 && kg < takeoffFuelKg)];
}

/** A breach of the CG outranks one of weight, which the maxima already report. */
const severity = (breach: CgBreach) => ("by" in breach ? breach.by.macPct : -1 / breach.byKg);

/** The worst breach from takeoff until the tanks are dry, since a diversion may burn the reserves. */
export function burnBreach(
	balance: Balance,
	limits: CgLimits,
	fuelIndex: Curve,
	zeroFuel: Moment,
	takeoffFuelKg: number,
) {
	let worst: CgBreach | undefined;
	for (const fuelKg of burnStationsKg(balance, fuelIndex, zeroFuel.weightKg, takeoffFuelKg)) {
		const breach = breachOf(balance, limits, "BURN_CG", withFuel(fuelIndex, zeroFuel, fuelKg));
		if (breach && (!worst || severity(breach) > severity(worst))) worst = breach;
	}
	return worst;
}
