import type { Member } from "@/contract/flight";
import type { SheetSummary } from "@/contract/records/summary";

import { marksOf } from "./files";
import type { Leg } from "./leg";

/** The latest loadsheet that a pilot's tablet has confirmed. */
export type Receipt = { pilot: Member; sheet: SheetSummary | undefined; accepted: boolean };

export function receiptsOf({ file, records, sheets }: Leg): Receipt[] {
	const rank = (sheet: SheetSummary) => (sheet === sheets.inForce ? Infinity : (sheet.earlierSheetIds?.length ?? 0));
	const latestFirst = records.filter((record) => record.kind === "loadsheet").sort((a, b) => rank(b) - rank(a));
	return (file.shared?.crew ?? []).map((pilot) => {
		const marks = marksOf(file).filter(({ userId }) => userId === pilot.id);
		const sheet = latestFirst.find(({ id }) => marks.some(({ recordId }) => recordId === id));
		return {
			pilot,
			sheet,
			accepted: marks.some(({ kind, recordId }) => kind === "accepted" && recordId === sheet?.id),
		};
	});
}
