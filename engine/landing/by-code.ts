import { DRY_CODE, RUNWAY_CODES, WET_CODE } from "@/contract/conditions";
import type { LandingInput, LandingResult } from "@/contract/landing";
import { isRefusal, type Refusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { matrixCode, runwayCodeOf } from "../runway/codes";

import { calculateLanding } from "./calculate";

export type LandingAtCode = { code: number; answer: LandingResult | Refusal; fits: boolean };

/** The same contaminant for as long as it can have the code. Otherwise a bare runway: dry, wet or slippery wet. */
function atCode(input: LandingInput, code: number): LandingInput {
	const rwycc = [code, code, code];
	if (input.contaminant && code <= Math.max(matrixCode(input), runwayCodeOf(input))) return { ...input, rwycc };
	return { ...input, rwycc, condition: code > WET_CODE ? "dry" : "wet", contaminant: null, depthMm: null };
}

/** Within the wind limits, and stopping within the LDA. The weight limits do not depend on the runway's state. */
const fits = (answer: LandingResult | Refusal) =>
	!isRefusal(answer) &&
	answer.distances.some(({ setting, meters, exceedsLda }) => setting === answer.braking && meters && !exceedsLda);

/**
 * The landing at each condition code, best first, and the worst code at which it fits: as far down from the present
 * code as it goes on fitting or, if it does not fit now, the nearest better code at which it would.
 */
export function worstRunwayCode(database: Database, input: LandingInput) {
	const byCode = RUNWAY_CODES.map((code): LandingAtCode => {
		const answer = calculateLanding(database, atCode(input, code));
		return { code, answer, fits: fits(answer) };
	});
	const fitsAt = (code: number) => byCode.some((each) => each.code === code && each.fits);
	let code = runwayCodeOf(input);
	if (fitsAt(code)) while (fitsAt(code - 1)) code--;
	else while (code <= DRY_CODE && !fitsAt(code)) code++;
	return { code: code > DRY_CODE ? null : code, byCode };
}
