import { type BlockReason, INFANT, type LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { lapShortages } from "@/engine/loadsheet/laps";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { crewField, holdField, zoneField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

import { decimalsApart, shownGap } from "./cg-figures";
import { againstMaximum, withUnit } from "./ledger";

const words = text.weightBalance.reasons;

type CgReason = Extract<BlockReason, { fuelKg: number }>;

function excess({ overKg, maxKg }: { overKg: number; maxKg: number }, unit: MassUnit) {
	const { margin, maximum } = againstMaximum(maxKg + overKg, maxKg, unit);
	return [withUnit(-margin, unit), withUnit(maximum, unit)] as const;
}

function describeCg(reason: CgReason, unit: MassUnit) {
	const phase = words.phases[reason.code];
	if ("byKg" in reason) {
		const limit = formatQuantity(reason.limitKg, unit, reason.side === "above" ? "down" : "up");
		const by =
			reason.side === "above"
				? excess({ overKg: reason.byKg, maxKg: reason.limitKg }, unit)[0]
				: formatQuantity(reason.byKg, unit, "up");
		return words.offEnvelope(phase, by, reason.side, limit);
	}
	const limit = reason.limit.macPct;
	const cg = limit + (reason.side === "aft" ? reason.by.macPct : -reason.by.macPct);
	const decimals = decimalsApart(cg, limit, "macPct");
	return words.cg(phase, shownGap(cg, limit, decimals), reason.side, formatNumber(limit, decimals));
}

function describeReason(reason: BlockReason, unit: MassUnit): string {
	if ("fuelKg" in reason) {
		const when = reason.fuelKg > 0 ? words.withFuel(formatQuantity(reason.fuelKg, unit, "nearest")) : words.withNoFuel;
		return `${describeCg(reason, unit)}${reason.code === "BURN_CG" ? when : ""}.`;
	}
	switch (reason.code) {
		case "HOLD_MAX":
			return reason.holds.length > 1
				? words.groupOver(reason.holds, ...excess(reason, unit))
				: words.overMaximum(text.weightBalance.hold(reason.holds.join()), ...excess(reason, unit));
		case "ZONE_SEATS":
			return words.overSeats(reason.zone, reason.overSeats, reason.seats);
		case "CREW_SEATS":
			return words.crew[reason.side](reason.label, reason.count, reason.limit);
		case "FUEL_PLAN":
			return reason.shortKg > 0 ? words.fuelShort(formatQuantity(reason.shortKg, unit, "up")) : words.noFuelLeft;
		case "TRIM":
			return words.noTrim(formatNumber(reason.macPct, 1));
		default:
			return words.overMaximum(words.weights[reason.code], ...excess(reason, unit));
	}
}

const MAXIMUM_OF = { ZFW_CG: "ZFW_MAX", TOW_CG: "TOW_MAX", LW_CG: "LW_MAX", BURN_CG: "TOW_MAX" } as const;

/** An envelope mostly ends at its phase's maximum, and being above both is one thing to put right. */
const repeatsMaximum = (reason: BlockReason, all: BlockReason[]) =>
	"limitKg" in reason &&
	reason.side === "above" &&
	all.some((other) => other.code === MAXIMUM_OF[reason.code] && "maxKg" in other && other.maxKg <= reason.limitKg);

/** A trim table ends near the aircraft's weights, so beyond them it is the weight that is wrong, not the CG. */
const followsFromWeight = ({ code }: BlockReason, all: BlockReason[]) =>
	code === "TRIM" && all.some((other) => other.code === "TOW_MAX" || (other.code === "TOW_CG" && "limitKg" in other));

/** Every reason against finalising, each as a sentence with its amount. */
export function describeReasons(sheet: LoadsheetResult, unit: MassUnit) {
	const { reasons } = sheet;
	return [
		...reasons
			.filter((reason) => !repeatsMaximum(reason, reasons) && !followsFromWeight(reason, reasons))
			.map((reason) => describeReason(reason, unit)),
		...lapShortages(sheet).map(({ zone, infants, adults }) => words.noLaps(zone, infants, adults)),
	];
}

/** The fields that a reason points at. A weight or a CG comes from them all, so its smallest fix names the field. */
function fieldsOf(reason: BlockReason): string[] {
	switch (reason.code) {
		case "HOLD_MAX":
			return reason.holds.map((hold) => holdField(hold));
		case "ZONE_SEATS":
			return [zoneField(reason.zone)];
		case "CREW_SEATS":
			return [crewField(reason.station)];
		case "FUEL_MAX":
			return ["blockFuelKg"];
		case "FUEL_PLAN":
			return ["blockFuelKg", "taxiFuelKg", "tripFuelKg"];
		default:
			return [];
	}
}

export const fieldsAtFault = (sheet: LoadsheetResult) => [
	...sheet.reasons.flatMap(fieldsOf),
	...lapShortages(sheet).map(({ zone }) => zoneField(zone, INFANT)),
];
