import { setTimeout as wait } from "node:timers/promises";

import { millisecondsInMinute } from "date-fns/constants";

import type { Operator } from "@/contract/account";
import { type Backend, findOperator, storeWeather } from "@/server";

import { DEMO_OPERATOR, EMPTY_OPERATOR } from "./accounts";
import { seedOperator } from "./seed-operator";
import { buildSampleWeather } from "./weather-reports";

const WEATHER_REFRESH_MS = 5 * millisecondsInMinute;

/** Creates DEMO and EMPTY where they are missing. */
export async function seedSampleOperator(backend: Backend) {
	// Only a first start needs the generators, and the PDF library with them.
	await seedOperator(backend, DEMO_OPERATOR, async () => (await import("./demo-plan")).buildDemoPlan());
	await seedOperator(backend, EMPTY_OPERATOR, async () => ({ publications: [], fleets: [] }));
}

type NamedOperator = Pick<Operator, "code" | "name">;

/** The name tells a sample operator from a real one that took its code. */
const isSample = ({ code, name }: NamedOperator) =>
	[DEMO_OPERATOR, EMPTY_OPERATOR].some((sample) => sample.code === code && sample.name === name);

/** For a server that other machines can reach. */
export function refuseSampleOperators(operators: NamedOperator[]) {
	if (operators.some(isSample)) {
		throw new Error(
			"This data holds the sample accounts, whose password is public, so it is served to this machine only. " +
				"Give serve another DATA_DIR, or leave out HOST and TRUST_PROXY.",
		);
	}
}

/** The sample accounts have a published password, so they never join a real operator's data. */
export function refuseRealOperators(operators: NamedOperator[]) {
	const real = operators.find((operator) => !isSample(operator));
	if (real) {
		throw new Error(
			`This data folder belongs to the operator ${real.code}, and takes no sample accounts. ` +
				"Start it with serve, or give the sample another DATA_DIR.",
		);
	}
}

/** Posts DEMO's reports now, and again every few minutes for as long as the process has other work. */
export async function keepSampleWeatherFresh(backend: Backend) {
	await postSampleWeather(backend);
	void refreshSampleWeather(backend);
}

async function refreshSampleWeather(backend: Backend) {
	while (await wait(WEATHER_REFRESH_MS, true, { ref: false })) await postSampleWeather(backend).catch(console.error);
}

async function postSampleWeather(backend: Backend) {
	const operator = await findOperator(backend, DEMO_OPERATOR.code);
	if (operator) await storeWeather(backend, operator.id, buildSampleWeather(new Date()), { sample: true });
}
