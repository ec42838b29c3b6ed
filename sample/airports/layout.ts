import type { Airport, Point, Polyline, Runway } from "@/contract/airport";

interface RunwayEnd extends Pick<
	Runway,
	"ident" | "thresholdM" | "obstacles" | "engineOutProcedure" | "accelerationHeightFt"
> {
	clearwayM?: number;
	stopwayM?: number;
}

/** A strip of pavement, which is a runway in each direction, with its parallel taxiway. */
export interface Strip {
	start: Point;
	lengthM: number;
	widthM: number;
	/** In the direction of the first end. */
	slopePct: number;
	/** How far the parallel taxiway lies to the left of the first end's direction; negative is to the right. */
	taxiwayM: number;
	/** Each named link to that taxiway, by its distance from the start. Both ends have a link too. */
	links: Record<string, number>;
	ends: [RunwayEnd, RunwayEnd];
}

/** An airport whose strips are all parallel. Its points are metres along them, and to their left. */
export interface Layout extends Pick<Airport, "icao" | "name" | "elevationFt" | "magVarDeg"> {
	trueHeadingDeg: number;
	strips: Strip[];
	/** Taxiways that join the strips to each other and to the aprons. */
	lanes: Polyline[];
}

const CREDIT = "Schematic sample drawing: not for navigation";

/** A link serves as an intersection while this share of the runway lies ahead. */
const LEAST_SHARE_AHEAD = 0.65;
const RAPID_EXIT_SHARE = 0.56;
const RAPID_EXIT_MIN_RUNWAY_M = 2400;
const RAPID_EXIT_RUN_M = 300;
const CORNER_M = 45;

export function drawAirport({ trueHeadingDeg, strips, lanes, ...facts }: Layout): Airport {
	const place = (line: Polyline) => line.map((point) => toEastNorth(point, trueHeadingDeg));
	const runways = strips.flatMap((strip) =>
		strip.ends.map((end, index): Runway => {
			const reversed = index === 1;
			const centreLine = [onStrip(strip, 0, 0), onStrip(strip, strip.lengthM, 0)];
			return {
				...declare(strip, end, reversed),
				headingDeg: Math.round(trueHeadingDeg - facts.magVarDeg + (reversed ? 540 : 360)) % 360,
				geometry: place(reversed ? centreLine.reverse() : centreLine),
			};
		}),
	);
	return { ...facts, runways, taxiways: [...strips.flatMap(taxiwaysOf), ...lanes].map(place), credit: CREDIT };
}

function declare(strip: Strip, { clearwayM = 0, stopwayM = 0, ...end }: RunwayEnd, reversed: boolean) {
	const { lengthM, widthM, slopePct, links } = strip;
	return {
		...end,
		widthM,
		toraM: lengthM,
		todaM: lengthM + clearwayM,
		asdaM: lengthM + stopwayM,
		ldaM: lengthM - (end.thresholdM ?? 0),
		slopePct: reversed ? 0 - slopePct : slopePct,
		intersections: Object.entries(links)
			.map(([name, alongM]) => ({ name, offsetM: reversed ? lengthM - alongM : alongM }))
			.filter(({ offsetM }) => lengthM - offsetM >= LEAST_SHARE_AHEAD * lengthM)
			.sort((a, b) => a.offsetM - b.offsetM),
	};
}

function taxiwaysOf(strip: Strip): Polyline[] {
	const { lengthM, taxiwayM } = strip;
	const cornerM = taxiwayM - Math.sign(taxiwayM) * CORNER_M;
	const link = (fromM: number, toM = fromM) => [onStrip(strip, fromM, 0), onStrip(strip, toM, taxiwayM)];
	const parallel = [
		onStrip(strip, 0, 0),
		onStrip(strip, 0, cornerM),
		onStrip(strip, CORNER_M, taxiwayM),
		onStrip(strip, lengthM - CORNER_M, taxiwayM),
		onStrip(strip, lengthM, cornerM),
		onStrip(strip, lengthM, 0),
	];
	const exitM = RAPID_EXIT_SHARE * lengthM;
	const rapidExits = [link(exitM, exitM + RAPID_EXIT_RUN_M), link(lengthM - exitM, lengthM - exitM - RAPID_EXIT_RUN_M)];
	return [
		parallel,
		...Object.values(strip.links).map((alongM) => link(alongM)),
		...(lengthM >= RAPID_EXIT_MIN_RUNWAY_M ? rapidExits : []),
	];
}

const onStrip = ({ start }: Strip, alongM: number, leftM: number): Point => [start[0] + alongM, start[1] + leftM];

function toEastNorth([alongM, leftM]: Point, headingDeg: number): Point {
	const sin = Math.sin((headingDeg * Math.PI) / 180);
	const cos = Math.cos((headingDeg * Math.PI) / 180);
	return [Math.round(alongM * sin - leftM * cos), Math.round(alongM * cos + leftM * sin)];
}
