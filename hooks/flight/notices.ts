import type { NoticeRef } from "@/contract/records/header";
import type { RunwaySummary } from "@/contract/records/summary";
import type { Notam } from "@/contract/weather";
import { closes, isConditionReport, noticesFor, periodOf, shortens } from "@/formats/weather/in-force";

/** The closures, shortenings and condition reports that bear on a takeoff or a landing, from when it was saved. */
export function noticesBearingOn(
	use: Pick<RunwaySummary, "kind" | "runway" | "flight" | "at">,
	notams: Notam[],
): NoticeRef[] {
	return noticesFor(notams, use.runway, periodOf(new Date(use.at), use.flight?.date))
		.filter((each) => closes(each, use.kind) || shortens(each) || (!each.expired && isConditionReport(each.effect)))
		.map(({ notam: { id, start } }) => ({ id, start }));
}
