import fc from "fast-check";

import { CONTAMINANTS, isLoose } from "@/contract/conditions";

import { runwayOf } from "./small-database";

/** fast-check leans towards the ends of a range, where most inputs would be refused. */
export const between = (min, max) => fc.noBias(fc.integer({ min, max }));
export const sometimes = (value, otherwise) =>
	fc.oneof({ arbitrary: value, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: 3 });

const obstacle = fc.record({ distanceM: between(900, 4500), heightFt: between(0, 150) });

export const anyObstacles = sometimes(fc.array(obstacle, { maxLength: 3 }));

const runways = fc
	.record({
		lengthM: between(1100, 4200),
		clearwayM: sometimes(between(0, 900), 0),
		stopwayM: sometimes(between(-100, 300), 0),
		slope: between(-15, 15),
		obstacles: anyObstacles,
	})
	.map(({ lengthM, clearwayM, stopwayM, slope, obstacles }) =>
		runwayOf(lengthM, {
			todaM: lengthM + clearwayM,
			asdaM: lengthM + stopwayM,
			slopePct: slope / 10,
			obstacles,
			intersections: [{ name: "B", offsetM: 300 }],
		}),
	);

const contaminated = fc.tuple(fc.constantFrom(...CONTAMINANTS), between(3, 14)).map(([contaminant, depthMm]) => ({
	condition: "contaminated",
	contaminant,
	depthMm: isLoose(contaminant) ? depthMm : undefined,
}));

const anyOptions = ({ options = {} }) =>
	fc.record(
		Object.fromEntries(
			Object.entries(options).map(([id, { values }]) => [id, fc.constantFrom(...values.map(({ id }) => id))]),
		),
	);

const report = fc.oneof(between(1, 5), between(0, 6)).map((code) => [6, code, Math.min(6, code + 1)]);

const surfaces = fc.oneof(
	fc.constant({ condition: "dry" }),
	fc
		.tuple(fc.oneof(contaminated, fc.constant({ condition: "wet" })), fc.oneof(report, fc.constant(undefined)))
		.map(([surface, rwycc]) => ({ ...surface, rwycc })),
);

/** Any conditions for a section of a database, with the fields of `own`. */
export function anyDay({ penalties = {}, limits }, section, own) {
	const near = (kg) => between(Math.round(0.9 * kg), Math.round(1.08 * kg));
	const day = fc.record({
		elevationFt: fc.oneof(between(0, 1000), between(0, 8000)),
		runway: runways,
		windDir: fc.oneof(between(10, 170), between(0, 360), sometimes(fc.constant(null), 90)),
		windKt: between(0, 12),
		gustKt: sometimes(between(12, 20)),
		oatC: between(-25, 48),
		qnhHpa: between(985, 1035),
		melPenalties: sometimes(fc.subarray(Object.keys(penalties)), []),
		weightKg: between(limits.minKg - 1000, limits.maxTakeoffKg + 2000),
		options: anyOptions(section),
		limits: sometimes(fc.record({ maxTakeoffKg: near(limits.maxTakeoffKg), maxLandingKg: near(limits.maxLandingKg) })),
		...own,
	});
	return fc.tuple(day, surfaces).map(([rest, surface]) => ({ ...rest, ...surface }));
}
