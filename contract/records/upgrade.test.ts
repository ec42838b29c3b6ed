import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import released from "../format-1/fixtures/released-records.json";

import { RECORD_FORMAT } from "./header";
import { readSavedRecord } from "./upgrade";

const [takeoff, landing, loadsheet] = released;

/** Every value of a record, by its path. */
const leavesOf = (value, at = "") =>
	typeof value === "object" && value !== null
		? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, `${at}.${key}`))
		: [[at, value]];

const MOVED = /^\.format$|\.input\.(antiIce|packsOn|reversers|crew)$|^\.balance\.loading\.crew\./;

test.each(released)("a format 1 $kind keeps every figure that it was saved with", (record) => {
	const { status, value } = readSavedRecord(record);
	expect([status, value.format]).toEqual(["ready", RECORD_FORMAT]);
	const kept = leavesOf(record).filter(([at]) => !MOVED.test(at));
	expect(Object.fromEntries(leavesOf(value))).toMatchObject(Object.fromEntries(kept));
	expect(readSavedRecord(JSON.parse(JSON.stringify(value)))).toEqual({ status, value });
});

test("its switches become options, in the input and in words", () => {
	expect(readSavedRecord(takeoff).value.result).toMatchObject({
		input: { options: { antiIce: "on", packs: "on" } },
		options: [
			{ label: "Anti-ice", valueLabel: "On", isDefault: false },
			{ label: "Packs", valueLabel: "On", isDefault: true },
		],
	});
	expect(readSavedRecord(landing).value.result).toMatchObject({
		input: { options: { reversers: "none" } },
		maxWeightKg: landing.result.limitWeightKg,
		maxWeightCode: landing.result.limitCode,
		maxWeightMarginKg: landing.result.weightMarginKg,
	});
});

test("a sheet's crew becomes one station, before its last-minute changes too", () => {
	const { balance, result, lastMinute } = readSavedRecord(loadsheet).value;
	expect(balance.loading.crew).toMatchObject([{ id: "crew", ...loadsheet.balance.loading.crew }]);
	for (const sheet of [result, lastMinute.before])
		expect(sheet).toMatchObject({ input: { crew: { crew: 6 } }, crew: [{ count: 6, inDow: 5, changeKg: 80 }] });
});

test.each([
	["newer", { format: RECORD_FORMAT + 1, kind: "cruise" }],
	["damaged", { ...takeoff, result: { ...takeoff.result, vr: "140" } }],
	["damaged", { ...takeoff, format: RECORD_FORMAT }],
	["damaged", { ...loadsheet, result: { ...loadsheet.result, reasons: [{ code: "FUEL_PLAN", shortKg: 0 }] } }],
	["damaged", null],
])("what cannot be read is %s (%#)", (status, json) => expect(readSavedRecord(json)).toEqual({ status }));

test("the frozen schemas import nothing that can change", () => {
	const folder = path.join(__dirname, "../format-1");
	const frozen = readdirSync(folder).filter((name) => name.endsWith(".ts") && !name.startsWith("upgrade"));
	const imports = frozen.flatMap((name) => readFileSync(path.join(folder, name), "utf8").match(/(?<=from ")[^"]+/g));
	expect(new Set(imports)).toEqual(new Set(["zod", "./database"]));
});
