import type { PressureUnit } from "@/contract/units";

import { toMagnetic } from "../angles";
import { accept, andThen, type ParseResult, refuse } from "../read";
import { fromUnit, KT_PER_MPS } from "../units";

import { isForecast, readHeading } from "./heading";

/** A variable wind has no direction. */
export type Wind = { directionDeg: number | null; speedKt: number; gustKt?: number };

type Pressure = { value: number; unit: PressureUnit };

/** A value that the report lacks, garbles or contradicts is absent. */
export type Metar = {
	station: string;
	observedAt: string;
	/** From true north. */
	wind?: Wind;
	/** The true directions between which the wind swings, clockwise. */
	windVaries?: { fromDeg: number; toDeg: number };
	oatC?: number;
	qnhHpa?: number;
	/** The QNH as reported. */
	pressure?: Pressure;
};

// Each group must match whole: a lenient reading takes 270105KT for 10 kt, and a stray 10052 for a wind.
const WIND = /^(VRB|\d{3})(\d{2,3})(?:G(\d{2,3}))?(KT|MPS|KMH)$/;
const WIND_VARIES = /^([0-2]\d0|3[0-6]0)V([0-2]\d0|3[0-6]0)$/;
const TEMPERATURES = /^(M?\d\d)\/(?:(M?\d\d)|\/\/|XX|MM?)?$/;
const PRESSURE = /^([QA])(\d{4})$/;
/** What follows one of these is a forecast or a remark. Military colour states open a forecast too. */
const END_OF_OBSERVATION = /^(RMK.*|NOSIG|TEMPO|BECMG|INTER|FM\d+|PROB\d\d|(BLACK)?(BLU|WHT|GRN|YLO|AMB|RED)\S*)$/;

const STRONGEST_WIND_KT = 200;
const OAT_RANGE_C = { min: -80, max: 60 };
const QNH_RANGE_HPA = { min: 870, max: 1085 };
/** Q is rounded down to a whole hectopascal, so an A group beside it may differ a little. */
const Q_AND_A_AGREE_HPA = 2;

const within = (value: number, { min, max }: { min: number; max: number }) => value >= min && value <= max;

/** The parts of the one group that has this pattern. Two that differ leave it in doubt. */
function soleMatch(groups: string[], pattern: RegExp) {
	const [group, rival] = new Set(groups.filter((candidate) => pattern.test(candidate)));
	return group && !rival ? pattern.exec(group) : null;
}

function readWind(groups: string[]): Wind | undefined {
	// The wind comes before the temperature and pressure. One after them is a forecast's or another sensor's.
	const end = groups.findIndex((group) => TEMPERATURES.test(group) || PRESSURE.test(group));
	const match = soleMatch(end < 0 ? groups : groups.slice(0, end), WIND);
	if (!match) return undefined;
	const [, direction, speed, gust, unit] = match;
	const ktPerUnit = unit === "KT" ? 1 : KT_PER_MPS / (unit === "KMH" ? 3.6 : 1);
	const directionDeg = direction === "VRB" ? null : Number(direction);
	const speedKt = Math.round(Number(speed) * ktPerUnit);
	const peakKt = Math.round(Number(gust ?? speed) * ktPerUnit);
	if ((directionDeg ?? 0) > 360 || peakKt < speedKt || peakKt > STRONGEST_WIND_KT) return undefined;
	// North is 360: a direction of 000 belongs to a calm.
	if (directionDeg === 0 && peakKt > 0) return undefined;
	return gust ? { directionDeg, speedKt, gustKt: peakKt } : { directionDeg, speedKt };
}

function readWindVariation(groups: string[]) {
	const [, from, to] = soleMatch(groups, WIND_VARIES) ?? [];
	return from ? { fromDeg: Number(from), toDeg: Number(to) } : undefined;
}

const celsius = (text: string) => (text.startsWith("M") ? 0 - Number(text.slice(1)) : Number(text));

function readOat(groups: string[]) {
	const [, air, dewPoint] = soleMatch(groups, TEMPERATURES) ?? [];
	if (!air) return undefined;
	const oatC = celsius(air);
	// A dew point well above the air's temperature means that one of the two is wrong.
	const isContradicted = dewPoint !== undefined && celsius(dewPoint) > oatC + 1;
	return within(oatC, OAT_RANGE_C) && !isContradicted ? oatC : undefined;
}

const inHpa = ({ value, unit }: Pressure) => Math.round(fromUnit(value, unit) * 100) / 100;

function readPressure(groups: string[]) {
	const reported = groups
		.filter((group) => PRESSURE.test(group))
		.map((group): Pressure => {
			const digits = Number(group.slice(1));
			return group.startsWith("Q") ? { value: digits, unit: "hPa" } : { value: digits / 100, unit: "inHg" };
		});
	const pressure = reported.find(({ unit }) => unit === "hPa") ?? reported[0];
	if (!pressure) return undefined;
	const qnhHpa = inHpa(pressure);
	const allAgree = reported.every((other) => Math.abs(inHpa(other) - qnhHpa) <= Q_AND_A_AGREE_HPA);
	return allAgree && within(qnhHpa, QNH_RANGE_HPA) ? { qnhHpa, pressure } : undefined;
}

/** Reads what a performance calculation needs. The report is dated as the latest that it can be at `now`. */
export function readMetar(raw: string, now: Date): ParseResult<Metar> {
	return andThen(readHeading(raw, "METAR", now), ({ station, time, groups }) => {
		if (isForecast(groups)) return refuse(`The report for ${station} is a TAF, not a METAR`);
		const end = groups.findIndex((group) => END_OF_OBSERVATION.test(group));
		const observed = end < 0 ? groups : groups.slice(0, end);
		return accept({
			station,
			observedAt: time,
			wind: readWind(observed),
			windVaries: readWindVariation(observed),
			oatC: readOat(observed),
			...readPressure(observed),
		});
	});
}

/** A METAR's wind is true, and a runway's heading magnetic. */
export function magneticWind(wind: Wind, magVarDeg: number): Wind {
	if (wind.directionDeg === null || wind.directionDeg === 0) return wind;
	return { ...wind, directionDeg: toMagnetic(wind.directionDeg, magVarDeg) };
}
