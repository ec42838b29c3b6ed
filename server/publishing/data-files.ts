import type { PublishRequest } from "@/contract/admin";
import { loadDatabase } from "@/engine";
import { readAirportFile } from "@/formats/airports/airport-file";
import { readChecklistFile } from "@/formats/checklist-file";
import { readMelFile } from "@/formats/mel-file";
import { accept, type ParseResult, readJson, readText, refuse } from "@/formats/read";

import type { Edition } from "./queries";
import { unfit } from "./upload";

type DataRequest = Exclude<PublishRequest, { kind: "document" }>;

function orRefuse<T>(read: ParseResult<T>): T {
	if (!read.ok) throw unfit(read.problems);
	return read.value;
}

/** Validates an upload, JSON or CSV, and gives the `data` that tablets will get in its place. */
export function readDataFile(request: DataRequest, bytes: Uint8Array): Edition & { data: unknown } {
	const text = orRefuse(readText(bytes));

	switch (request.kind) {
		case "database": {
			const loaded = loadDatabase(orRefuse(readJson(text)));
			const { file } = orRefuse(loaded.ok ? accept(loaded.database) : refuse(loaded.problems));
			const { typeCode, version, forFlight } = file;
			const title = request.variant ? `${file.title} (${request.variant})` : file.title;
			return {
				data: file,
				identity: [typeCode, request.variant ?? ""],
				details: { ...request, title, typeCode, version, forFlight },
				penaltyIndex: { codes: Object.keys(file.penalties ?? {}) },
			};
		}
		case "airports":
			return { data: orRefuse(readAirportFile(text)), identity: [], details: { ...request, title: "Airports" } };
		case "mel": {
			const data = orRefuse(readMelFile(text, request.typeCode));
			return {
				data,
				identity: [request.typeCode],
				details: { ...request, title: `${request.typeCode} MEL/CDL` },
				penaltyIndex: { items: data.items.map((item) => [item.number, item.perfPenalty ?? null]) },
			};
		}
		case "checklists":
			return {
				data: orRefuse(readChecklistFile(text, request.typeCode)),
				identity: [request.typeCode],
				details: { ...request, title: `${request.typeCode} checklists` },
			};
	}
}
