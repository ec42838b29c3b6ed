import type { BrakingDistance, LandingResult } from "@/contract/landing";
import { isRefusal, type Refusal } from "@/contract/refusal";
import type { LengthUnit } from "@/contract/units";
import { text } from "@/i18n";

import type { TileFigures } from "../results/Tile";
import { NO_FIGURE } from "../words/figures";
import { quantity } from "../words/margins";
import { refusalTitle } from "../words/refusal";

import { chosenBraking, landingDistance } from "./braking";

const words = text.landing;

export function distanceFigures(
	result: LandingResult,
	braking: BrakingDistance | undefined,
	unit: LengthUnit,
): TileFigures {
	const distance = landingDistance(result, braking, unit);
	if (!distance) return { figure: words.unavailable, tone: "muted", note: words.noData };
	const figure = quantity(distance.needed, unit);
	return distance.margin < 0
		? { figure, tone: "danger", note: words.pastLda(quantity(-distance.margin, unit)), noteTone: "danger" }
		: { figure, tone: "landing", note: words.margin(quantity(distance.margin, unit)) };
}

/** The chosen braking's distance, or why there is none. */
export const answerFigures = (answer: LandingResult | Refusal, unit: LengthUnit): TileFigures =>
	isRefusal(answer)
		? { figure: NO_FIGURE, tone: "muted", note: refusalTitle(answer), noteTone: "danger" }
		: distanceFigures(answer, chosenBraking(answer), unit);
