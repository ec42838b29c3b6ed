import type { CgLimits, Curve, DatabaseFile, LoadingData } from "@/contract/database";
import { ADULT } from "@/contract/loadsheet";

import { cornersKg, ENVELOPE_PHASES, valueAt } from "../loadsheet/curve";
import { exceeds } from "../numbers";

import { checkOptions } from "./option-rules";
import { type Report, reportRepeats, rises } from "./report";

function checkCurve(place: string, curve: Curve, report: Report): boolean {
	const isSound = rises(curve.map(([kg]) => kg));
	if (!isSound) report(place, "the weights must rise strictly");
	return isSound;
}

function checkFuel({ fuelIndex, fuelByDensity }: LoadingData, report: Report) {
	const checkTable = (place: string, index: Curve) => {
		checkCurve(place, index, report);
		if (index[0]?.some((value) => value !== 0)) report(place, "must start at [0, 0]");
	};
	if (!fuelIndex === !fuelByDensity) report("loading", "needs either fuelIndex or fuelByDensity");
	if (fuelIndex) checkTable("loading.fuelIndex", fuelIndex);
	fuelByDensity?.forEach(({ index }, at) => checkTable(`loading.fuelByDensity[${at}].index`, index));
	if (!rises(fuelByDensity?.map(({ density }) => density) ?? []))
		report("loading.fuelByDensity", "the densities must rise strictly");
}

function checkStations(loading: LoadingData, report: Report) {
	for (const list of ["crew", "zones", "holds"] as const) {
		const ids = loading[list].map(({ id }) => id);
		reportRepeats(`loading.${list}`, ids, report);
		loading[list].forEach(({ armM, indexPerKg }, at) => {
			if ((armM === undefined) === (indexPerKg === undefined))
				report(`loading.${list}[${at}]`, "needs either armM or indexPerKg");
		});
	}
	loading.crew.forEach(({ inDow, seats, least = 0 }, at) => {
		if (seats !== null && Math.max(inDow, least) > seats)
			report(`loading.crew[${at}].seats`, "is below inDow or least");
	});
	const holds = loading.holds.map(({ id }) => id);
	loading.holdGroups?.forEach((group, at) => {
		const place = `loading.holdGroups[${at}].holds`;
		reportRepeats(place, group.holds, report);
		for (const id of group.holds) if (!holds.includes(id)) report(place, `unknown hold "${id}"`);
	});
	if (!(ADULT in loading.passengerMassKg)) report("loading.passengerMassKg", `needs "${ADULT}"`);
}

function checkCgLimits(place: string, limits: CgLimits, report: Report) {
	const { forward, aft } = limits;
	if (!checkCurve(`${place}.forward`, forward, report) || !checkCurve(`${place}.aft`, aft, report)) return;
	const corners = cornersKg(limits);
	if (corners.length < 2) report(place, "the forward and aft limits share no range of weight");
	const crossing = corners.find((kg) => exceeds(valueAt(forward, kg), valueAt(aft, kg)));
	if (crossing !== undefined) report(place, `the forward limit is aft of the aft limit at ${crossing} kg`);
}

export function checkLoading({ limits, loading, envelope }: DatabaseFile, report: Report) {
	for (const [key, kg] of Object.entries(limits)) if (kg < limits.minKg) report(`limits.${key}`, "is below minKg");
	if (!loading !== !envelope) report(loading ? "envelope" : "loading", "loading and envelope go together");
	if (loading) {
		checkStations(loading, report);
		checkFuel(loading, report);
		checkOptions("loading", loading.options, report);
	}
	for (const phase of ENVELOPE_PHASES) {
		const cgLimits = envelope?.[phase];
		if (cgLimits) checkCgLimits(`envelope.${phase}`, cgLimits, report);
	}
}
