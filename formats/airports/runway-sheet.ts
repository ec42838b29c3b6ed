import { declaredRunwaySchema, MAX_PROCEDURE_LENGTH } from "@/contract/airport";
import { icaoSchema } from "@/contract/common";
import type { LengthUnit } from "@/contract/units";

import { readDecimal } from "../numbers";
import type { Source } from "../sheet/cell";
import { type Column, keyword, type Layout } from "../sheet/header";
import type { Row } from "../sheet/row";
import { readSheet } from "../sheet/sheet";
import { fromUnit, toUnit } from "../units";

import { IDENT_EXPECTED, readIdent } from "./ident";

export type SheetOptions = {
	/** For a sheet of one airport that has no ICAO column. */
	icao?: string;
	/** For distances whose heading names no unit. */
	unit?: LengthUnit;
};

const COLUMNS = {
	icao: { names: ["ICAO", "ICAO code", "Airport ICAO"] },
	/** The name beside an ICAO column, else the code. */
	airport: { names: ["Airport", "Aerodrome"] },
	faaId: { names: ["FAA ID"] },
	name: { names: ["Name", "Airport name"] },
	elevation: { names: ["Elevation", "Airport elevation", "Elev"], isLength: true },
	magVar: { names: ["Variation", "Magnetic variation", "Mag var", "Mag var deg"] },
	runway: { names: ["Runway", "RWY", "Designator", "Ident"], required: true },
	/** Beside this, the runway column names the pair, as in 09L/27R. */
	end: { names: ["End", "Runway end"] },
	heading: { names: ["Magnetic heading", "Mag heading", "Heading", "Heading deg", "QFU"] },
	trueHeading: { names: ["True heading", "True bearing", "True alignment"] },
	tora: { names: ["TORA"], required: true, isLength: true },
	toda: { names: ["TODA"], required: true, isLength: true },
	asda: { names: ["ASDA"], required: true, isLength: true },
	lda: { names: ["LDA"], required: true, isLength: true },
	length: { names: ["Length", "Runway length"], isLength: true },
	width: { names: ["Width", "Runway width"], isLength: true },
	threshold: { names: ["Displaced threshold", "Displaced", "Threshold"], isLength: true },
	slope: { names: ["Slope", "Slope pct", "Gradient", "Gradient pct"] },
	slopeDirection: { names: ["Slope direction", "Gradient dir"] },
	intersection: { names: ["Intersection", "Intersection name"] },
	offset: { names: ["Offset", "Intersection offset"], isLength: true },
	obstacleDistance: { names: ["Obstacle distance"], isLength: true },
	obstacleHeight: { names: ["Obstacle height"], isLength: true },
	engineOut: { names: ["Engine-out procedure", "Engine failure procedure", "EOSID", "EOP"] },
	acceleration: { names: ["Acceleration height", "Engine-out acceleration height", "Accel height"], isLength: true },
	lowest: { names: ["Lowest elevation", "Runway lowest elevation"], isLength: true },
} satisfies Record<string, Column>;

type Key = keyof typeof COLUMNS;
type SheetRow = Row<Key>;

const LAYOUT: Layout<Key> = {
	columns: COLUMNS,
	mayIgnore: (heading) => /^(iata|city|country|surface|remarks?)$/.test(keyword(heading)),
};

const DEGREES = /°|deg$/i;
const INTERSECTION_NAME = declaredRunwaySchema.shape.intersections.unwrap().element.pick({ name: true });

/** Feet become whole metres by `round`, which the caller points to the safe side. */
function metres(row: SheetRow, key: Key, sheetUnit: LengthUnit | undefined, round = Math.floor) {
	const length = row.length(key, sheetUnit);
	if (!length) return undefined;
	if (length.value < 0) row.fail(key, "is negative");
	// The product can fall a hair to either side of a whole number.
	return length.unit === "m" ? length.value : round(Number(fromUnit(length.value, "ft").toFixed(6)));
}

/** Heights are often in feet beside distances in metres, so they never take the sheet's unit. */
function feet(row: SheetRow, key: Key, round = Math.ceil) {
	const height = row.length(key);
	return height && (height.unit === "ft" ? height.value : round(toUnit(height.value, "ft")));
}

function readIcao(row: SheetRow, option?: string) {
	const key = row.hasColumn("airport") && !row.hasColumn("icao") ? "airport" : "icao";
	const code = row.hasColumn(key) || !option ? row.required(key) : option;
	const icao = icaoSchema.safeParse(code.toUpperCase()).data ?? row.fail(key, "must be a four-character ICAO code");
	return option && option.toUpperCase() !== icao ? row.fail(key, `is not the airport given, ${option}`) : icao;
}

function readDirection(row: SheetRow) {
	const key = row.hasColumn("end") ? "end" : "runway";
	return readIdent(row.required(key)) ?? row.fail(key, IDENT_EXPECTED);
}

