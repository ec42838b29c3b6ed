import type { Runway } from "@/contract/airport";
import type { Conditions } from "@/contract/conditions";
import type { Caution } from "@/contract/records/remarks";
import { writeRunwayCodes } from "@/formats/fields";
import { closes, isConditionReport, type RunwayNotice, shortens } from "@/formats/weather/in-force";
import { text } from "@/i18n";

import type { Change, ConditionsForm } from "../form/conditions-form";
import { readShortening, type Screen } from "../form/shortening";

import {
	isBetterThanReport,
	isBetterThanSlippery,
	isReportEntered,
	reportedFields,
	SLIPPERY_WET_CODES,
} from "./condition-report";
import { describeEntered, describeReport } from "./describe-notice";
import { applyShortening, compareShortening, noticedShortening } from "./shortening-notice";

type InUse = {
	screen: Screen;
	form: ConditionsForm;
	runway: Runway;
	conditions: Conditions | null;
};

/** A notice of the runway in use, and what the crew can do about it. */
export type CheckedNotice = RunwayNotice & {
	cautions: Caution[];
	/** Enters what was read of it. There is none once the inputs agree, or where nothing was read. */
	apply?: Change;
};

export function checkNotice(notice: RunwayNotice, { screen, form, runway, conditions }: InUse): CheckedNotice {
	const { effect, expired } = notice;
	const { id, start, end, endKind } = notice.notam;
	const about = { runway: runway.ident, notam: { id, start, end, endKind } };
	const cautions: Caution[] = closes(notice, screen) ? [{ kind: "closed", ...about }] : [];
	const changes: Change[] = [];

	if (shortens(notice)) {
		const noticed = noticedShortening(effect, screen);
		const { legible } = readShortening(form.closures[runway.ident], runway, screen);
		const shortfall = noticed ? compareShortening(runway, legible, noticed, screen) : {};
		if (shortfall) cautions.push({ kind: "shortened", ...about, ...shortfall });
		if (noticed && shortfall) changes.push(applyShortening(runway, noticed, screen));
	}
	const betterThan = (reported: string, entered: Conditions): Caution => ({
		kind: "surface",
		...about,
		entered: describeEntered(entered),
		reported,
	});
	if (isConditionReport(effect) && !expired) {
		if (conditions && isBetterThanReport(conditions, effect))
			cautions.push(betterThan(describeReport(effect), conditions));
		if (!isReportEntered(form, effect)) changes.push(() => reportedFields(effect));
	} else if (effect.slipperyWhenWet && !expired && conditions && isBetterThanSlippery(conditions)) {
		cautions.push(betterThan(text.performance.notices.slippery, conditions));
		changes.push(() => ({ codes: writeRunwayCodes(SLIPPERY_WET_CODES) }));
	}

	const apply: Change = (now) => Object.assign({}, ...changes.map((change) => change(now)));
	return { ...notice, cautions, apply: changes.length > 0 ? apply : undefined };
}
