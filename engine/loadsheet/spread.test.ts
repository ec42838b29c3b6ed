import fc from "fast-check";

import { LOADING_FILE, ROW_BY_ROW } from "@/testing/loadsheets";

import { sum } from "../numbers";

import { spreadPassengers } from "./spread";

test("shares a total in proportion to the seats", () => {
	expect(spreadPassengers(LOADING_FILE.loading, { adult: 150 })).toEqual([{ adult: 45 }, { adult: 55 }, { adult: 50 }]);
});

test("seats a few passengers along the whole cabin, not at its front", () => {
	const rows = spreadPassengers(ROW_BY_ROW, { adult: 4 }).flatMap(({ adult }, row) => (adult ? row + 1 : []));
	expect(rows).toEqual([4, 11, 18, 25]);
});

test("loses no one and overfills no zone, or says that they do not fit", () => {
	const totals = fc.record({ male: fc.nat(90), female: fc.nat(90), child: fc.nat(20), infant: fc.nat(9) });
	fc.assert(
		fc.property(totals, (people) => {
			const rows = spreadPassengers(ROW_BY_ROW, people);
			if (people.male + people.female + people.child > 28 * 6) return expect(rows).toBeUndefined();
			for (const category in people) expect(sum(rows.map((row) => row[category] ?? 0))).toBe(people[category]);
			for (const { male = 0, female = 0, child = 0 } of rows) expect(male + female + child).toBeLessThanOrEqual(6);
		}),
	);
});
