import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import type { Signal } from "@/constants/palettes";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { text } from "@/i18n";

import { againstMaximum, withUnit } from "../sheet/ledger";
import { describeLimit } from "../sheet/summary";

type Props = {
	result: LoadsheetResult | null;
	limit: RunwayLimit | null;
	unit: MassUnit;
	signal: Signal;
	/** Shown in its place when there is nothing to say. */
	otherwise?: ReactNode;
};

/** For a sheet that is within its own maximum, yet above the limit of the takeoff that was saved last. */
export function AboveLimitBanner({ result, limit, unit, signal, otherwise = null }: Props) {
	if (!result || !limit || result.blocks.includes("TOW_MAX")) return otherwise;
	const { margin } = againstMaximum(result.phases.takeoff.weightKg, limit.limitWeightKg, unit);
	if (margin >= 0) return otherwise;
	const title = text.weightBalance.runwayLimit.exceeded(withUnit(-margin, unit));
	return <Banner signal={signal} title={title} detail={describeLimit(limit, unit)} />;
}
