import { button, expectAccessible, field, goOffline, shown, signIn, sync } from "./support/crew";
import { expectFigures } from "./support/performance";
import { saveTakeoff } from "./support/records";
import { expect, test } from "./support/test";

const savedTakeoffs = (page) => page.getByRole("button", { name: /^Takeoff LFPG 09R/ });

async function deleteFirst(page) {
	await page.getByRole("button", { name: /^Delete Takeoff/ }).click();
	await button(page.getByRole("dialog"), "Delete").click();
	await expect(shown(page, "No saved records")).toBeVisible();
}

test("acceptance 10: a takeoff deleted from History is gone after a restart", async ({ page, server }) => {
	await signIn(page);
	await saveTakeoff(page);
	await button(page, "History").click();
	await goOffline(page, server);
	await expect(savedTakeoffs(page)).toHaveCount(1);
	await expectAccessible(page);

	await deleteFirst(page);
	await page.reload();
	await expect(shown(page, "No saved records")).toBeVisible();
});

test("a shared takeoff reaches the pilot once, opens as saved, duplicates, and stays deleted", async ({
	page: office,
	secondTablet: cockpit,
	server,
}) => {
	await signIn(office, "dispatcher");
	await saveTakeoff(office);
	for (let times = 0; times < 2; times++) {
		await button(office, "Share to crew").click();
		await office.getByRole("switch", { name: "pilot", exact: true }).click();
		await button(office, "Send").click();
		await expect(office.getByRole("dialog")).toHaveCount(0);
	}

	await signIn(cockpit);
	await button(cockpit, "History").click();
	await expect(savedTakeoffs(cockpit)).toHaveCount(1);
	await expect(savedTakeoffs(cockpit)).toContainText("From dispatcher");
	await savedTakeoffs(cockpit).click();
	await expectFigures(cockpit, { V1: "139 kt", VR: "142 kt" });
	await expect(cockpit.getByRole("textbox")).toHaveCount(0);
	await expectAccessible(cockpit);

	await button(cockpit, "Duplicate").click();
	await expect(shown(cockpit, "Change aircraft to F-DEMA?")).toBeVisible();
	await button(cockpit.getByRole("dialog"), "Duplicate").click();
	await expect(field(cockpit, "Weight")).toHaveValue("64,200");
	await expectFigures(cockpit, { V1: "139 kt" });

	await button(cockpit, "History").click();
	await goOffline(cockpit, server);
	await deleteFirst(cockpit);
	await goOffline(office, server);
	await button(office, "Share to crew").click();
	await expect(shown(office, "Requires connection")).toBeVisible();

	await server.start();
	await sync(cockpit);
	await cockpit.reload();
	await sync(cockpit);
	await expect(shown(cockpit, "No saved records")).toBeVisible();
});
