import fc from "fast-check";

import { downwindDeg, farIdentOf, planOf, runwayToDraw } from "./plan";

const declared = { ident: "36", headingDeg: 350, toraM: 2000, todaM: 2300, asdaM: 2060, ldaM: 1800, slopePct: 0 };
const northbound = {
	...declared,
	geometry: [
		[100, 0],
		[100, 2000],
	],
};
const airport = { icao: "XTST", elevationFt: 0, magVarDeg: 10, runways: [northbound] };

test.each([
	["09R", "27L"],
	["27L", "09R"],
	["18", "36"],
	["36C", "18C"],
	["01", "19"],
	["H1", undefined],
])("the far end of %s is %s", (ident, far) => expect(farIdentOf(ident)).toBe(far));

test("on any heading the runway runs left to right, and what is on the pilot's right lies below it", () => {
	fc.assert(
		fc.property(fc.integer({ min: 0, max: 359 }), (headingDeg) => {
			const [sin, cos] = [Math.sin, Math.cos].map((of) => of((headingDeg * Math.PI) / 180));
			const at = (aheadM, rightM) => [500 + aheadM * sin + rightM * cos, -300 + aheadM * cos - rightM * sin];
			const runway = { ...declared, geometry: [at(0, 0), at(2000, 0)] };
			const plan = planOf(runway, { ...airport, runways: [runway], taxiways: [[at(400, 0), at(700, 190)]] });
			const near = (point) => point.map((metres) => expect.closeTo(metres));
			expect(plan.surroundings.taxiways).toEqual([[near([400, 0]), near([700, 190])]]);
			expect(Math.cos(((plan.northDeg + headingDeg - 90) * Math.PI) / 180)).toBeCloseTo(1);
		}),
	);
});

test("north is true where the geometry or the variation is known, and magnetic otherwise", () => {
	expect(planOf(northbound, airport)).toMatchObject({ northDeg: 90, northIsTrue: true });
	expect(planOf(declared, airport)).toMatchObject({ northDeg: 90 - 360, northIsTrue: true });
	expect(planOf(declared)).toMatchObject({ northDeg: 100 - 360, northIsTrue: false });
});

test("a headwind points left, and a wind from the right points up, whatever the variation", () => {
	expect(downwindDeg(350, 350) % 360).toBe(270);
	expect(downwindDeg(80, 350) % 360).toBe(0);
});

test("without geometry the runway stands alone, as long as its declared distances", () => {
	const plan = planOf(declared, { ...airport, taxiways: [northbound.geometry] });
	expect(plan).toMatchObject({ pavementM: 2000, endM: 2300, surroundings: undefined });
});

test("a saved result keeps its own runway once the published one is gone or changed", () => {
	const saved = { icao: "XTST", runway: declared };
	expect(runwayToDraw(airport, saved)).toBe(northbound);
	expect(runwayToDraw(undefined, saved)).toBe(declared);
	expect(runwayToDraw({ ...airport, icao: "XNEW" }, saved)).toBe(declared);
	expect(runwayToDraw({ ...airport, runways: [{ ...northbound, toraM: 1900 }] }, saved)).toBe(declared);
});
