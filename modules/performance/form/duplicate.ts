import type { LandingRecord } from "@/contract/records/landing";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import type { Units } from "@/contract/units";

import { conditionsFormOf } from "./from-record";
import { landingDrafts, showLanding } from "./landing-form";
import { takeoffDraft, takeoffFormOf } from "./takeoff-form";

export const duplicateTakeoff = (record: TakeoffRecord, units: Units) =>
	takeoffDraft.edit(() => takeoffFormOf(record, units));

export function duplicateLanding(record: LandingRecord, units: Units) {
	const { braking, phase, input } = record.result;
	landingDrafts.destination.edit(() => ({
		...conditionsFormOf(record, units),
		braking,
		phase,
		reversers: input.reversers,
	}));
	showLanding("destination");
}
