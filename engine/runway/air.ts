import type { Conditions, WindComponents } from "@/contract/conditions";

import { NOISE } from "../numbers";

const STANDARD_HPA = 1013.25;
const FT_PER_HPA = 30;
const ISA_SEA_LEVEL_C = 15;
const ISA_LAPSE_C_PER_FT = 0.0019812;

export const pressureAltitudeFt = (elevationFt: number, qnhHpa: number) =>
	elevationFt + (STANDARD_HPA - qnhHpa) * FT_PER_HPA;

export const isaDeviationC = (oatC: number, pressureAltFt: number) =>
	oatC - ISA_SEA_LEVEL_C + ISA_LAPSE_C_PER_FT * pressureAltFt;

/** The cosine of a right angle comes out a hair off zero. */
const positive = (kt: number) => (kt > NOISE ? kt : 0);

/** A gust counts only where it hurts, and a variable wind blows from the worst side. Both angles are magnetic. */
export function windComponents(
	{ windDir, windKt, gustKt }: Pick<Conditions, "windDir" | "windKt" | "gustKt">,
	headingDeg: number,
): WindComponents {
	const peakKt = gustKt ?? windKt;
	if (windDir === null) return { headwindKt: 0, tailwindKt: peakKt, crosswindKt: peakKt, crosswindFrom: null };
	const angle = ((windDir - headingDeg) * Math.PI) / 180;
	const along = Math.cos(angle);
	const across = Math.sin(angle);
	const crosswindKt = positive(peakKt * Math.abs(across));
	return {
		headwindKt: positive(windKt * along),
		tailwindKt: positive(-peakKt * along),
		crosswindKt,
		crosswindFrom: crosswindKt === 0 ? null : across > 0 ? "right" : "left",
	};
}
