import type { CgLimits, Curve, DatabaseFile, LoadingData } from "@/contract/database";
import { ADULT } from "@/contract/loadsheet";

import { cornersKg, ENVELOPE_PHASES, valueAt } from "../loadsheet/curve";
import { exceeds } from "../numbers";

import { type Report, reportRepeats, rises } from "./report";

function checkCurve(place: string, curve: Curve, report: Report): boolean {
	const isSound = rises(curve.map(([kg]) => kg));
	if (!isSound) report(place, "the weights must rise strictly");
	return isSound;
}

function checkStations(loading: LoadingData, report: Report) {
	const holds = loading.holds.map(({ id }) => id);
	reportRepeats("loading.holds", holds, report);
	reportRepeats(
		"loading.zones",
		loading.zones.map(({ id }) => id),
		report,
	);
	loading.holdGroups?.forEach((group, at) => {
		const place = `loading.holdGroups[${at}].holds`;
		reportRepeats(place, group.holds, report);
		for (const id of group.holds) if (!holds.includes(id)) report(place, `unknown hold "${id}"`);
	});
	if (!(ADULT in loading.passengerMassKg)) report("loading.passengerMassKg", `needs "${ADULT}"`);
	checkCurve("loading.fuelIndex", loading.fuelIndex, report);
	if (loading.fuelIndex[0]?.some((value) => value !== 0)) report("loading.fuelIndex", "must start at [0, 0]");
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
	if (loading) checkStations(loading, report);
	for (const phase of ENVELOPE_PHASES) {
		const cgLimits = envelope?.[phase];
		if (cgLimits) checkCgLimits(`envelope.${phase}`, cgLimits, report);
	}
}
