import { takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";

import { conditionsFormOf } from "./from-record";
import { runwayFor } from "./read-runway";

const METRIC = { mass: "kg", length: "m", pressure: "hPa" };

let record;
beforeAll(async () => (record = takeoffRecord(await signedIn(), { createdAt: "2027-01-06T06:00:00.000Z" })));

const withInput = (change) => ({
	...record,
	result: { ...record.result, input: { ...record.result.input, ...change } },
});

test("a duplicate in feet and pounds is never lighter, nor its runway longer", () => {
	const copied = withInput({ weightKg: 60_000, shortening: { startM: 500, endM: 0, declared: { ldaM: 3000 } } });
	const { weight, closures } = conditionsFormOf(copied, { mass: "lb", length: "ft", pressure: "inHg" });
	const { start, declared } = closures[record.runway];
	expect([weight.text, start.text, declared.ldaM]).toEqual(["132,278", "1,641", "9,842"]);
});

test("a duplicate keeps its temporary obstacles", () => {
	const addedObstacles = [{ distanceM: 926, heightFt: 140 }];
	const form = conditionsFormOf(withInput({ addedObstacles }), METRIC);
	const { runway, elevationFt } = record.result.input;
	expect(runwayFor({ form, airport: { elevationFt }, screen: "takeoff" }, runway)).toMatchObject({ addedObstacles });
});

test.each([
	[{ metar: { observedAt: "2027-01-06T05:30:00.000Z", sample: false } }, "metar", "05:30"],
	[{}, "record", "06:00"],
	[{ weatherTypedAt: "2027-01-06T04:00:00.000Z" }, "record", "04:00"],
])("a duplicate keeps the age of its weather: %j", (remarks, source, time) => {
	const { filledFrom } = conditionsFormOf({ ...record, remarks }, METRIC);
	expect(filledFrom).toMatchObject({ source, observedAt: expect.stringContaining(time) });
});
