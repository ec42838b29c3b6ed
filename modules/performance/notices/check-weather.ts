import type { Caution } from "@/contract/records/remarks";
import { windComponents } from "@/engine";
import { angleBetween, toMagnetic } from "@/formats/angles";
import { type Wind, writeWind } from "@/formats/fields";

import type { LatestMetar } from "../latest-metar";

/** From these differences on, a figure is more likely mistyped than newer than the METAR. */
const GROSS = { oat: 5, qnh: 5, windKt: 10 };

/** A tailwind is worth pointing out from this much more than was entered. */
const MORE_TAILWIND_KT = 1;

/** The length of the one vector less the other. With no direction to go by, only the speeds count. */
function windDifferenceKt(a: Wind, b: Wind) {
	const apartDeg = a.windDir === null || b.windDir === null ? 0 : angleBetween(a.windDir, b.windDir);
	const angle = (apartDeg * Math.PI) / 180;
	const steadyKt = Math.hypot(a.windKt - b.windKt * Math.cos(angle), b.windKt * Math.sin(angle));
	return Math.max(steadyKt, Math.abs((a.gustKt ?? a.windKt) - (b.gustKt ?? b.windKt)));
}

function checkWind(entered: Wind, { wind, magneticWind }: LatestMetar): Caution[] {
	if (!wind) return [];
	const reported = magneticWind ?? { windDir: wind.directionDeg, windKt: wind.speedKt, gustKt: wind.gustKt };
	if (windDifferenceKt(entered, reported) <= GROSS.windKt) return [];
	return [{ kind: "wind", entered: writeWind(entered), expected: writeWind(reported) }];
}

export function checkWeather(entered: { wind: Wind; oatC: number; qnhHpa: number }, metar: LatestMetar): Caution[] {
	const compare = (kind: "oat" | "qnh", figure: number, expected?: number): Caution[] =>
		expected !== undefined && Math.abs(figure - expected) >= GROSS[kind] ? [{ kind, entered: figure, expected }] : [];
	return [
		...checkWind(entered.wind, metar),
		...compare("oat", entered.oatC, metar.oatC),
		...compare("qnh", entered.qnhHpa, metar.qnhHpa),
	];
}

/** Where the METAR's wind varies in direction, the most tailwind that it gives, if that is more than was entered. */
export function varyingTailwind(
	{ windVaries, magneticWind }: LatestMetar,
	magVarDeg: number,
	headingDeg: number,
	entered: Wind,
) {
	if (!windVaries || !magneticWind) return undefined;
	const fromDeg = toMagnetic(windVaries.fromDeg, magVarDeg);
	const toDeg = toMagnetic(windVaries.toDeg, magVarDeg);
	const clockwise = (deg: number) => (deg - fromDeg + 720) % 360;
	const behindDeg = (headingDeg + 180) % 360;
	const worst = clockwise(behindDeg) <= clockwise(toDeg) ? [behindDeg] : [fromDeg, toDeg];
	const tailwindOf = (wind: Wind) => windComponents(wind, headingDeg).tailwindKt;
	const tailwindKt = Math.max(...worst.map((windDir) => tailwindOf({ ...magneticWind, windDir })));
	return tailwindKt >= tailwindOf(entered) + MORE_TAILWIND_KT ? { fromDeg, toDeg, tailwindKt } : undefined;
}
