import type { LandingTables } from "@/contract/database";
import type { LandingInput, LandingPhase } from "@/contract/landing";
import type { OutputLabel } from "@/contract/options";
import { type InputRefusal, isRefusal } from "@/contract/refusal";

import { type Database, lookupCache } from "../database/database";
import { selectWindLimits, type WindLimits } from "../runway/conditions";
import { type Configuration, configurationKey, configure } from "../runway/configuration";
import type { Routes } from "../runway/coverage";
import { stoppingIfDowngraded } from "../runway/downgrade";
import { labelOutputs, type OutputSetup, requiredLookups, selectOutputs } from "../runway/outputs";
import { Lookup } from "../tables/lookup";
import { termsOf } from "../tables/terms";

export type BrakingSetup = { id: string; label: string; manual: boolean; distance: Lookup; factor: Lookup };

/** What a landing adds to its configuration. `isFaster` means an additive above the usual one. */
export type Approach = { flap: string; braking: string; phase: LandingPhase; isFaster: boolean };

/** The landing tables of one configuration and one approach. */
export type LandingSetup = {
	configuration: Configuration;
	windLimits: WindLimits;
	weightLimits: Lookup[];
	vref: Lookup;
	brakings: BrakingSetup[];
	/** A factor that never mentions dispatch is an in-flight one, and must not stand in for it. */
	coversPhase: boolean;
	outputs: OutputSetup[];
	outputLabels: OutputLabel[];
};

/** Distances that have the usual additive built in would be too short for a faster approach. */
function distanceIfFaster(lookup: Lookup): Lookup {
	const followsSpeed = lookup.terms.some(({ axes }) => axes?.some(({ of }) => of === "vappAddKt"));
	return followsSpeed || !lookup.hasBase ? lookup : Lookup.lacking(lookup.name, "additive");
}

function select({ tables }: Database, section: LandingTables, configuration: Configuration, approach: Approach) {
	const { isFaster, ...chosen } = approach;
	const choices = { ...configuration.choices, ...chosen };
	const distanceWith = (braking: string) => {
		const plain = tables.select("distanceM", section.distanceM, { ...choices, braking });
		const lookup = configuration.isDowngraded ? stoppingIfDowngraded(plain) : plain;
		return isFaster ? distanceIfFaster(lookup) : lookup;
	};
	const { phase } = approach;
	return {
		configuration,
		windLimits: selectWindLimits(tables, section, choices, configuration.isDowngraded),
		weightLimits: Object.entries(section.weightLimits).map(([code, limit]) => tables.select(code, limit, choices)),
		vref: tables.select("vrefKt", section.vrefKt, choices),
		brakings: section.brakings.map(({ id, label, manual = false }) => ({
			id,
			label,
			manual,
			distance: distanceWith(id),
			factor: tables.select("factor", section.factor, { ...choices, braking: id }),
		})),
		coversPhase: phase === "inFlight" || termsOf(section.factor).some(({ when }) => when?.phase?.includes(phase)),
		outputs: selectOutputs(tables, section, choices),
		outputLabels: labelOutputs(tables, section),
	};
}

const setups = lookupCache<LandingSetup | InputRefusal>();

export const landingSetup = (database: Database, section: LandingTables, input: LandingInput, approach: Approach) =>
	setups(database, configurationKey(input) + JSON.stringify(approach), () => {
		const configuration = configure(database.file, section, input);
		return isRefusal(configuration) ? configuration : select(database, section, configuration, approach);
	});

/** One braking with data is enough for an answer. */
export function landingRoutes({ windLimits, weightLimits, vref, brakings, outputs }: LandingSetup): Routes {
	const shared = [...Object.values(windLimits), ...weightLimits, vref, ...requiredLookups(outputs)];
	return brakings.map(({ distance, factor }) => [...shared, distance, factor]);
}
