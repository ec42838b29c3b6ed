import { z } from "zod";

import type { Airport, Runway } from "@/contract/airport";
import { unitsSchema } from "@/contract/units";
import {
	ELEVATION_FT,
	HEADING_FROM_IDENT_DEG,
	LONGEST_M,
	SHORTEST_M,
	STEEPEST_PCT,
} from "@/formats/airports/contradictions";
import { identDeg, readIdent } from "@/formats/airports/ident";
import { angleBetween } from "@/formats/angles";
import { readQuantity } from "@/formats/fields";
import { EMPTY, ok, readDecimal, readWholeNumber, tidy, wrong } from "@/formats/numbers";

import { type Gap, gapsIn, type ParsedInput, valueOf, within } from "./gaps";
import { CONVERSION_M } from "./shortening";

/** A runway that the airport file lacks, from the approach chart. */
export const typedRunwaySchema = z.object({
	ident: z.string(),
	heading: z.string(),
	lda: z.object({ text: z.string(), unit: unitsSchema.shape.length }),
	slope: z.string(),
	/** Asked only of an airport that is not published. */
	elevation: z.string(),
});

export type TypedRunway = z.infer<typeof typedRunwaySchema>;

export const BLANK_RUNWAY: TypedRunway = {
	ident: "",
	heading: "",
	lda: { text: "", unit: "m" },
	slope: "",
	elevation: "",
};

function readDirection(text: string): ParsedInput<string> {
	const ident = readIdent(text);
	if (ident) return ok(ident);
	return text.trim() === "" ? EMPTY : wrong("notIdent");
}

function readHeading(text: string, ident: string | undefined): ParsedInput<number> {
	const heading = within(readWholeNumber(text.replace("°", "")), 0, 360);
	if (heading.state !== "ok" || !ident || ident.endsWith("T")) return heading;
	return angleBetween(heading.value, identDeg(ident)) > HEADING_FROM_IDENT_DEG ? wrong("farFromIdent") : heading;
}

function readLda(typed: TypedRunway["lda"], published: Runway | undefined): ParsedInput<number> {
	const lda = within(readQuantity(typed), SHORTEST_M, LONGEST_M);
	return published && (valueOf(lda) ?? 0) > published.ldaM + CONVERSION_M ? wrong("abovePublished") : lda;
}

function readElevation(text: string): ParsedInput<number> {
	const [, minus, digits = ""] = /^(-?)(.*?)(?: ?FT)?$/.exec(tidy(text)) ?? [];
	const size = readWholeNumber(digits);
	return size.state === "ok"
		? within(ok(minus ? 0 - size.value : size.value), ELEVATION_FT.min, ELEVATION_FT.max)
		: size;
}

/** An airport with this one runway. One that is not published is drawn with no variation. */
export function readTypedRunway(
	typed: TypedRunway,
	icao: string,
	published: Airport | undefined,
): { gaps: Gap[]; airport?: Airport } {
	const ident = readDirection(typed.ident);
	const heading = readHeading(typed.heading, valueOf(ident));
	const lda = readLda(
		typed.lda,
		published?.runways.find((runway) => runway.ident === valueOf(ident)),
	);
	const slope = within(readDecimal(typed.slope.replace("%", "")), -STEEPEST_PCT, STEEPEST_PCT);
	const elevation = published ? ok(published.elevationFt) : readElevation(typed.elevation);
	const gaps = gapsIn([
		["runway", ident],
		["heading", heading],
		["typedLda", lda],
		["slope", slope],
		["elevation", elevation],
	]);
	if (ident.state !== "ok" || heading.state !== "ok" || lda.state !== "ok") return { gaps };
	if (slope.state !== "ok" || elevation.state !== "ok") return { gaps };

	const distances = { toraM: lda.value, todaM: lda.value, asdaM: lda.value, ldaM: lda.value };
	const runway = { ident: ident.value, headingDeg: heading.value, slopePct: slope.value, ...distances };
	const magVarDeg = published?.magVarDeg ?? 0;
	return { gaps, airport: { icao, name: published?.name, elevationFt: elevation.value, magVarDeg, runways: [runway] } };
}
