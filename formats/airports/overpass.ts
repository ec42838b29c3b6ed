import { z } from "zod";

import { accept, andThen, type ParseResult, readJsonWith, refuse } from "../read";

import type { Position } from "./geometry";

export type MappedTaxiway = { id: number; positions: Position[] };

const exportSchema = z.object({
	elements: z.array(
		z.object({
			type: z.string(),
			id: z.number(),
			tags: z.object({ aeroway: z.string().optional() }).optional(),
			geometry: z.array(z.object({ lat: z.number(), lon: z.number() })).optional(),
		}),
	),
});

/** The taxiways of an OpenStreetMap export in Overpass JSON. */
export const readOverpass = (text: string): ParseResult<MappedTaxiway[]> =>
	andThen(readJsonWith(exportSchema, text), ({ elements }) => {
		const taxiways = elements.flatMap(({ type, id, tags, geometry }) =>
			type === "way" && tags?.aeroway === "taxiway" && geometry ? [{ id, positions: geometry }] : [],
		);
		return taxiways.length
			? accept(taxiways)
			: refuse('It has no taxiway with positions. End the query in "out geom".');
	});
