import { readdirSync } from "node:fs";

import { landingResultSchema } from "@/contract/landing";
import { loadsheetResultSchema } from "@/contract/loadsheet";
import { isRefusal } from "@/contract/refusal";
import { takeoffResultSchema } from "@/contract/takeoff";
import { describeShared, readSharedJson, sharedPath } from "@/testing/shared-data";

import { answerCase, differences, loadDatabase } from ".";

const RESULTS = { takeoff: takeoffResultSchema, landing: landingResultSchema, loadsheet: loadsheetResultSchema };

describeShared("the reference cases", () => {
	test.each([
		["twin", "takeoff"],
		["twin", "landing"],
		["twin", "loadsheet"],
		["b737-800", "cases"],
		["twin-2", "takeoff"],
		["twin-2", "landing"],
		["twin-2", "loadsheet"],
		["b777-300er", "cases"],
	])("%s/%s", (folder, name) => {
		const { database, problems } = loadDatabase(readSharedJson(`cases/${folder}/database.json`));
		expect(problems).toBeUndefined();
		const cases = readSharedJson(`cases/${folder}/${name}.json`);
		expect(cases.flatMap((each) => differences(database, each).map((line) => `${each.name}: ${line}`))).toEqual([]);

		for (const each of cases) {
			const answer = answerCase(database, each);
			if (!isRefusal(answer)) expect(RESULTS[each.kind].parse(JSON.parse(JSON.stringify(answer)))).toEqual(answer);
		}
	});

	const sheets = readdirSync(sharedPath("cases/airline-sheets")).map((file) => `airline-sheets/${file}`);
	test.each(["regional-112/database.json", ...sheets])("%s passes its own checks", (file) => {
		const json = readSharedJson(`cases/${file}`);
		expect(json.checks.length).toBeGreaterThan(0);
		expect(loadDatabase(json).problems).toBeUndefined();
	});
});
