import type { Airport, Runway } from "@/contract/airport";
import type { Conditions } from "@/contract/conditions";

import type { ConditionsForm } from "./conditions-form";
import { aboveRunway, lowestElevationFt } from "./obstacles";
import { readShortening, type Screen } from "./shortening";

type Context = { form: ConditionsForm; airport: Airport | undefined; screen: Screen };

/** A runway of the airport with the form's shortening and obstacles, or `undefined` where those cannot be read. */
export function runwayFor(
	{ form, airport, screen }: Context,
	runway: Runway,
): Pick<Conditions, "runway" | "shortening" | "addedObstacles"> | undefined {
	const { shortening } = readShortening(form.closures[runway.ident], runway, screen);
	if (!airport || shortening === undefined) return undefined;
	const added = screen === "takeoff" ? (form.obstacles[runway.ident] ?? []) : [];
	const addedObstacles = added.map((each) => aboveRunway(each, lowestElevationFt(airport.elevationFt, runway)));
	// The key is there even with none, so that this can be spread over another runway's input.
	return { runway, shortening, addedObstacles: added.length > 0 ? addedObstacles : undefined };
}
