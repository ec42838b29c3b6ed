import type { Case } from "@/contract/case";
import { CREW_STATION, SWITCH_KEYS, SWITCHES, switchValue } from "@/contract/format-1/upgrade-database";
import type { LoadsheetInput } from "@/contract/loadsheet";

import type { Database } from "./database/database";
import { calculateLoadsheet } from "./loadsheet/calculate";

type Fields = Case["input"];

const without = (fields: Fields, keys: string[]) =>
	Object.fromEntries(Object.entries(fields).filter(([key]) => !keys.includes(key)));

/** The same, with the field that a refusal is expected to name at its new path. */
function moveField(expect: Fields, paths: Record<string, string>): Fields {
	const { field } = expect;
	return typeof field === "string" && Object.hasOwn(paths, field) ? { ...expect, field: paths[field] } : expect;
}

function upgradeRunwayCase(old: Case): Case {
	const keys = SWITCH_KEYS.filter((key) => SWITCHES[key].section === old.kind);
	// A switch had no default, so one that is left out must still be refused.
	const options = keys.map((key) => {
		const state = old.input[key];
		return [SWITCHES[key].id, typeof state === "boolean" ? switchValue(SWITCHES[key], state).id : null];
	});
	const input = { ...without(old.input, keys), options: Object.fromEntries(options) };
	if (!old.expect) return { ...old, input };
	const expect = moveField(old.expect, Object.fromEntries(keys.map((key) => [key, `options.${SWITCHES[key].id}`])));
	// Format 1 named the range of the first table to fail, which was not always the true one.
	const isRange = expect.refused === "OUTSIDE_DATA";
	return { ...old, input, expect: isRange ? without(expect, ["variable", "value", "min", "max"]) : expect };
}

function upgradeLoadsheetCase(database: Database, old: Case): Case {
	const input: Fields = { ...old.input, crew: { [CREW_STATION]: old.input.crew } };
	if (!old.expect) return { ...old, input };
	const expect = moveField(old.expect, { crew: `crew.${CREW_STATION}` });
	// Format 1 left the ramp weight out of the underload.
	const answer = calculateLoadsheet(database, input as LoadsheetInput);
	if (!("limiting" in answer) || answer.limiting !== "RAMP") return { ...old, input, expect };
	const rest = without(expect, ["underloadKg", "limiting"]);
	const isEmptied = Object.keys(rest).length === 0 && Object.keys(expect).length > 0;
	return { ...old, input, expect: isEmptied ? { limiting: "RAMP" } : rest };
}

/** A file of cases names no format, so each case is told by its input. One of format 2 comes back as it is. */
export function upgradeCase(database: Database, each: Case): Case {
	const { kind, input } = each;
	if (kind === "loadsheet") return typeof input.crew === "number" ? upgradeLoadsheetCase(database, each) : each;
	const isOld = !("options" in input) && (database.sourceFormat === 1 || SWITCH_KEYS.some((key) => key in input));
	return isOld ? upgradeRunwayCase(each) : each;
}
