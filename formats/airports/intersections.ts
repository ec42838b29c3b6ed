import type { Runway } from "@/contract/airport";

import { nameKey } from "../entries";
import { accept, quote, type Read, refuse } from "../read";

import { ROUNDING_M } from "./contradictions";
import { axisOf } from "./geometry";
import type { SheetIntersection } from "./runway-sheet";
import type { Taxiway } from "./survey";

/** A taxiway this close to the centre line is on the runway. */
const ON_RUNWAY_M = 30;
const MEASURED_TO_M = 10;

const taxiwayKey = (name: string) => nameKey(name).replace(/^(TAXIWAY|TWY|TW) /, "");

/** The offsets that the sheet states, or implies by the distances that remain. */
function statedOffsetsM(intersection: SheetIntersection, runway: Runway) {
	const implied = (["toraM", "todaM", "asdaM"] as const)
		.map((key) => runway[key] - (intersection[key] ?? runway[key]))
		// The full-length figures may simply have been filled down, so they never place an intersection.
		.filter((impliedM) => impliedM !== 0);
	return intersection.offsetM === undefined ? implied : [intersection.offsetM, ...implied];
}

/** Where a taxiway meets the runway, with each doubt settled towards less runway remaining. */
function measuredOffsetM(name: string, { geometry, toraM }: Runway, taxiways: Taxiway[]) {
	if (!geometry) return undefined;
	const axis = axisOf(geometry);
	const alongM = taxiways
		.filter((taxiway) => taxiway.name && taxiwayKey(taxiway.name) === taxiwayKey(name))
		.flatMap(({ line }) => line.map(axis.locate))
		.filter((point) => Math.abs(point.acrossM) <= ON_RUNWAY_M && point.alongM >= 0 && point.alongM <= axis.lengthM)
		.map((point) => point.alongM);
	if (alongM.length === 0) return undefined;
	const offsetM = Math.max(...alongM) + Math.max(0, toraM - axis.lengthM);
	return Math.ceil(offsetM / MEASURED_TO_M) * MEASURED_TO_M;
}

/** The sheet places an intersection. The map does so only for one that the sheet names without a figure. */
export function placeIntersection(
	intersection: SheetIntersection,
	runway: Runway,
	taxiways: Taxiway[],
): Read<{ offsetM: number; isMeasured: boolean }> {
	const subject = `intersection ${quote(intersection.name)}`;
	const stated = statedOffsetsM(intersection, runway);
	if (stated.length === 0) {
		const offsetM = measuredOffsetM(intersection.name, runway, taxiways);
		if (offsetM === undefined) return refuse(`${subject} needs its offset (0 at the start) or its remaining TORA`);
		return accept({ offsetM, isMeasured: true });
	}
	const [least, most] = [Math.min(...stated), Math.max(...stated)];
	if (least < 0) return refuse(`${subject} has more distance remaining than the full length`);
	if (most - least > ROUNDING_M) return refuse(`${subject} is ${least} m in by one figure, and ${most} m by another`);
	return accept({ offsetM: most, isMeasured: false });
}
