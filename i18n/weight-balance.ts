const CATEGORIES: Record<string, { title: string; one: string; many: string } | undefined> = {
	adult: { title: "Adults", one: "adult", many: "adults" },
	male: { title: "Male", one: "male", many: "males" },
	female: { title: "Female", one: "female", many: "females" },
	child: { title: "Children", one: "child", many: "children" },
	infant: { title: "Infants", one: "infant", many: "infants" },
};

type Limits = { forward: string; aft: string };

const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const entry = {
	aircraft: "Aircraft and crew",
	flight: "Flight",
	dow: "DOW",
	doi: "DOI",
	crew: "Crew",
	changedFrom: (dow: string, doi: string) => `Changed for this sheet. The aircraft's own: DOW ${dow}, DOI ${doi}.`,
	restore: "Restore",
	crewChange: (inDow: number, mass: string) => `The DOW holds ${inDow} crew: ${mass} for the difference.`,
	passengers: "Passengers",
	adults: "Adult passengers",
	byCategory: "By category",
	categoriesInUse: "Only adults fit in one number",
	categoriesInUseHint: "Empty the other categories first.",
	total: "Total to spread",
	spread: "Spread over zones",
	spreadNothing: "Type the total first",
	spreadTooMany: (seats: number) => `The cabin has ${seats} seats`,
	cargo: "Cargo",
	of: (capacity: string | number) => `of ${capacity}`,
	fullness: (place: string) => `${place}, share in use`,
	fuel: "Fuel",
	blockFuelKg: "Block fuel",
	taxiFuelKg: "Taxi fuel",
	tripFuelKg: "Trip fuel",
	fuelOnBoard: (takeoff: string, landing: string) => `Takeoff ${takeoff} · landing ${landing}`,
	aboveZero: "Must be above zero",
	strays: "The database no longer has a place for this load",
	straysHint: "Enter that load where it now belongs, then remove it here.",
	removeStrays: "Remove that load",
	clear: "Clear",
	clearTitle: "Clear this sheet?",
	clearMessage: "Everything typed on it is removed.",
	carried: (flight: string) => `This load was typed before flight ${flight} was entered`,
	carriedKeep: "It is this flight's",
	carriedClear: "Start again",
	discard: "Discard",
	unfinished: "This aircraft has an unfinished sheet for another flight",
	unfinishedMove: "Move it here",
	replacing: (edition: number) => `Edition ${edition} stays in force until this one is final`,
	backTo: (edition: number) => `Back to edition ${edition}`,
	backMessage: "What was typed for the new edition is removed.",
};

const results = {
	phases: { zeroFuel: "ZFW", takeoff: "TOW", landing: "LW" },
	limiting: "limiting",
	runwayLimited: "runway limit",
	over: (amount: string) => `${amount} over`,
	mac: (figure: string) => `${figure} %MAC`,
	sides: { forward: "forward of limit", aft: "aft of limit", neither: "off the envelope" },
	limits: ({ forward, aft }: Limits) => `Limits ${forward} to ${aft} %MAC`,
	index: (index: string, limits: Limits | null) =>
		`Index ${index}${limits ? ` (${limits.forward} to ${limits.aft})` : ""}`,
	trim: "Trim",
	underload: "Underload",
	overload: "Overload",
	limitedBy: (weight: string) => `limited by ${weight}`,
	noFigure: "–",
	waiting: "Still needed",
	strays: "A place for the load that the database has dropped",
	wrong: (field: string, problem: string) => `${field}: ${problem.replace(/^./, (first) => first.toLowerCase())}`,
	within: "Within all limits",
	blocked: "Cannot finalise",
	draft: (edition: number, database: string) => `Draft · edition ${edition} · database ${database}`,
	edition: (edition: number, database: string) => `Edition ${edition} · database ${database}`,
	tooLight: "Too light for this crew",
};

