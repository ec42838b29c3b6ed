import { takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";

import { conditionsFormOf } from "./from-record";

test("a duplicate in feet and pounds is never lighter, nor its runway longer", async () => {
	const record = takeoffRecord(await signedIn());
	const input = { ...record.result.input, weightKg: 60_000, shortening: { startM: 500, endM: 0 } };
	const units = { mass: "lb", length: "ft", pressure: "inHg" };
	const { weight, closures } = conditionsFormOf({ ...record, result: { ...record.result, input } }, units);
	expect([weight.text, closures[record.runway].start.text]).toEqual(["132,278", "1,641"]);
});
