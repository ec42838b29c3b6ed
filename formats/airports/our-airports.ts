import { groupBy, valuesOf } from "../entries";
import { readDecimal } from "../numbers";
import { accept, andThen } from "../read";
import type { Column } from "../sheet/header";
import type { Row } from "../sheet/row";
import { readSheet } from "../sheet/sheet";

import type { Position } from "./geometry";
import { readIdent } from "./ident";

// The two files of ourairports.com/data. Anyone may edit them, so an unreadable figure is a gap and not an error.

const layoutOf = <Key extends string>(required: Key[], optional: Key[]) => {
	const column = (key: Key) => [key, { names: [key], required: required.includes(key) }];
	const columns = Object.fromEntries([...required, ...optional].map(column)) as Record<Key, Column>;
	return { columns, mayIgnore: () => true };
};

const AIRPORTS = layoutOf(
	["id", "ident", "latitude_deg", "longitude_deg", "elevation_ft"],
	["name", "type", "icao_code", "gps_code"],
);

const END_FIELDS = ["ident", "latitude_deg", "longitude_deg", "elevation_ft", "displaced_threshold_ft"] as const;

const RUNWAYS = layoutOf(
	["airport_ref", ...END_FIELDS.flatMap((field) => [`le_${field}` as const, `he_${field}` as const])],
	["length_ft", "width_ft", "closed"],
);

function figure<Key extends string>(row: Row<Key>, key: Key) {
	const reading = readDecimal(row.text(key));
	return reading.state === "ok" ? reading.value : undefined;
}

function position<Key extends string>(row: Row<Key>, latKey: Key, lonKey: Key): Position | undefined {
	const [lat, lon] = [figure(row, latKey), figure(row, lonKey)];
	return lat === undefined || lon === undefined || Math.abs(lat) > 90 ? undefined : { lat, lon };
}

const readAirport = (row: Row<keyof typeof AIRPORTS.columns>) => ({
	id: row.text("id"),
	/** The surest first. */
	codes: row.text("type") === "closed" ? [] : [row.text("icao_code"), row.text("ident"), row.text("gps_code")],
	name: row.optional("name"),
	position: position(row, "latitude_deg", "longitude_deg"),
	elevationFt: figure(row, "elevation_ft"),
});

const readEnd = (row: Row<keyof typeof RUNWAYS.columns>, end: "le" | "he") => ({
	ident: readIdent(row.text(`${end}_ident`)),
	position: position(row, `${end}_latitude_deg`, `${end}_longitude_deg`),
	elevationFt: figure(row, `${end}_elevation_ft`),
	displacedFt: figure(row, `${end}_displaced_threshold_ft`),
});

const readPavement = (row: Row<keyof typeof RUNWAYS.columns>) => ({
	airportId: row.text("airport_ref"),
	isClosed: row.text("closed") === "1",
	lengthFt: figure(row, "length_ft"),
	widthFt: figure(row, "width_ft"),
	low: readEnd(row, "le"),
	high: readEnd(row, "he"),
});

export type ListedAirport = ReturnType<typeof readAirport>;
export type Pavement = ReturnType<typeof readPavement>;

/** `airports.csv`, by ICAO code. */
export const readListedAirports = (text: string) =>
	andThen(readSheet(text, AIRPORTS, readAirport), (entries) => {
		const byCode = new Map<string | undefined, ListedAirport>();
		for (const rank of [2, 1, 0]) for (const { value } of entries) byCode.set(value.codes[rank], value);
		return accept(byCode);
	});

/** The open runways of `runways.csv`, by their airport's id. */
export const readPavements = (text: string) =>
	andThen(readSheet(text, RUNWAYS, readPavement), (entries) =>
		accept(
			groupBy(
				valuesOf(entries).filter(({ isClosed }) => !isClosed),
				({ airportId }) => airportId,
			),
		),
	);