const reasons = {
	weights: {
		ZFW_MAX: "Zero-fuel weight",
		RAMP_MAX: "Ramp weight",
		TOW_MAX: "Takeoff weight",
		LW_MAX: "Landing weight",
		FUEL_MAX: "Block fuel",
	},
	overMaximum: (what: string, by: string, maximum: string) => `${what} is ${by} over its maximum of ${maximum}.`,
	groupOver: (holds: string[], by: string, maximum: string) =>
		`Holds ${holds.join(" + ")} are ${by} over their joint maximum of ${maximum}.`,
	overSeats: (zone: string, over: number, seats: number) =>
		`Zone ${zone} has ${counted(over, "passenger")} more than its ${counted(seats, "seat")}.`,
	noFuelLeft: "Taxi and trip fuel leave none to land with.",
	fuelShort: (by: string) => `Taxi and trip fuel are ${by} more than the block fuel.`,
	noTrim: (mac: string) => `The trim table has no value for a takeoff CG of ${mac} %MAC.`,
	phases: { ZFW_CG: "Zero-fuel", TOW_CG: "Takeoff", LW_CG: "Landing", BURN_CG: "In-flight" },
	cg: (phase: string, by: string, side: string, limit: string) =>
		`${phase} CG is ${by} %MAC ${side} of its limit of ${limit}`,
	offEnvelope: (phase: string, by: string, side: string, limit: string) =>
		`${phase} weight is ${by} ${side} the envelope, which ends at ${limit}`,
	withNoFuel: " as the tanks run dry",
	withFuel: (fuel: string) => ` with ${fuel} of fuel left`,
};

const fix = {
	title: "Smallest fix",
	moveCargo: (mass: string, from: string, to: string) => `Move ${mass} from hold ${from} to hold ${to}.`,
	reseat: (people: string, from: string, to: string) => `Reseat ${people} from zone ${from} to zone ${to}.`,
	offload: (mass: string, from: string) => `Offload ${mass} from hold ${from}.`,
	none: "No single move of cargo or passengers, and no offload from one hold, clears every block.",
	apply: "Apply",
	applied: "Fix applied: tell the loader",
	undo: "Undo",
};

const runwayLimit = {
	title: "Takeoff limit",
	source: (limit: string, runway: string, time: string) => `${limit} on ${runway}, saved ${time}`,
	from: (intersection: string) => ` from ${intersection}`,
	accept: "Use as TOW maximum",
	offered: (source: string) => `From Takeoff: ${source}`,
	inUse: (source: string) => `In use: ${source}`,
	newer: (source: string) => `Newer: ${source}`,
	remove: "Remove limit",
	outdated: "The deferrals or the database have changed since. Calculate the takeoff again, and save it.",
	exceeded: (by: string) => `This sheet's TOW is ${by} above the latest takeoff limit`,
};

const chart = {
	title: "CG envelope and fuel burn",
	key: { zeroFuel: "Zero fuel", takeoff: "Takeoff", landing: "Landing", inFlight: "In flight", burn: "Fuel burn" },
	weightAxis: { kg: "1,000 kg", lb: "1,000 lb" },
	macAxis: "%MAC",
	outside: (point: string) => `${point} outside`,
	offScale: (point: string) => `${point} off scale`,
	describe: (points: string[]) => ["CG envelope chart", ...points].join(". "),
	aircraft: "Load on the aircraft, nose to the left",
};

const actions = {
	calculate: "Calculate",
	print: "Print",
	printFailed: "The page could not be printed",
	send: { takeoff: "Send TOW to Takeoff", landing: "Send LW to Landing" },
	finalise: "Finalise",
	finaliseTitle: (edition: number) => `Finalise edition ${edition}`,
	finaliseMessage: "A final sheet is fixed: only a last-minute change or a new edition can follow.",
	supersedes: (edition: number) => `It supersedes edition ${edition}.`,
	commander: "Commander",
	confirm: "Confirm and finalise",
	readBack: (crew: number, people: string, cargo: string) =>
		`${crew} crew · ${people || "no passengers"} · ${cargo} of cargo`,
	notSaved: { title: "The sheet could not be saved", detail: "Nothing has changed. Free some storage and try again." },
};

