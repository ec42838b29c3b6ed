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

test("leaves the other categories in their seats, and fills the seats that are free", () => {
	const adults = [{ adult: 54 }, { adult: 66 }, { adult: 14, child: 3 }];
	expect(spreadPassengers(LOADING_FILE.loading, { child: 20 }, adults)).toEqual([
		{ adult: 54, child: 0 },
		{ adult: 66, child: 0 },
		{ adult: 14, child: 20 },
	]);
});

test("loses no one, and overfills no zone and no lap while there is room", () => {
	const totals = fc.record({ infant: fc.nat(30), male: fc.nat(90), female: fc.nat(90), child: fc.nat(20) });
	fc.assert(
		fc.property(totals, (people) => {
			const rows = spreadPassengers(ROW_BY_ROW, people);
			for (const category in people) expect(sum(rows.map((row) => row[category]))).toBe(people[category]);
			const adults = people.male + people.female;
			for (const { male, female, child, infant } of rows) {
				if (adults + people.child <= 28 * 6) expect(male + female + child).toBeLessThanOrEqual(6);
				if (people.infant <= adults) expect(infant).toBeLessThanOrEqual(male + female);
			}
		}),
	);
});
