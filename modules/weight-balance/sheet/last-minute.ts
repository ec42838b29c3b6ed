import type { LoadsheetInput, LoadsheetResult } from "@/contract/loadsheet";
import type { LoadChange, LoadsheetRecord } from "@/contract/records/loadsheet";
import { isRefusal } from "@/contract/refusal";
import type { MassUnit } from "@/contract/units";
import { calculateLoadsheet, changeLoad, type Database } from "@/engine";
import { formatQuantity, wholeIn } from "@/formats/figures";
import { text } from "@/i18n";

import { againstMaximum, withUnit } from "./ledger";

const words = text.weightBalance;

export type ChangeVerdict =
	| { kind: "notAboard" }
	| { kind: "tooLarge"; input: LoadsheetInput }
	| { kind: "blocked" | "allowed"; result: LoadsheetResult };

/** Load on and load off both count, over every change that the sheet has had. */
export function allowanceOf({ balance, lastMinute }: LoadsheetRecord, proposed: LoadChange[], unit: MassUnit) {
	const lines = [...(lastMinute?.changes.flatMap((change) => change.lines) ?? []), ...proposed];
	const totalKg = lines.reduce((sum, { massKg }) => sum + Math.abs(massKg), 0);
	const { maximum, margin } = againstMaximum(totalKg, balance.loading.lastMinuteChangeMaxKg ?? 0, unit);
	const isExceeded = margin < 0;
	// The total is that of the lines as they are shown, kept on its true side of the maximum.
	const listed = lines.reduce((sum, { massKg }) => sum + wholeIn(Math.abs(massKg), unit, "nearest"), 0);
	const total = isExceeded ? Math.max(listed, maximum + 1) : Math.min(listed, maximum);
	return { isExceeded, summary: words.lastMinute.used(withUnit(total, unit), withUnit(maximum, unit)) };
}

/** `database` must be the one that the sheet was finalised on. */
export function judgeChange(record: LoadsheetRecord, database: Database, lines: LoadChange[]): ChangeVerdict {
	const input = changeLoad(record.balance.loading, record.result.input, lines);
	const result = calculateLoadsheet(database, input);
	if (isRefusal(result)) return { kind: "notAboard" };
	if (allowanceOf(record, lines, "kg").isExceeded) return { kind: "tooLarge", input };
	return { kind: result.reasons.length > 0 ? "blocked" : "allowed", result };
}

/** `Zone A: 2 adults on` and `+168 kg`. */
export function describeChange(line: LoadChange, unit: MassUnit) {
	const isOn = ("hold" in line ? line.massKg : line.count) > 0;
	const what =
		"hold" in line
			? words.lastMinute.line(words.hold(line.hold), words.lastMinute.cargo, isOn)
			: words.lastMinute.line(words.zone(line.zone), words.people(Math.abs(line.count), line.category), isOn);
	return { what, mass: `${isOn ? "+" : "−"}${formatQuantity(Math.abs(line.massKg), unit, "nearest")}` };
}
