import type { BaseUnit, SafeSide } from "./units";

/** Where a value goes in the database. */
export type Path = (string | number)[];

/** How a heading's cells are read. `list` takes several, across the row or parted by commas. */
export type Kind = "text" | "number" | "yesNo" | "list";

export type Quantity = { unit?: BaseUnit; side?: SafeSide };
export type Field = Quantity & { name: string; key: string; kind: Kind };

const text = (name: string, key: string): Field => ({ name, key, kind: "text" });
const yesNo = (name: string, key: string): Field => ({ name, key, kind: "yesNo" });
const list = (name: string, key: string): Field => ({ name, key, kind: "list" });
const number = (name: string, key: string, unit?: BaseUnit, side?: SafeSide): Field => ({
	name,
	key,
	kind: "number",
	unit,
	side,
});

/** Names match whatever their case, spaces and signs. */
export const simplify = (name: string) => name.toLowerCase().replace(/[\s_.:'’-]+/g, "");

export const findNamed = <Named extends { name: string }>(all: Named[], name: string) =>
	all.find((each) => simplify(each.name) === simplify(name));

const runwaySettings = (section: string, at: string) => [
	list(`${section} flaps`, `${at}.flaps`),
	number(`${section} headwind credit`, `${at}.windCredit.head`),
	number(`${section} tailwind credit`, `${at}.windCredit.tail`),
];

/** The single values, by the sheet that they are written on. Each key is a dotted path. */
export const SETTINGS = {
	Aircraft: [
		text("Type code", "typeCode"),
		text("Version", "version"),
		text("Title", "title"),
		yesNo("For flight", "forFlight"),
		number("Minimum weight", "limits.minKg", "kg", "up"),
		number("Maximum zero fuel weight", "limits.maxZeroFuelKg", "kg", "down"),
		number("Maximum ramp weight", "limits.maxRampKg", "kg", "down"),
		number("Maximum takeoff weight", "limits.maxTakeoffKg", "kg", "down"),
		number("Maximum landing weight", "limits.maxLandingKg", "kg", "down"),
		...runwaySettings("Takeoff", "tables.takeoff"),
		number("Line-up for TOD", "tables.takeoff.lineUpM.tod", "m", "up"),
		number("Line-up for ASD", "tables.takeoff.lineUpM.asd", "m", "up"),
		...runwaySettings("Landing", "tables.landing"),
		number("VAPP share of headwind", "tables.landing.vapp.headwindShare"),
		yesNo("VAPP adds the gust", "tables.landing.vapp.addGust"),
		number("VAPP least additive", "tables.landing.vapp.minAddKt", "kt"),
		number("VAPP greatest additive", "tables.landing.vapp.maxAddKt", "kt"),
	],
	Loading: [
		number("Index reference arm", "loading.index.referenceArmM", "m"),
		number("Index constant in kg m", "loading.index.constant"),
		number("Index offset", "loading.index.offset"),
		number("MAC leading edge", "loading.mac.leadingEdgeM", "m"),
		number("MAC length", "loading.mac.lengthM", "m"),
		number("Bag mass", "loading.bagMassKg", "kg"),
		number("Greatest last-minute change", "loading.lastMinuteChangeMaxKg", "kg", "down"),
	],
	Envelopes: [text("Envelope unit", "envelope.unit")],
};

const CODE = text("Code", "id");
const LABEL = text("Label", "label");
const POSITION = [number("Arm", "armM", "m"), number("Index per kg", "indexPerKg")];
const RESTRICTIONS = [yesNo("No assumed temperature", "noAssumedTemp"), list("Only on", "surfaces")];
const OPTION = [
	text("Option", "option"),
	text("Option label", "optionLabel"),
	CODE,
	LABEL,
	yesNo("Default", "isDefault"),
];
const OUTPUT = [
	CODE,
	LABEL,
	text("Unit", "unit"),
	number("Decimals", "decimals"),
	text("Round", "round"),
	yesNo("Required", "required"),
];

/**
 * How a list's rows become the database: as they stand, by their code, as the values of options, or as the points of
 * the fuel's or the envelope's curves.
 */
type Shape = "rows" | "byCode" | "masses" | "options" | "fuel" | "envelope";

export type List = { name: string; sheet: string; path: Path; shape: Shape; columns: Field[] };

const listOf = (sheet: string, name: string, at: string, shape: Shape, columns: Field[]): List => ({
	name,
	sheet,
	path: at.split("."),
	shape,
	columns,
});

export const LISTS = [
	listOf("Options", "Takeoff options", "tables.takeoff.options", "options", [
		...OPTION,
		yesNo("Thrust rating", "rating"),
		...RESTRICTIONS,
	]),
	listOf("Options", "Takeoff outputs", "tables.takeoff.outputs", "byCode", OUTPUT),
	listOf("Options", "Landing brakings", "tables.landing.brakings", "rows", [CODE, LABEL, yesNo("Manual", "manual")]),
	listOf("Options", "Landing options", "tables.landing.options", "options", [...OPTION, ...RESTRICTIONS]),
	listOf("Options", "Landing outputs", "tables.landing.outputs", "byCode", OUTPUT),
	listOf("Options", "Penalties", "penalties", "byCode", [CODE, LABEL, ...RESTRICTIONS]),
	listOf("Loading", "Crew stations", "loading.crew", "rows", [
		CODE,
		LABEL,
		number("In DOW", "inDow"),
		number("Seats", "seats"),
		number("Least", "least"),
		number("Mass", "massKg", "kg"),
		...POSITION,
	]),
	listOf("Loading", "Loading options", "loading.options", "options", [
		...OPTION,
		number("Mass", "massKg", "kg"),
		number("Index", "index"),
	]),
	listOf("Loading", "Passenger masses", "loading.passengerMassKg", "masses", [
		text("Category", "id"),
		number("Mass", "massKg", "kg"),
	]),
	listOf("Loading", "Zones", "loading.zones", "rows", [CODE, number("Seats", "seats"), ...POSITION]),
	listOf("Loading", "Holds", "loading.holds", "rows", [CODE, number("Maximum", "maxKg", "kg", "down"), ...POSITION]),
	listOf("Loading", "Hold groups", "loading.holdGroups", "rows", [
		list("Holds", "holds"),
		number("Maximum", "maxKg", "kg", "down"),
	]),
	listOf("Loading", "Fuel index", "loading", "fuel", [
		number("Density", "density", "kg/l"),
		number("Fuel", "kg", "kg"),
		number("Index", "value"),
	]),
	listOf("Envelopes", "Envelopes", "envelope", "envelope", [
		text("Phase", "phase"),
		text("Side", "side"),
		number("Weight", "kg", "kg"),
		number("Limit", "value"),
	]),
];

export type FormulaName = Quantity & { name: string; path: Path };

const formula = (name: string, at: string, unit?: BaseUnit, side?: SafeSide): FormulaName => ({
	name,
	path: at.split("."),
	unit,
	side,
});

const windLimits = (section: string, at: string) => [
	formula(`${section} tailwind limit`, `${at}.maxTailwindKt`, "kt"),
	formula(`${section} crosswind limit`, `${at}.maxCrosswindKt`, "kt"),
];

export const FORMULAS = [
	...windLimits("Takeoff", "tables.takeoff"),
	formula("V1", "tables.takeoff.v1Kt", "kt"),
	formula("VR", "tables.takeoff.vrKt", "kt"),
	formula("V2", "tables.takeoff.v2Kt", "kt"),
	formula("Least V1", "tables.takeoff.v1MinKt", "kt"),
	formula("Greatest V1", "tables.takeoff.v1MaxKt", "kt"),
	formula("Least assumed temperature", "tables.takeoff.assumedMinC", "°C"),
	formula("Greatest assumed temperature", "tables.takeoff.assumedMaxC", "°C"),
	formula("TOD", "tables.takeoff.todM", "m", "up"),
	formula("TOR", "tables.takeoff.torM", "m", "up"),
	formula("ASD", "tables.takeoff.asdM", "m", "up"),
	...windLimits("Landing", "tables.landing"),
	formula("VREF", "tables.landing.vrefKt", "kt"),
	formula("Landing distance", "tables.landing.distanceM", "m", "up"),
	formula("Landing factor", "tables.landing.factor"),
	formula("Trim", "loading.trim"),
];

/** Those that the database names itself: the heading goes on with that name, which takes the place of `*`. */
export const NAMED_FORMULAS = [
	formula("Takeoff weight limit", "tables.takeoff.weightLimits.*", "kg", "down"),
	formula("Landing weight limit", "tables.landing.weightLimits.*", "kg", "down"),
	formula("Takeoff output", "tables.takeoff.outputs.*.formula"),
	formula("Landing output", "tables.landing.outputs.*.formula"),
	formula("Derived", "tables.derived.*"),
];

export const VARIABLES = [
	number("Weight", "weightKg", "kg"),
	number("Temperature", "tempC", "°C"),
	number("OAT", "oatC", "°C"),
	number("ISA deviation", "isaDevC", "°C"),
	number("Pressure altitude", "pressureAltFt", "ft"),
	number("Wind", "windKt", "kt"),
	number("Slope", "slopePct", "%"),
	number("Depth", "depthMm", "mm"),
	number("Field length", "fieldM", "m"),
	number("V1/VR", "v1Ratio"),
	number("Obstacle distance", "obstacleDistanceM", "m"),
	number("Obstacle height", "obstacleHeightFt", "ft"),
	number("VAPP additive", "vappAddKt", "kt"),
	number("CG", "macPct", "%MAC"),
];

export const OPERATIONS = [
	{ name: "Base", op: "base" },
	{ name: "Add", op: "add" },
	{ name: "Multiply", op: "times" },
	{ name: "At least", op: "atLeast" },
] as const;

/** A check's values that are not figures or words. */
export const SPECIAL_VALUES = new Map<string, unknown>([
	["(none)", null],
	["(empty list)", []],
	["(empty)", {}],
]);
