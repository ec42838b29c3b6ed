import type { LoadsheetInput, LoadsheetResult } from "@/contract/loadsheet";
import type { LoadChange, LoadsheetRecord } from "@/contract/records/loadsheet";
import { isRefusal } from "@/contract/refusal";
import type { MassUnit } from "@/contract/units";
import { calculateLoadsheet, changeLoad, type Database } from "@/engine";
import { isBlocked } from "@/engine/loadsheet/laps";
import { sum } from "@/engine/numbers";
import { text } from "@/i18n";

import { againstMaximum, stepsFrom, withUnit } from "./ledger";

const words = text.weightBalance;

export type ChangeVerdict =
	| { kind: "notAboard" }
	| { kind: "tooLarge"; input: LoadsheetInput }
	| { kind: "blocked" | "allowed"; result: LoadsheetResult };

/** A sheet's changes, and any proposed, as the steps that they make in its ZFW, so that they add up in either unit. */
function listChanges({ result, lastMinute }: LoadsheetRecord, proposed: LoadChange[], unit: MassUnit) {
	const step = stepsFrom((lastMinute?.before ?? result).phases.zeroFuel.weightKg, unit);
	const list = (lines: LoadChange[]) => lines.map((line) => ({ line, mass: step(line.massKg) }));
	const made = (lastMinute?.changes ?? []).map((change) => ({ ...change, lines: list(change.lines) }));
	return { made, all: [...made.flatMap(({ lines }) => lines), ...list(proposed)] };
}

/** Load on and load off both count, over every change that the sheet has had. */
export function allowanceOf(record: LoadsheetRecord, proposed: LoadChange[], unit: MassUnit) {
	const { all } = listChanges(record, proposed, unit);
	const totalKg = sum(all.map(({ line }) => Math.abs(line.massKg)));
	const { maximum, margin } = againstMaximum(totalKg, record.balance.loading.lastMinuteChangeMaxKg ?? 0, unit);
	const isExceeded = margin < 0;
	// The total is that of the lines as they are shown, kept on its true side of the maximum.
	const listed = sum(all.map(({ mass }) => Math.abs(mass)));
	const total = isExceeded ? Math.max(listed, maximum + 1) : Math.min(listed, maximum);
	return { isExceeded, summary: words.lastMinute.used(withUnit(total, unit), withUnit(maximum, unit)) };
}

/** `database` must be the one that the sheet was finalised on. */
export function judgeChange(record: LoadsheetRecord, database: Database, lines: LoadChange[]): ChangeVerdict {
	const input = changeLoad(record.balance.loading, record.result.input, lines);
	const result = calculateLoadsheet(database, input);
	if (isRefusal(result)) return { kind: "notAboard" };
	if (allowanceOf(record, lines, "kg").isExceeded) return { kind: "tooLarge", input };
	return { kind: isBlocked(result) ? "blocked" : "allowed", result };
}

function describeLoad(line: LoadChange) {
	if ("zone" in line) return words.people(Math.abs(line.count), line.category);
	return line.count ? words.bags(Math.abs(line.count)) : (line.part ?? "cargo");
}

/** `Zone A: 2 adults on` and `+168 kg`. */
function describeLine(line: LoadChange, mass: number, unit: MassUnit) {
	const isOn = (line.count ?? line.massKg) > 0;
	const place = "hold" in line ? words.hold(line.hold) : words.zone(line.zone);
	return {
		what: words.lastMinute.line(place, describeLoad(line), isOn),
		mass: `${isOn ? "+" : "−"}${withUnit(Math.abs(mass), unit)}`,
	};
}

export const describeChanges = (record: LoadsheetRecord, unit: MassUnit) =>
	listChanges(record, [], unit).made.map(({ at, by, lines }) => ({
		at,
		by,
		lines: lines.map(({ line, mass }) => describeLine(line, mass, unit)),
	}));
