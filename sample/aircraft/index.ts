import type { DatabaseFile } from "@/contract/database";

import { LIMITS, PENALTIES, SAMPLE_TYPE_CODE } from "./airframe";
import { buildChecks } from "./checks";
import { buildLandingDerived, buildLandingTables } from "./landing-tables";
import { ENVELOPE, LOADING } from "./loading";
import { buildTakeoffTables } from "./takeoff-tables";

export const buildSampleDatabase = (): DatabaseFile => ({
	format: 2,
	typeCode: SAMPLE_TYPE_CODE,
	version: "1",
	title: "Tern 180 (fictional)",
	forFlight: false,
	limits: LIMITS,
	penalties: PENALTIES,
	tables: { derived: buildLandingDerived(), takeoff: buildTakeoffTables(), landing: buildLandingTables() },
	loading: LOADING,
	envelope: ENVELOPE,
	checks: buildChecks(),
});
