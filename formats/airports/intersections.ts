import type { Runway } from "@/contract/airport";

import { accept, quote, type ParseResult, refuse } from "../read";

import { ROUNDING_M } from "./contradictions";
import type { SheetIntersection } from "./runway-sheet";

/** The offsets that the sheet states, or implies by the distances that remain. */
function statedOffsetsM(intersection: SheetIntersection, runway: Runway) {
	const implied = (["toraM", "todaM", "asdaM"] as const)
		.map((key) => runway[key] - (intersection[key] ?? runway[key]))
		// The full-length figures may simply have been filled down, so they never place an intersection.
		.filter((impliedM) => impliedM !== 0);
	return intersection.offsetM === undefined ? implied : [intersection.offsetM, ...implied];
}

/** Only the sheet places an intersection: what remains from it is a declared distance, which no map can give. */
export function intersectionOffsetM(intersection: SheetIntersection, runway: Runway): ParseResult<number> {
	const subject = `intersection ${quote(intersection.name)}`;
	const stated = statedOffsetsM(intersection, runway);
	if (stated.length === 0) return refuse(`${subject} needs its offset (0 at the start) or its remaining TORA`);
	const [least, most] = [Math.min(...stated), Math.max(...stated)];
	if (least < 0) return refuse(`${subject} has more distance remaining than the full length`);
	if (most - least > ROUNDING_M) return refuse(`${subject} is ${least} m in by one figure, and ${most} m by another`);
	return accept(most);
}
