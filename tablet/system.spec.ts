import { publish } from "@/e2e/support/server";
import { LONG_CHECKLIST } from "@/testing/long-checklist";

import { DISPLAYS } from "./host/display";
import { chooseAircraft, signIn } from "./support/steps";
import { expect, test } from "./support/test";

test("the system gets the chosen theme, and keeps the screen awake where a crew reads", async ({ pilot, tablet }) => {
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	const awakeOn = [];
	for (const { name } of pilot.findAll("tab")) {
		await pilot.openTab(name);
		if (tablet.system.wakeLocks.size > 0) awakeOn.push(name);
	}
	expect(awakeOn).toEqual(["Weight", "Takeoff", "Landing"]);

	await pilot.tap("Settings");
	await pilot.enter({ Theme: "Dark" });
	expect(tablet.colorScheme).toBe("dark");
	await pilot.enter({ Theme: "System" });
	expect(tablet.colorScheme).toBe("light");
});

test("a long checklist keeps the screen awake and its next item in view", async ({ pilot, server, tablet }) => {
	const expectNext = (number) => expect(pilot.sees(pilot.find("checkbox", new RegExp(`^Panel ${number} `)))).toBe(true);
	await publish(await server.apiAs("admin"), { kind: "checklists", typeCode: "TN18", version: "2" }, LONG_CHECKLIST);
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	await pilot.openTab("Checklists");
	await pilot.tap(/^Cockpit preparation/);
	expect(tablet.system.wakeLocks.size).toBe(1);
	for (let number = 1; number <= 30; number++) {
		expectNext(number);
		await pilot.tap(new RegExp(`^Panel ${number} `));
		await tablet.wait(500);
	}

	await pilot.tap("Back");
	expect(tablet.system.wakeLocks.size).toBe(0);
	await tablet.setDisplay(DISPLAYS.portrait);
	await pilot.tap(/^Cockpit preparation/);
	expectNext(31);
	await tablet.setDisplay(DISPLAYS["landscape-large"]);
	expectNext(31);
	await pilot.tap("Reset");
	expectNext(1);
	await pilot.inspect("checklist-reset");
});
