import fc from "fast-check";

import { table } from "@/testing/small-database";

import { TableSet } from "./table-set";

function prepare(terms, choices = {}) {
	const flat = (values) => [values].flat(Infinity).map((cell) => cell ?? NaN);
	const tables = new TableSet(new Map(), new Map(terms.map((term) => [term, flat(term.values)])));
	const lookup = tables.select("test", terms, choices);
	const read = (at) => {
		for (const [name, value] of Object.entries(at)) tables[name].set(value);
		return lookup.read();
	};
	return { read, explain: () => lookup.explain() };
}

const AXES = { tempC: [-10, 5, 40], windKt: [-5, 0, 9], v1Ratio: [0.7, 1], weightKg: [1, 2, 5, 9], slopePct: [-2, 2] };
const places = (pick) =>
	fc.array(fc.record(Object.fromEntries(Object.entries(AXES).map(([name, points]) => [name, pick(points)]))));

test("a point on the grid returns its cell, even among blanks, in any order of reads", () => {
	const cell = (at) =>
		at.weightKg === 2 || at.tempC + at.windKt === 5 ? null : Math.sin(Object.values(at).reduce((a, b) => 3 * a + b));
	const { read } = prepare([table(AXES, cell)]);
	const inOrder = (at) => Object.fromEntries(Object.keys(AXES).map((name) => [name, at[name]]));
	fc.assert(
		fc.property(
			places((points) => fc.constantFrom(...points)),
			(all) => all.every((at) => Object.is(read(at), cell(inOrder(at)) ?? NaN)),
		),
	);
});

test("interpolation is linear on every axis", () => {
	const product = (at) => Object.values(at).reduce((total, value) => total * (value + 20), 1e-6);
	const { read } = prepare([table(AXES, product)]);
	const anywhere = places((points) => fc.double({ min: points[0], max: points.at(-1), noNaN: true }));
	fc.assert(fc.property(anywhere, (all) => all.every((at) => Math.abs(read(at) - product(at)) < 1e-6)));
});

test("a look-up ends with its axis unless that is open, and at a blank", () => {
	const { read, explain } = prepare([
		{ axes: [{ of: "windKt", points: [-10, 0, 10, 20], open: "above" }], values: [1, 2, null, 4] },
	]);
	expect([-10, -5, 0, 99].map((windKt) => read({ windKt }))).toEqual([1, 1.5, 2, 4]);
	expect([read({ windKt: -10.01 }), explain()]).toMatchObject([NaN, { variable: "windKt", min: -10, max: null }]);
	expect([read({ windKt: 0.01 }), explain()]).toMatchObject([NaN, { reason: "blank" }]);
});

test("terms add, then multiply, then rise to the greatest floor", () => {
	const floor = table({ oatC: [0, 10, 20] }, ({ oatC }) => (oatC > 10 ? null : oatC * 5), { op: "atLeast" });
	const terms = [
		{ op: "times", values: 2 },
		{ values: 10 },
		{ op: "add", values: 5 },
		{ op: "add", when: { flap: ["1"] }, values: 99 },
		floor,
	];
	const { read } = prepare(terms, { flap: "5" });
	expect([0, 10, 11].map((oatC) => read({ oatC }))).toEqual([30, 50, NaN]);
});
