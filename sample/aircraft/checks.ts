import type { Case } from "@/contract/case";
import type { Conditions } from "@/contract/conditions";
import type { Position } from "@/contract/database";

import { BRAKINGS } from "./airframe";
import { landingDistanceM, vrefKt } from "./landing-model";
import { IN_FLIGHT_FACTOR } from "./landing-tables";
import { LOADING, STANDARD_DENSITY } from "./loading";
import { heaviestKg, type State } from "./physics";
import { REFERENCE, roundTo } from "./tabulate";
import { asdM, n1Pct, todM, v2Kt, vrKt } from "./takeoff-model";
import { LINE_UP_M } from "./takeoff-tables";

/** Each answer comes straight from the model, between grid points. The tolerances allow for interpolation. */
export const buildChecks = (): Case[] => [
	speedsCheck("Dry takeoff", { ...REFERENCE, weightKg: 70_000, tempC: 22 }, 138),
	speedsCheck("Wet takeoff, hot and high", { ...REFERENCE, surface: "wet", tempC: 33, pressureAltFt: 3500 }, 128),
	fieldLimitCheck("Field limit on 1,900 m", { ...REFERENCE, tempC: 20 }, 1900),
	landingCheck("Dry landing", { ...REFERENCE, flap: "30", weightKg: 58_000, vappAddKt: 5 }),
	loadsheetCheck("Passengers and cargo", { dow: 42_300, doi: 41.5, adults: 40, holdKg: 600 }),
];

const conditions = (state: State, lengthM: number): Conditions => ({
	elevationFt: state.pressureAltFt,
	runway: { headingDeg: 90, toraM: lengthM, todaM: lengthM, asdaM: lengthM, ldaM: lengthM, slopePct: 0 },
	windDir: 90,
	windKt: 0,
	oatC: state.tempC,
	qnhHpa: 1013.25,
	condition: state.surface === "dry" ? "dry" : "wet",
	melPenalties: [],
	weightKg: state.weightKg,
	flap: state.flap,
});

const takeoffInput = (state: State, lengthM: number) => ({
	...conditions(state, lengthM),
	fullThrust: true,
});

function speedsCheck(name: string, state: State, v1Sel: number): Case {
	const atV1 = { ...state, v1Ratio: v1Sel / vrKt(state) };
	return {
		name,
		kind: "takeoff",
		input: { ...takeoffInput(state, 3500), v1Sel },
		expect: {
			valid: true,
			vr: Math.ceil(vrKt(state)),
			v2: Math.ceil(v2Kt(state)),
			outputs: { n1: roundTo(n1Pct(state), 1) },
			todM: Math.ceil(todM(atV1) + LINE_UP_M.tod),
			asdM: Math.ceil(asdM(atV1) + LINE_UP_M.asd),
		},
		tolerance: { vr: 1, v2: 1, n1: 0.6, todM: 70, asdM: 30 },
	};
}

function fieldLimitCheck(name: string, state: State, lengthM: number): Case {
	const fits = (trial: State) => todM(trial) + LINE_UP_M.tod <= lengthM && asdM(trial) + LINE_UP_M.asd <= lengthM;
	const v1Ratios = Array.from({ length: 40 }, (_, step) => 1 - step / 200);
	const limitKg = heaviestKg(state, (trial) => v1Ratios.some((v1Ratio) => fits({ ...trial, v1Ratio })));
	return {
		name,
		kind: "takeoff",
		input: takeoffInput(state, lengthM),
		expect: { limitWeightKg: Math.floor(limitKg), limitCode: "FIELD" },
		tolerance: { limitWeightKg: 400 },
	};
}

function landingCheck(name: string, state: State): Case {
	const distances = BRAKINGS.map(({ id, brakingMps2 }) => ({
		setting: id,
		meters: Math.ceil(IN_FLIGHT_FACTOR * landingDistanceM({ ...state, brakingMps2 })),
	}));
	return {
		name,
		kind: "landing",
		input: conditions(state, 3500),
		expect: { vref: Math.ceil(vrefKt(state)), distances },
		tolerance: { vref: 1, meters: 30 },
	};
}

/** The same load in every zone and in every hold, balanced by moments about the datum. */
function loadsheetCheck(name: string, load: { dow: number; doi: number; adults: number; holdKg: number }): Case {
	const { dow, doi, adults, holdKg } = load;
	const { index, mac, crew, zones, holds, passengerMassKg } = LOADING;
	const armOf = ({ armM, indexPerKg = 0 }: Position) => armM ?? index.referenceArmM + indexPerKg * index.constant;
	const masses = [
		{ kg: dow, armM: index.referenceArmM + ((doi - index.offset) * index.constant) / dow },
		...zones.map(({ armM }) => ({ kg: adults * passengerMassKg.adult, armM })),
		...holds.map((hold) => ({ kg: holdKg, armM: armOf(hold) })),
	];
	const zfw = masses.reduce((sum, { kg }) => sum + kg, 0);
	const cgArmM = masses.reduce((sum, { kg, armM }) => sum + kg * armM, 0) / zfw;
	return {
		name,
		kind: "loadsheet",
		input: {
			dow,
			doi,
			crew: Object.fromEntries(crew.map(({ id, inDow }) => [id, inDow])),
			paxByZone: zones.map(() => adults),
			cargoByHoldKg: holds.map(() => holdKg),
			blockFuelKg: 7000,
			taxiFuelKg: 200,
			tripFuelKg: 3000,
			fuelDensity: STANDARD_DENSITY,
		},
		expect: { zfw, cgZfw: roundTo((100 * (cgArmM - mac.leadingEdgeM)) / mac.lengthM, 2), blocks: [] },
		tolerance: { cgZfw: 0.01 },
	};
}
