import { addAircraft } from "@/e2e/support/loadsheet";
import { publish } from "@/e2e/support/server";
import { hasSharedData, NO_SHARED_DATA, readSharedJson } from "@/testing/shared-data";

import { chooseAircraft, goOffline, signIn } from "./support/steps";
import { expect, test } from "./support/test";

test.skip(!hasSharedData, NO_SHARED_DATA);

test("a takeoff on the 737-800's tables, with the server stopped", async ({ pilot, server }) => {
	const { input, expect: answer } = readSharedJson("cases/b737-800/cases.json").find(
		({ name }) => name === "takeoff 15",
	);
	const { elevationFt, runway } = input;
	const airport = { icao: "TEST", elevationFt, magVarDeg: 0, runways: [{ ...runway, ident: "09" }] };
	await publish(await server.apiAs("admin"), { kind: "airports", version: "case" }, { format: 1, airports: [airport] });
	const aircraft = { registration: "F-CASE", dow: 42_000, doi: 45 };
	await addAircraft(server, readSharedJson("cases/b737-800/database.json"), aircraft);
	await signIn(pilot);
	await chooseAircraft(pilot, "F-CASE");
	await goOffline(pilot, server);

	await pilot.openTab("Takeoff");
	await pilot.enter({ Airport: "TEST", Runway: "09", "Runway condition": "Wet", "Wind °M": `090/${input.windKt}` });
	await pilot.enter({ OAT: input.oatC, QNH: input.qnhHpa, Weight: input.weightKg, Flaps: input.flap });
	pilot.expectFigures({ Assumed: `${answer.assumedTempC} °C` });
	const limit = `${answer.limitWeightKg.toLocaleString("en")} kg ${answer.limitCode}`;
	expect(pilot.find("group", "Limit weight").text).toContain(limit);
	// The case has a standard pressure, with more digits than a report gives.
	await pilot.enter({ QNH: 1013 });
	await pilot.inspect("takeoff-737");
});
