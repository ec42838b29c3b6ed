import { readAirportFile } from "@/formats/airports/airport-file";
import { valueOf } from "@/testing/reading";

import { buildSampleAirports } from ".";

const file = buildSampleAirports();

test("the airports pass the checks that an operator's file gets", () => {
	expect(valueOf(readAirportFile(JSON.stringify(file)))).toEqual(file);
});

test.each(file.airports)("at $icao a taxiway meets the runway at each intersection", ({ runways, taxiways }) => {
	for (const { geometry, toraM, intersections } of runways) {
		const [start, end] = geometry;
		for (const { offsetM } of intersections) {
			const [east, north] = start.map((from, axis) => from + ((end[axis] - from) * offsetM) / toraM);
			const gapsM = taxiways.map(([first]) => Math.hypot(first[0] - east, first[1] - north));
			expect(Math.min(...gapsM)).toBeLessThan(2);
		}
	}
});