/** `14E`, `W 3.5` or a signed figure, east positive. */
function readVariation(row: SheetRow) {
	const text = row.optional("magVar")?.replace(DEGREES, "").toUpperCase();
	if (text === undefined) return undefined;
	const side = /^[EW]|[EW]$/.exec(text)?.[0] ?? "";
	const size = readDecimal(text.replace(side, ""));
	if (size.state !== "ok" || Math.abs(size.value) > 180 || (side && size.value < 0))
		return row.fail("magVar", "must be degrees east or west, such as 14E or 3.5W");
	return side === "W" ? 0 - size.value : size.value;
}

function readHeading(row: SheetRow, key: Key) {
	const degrees = row.decimal(key, DEGREES);
	return degrees !== undefined && (degrees < 0 || degrees > 360) ? row.fail(key, "must be 0 to 360") : degrees;
}

function readSlope(row: SheetRow) {
	const slopePct = row.decimal("slope", /%$/);
	if (!slopePct || !row.hasColumn("slopeDirection")) return slopePct;
	const sign = row.choice("slopeDirection", { "up uphill u": 1, "down downhill dn d": -1 }, "up or down");
	if (slopePct < 0) return sign === 1 ? row.fail("slope", "is negative, but its direction is up") : slopePct;
	return slopePct * (sign ?? row.fail("slopeDirection", "is required"));
}

function readIntersection(row: SheetRow, unit?: LengthUnit) {
	const name = row.optional("intersection");
	const offsetM = metres(row, "offset", unit, Math.ceil);
	if (name && !/^full(length)?$/.test(keyword(name))) return { ...row.checked(INTERSECTION_NAME, { name }), offsetM };
	return offsetM ? row.fail("offset", "has no intersection name beside it") : undefined;
}

/** An empty list says that the path was surveyed and is clear. */
function readObstacles(row: SheetRow, unit?: LengthUnit) {
	const heightFt = feet(row, "obstacleHeight");
	if (heightFt === undefined && keyword(row.text("obstacleDistance")) === "clear") return [];
	const distanceM = metres(row, "obstacleDistance", unit);
	if (distanceM === undefined && heightFt === undefined) return undefined;
	return [
		{
			distanceM: distanceM ?? row.fail("obstacleDistance", "is required beside a height"),
			heightFt: heightFt ?? row.fail("obstacleHeight", "is required beside a distance"),
		},
	];
}

function readDeparture(row: SheetRow) {
	const procedure = row.optional("engineOut")?.replace(/\s+/g, " ");
	if (procedure && procedure.length > MAX_PROCEDURE_LENGTH)
		row.fail("engineOut", `is over ${MAX_PROCEDURE_LENGTH} characters`);
	if (procedure && /\p{Cc}/u.test(procedure)) row.fail("engineOut", "holds a control character: retype it");
	return {
		engineOutProcedure: procedure,
		accelerationHeightFt: feet(row, "acceleration"),
		lowestElevationFt: feet(row, "lowest", Math.floor),
	};
}

function readRow(row: SheetRow, { icao, unit }: SheetOptions) {
	const distances = {
		toraM: metres(row, "tora", unit),
		todaM: metres(row, "toda", unit),
		asdaM: metres(row, "asda", unit),
		ldaM: metres(row, "lda", unit),
	};
	const intersection = readIntersection(row, unit);
	const obstacles = readObstacles(row, unit);
	const addsOnly = intersection || (obstacles && Object.values(distances).every((value) => value === undefined));
	return {
		icao: readIcao(row, icao),
		ident: readDirection(row),
		airport: {
			faaId: row.optional("faaId"),
			name: row.optional("name") ?? (row.hasColumn("icao") ? row.optional("airport") : undefined),
			elevationFt: feet(row, "elevation"),
			magVarDeg: readVariation(row),
		},
		runway: addsOnly
			? undefined
			: {
					toraM: distances.toraM ?? row.fail("tora", "is required"),
					todaM: distances.todaM ?? row.fail("toda", "is required"),
					asdaM: distances.asdaM ?? row.fail("asda", "is required"),
					ldaM: distances.ldaM ?? row.fail("lda", "is required"),
					lengthM: metres(row, "length", unit),
					widthM: metres(row, "width", unit, Math.round) || undefined,
					thresholdM: metres(row, "threshold", unit, Math.round) ?? (row.hasColumn("threshold") ? 0 : undefined),
					headingDeg: readHeading(row, "heading"),
					trueDeg: readHeading(row, "trueHeading"),
					slopePct: readSlope(row),
				},
		departure: readDeparture(row),
		intersection: intersection && { ...intersection, ...distances },
		obstacles,
	};
}

/** What one row says: a runway direction's figures, or an intersection or obstacle of one. */
export type SheetLine = ReturnType<typeof readRow>;
export type SheetRunway = NonNullable<SheetLine["runway"]>;
export type SheetIntersection = NonNullable<SheetLine["intersection"]>;

export const readRunwaySheet = (source: Source, options: SheetOptions) =>
	readSheet(source, LAYOUT, (row) => readRow(row, options));
