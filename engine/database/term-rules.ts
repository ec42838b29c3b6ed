import { type Axis, BUILT_IN_CHOICES, type DatabaseFile, type When } from "@/contract/database";

import { type Derived, isBase, overlap, withDerived } from "../tables/terms";

import { type PlacedFormula, VARIABLES } from "./formulas";
import { type Report, reportRepeats, rises } from "./report";

/** The side on which holding the end row would flatter the aircraft. */
const UNSAFE_SIDE = new Map([
	...["weightKg", "oatC", "tempC", "isaDevC", "pressureAltFt", "depthMm", "obstacleHeightFt"].map(
		(variable) => [variable, "above"] as const,
	),
	["windKt", "below"] as const,
]);

function checkAxis({ of, points, open }: Axis, place: string, derived: Derived, report: Report) {
	if (!VARIABLES.includes(of) && !derived.has(of)) report(`${place}.of`, `unknown variable "${of}"`);
	if (!rises(points)) report(`${place}.points`, "must rise strictly");
	const side = UNSAFE_SIDE.get(of);
	if (side && (open === side || open === "both")) {
		report(`${place}.open`, `${of} cannot be open ${side}: the end row would stand in for worse conditions`);
	}
}

function checkChoiceValues(when: When, place: string, placed: PlacedFormula, file: DatabaseFile, report: Report) {
	const { takeoff, landing } = file.tables ?? {};
	const sections =
		placed.section === "takeoff" ? [takeoff] : placed.section === "landing" ? [landing] : [takeoff, landing];
	const check = (key: string, known: unknown[]) => {
		for (const value of when[key] ?? [])
			if (!known.includes(value)) report(`${place}.${key}`, `unknown ${key} "${value}"`);
	};
	const idsOf = (named: { id: string }[] = []) => named.map(({ id }) => id);
	check(
		"flap",
		sections.flatMap((section) => section?.flaps ?? []),
	);
	check("braking", idsOf(landing?.brakings));
	check("penalty", Object.keys(file.penalties ?? {}));
	for (const key of Object.keys(when).filter((key) => !BUILT_IN_CHOICES.includes(key))) {
		const values = sections.flatMap((section) =>
			idsOf(new Map(Object.entries(section?.options ?? {})).get(key)?.values),
		);
		// An option that the section lacks is reported with all else that a formula cannot use.
		if (values.length > 0) check(key, values);
	}
	if (!overlap(when, {})) report(place, "never applies: none of its surfaces can have any of its codes");
}

function checkBases({ place, terms }: PlacedFormula, report: Report) {
	const bases = terms.filter(isBase);
	if (bases.length === 0) report(place, "has no base term");
	bases.forEach((base, at) => {
		const rival = bases.slice(0, at).find((earlier) => overlap(earlier.when, base.when));
		if (rival) report(`${place}[${terms.indexOf(base)}]`, `overlaps the base at [${terms.indexOf(rival)}]`);
	});
}

function checkReach(placed: PlacedFormula, derived: Derived, report: Report) {
	placed.terms.forEach((own, at) => {
		for (const term of withDerived([own], derived)) {
			const barred = [
				...(term.axes ?? [])
					.map(({ of }) => of)
					.filter((of) => !placed.variables.includes(of) && VARIABLES.includes(of)),
				...Object.keys(term.when ?? {}).filter((key) => !placed.choices.includes(key)),
			];
			const route = term === own ? "" : " through a derived formula";
			for (const name of barred)
				report(`${placed.place}[${at}]`, `reads ${name}${route}, which ${placed.name} cannot use`);
		}
	});
}

function checkDerived({ name, place, terms }: PlacedFormula, derived: Derived, report: Report) {
	if (VARIABLES.includes(name)) report(place, "has the name of a variable");
	if (withDerived(terms, derived).some((term) => term.axes?.some(({ of }) => of === name))) {
		report(place, "is part of a cycle: it reads itself");
	}
}

/** Checks that every name in a formula exists, and is allowed where it stands. */
export function checkTerms(placed: PlacedFormula, file: DatabaseFile, derived: Derived, report: Report) {
	placed.terms.forEach(({ axes = [], when }, at) => {
		const place = `${placed.place}[${at}]`;
		axes.forEach((axis, i) => checkAxis(axis, `${place}.axes[${i}]`, derived, report));
		if (axes.length > 1)
			reportRepeats(
				`${place}.axes`,
				axes.map(({ of }) => of),
				report,
			);
		if (when) checkChoiceValues(when, `${place}.when`, placed, file, report);
	});
	checkBases(placed, report);
	if (placed.section === "derived") checkDerived(placed, derived, report);
	else checkReach(placed, derived, report);
}
