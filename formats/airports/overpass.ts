import { z } from "zod";

import { accept, andThen, type ParseResult, quote, readJsonWith, refuse } from "../read";

import type { Position } from "./geometry";

export type MappedTaxiway = { id: number; positions: Position[] };

const exportSchema = z.object({
	remark: z.string().optional(),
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
	andThen(readJsonWith(exportSchema, text), ({ remark, elements }) => {
		// Overpass answers a query that it gave up on with what it had found so far, and says so only here.
		if (remark && /error|timed? ?out/i.test(remark))
			return refuse(`The export is incomplete: ${quote(remark)}. Run the query again.`);
		const taxiways = elements.flatMap(({ type, id, tags, geometry }) =>
			type === "way" && tags?.aeroway === "taxiway" && geometry ? [{ id, positions: geometry }] : [],
		);
		return taxiways.length
			? accept(taxiways)
			: refuse('It has no taxiway with positions. End the query in "out geom".');
	});
