import { readFile } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";

import type { Airport, AirportFile, Runway } from "@/contract/airport";
import type { RunwayChange, RunwayChanges } from "@/contract/publishing";

const MOST_LISTED = 200;
const KINDS: RunwayChange["kind"][] = ["longer", "changed", "new", "removed"];

type PlacedRunway = Runway & Pick<Airport, "elevationFt" | "magVarDeg">;

const DISTANCES = { toraM: "TORA", todaM: "TODA", asdaM: "ASDA", ldaM: "LDA" } as const;

/** With the distances and the intersections, this is all that can change a result. */
const FACTS: Record<string, (runway: PlacedRunway) => string | number | undefined> = {
	"Slope (%)": ({ slopePct }) => slopePct,
	Heading: ({ headingDeg }) => headingDeg,
	"Displaced threshold (m)": ({ thresholdM }) => thresholdM || undefined,
	"Elevation (ft)": ({ elevationFt }) => elevationFt,
	"Lowest elevation (ft)": ({ lowestElevationFt }) => lowestElevationFt,
	Variation: ({ magVarDeg }) => magVarDeg,
	Obstacles: ({ obstacles }) =>
		obstacles
			? obstacles.map(({ heightFt, distanceM }) => `${heightFt} ft at ${distanceM} m`).join(", ") || "clear"
			: "not surveyed",
	"Acceleration height (ft)": ({ accelerationHeightFt }) => accelerationHeightFt,
	"Engine-out procedure": ({ engineOutProcedure }) => engineOutProcedure,
};

const runwaysOf = ({ airports }: AirportFile) =>
	new Map(
		airports.flatMap(({ icao, elevationFt, magVarDeg, runways }) =>
			runways.map((runway): [string, PlacedRunway] => [
				`${icao} ${runway.ident}`,
				{ ...runway, elevationFt, magVarDeg },
			]),
		),
	);

/** Each distance that a crew may count on, by its name. */
const distancesOf = (runway: Runway) =>
	new Map([
		...Object.entries(DISTANCES).map(([key, name]) => [`${name} (m)`, runway[key as keyof typeof DISTANCES]] as const),
		...(runway.intersections ?? []).map(
			({ name, offsetM }) => [`TORA from ${name} (m)`, runway.toraM - offsetM] as const,
		),
	]);

const describe = (name: string, before: unknown, after: unknown) =>
	before === after ? [] : [`${name}: ${before ?? "none"} → ${after ?? "none"}`];

function compare(runway: string, before?: PlacedRunway, after?: PlacedRunway) {
	if (!before || !after) {
		const details = after ? [`TORA ${after.toraM} m, LDA ${after.ldaM} m`] : [];
		return { runway, kind: after ? ("new" as const) : ("removed" as const), details, gainM: 0 };
	}
	if (isDeepStrictEqual(before, after)) return [];
	const [was, is] = [distancesOf(before), distancesOf(after)];
	const names = [...new Set([...was.keys(), ...is.keys()])];
	const gainM = Math.max(0, ...names.map((name) => (is.get(name) ?? 0) - (was.get(name) ?? Infinity)));
	const details = [
		...names.flatMap((name) => describe(name, was.get(name), is.get(name))),
		...Object.entries(FACTS).flatMap(([name, read]) => describe(name, read(before), read(after))),
	];
	return details.length > 0
		? { runway, kind: gainM > 0 ? ("longer" as const) : ("changed" as const), details, gainM }
		: [];
}

/** A slip that lengthens a runway is the dangerous one, so those come first, by how much they gain. */
function runwayChanges(inUse: AirportFile, next: AirportFile): RunwayChanges {
	const [before, after] = [runwaysOf(inUse), runwaysOf(next)];
	const changes = [...new Set([...before.keys(), ...after.keys()])]
		.flatMap((runway) => compare(runway, before.get(runway), after.get(runway)))
		.sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || b.gainM - a.gainM);
	return { count: changes.length, first: changes.slice(0, MOST_LISTED).map(({ gainM: _, ...change }) => change) };
}

/** Both files have passed validation. */
export async function compareAirportFiles(inUsePath: string, nextPath: string) {
	const read = async (path: string): Promise<AirportFile> => JSON.parse(await readFile(path, "utf8"));
	return runwayChanges(await read(inUsePath), await read(nextPath));
}
