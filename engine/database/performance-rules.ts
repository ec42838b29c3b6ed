import { LOOSE_CONTAMINANTS, type Surface } from "@/contract/conditions";
import type { DatabaseFile, LandingTables, TakeoffTables, When } from "@/contract/database";
import { AUTO_FLAP } from "@/contract/takeoff";

import { type Derived, FOLLOWS_DEPTH, isBase, OBSTACLE_VARIABLES, overlap, reads, withDerived } from "../tables/terms";

import { isTakeoffDistance, type PlacedFormula } from "./formulas";
import { checkOptions, checkRatings } from "./option-rules";
import { type Report, reportRepeats } from "./report";

const THRUST_LIMITS = ["FIELD", "CLIMB", "OBSTACLE"];
const REDUCED_THRUST_SURFACES: Surface[] = ["dry", "wet"];

function checkTakeoff(takeoff: TakeoffTables, report: Report) {
	const place = "tables.takeoff";
	const has = (key: keyof TakeoffTables) => takeoff[key] !== undefined;
	reportRepeats(`${place}.flaps`, takeoff.flaps, report);
	if (takeoff.flaps.includes(AUTO_FLAP)) report(`${place}.flaps`, `"${AUTO_FLAP}" cannot name a flap`);
	if (has("assumedMinC") && !has("assumedMaxC")) report(`${place}.assumedMinC`, "needs an assumedMaxC");
	if (!has("v1Kt")) {
		if (!has("todM") || !has("asdM")) report(place, "needs both todM and asdM, or else v1Kt and a FIELD weight limit");
	} else if (has("todM") || has("asdM") || has("torM"))
		report(`${place}.v1Kt`, "is only for a database with no distances");
	else if (!("FIELD" in takeoff.weightLimits))
		report(`${place}.weightLimits`, "needs FIELD, since there are no distances");
}

function checkLanding({ flaps, brakings, vapp }: LandingTables, report: Report) {
	const place = "tables.landing";
	reportRepeats(`${place}.flaps`, flaps, report);
	reportRepeats(
		`${place}.brakings`,
		brakings.map(({ id }) => id),
		report,
	);
	if (brakings.filter(({ manual }) => manual).length !== 1) report(`${place}.brakings`, "exactly one must be manual");
	if (vapp.minAddKt > vapp.maxAddKt) report(`${place}.vapp`, "minAddKt is above maxAddKt");
}

/** Finds the corrections whose absence no result would show. */
function checkCorrections(placed: PlacedFormula, takeoff: TakeoffTables | undefined, derived: Derived, report: Report) {
	const { name, place, terms } = placed;
	const termsFor = (when: When) => terms.filter((term) => overlap(term.when, when));
	const eachBaseReads = (variables: string[], surface: Surface[] | undefined, why: string) => {
		for (const base of termsFor({ surface }).filter(isBase)) {
			if (reads(termsFor({ surface, ...base.when }), derived, variables)) continue;
			report(`${place}[${terms.indexOf(base)}]`, `does not read ${variables.join(" or ")}, so ${why}`);
		}
	};

	const isTakeoffLimit = placed.section === "takeoff" && placed.isLimit;
	const followsThrust = isTakeoffDistance(placed) || (isTakeoffLimit && THRUST_LIMITS.includes(name));
	if (followsThrust && takeoff?.assumedMaxC !== undefined) {
		eachBaseReads(["tempC"], REDUCED_THRUST_SURFACES, "an assumed temperature would cost nothing");
	}
	if (isTakeoffLimit && reads(terms, derived, OBSTACLE_VARIABLES)) {
		eachBaseReads(["windKt"], undefined, "a tailwind would cost nothing");
		eachBaseReads(OBSTACLE_VARIABLES, undefined, "obstacles would cost nothing");
	}
	if (isTakeoffLimit && name === "FIELD" && takeoff?.v1Kt !== undefined) {
		eachBaseReads(["fieldM"], undefined, "any runway would do");
	}

	if (!FOLLOWS_DEPTH.includes(name) || placed.section === "derived") return;
	for (const contaminant of LOOSE_CONTAMINANTS) {
		const surface = [contaminant];
		for (const base of termsFor({ surface }).filter(isBase)) {
			if (reads(termsFor({ ...base.when, surface }), derived, ["depthMm"])) continue;
			report(`${place}[${terms.indexOf(base)}]`, `covers ${contaminant} with no depthMm axis, so any depth would do`);
		}
	}
}

function checkPenalties({ penalties = {} }: DatabaseFile, formulas: PlacedFormula[], derived: Derived, report: Report) {
	const own = formulas.flatMap((placed) => (placed.section === "derived" ? [] : placed.terms));
	const read = new Set(withDerived(own, derived).flatMap((term) => term.when?.penalty ?? []));
	for (const [code, { noAssumedTemp, surfaces }] of Object.entries(penalties)) {
		if (!read.has(code) && !noAssumedTemp && !surfaces)
			report(`penalties.${code}`, "no term reads it, and it bars nothing");
	}
}

export function checkPerformance(file: DatabaseFile, formulas: PlacedFormula[], derived: Derived, report: Report) {
	const { takeoff, landing } = file.tables ?? {};
	if (takeoff) checkTakeoff(takeoff, report);
	if (landing) checkLanding(landing, report);
	for (const section of ["takeoff", "landing"] as const) {
		const tables = file.tables?.[section];
		checkOptions(`tables.${section}`, tables?.options, report);
		if (tables) checkRatings(section, tables, report);
	}
	for (const placed of formulas) checkCorrections(placed, takeoff, derived, report);
	checkPenalties(file, formulas, derived, report);
}
