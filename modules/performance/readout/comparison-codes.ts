import { digest } from "@/engine/flight/digest";

import type { RunwayResult } from "./readout";

export type ComparisonCodes = { runway: string; weather: string; aircraft: string };

/** No I, L, O or U, which are misread as 1, 0 and V. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const LENGTH = 4;

/** The digest's lowest 20 bits, which one wrong digit always changes. */
function codeOf(inputs: object) {
	const bits = parseInt(digest(inputs), 36);
	return Array.from({ length: LENGTH }, (_, place) => ALPHABET[(bits >>> (5 * place)) % ALPHABET.length]).join("");
}

/** What the crew chose, in one form however they came to it. */
function choicesOf(result: RunwayResult) {
	const options = Object.fromEntries(result.options.map(({ id, value }) => [id, value]));
	const common = { options, melPenalties: [...result.input.melPenalties].sort(), intersection: null };
	if ("vref" in result) return { ...result.input, ...common, braking: result.braking, phase: result.phase };
	const v1Sel = result.v1Sel === result.v1Default ? null : result.v1Sel;
	const { intersection, fullThrust } = result.input;
	return { ...result.input, ...common, intersection, fullThrust: fullThrust || null, v1Sel };
}

/**
 * Three short codes for two crews to read out. Between them they cover every input and the database,
 * since whatever is not named as the runway's or the weather's counts as the aircraft's.
 */
export function comparisonCodes(result: RunwayResult, databaseChecksum: string): ComparisonCodes {
	const { windDir, windKt, gustKt, oatC, qnhHpa, ...others } = choicesOf(result);
	const { icao, elevationFt, runway, intersection, shortening, addedObstacles, ...rest } = others;
	const { condition, contaminant, depthMm, rwycc, ...aircraft } = rest;
	return {
		runway: codeOf({
			...{ icao, elevationFt, runway, intersection, shortening, addedObstacles: addedObstacles ?? [] },
			...{ condition, contaminant, depthMm, rwycc },
		}),
		weather: codeOf({ windDir, windKt, gustKt, oatC, qnhHpa }),
		aircraft: codeOf({ ...aircraft, databaseChecksum }),
	};
}
