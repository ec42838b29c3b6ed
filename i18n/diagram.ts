export const diagram = {
	title: (place: string) => `Diagram of ${place}`,
	zoomIn: "Zoom in",
	zoomOut: "Zoom out",
	wholeRunway: "Show the whole runway",
	north: "N",
	magneticNorth: "MN",
	wind: (wind: string) => `${wind} kt`,
	runwayAlone: "Drawn from declared distances",
	clearway: (length: string) => `Clearway ${length}`,
	stopway: (length: string) => `Stopway ${length}`,
	closedStart: (length: string) => `First ${length} closed`,
	closedEnd: (length: string) => `Last ${length} closed`,

	takeoff: {
		distances: { tod: "TOD", tor: "TOR", asd: "ASD" },
		lineEnd: "Roll line ends at",
		over: (length: string) => `${length} over`,
		rollEnds: (mark: string) => `Takeoff roll ends at ${mark}`,
		balanced: (v1: number, tod: string, asd: string) => `Balanced V1 ${v1} kt: TOD ${tod}, ASD ${asd}`,
		noDistances: "This database gives no TOD or ASD",
		overweight: "Overweight: no TOD or ASD",
	},

	landing: {
		lda: (length: string) => `LDA ${length}`,
		exceedsLda: (length: string) => `${length} (exceeds LDA)`,
		chosen: "chosen",
		unavailable: (settings: string) => `Unavailable: ${settings}`,
	},

	slider: {
		name: "V1",
		speed: (v1: number) => `V1 ${v1} kt`,
		down: "V1 down 1 kt",
		up: "V1 up 1 kt",
		balanced: (v1: number) => `Balanced ${v1}`,
		fits: (from: number, to: number) => (from === to ? `Only ${from} kt is valid` : `Valid from ${from} to ${to} kt`),
		doesNotFit: (distance: string, length: string) => `Does not fit: ${distance} is ${length} too long`,
		belowDefault: (v1: number) => `Not valid below ${v1} kt: a later lift-off may not clear the obstacles`,
		fixed: "Fixed: this database gives one V1, and no distances to move it by",
		reset: (v1: number) => `V1 reset to ${v1} kt: an input changed`,
	},
};
