import type { LoadsheetInput, LoadsheetResult } from "@/contract/loadsheet";
import type { Balance } from "@/contract/records/loadsheet";
import { isRefusal } from "@/contract/refusal";
import { calculateLoadsheet, type Database } from "@/engine";
import type { AircraftData } from "@/hooks/useDatabase";
import { text } from "@/i18n";

import type { Entries } from "./entries";
import { type FieldFault, onlyFuelIsEmpty, readEntries } from "./read-entries";
import { findStrays, type Stray } from "./strays";

export type Calculation = {
	/** What the fields hold so far, for the meters and totals. */
	input: LoadsheetInput;
	faults: FieldFault[];
	strays: Stray[];
	result: LoadsheetResult | null;
	/** The result, or while only the fuel is missing one whose zero-fuel phase alone may be shown. */
	soFar: LoadsheetResult | null;
};

export function balanceOf({ file: { loading, envelope } }: Database): Balance {
	if (!loading || !envelope) throw new Error("The database has no loading data");
	return { loading, envelope };
}

/** The one input that the fields let through and the engine refuses. */
const TOO_LIGHT = { field: "dow", label: text.weightBalance.entry.dow, message: text.weightBalance.results.tooLight };

export function calculateDraft(entries: Entries, { aircraft, database }: AircraftData): Calculation {
	const { loading } = balanceOf(database);
	const { input, faults } = readEntries(entries, aircraft, loading);
	const strays = findStrays(entries, loading);
	const unfinished = { input, faults, strays, result: null, soFar: null };
	if (strays.length > 0 || !onlyFuelIsEmpty(faults)) return unfinished;

	const isWhole = faults.length === 0;
	const answer = calculateLoadsheet(database, isWhole ? input : { ...input, blockFuelKg: 0 });
	if (isRefusal(answer)) return { ...unfinished, faults: [TOO_LIGHT, ...faults] };
	return { ...unfinished, result: isWhole ? answer : null, soFar: answer };
}
