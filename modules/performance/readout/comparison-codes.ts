import type { RunwayResult } from "./readout";

export type ComparisonCodes = { runway: string; weather: string; aircraft: string };

/** No I, L, O or U, which are misread as 1, 0 and V. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const LENGTH = 4;

/** The largest prime that four letters can hold. Modulo a prime, one wrong or two swapped digits always show. */
const MODULUS = 1_048_573;
const BASE = 648_391;

const isObject = (value: unknown): value is object => typeof value === "object" && value !== null;

/** The same text for the same values, however their keys are ordered and whichever way an absent one is left out. */
function canonical(value: unknown): string {
	if (Array.isArray(value)) return `[${value.map(canonical).join()}]`;
	if (!isObject(value)) return JSON.stringify(value);
	const present = Object.entries(value).filter(([, part]) => part !== null && part !== undefined && part !== false);
	const parts = present.map(([key, part]) => `${key}:${canonical(part)}`);
	return `{${parts.sort().join()}}`;
}

function codeOf(inputs: object) {
	const written = canonical(inputs);
	let hash = 0;
	for (let at = 0; at < written.length; at++) hash = ((hash + written.charCodeAt(at)) * BASE) % MODULUS;
	return Array.from({ length: LENGTH }, (_, place) => ALPHABET[(hash >> (5 * place)) % ALPHABET.length]).join("");
}

/** What the crew chose, in one form however they came to it. */
function choicesOf(result: RunwayResult) {
	const options = Object.fromEntries(result.options.map(({ id, value }) => [id, value]));
	const common = { options, melPenalties: [...result.input.melPenalties].sort(), intersection: null };
	if ("vref" in result) return { ...result.input, ...common, braking: result.braking, phase: result.phase };
	const v1Sel = result.v1Sel === result.v1Default ? null : result.v1Sel;
	return { ...result.input, ...common, intersection: result.input.intersection, v1Sel };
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
