import type { BlockReason } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { decimalsApart, shownGap } from "./cg-figures";
import { againstMaximum, withUnit } from "./ledger";
import { holdField, zoneField } from "./read-entries";

const words = text.weightBalance.reasons;

type CgReason = Extract<BlockReason, { side: string }>;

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

/** One reason against finalising, as a sentence with its amount. */
export function describeReason(reason: BlockReason, unit: MassUnit): string {
	if ("side" in reason) {
		const when = reason.code === "BURN_CG" ? words.withFuel(formatQuantity(reason.fuelKg, unit, "nearest")) : "";
		return `${describeCg(reason, unit)}${when}.`;
	}
	switch (reason.code) {
		case "HOLD_MAX":
			return reason.holds.length > 1
				? words.groupOver(reason.holds, ...excess(reason, unit))
				: words.overMaximum(text.weightBalance.hold(reason.holds.join()), ...excess(reason, unit));
		case "ZONE_SEATS":
			return words.overSeats(reason.zone, reason.overSeats, reason.seats);
		case "FUEL_PLAN":
			return reason.shortKg > 0 ? words.fuelShort(formatQuantity(reason.shortKg, unit, "up")) : words.noFuelLeft;
		case "TRIM":
			return words.noTrim(formatNumber(reason.macPct, 1));
		default:
			return words.overMaximum(words.weights[reason.code], ...excess(reason, unit));
	}
}

/** The fields that a reason points at. A weight or a CG comes from them all, so its smallest fix names the field. */
export function fieldsAtFault(reason: BlockReason): string[] {
	switch (reason.code) {
		case "HOLD_MAX":
			return reason.holds.map(holdField);
		case "ZONE_SEATS":
			return [zoneField(reason.zone)];
		case "FUEL_MAX":
			return ["blockFuelKg"];
		case "FUEL_PLAN":
			return ["blockFuelKg", "taxiFuelKg", "tripFuelKg"];
		default:
			return [];
	}
}
