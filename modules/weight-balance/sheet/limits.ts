import type { LoadsheetResult } from "@/contract/loadsheet";
import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";

import { againstMaximum, withUnit } from "./ledger";

// The limit weights of the flight's saved takeoff and landings.

const words = text.weightBalance.runwayLimit;

export const LIMIT_KINDS = ["takeoff", "landing"] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];
export type Limits = Record<LimitKind, RunwayLimit | null>;

/** Where a draft and a record keep the limit that they use. */
export const LIMIT_KEYS = { takeoff: "runwayLimit", landing: "landingLimit" } as const;

export function describeLimit({ limitWeightKg, airport, runway, intersection, at }: RunwayLimit, unit: MassUnit) {
	const start = `${airport} ${runway}${intersection ? words.from(intersection) : ""}`;
	const place = words.place(start, formatUtcDateTime(at));
	return limitWeightKg > 0 ? words.source(formatQuantity(limitWeightKg, unit, "down"), place) : place;
}

/** For a sheet that is within its own maximum, yet above what was last saved for a runway. */
export function limitWarnings({ phases }: LoadsheetResult, limits: Limits, unit: MassUnit) {
	return LIMIT_KINDS.flatMap((kind) => {
		const limit = limits[kind];
		const { weightKg, maxKg } = phases[kind];
		if (!limit || againstMaximum(weightKg, maxKg, unit).margin < 0) return [];
		const { margin } = againstMaximum(weightKg, limit.limitWeightKg, unit);
		if (margin >= 0) return [];
		const title = limit.limitWeightKg > 0 ? words[kind].exceeded(withUnit(-margin, unit)) : words[kind].none;
		return { title, detail: describeLimit(limit, unit) };
	});
}
