import { buildSampleDatabase } from "./aircraft";
import { SAMPLE_TYPE_CODE } from "./aircraft/airframe";
import { buildSampleAirports } from "./airports";
import { buildSampleChecklists } from "./library/checklists";
import { LOADING_MANUAL, WINTER_BULLETIN } from "./library/markdown-manuals";
import { buildSampleMel } from "./library/mel";
import { buildSamplePdf, PDF_MANUAL_TITLE } from "./library/pdf-manual";
import type { AircraftPlan, OperatorPlan, Publication } from "./seed-operator";

const version = "1";
const typeCode = SAMPLE_TYPE_CODE;

export const dataFile = (request: Publication["request"], data: object): Publication => ({
	request,
	content: JSON.stringify(data),
});

export const documentFile = (manual: string, title: string, content: Publication["content"]): Publication => ({
	request: { kind: "document", manual, title, version },
	content,
});

export const sampleAircraft = (
	database: Publication,
	registration: string,
	dow: number,
	doi: number,
): AircraftPlan => ({
	registration,
	typeCode,
	database,
	dow,
	doi,
	engine: "Kestrel K26 (fictional)",
	notes: "Sample aircraft: not for flight",
});

export async function buildDemoPlan(): Promise<OperatorPlan> {
	const database = dataFile({ kind: "database" }, buildSampleDatabase());
	return {
		publications: [
			database,
			dataFile({ kind: "airports", version }, buildSampleAirports()),
			dataFile({ kind: "mel", typeCode, version }, buildSampleMel()),
			dataFile({ kind: "checklists", typeCode, version }, buildSampleChecklists()),
			documentFile("Aircraft manual", PDF_MANUAL_TITLE, await buildSamplePdf()),
			documentFile("Aircraft manual", "Loading the Tern 180", LOADING_MANUAL),
			documentFile("Company bulletins", "Winter operations", WINTER_BULLETIN),
		],
		fleets: [
			{
				name: "Paris",
				withPilot: true,
				aircraft: [sampleAircraft(database, "F-DEMA", 42_300, 41.5), sampleAircraft(database, "F-DEMB", 42_650, 43.2)],
			},
			{ name: "London", withPilot: false, aircraft: [sampleAircraft(database, "G-DEMC", 42_480, 40.6)] },
		],
	};
}
