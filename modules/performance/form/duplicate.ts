import type { LandingRecord } from "@/contract/records/landing";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import type { Units } from "@/contract/units";
import { landingRoleOf } from "@/engine/flight/summarise";

import type { Change } from "./conditions-form";
import { conditionsFormOf } from "./from-record";
import { changeReturn } from "./from-takeoff";
import { landingDrafts, type LandingForm, showLanding } from "./landing-form";
import { takeoffDraft } from "./takeoff-form";

export function duplicateTakeoff(record: TakeoffRecord, units: Units) {
	const { intersection, macPct, fullThrust, maxAssumedTempC } = record.result.input;
	takeoffDraft.edit(() => ({
		...conditionsFormOf(record, units),
		intersection: intersection ?? null,
		// A loadsheet's CG is not copied: that of the sheet in force applies.
		cg: record.remarks?.typedCg ? String(macPct ?? "") : "",
		fullThrust: fullThrust ?? false,
		maxAssumed: String(maxAssumedTempC ?? ""),
	}));
}

export function duplicateLanding(record: LandingRecord, units: Units) {
	const { braking, phase, input } = record.result;
	const copy: Change<LandingForm> = () => ({
		...conditionsFormOf(record, units),
		braking,
		phase,
		vappAdd: String(input.vappAddKt ?? ""),
	});
	const takeoff = takeoffDraft.read();
	const role = landingRoleOf(record);
	// A return is to Takeoff's airport, so one to any other is copied as an alternate.
	const kind = role === "return" && takeoff.enteredFor !== record.airport ? "alternate" : role;
	landingDrafts[kind].edit(kind === "return" ? changeReturn(copy, takeoff) : copy);
	showLanding(kind);
}
