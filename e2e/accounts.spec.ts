import {
	button,
	expectAccessible,
	field,
	goOffline,
	openTab,
	shown,
	signIn,
	signOut,
	submitSignIn,
	syncState,
} from "./support/crew";
import { saveTakeoff, storedKeys } from "./support/records";
import { PASSWORD } from "./support/server";
import { expect, test } from "./support/test";

const DAY_MS = 86_400_000;

async function disable(server, username) {
	const admin = await server.apiAs("admin");
	const user = (await admin("GET", "/admin/users")).find((each) => each.username === username);
	await admin("PATCH", `/admin/users/${user.id}`, { disabled: true });
	return user;
}

test("acceptance 1: a new account signs in, and Home shows its fleet and the package versions", async ({
	page,
	server,
}) => {
	const admin = await server.apiAs("admin");
	const paris = (await admin("GET", "/admin/fleets")).find(({ name }) => name === "Paris");
	await admin("POST", "/admin/users", { username: "captain", password: PASSWORD, role: "pilot", fleetIds: [paris.id] });

	await page.goto("/takeoff");
	await submitSignIn(page, "captain", "DEMO", "not-the-password");
	await expect(shown(page, "Invalid credentials")).toBeVisible();
	await expectAccessible(page);

	await submitSignIn(page, " Captain ", "demo");
	await expect(page.getByRole("radiogroup", { name: "Your fleet aircraft" }).getByRole("radio")).toHaveText([
		"F-DEMA",
		"F-DEMB",
	]);
	await expect(syncState(page)).toHaveAccessibleName(/Synced/);
	for (const name of ["Performance database · TN18", "Airports", "MEL / CDL · TN18", "Checklists · TN18"]) {
		await expect(page.getByText(name, { exact: true }).locator("..")).toContainText("Version 1");
	}
	await expect(button(page, "Admin")).toHaveCount(0);
	await expectAccessible(page);

	await page.goto("/manage");
	await expect(shown(page, "for your operator's administrators")).toBeVisible();
});

test("acceptance 9: a disabled user is signed out at the next sync, and their data is cleared", async ({
	page,
	server,
}) => {
	await signIn(page);
	await saveTakeoff(page);
	const before = await storedKeys(page);

	const { id } = await disable(server, "pilot");
	expect(before.filter((key) => key.includes(id)).length).toBeGreaterThan(5);
	await syncState(page).click();

	await expect(button(page, "Sign in")).toBeVisible();
	await expect(shown(page, "Account disabled")).toBeVisible();
	await expect.poll(async () => (await storedKeys(page)).filter((key) => key.includes(id))).toEqual([]);

	await page.reload();
	await submitSignIn(page, "pilot");
	await expect(page.getByRole("alert")).toContainText("Account disabled");
});

test("a hotel's 403 page wipes nothing", async ({ page }) => {
	await signIn(page);
	await saveTakeoff(page);
	await page
		.context()
		.route("**/package", (route) => route.fulfill({ status: 403, body: "<h1>Account disabled</h1>" }));
	await syncState(page).click();
	await expect(syncState(page)).toHaveAccessibleName(/Offline/);
	await button(page, "History").click();
	await expect(shown(page, "Takeoff LFPG 09R")).toBeVisible();
});

test("two users of one tablet keep their own records, and Clear local data takes only one's", async ({ page }) => {
	await signIn(page);
	await saveTakeoff(page);
	await signOut(page);

	await submitSignIn(page, "dispatcher");
	await button(page, "History").click();
	await expect(shown(page, "No saved records")).toBeVisible();
	await button(page, "Settings").click();
	await expectAccessible(page);
	await button(page, "Clear local data").click();
	await button(page.getByRole("dialog"), "Clear local data").click();

	await submitSignIn(page, "pilot");
	await button(page, "History").click();
	await expect(shown(page, "Takeoff LFPG 09R")).toBeVisible();
});

test("a session holds for 30 days offline, warns before it ends, and comes back whole when the clock is corrected", async ({
	page,
	server,
}) => {
	await signIn(page);
	await saveTakeoff(page);
	await openTab(page, "Home");

	await page.clock.setFixedTime(Date.now() + 28.5 * DAY_MS);
	await goOffline(page, server);
	await expect(shown(page, /^Your session ends/)).toBeVisible();
	await expect(shown(page, "Over 28 days")).toBeVisible();
	await button(page, "Renew session").click();
	await expect(field(page, "Username")).toHaveValue("pilot");
	await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
	await button(page, "Sign in").click();
	await expect(page.getByRole("alert")).toContainText(/No connection: last session still valid until \d+ \w+ \d{4}/);

	await page.clock.setFixedTime(Date.now() + 31 * DAY_MS);
	await page.goto("/");
	await expect(shown(page, "Your session has expired")).toBeVisible();

	await page.clock.setFixedTime(Date.now() + 6.2 * 60_000);
	await server.start();
	await page.reload();
	await expect(shown(page, "This device's clock is 6 min ahead of the server's")).toBeVisible();
	await button(page, "History").click();
	await expect(shown(page, "Takeoff LFPG 09R")).toBeVisible();
});
