import type { Airport, DeclaredRunway, Point, Polyline, Runway } from "@/contract/airport";

const USUAL_WIDTH_M = 45;

export type NamedRunway = DeclaredRunway & Partial<Pick<Runway, "ident" | "widthM" | "geometry" | "taxiways">>;

export type OtherRunway = { ident: string; line: Polyline; widthM: number };

/** What lies around a runway, in metres along it from the start of its TORA, and to its right. */
export type Surroundings = { taxiways: Polyline[]; runways: OtherRunway[]; credit?: string };

export type Plan = {
	ident?: string;
	farIdent?: string;
	widthM: number;
	pavementM: number;
	/** Where the last of the pavement, the clearway and the stopway ends. */
	endM: number;
	/** Clockwise from the top of the drawing. */
	northDeg: number;
	northIsTrue: boolean;
	surroundings?: Surroundings;
};

const DECLARED = ["headingDeg", "toraM", "todaM", "asdaM", "ldaM", "thresholdM"] as const;

/** The runway to draw. A result is never drawn on a runway that has changed since it was calculated. */
export function runwayToDraw(
	airport: Airport | null | undefined,
	calculated: { icao?: string; runway: NamedRunway },
): NamedRunway {
	const { icao = airport?.icao, runway } = calculated;
	const unchanged = (published: Runway) =>
		published.ident === runway.ident && DECLARED.every((key) => published[key] === runway[key]);
	return (icao === airport?.icao && airport?.runways.find(unchanged)) || runway;
}

/** `27L` for `09R`. */
export function farIdentOf(ident = "") {
	const [, number, side = ""] = /^(\d\d)([LCR]?)$/.exec(ident) ?? [];
	if (!number) return undefined;
	const farSide = { L: "R", R: "L" }[side] ?? side;
	return `${((Number(number) + 17) % 36) + 1}`.padStart(2, "0") + farSide;
}

/** Turns the airport so that the runway runs from left to right. */
export function planOf(runway: NamedRunway, airport?: Airport | null): Plan {
	const { ident, toraM, todaM, asdaM, ldaM, thresholdM = 0, widthM = USUAL_WIDTH_M } = runway;
	const axis = axisOf(runway.geometry);
	const pavementM = Math.max(axis?.lengthM ?? 0, toraM, thresholdM + ldaM);
	return {
		ident,
		farIdent: farIdentOf(ident),
		widthM,
		pavementM,
		endM: Math.max(pavementM, todaM, asdaM),
		northDeg: 90 - (axis?.trueHeadingDeg ?? runway.headingDeg + (airport?.magVarDeg ?? 0)),
		northIsTrue: Boolean(axis ?? airport),
		surroundings: axis && airport ? surroundingsOf(runway, airport, axis.turn) : undefined,
	};
}

function axisOf(centreLine: Polyline = []) {
	const [start] = centreLine;
	const end = centreLine.at(-1);
	if (!start || !end) return undefined;
	const heading = Math.atan2(end[0] - start[0], end[1] - start[1]);
	const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
	const turn = (line: Polyline) =>
		line.map(([x, y]): Point => {
			const [eastM, northM] = [x - start[0], y - start[1]];
			return [eastM * sin + northM * cos, eastM * cos - northM * sin];
		});
	return {
		turn,
		trueHeadingDeg: (heading * 180) / Math.PI,
		lengthM: Math.hypot(end[0] - start[0], end[1] - start[1]),
	};
}

function surroundingsOf(runway: NamedRunway, airport: Airport, turn: (line: Polyline) => Polyline): Surroundings {
	return {
		taxiways: [...(airport.taxiways ?? []), ...(runway.taxiways ?? [])].map(turn),
		runways: airport.runways.flatMap(({ ident, geometry, widthM = USUAL_WIDTH_M }) =>
			geometry && ident !== runway.ident ? [{ ident, line: turn(geometry), widthM }] : [],
		),
		credit: airport.credit,
	};
}

/** Where a magnetic wind blows to, clockwise from the top of the drawing. */
export const downwindDeg = (windDir: number, runwayHeadingDeg: number) => windDir - runwayHeadingDeg + 270;
