import { readFile } from "node:fs/promises";

import type { PublishRequest } from "@/contract/admin";
import type { MelFile } from "@/contract/mel";
import type { Suspects } from "@/contract/review";
import { listSuspects } from "@/engine/review";
import { readAirportFile } from "@/formats/airports/airport-file";
import { readChecklistFile } from "@/formats/checklist-file";
import { readMelFile } from "@/formats/mel-file";
import { accept, andThen, type ParseResult } from "@/formats/read";
import type { Source } from "@/formats/sheet/cell";

import { type WeightData, weightDataOf } from "../aircraft/plausibility";
import type { PenaltyIndex } from "../packages/penalty-index";
import { loadDatabaseSource } from "../workbook";
import { readSource } from "../xlsx/source";

import type { Edition } from "./queries";

type DataRequest = Exclude<PublishRequest, { kind: "document" }>;

/** An upload that has passed validation. */
export interface CheckedFile {
	edition: Edition;
	/** The format of the JSON that tablets will get. */
	format?: number;
	weightData?: WeightData;
	/** Of a database for flight, and of a workbook, whose cells are not known once it is JSON. */
	suspects?: Suspects;
}

type Converted = CheckedFile & { data: { format: number } };

function readDatabase(source: Source, request: Extract<DataRequest, { kind: "database" }>): ParseResult<Converted> {
	return andThen(loadDatabaseSource(source), (loaded) => {
		const { file } = loaded.database;
		const { typeCode, version, forFlight } = file;
		const title = request.variant ? `${file.title} (${request.variant})` : file.title;
		const edition = {
			identity: [typeCode, request.variant ?? ""],
			details: { ...request, title, typeCode, version, forFlight },
			penaltyIndex: { codes: Object.keys(file.penalties ?? {}) },
		};
		const suspects = forFlight || loaded.cellOf ? listSuspects(loaded.database, loaded.cellOf) : undefined;
		// In the format that it came in, so that tablets with an earlier release can read it wherever possible.
		return accept({ data: loaded.source, edition, suspects, weightData: weightDataOf(file) });
	});
}

function penaltyIndexOf({ items }: MelFile): PenaltyIndex {
	const others = items.flatMap(({ number, perfPenalty }) => (perfPenalty ? [] : number));
	return {
		items: items.flatMap(({ number, perfPenalty }) => (perfPenalty ? [[number, perfPenalty]] : [])),
		otherItems: `\n${others.join("\n")}\n`,
	};
}

function convert(source: Source, request: DataRequest): ParseResult<Converted> {
	switch (request.kind) {
		case "database":
			return readDatabase(source, request);
		case "airports":
			return andThen(readAirportFile(source), (data) =>
				accept({ data, edition: { identity: [], details: { ...request, title: "Airports" } } }),
			);
		case "mel":
			return andThen(readMelFile(source, request.typeCode), (data) => {
				const edition: Edition = {
					identity: [request.typeCode],
					details: { ...request, title: `${request.typeCode} MEL/CDL` },
					penaltyIndex: penaltyIndexOf(data),
				};
				return accept({ data, edition });
			});
		case "checklists":
			return andThen(readChecklistFile(source, request.typeCode), (data) => {
				const details = { ...request, title: `${request.typeCode} checklists` };
				return accept({ data, edition: { identity: [request.typeCode], details } });
			});
	}
}

/** Validates an upload, and gives the JSON that tablets will get in its place. */
export async function readDataFile(
	request: DataRequest,
	path: string,
): Promise<ParseResult<CheckedFile & { json: Uint8Array }>> {
	const converted = andThen(await readSource(await readFile(path)), (source) => convert(source, request));
	return andThen(converted, ({ data, ...checked }) =>
		accept({ ...checked, format: data.format, json: new TextEncoder().encode(JSON.stringify(data)) }),
	);
}
