import type { LandingTables } from "@/contract/database";
import type { LandingInput, LandingPhase } from "@/contract/landing";

import { type Database, lookupCache } from "../database/database";
import { selectWindLimits, surfaceOf, type WindLimits } from "../runway/conditions";
import type { Lookup } from "../tables/lookup";
import { termsOf } from "../tables/terms";

export type BrakingSetup = { id: string; label: string; manual: boolean; distance: Lookup; factor: Lookup };

/** The landing tables of one configuration. */
type LandingSetup = {
	windLimits: WindLimits;
	weightLimits: Lookup[];
	vref: Lookup;
	brakings: BrakingSetup[];
	/** A factor that never mentions dispatch is an in-flight one, and must not stand in for it. */
	coversPhase: boolean;
};

const setups = lookupCache<LandingSetup>();

export function landingSetup(
	database: Database,
	section: LandingTables,
	input: LandingInput,
	{ braking, phase }: { braking: string; phase: LandingPhase },
): LandingSetup {
	const { flap, reversers, melPenalties: penalties } = input;
	const choices = { flap, surface: surfaceOf(input), penalties, reversers, braking, phase };
	return setups(database, JSON.stringify(choices), () => {
		const { tables } = database;
		return {
			windLimits: selectWindLimits(tables, section, choices),
			weightLimits: Object.entries(section.weightLimits).map(([code, limit]) => tables.select(code, limit, choices)),
			vref: tables.select("vrefKt", section.vrefKt, choices),
			brakings: section.brakings.map(({ id, label, manual = false }) => ({
				id,
				label,
				manual,
				distance: tables.select("distanceM", section.distanceM, { ...choices, braking: id }),
				factor: tables.select("factor", section.factor, { ...choices, braking: id }),
			})),
			coversPhase: phase === "inFlight" || termsOf(section.factor).some(({ when }) => when?.phase?.includes(phase)),
		};
	});
}