const final = {
	title: (edition: number) => `Loadsheet · edition ${edition}`,
	state: (edition: number) => `Final · edition ${edition}`,
	preparedBy: "Prepared by",
	time: "Finalised",
	nextEdition: "New edition",
	newSheet: "New sheet",
	gone: (edition: number) => `Edition ${edition} is no longer on this device`,
	goneHint: "It was deleted, or cannot be read.",
	outdated: "The aircraft's database, DOW or DOI has changed since this sheet was finalised",
	outdatedHint: "Its figures stay as they were. Any change now needs a new edition.",
};

const lastMinute = {
	title: "Last-minute change",
	list: "Last-minute changes",
	where: "Zone or hold",
	category: "Category",
	direction: "On or off",
	on: "On",
	off: "Off",
	count: "Number",
	mass: "Mass",
	addLine: "Add a line",
	removeLine: "Remove this line",
	record: "Record change",
	included: "The figures include them.",
	notAboard: "That is more than is on board there",
	used: (total: string, most: string) => `${total} of change in all, of ${most} allowed`,
	tooLarge: "Too large for a last-minute change",
	tooLargeHint: "It goes into the next edition, which must be finalised.",
	makeEdition: (edition: number) => `Make edition ${edition}`,
	blocked: "This change is not allowed",
	fuelHint: "New fuel needs a new edition.",
	cargo: "cargo",
	line: (place: string, what: string, isOn: boolean) => `${place}: ${what} ${isOn ? "on" : "off"}`,
	none: "None",
};

const ledger = {
	load: "Load",
	weights: "Weights",
	traffic: "Total traffic load",
	dow: "Dry operating weight",
	crewChange: "Crew adjustment",
	zeroFuel: "Zero-fuel weight",
	takeoffFuel: "Takeoff fuel",
	takeoff: "Takeoff weight",
	tripFuel: "Trip fuel",
	landing: "Landing weight",
	ramp: "Ramp weight",
	ofMost: (weight: string, maximum: string) => `${weight} (max ${maximum})`,
};

const print = {
	title: "LOADSHEET",
	standing: { draft: "PRELIMINARY", final: "FINAL" },
	superseded: "SUPERSEDED",
	blocked: "OUTSIDE LIMITS: NOT TO BE SIGNED.",
	edition: (edition: number) => `Edition ${edition}`,
	units: (unit: string) => `All weights in ${unit}`,
	route: "From / to",
	date: "Flight date",
	registration: "Registration",
	type: "Type",
	issued: "Issued",
	actual: "Actual",
	maximum: "Max",
	limitingMark: "L",
	versions: ["As issued", "After LMC"],
	loadAfterChanges: "Load, after LMC",
	balanceAfterChanges: "After LMC",
	souls: "Persons on board",
	balance: "Balance",
	index: "Index",
	forward: "Fwd limit",
	aft: "Aft limit",
	loadChecked: "Loading checked by",
	accepted: "Accepted by commander",
	footer: (database: string, app: string) => `Database ${database} · app ${app} · L marks the limiting weight`,
};

export const weightBalance = {
	zone: (id: string) => `Zone ${id}`,
	hold: (id: string) => `Hold ${id}`,
	/** A database may name categories of its own. */
	category: (name: string) => CATEGORIES[name]?.title ?? name,
	people: (count: number, name: string) =>
		counted(count, CATEGORIES[name]?.one ?? name, CATEGORIES[name]?.many ?? name),
	entry,
	results,
	reasons,
	fix,
	runwayLimit,
	chart,
	actions,
	final,
	lastMinute,
	ledger,
	print,
};
