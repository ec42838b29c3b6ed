import { lightPalette } from "@/constants/palettes";
import { hasSharedData, NO_SHARED_DATA, readSharedJson } from "@/testing/shared-data";

import { button, expectAccessible, field, goOffline, openTab, setFlight, shown, signIn } from "./support/crew";
import { addAirports, airportCard } from "./support/mel";
import { expect, test } from "./support/test";

const HOUR_MS = 3_600_000;

const rgb = (hex) =>
	`rgb(${hex
		.match(/\w\w/g)
		.map((pair) => parseInt(pair, 16))
		.join(", ")})`;
const clockOf = (time) => time.toISOString().slice(11, 16);
const dayAndTime = (time) => `${time.toISOString().slice(8, 16).replace(/\D/g, "")}Z`;

const postWeather = async (server, feed) => (await server.apiAs("admin"))("POST", "/admin/weather", feed);

const metarOf = (page, icao) => airportCard(page, icao).getByText(new RegExp(`^${icao} \\d{6}Z`));
const notam = (page, name) => page.getByRole("article", { name });

for (const timezoneId of ["Etc/GMT+8", "Pacific/Tongatapu"]) {
	test.describe(`with the device in ${timezoneId}`, () => {
		test.use({ timezoneId });

		test("acceptance 8: offline, the cached METAR turns amber after 60 min and red after 3 h", async ({
			page,
			server,
		}) => {
			const fetched = new Date();
			await page.clock.setFixedTime(fetched);
			await signIn(page);
			await addAirports(page, "EGLL");
			const metar = metarOf(page, "EGLL");
			await expect(metar).toContainText("26009KT");

			await goOffline(page, server);
			await expect(shown(page, "Requires connection")).toBeVisible();
			await expect(button(page, "Refresh")).toBeEnabled();
			const stages = [
				[59, "59 min ago", lightPalette.text],
				[61, "1 h 01 min ago", lightPalette.caution],
				[180, "3 h 00 min ago", lightPalette.caution],
				[181, "3 h 01 min ago", lightPalette.danger],
				[-10, "age unknown", lightPalette.danger],
			];
			for (const [minutes, age, colour] of stages) {
				await page.clock.setFixedTime(fetched.getTime() + minutes * 60_000);
				await page.clock.runFor("00:30");
				await expect(airportCard(page, "EGLL")).toContainText(`Last fetched ${clockOf(fetched)} UTC · ${age}`);
				await expect(metar).toHaveCSS("color", rgb(colour));
			}
			await expectAccessible(page);

			await server.start();
			await button(page, "Refresh").click();
			await expect(metar).toHaveCSS("color", rgb(lightPalette.text));
			await expect(shown(page, "Requires connection")).toBeHidden();
		});

		test("an old observation shows its own age, and NOTAM ends read as they are meant", async ({ page, server }) => {
			const observed = new Date(Date.now() - 4 * HOUR_MS);
			await postWeather(server, {
				metars: [`EDDF ${dayAndTime(observed)} 25010KT CAVOK 12/04 Q1020`],
				notams: [
					"A0001/23 NOTAMN A) EDDF B) 2301010000 C) PERM E) TWY L RENAMED",
					"A0002/23 NOTAMN A) EDDF B) 2301010000 C) 2312312359EST E) ILS 25L U/S",
				],
			});
			await signIn(page);
			await addAirports(page, "eddf");

			const card = airportCard(page, "EDDF");
			await expect(card).toContainText(new RegExp(`Observed ${clockOf(observed)} UTC · 4 h 0\\d min ago`));
			await expect(card).toContainText(/Last fetched \d\d:\d\d UTC · 0 min ago/);
			await expect(metarOf(page, "EDDF")).toHaveCSS("color", rgb(lightPalette.text));
			await expect(card).toContainText("No TAF for this airport");
			await expect(card).not.toContainText("Sample data");
			await expect(notam(page, "A0001/23")).toContainText("From 1 Jan 2023 00:00 UTC · Permanent");
			await expect(notam(page, "A0002/23")).toContainText("Until 31 Dec 2023 23:59 UTC (estimated)");
		});
	});
}

test("the flight's airports are there unasked, and typed ones are kept until removed", async ({ page }) => {
	await signIn(page);
	await setFlight(page, "DA101", "LFPG", "EGLL");
	await openTab(page, "Tools");
	await expect(airportCard(page, "LFPG")).toContainText(/Departure.*Sample data: not for flight.*09008KT/);

	await addAirports(page, "zzzz; egl");
	await expect(shown(page, "is not a four-character ICAO code")).toBeVisible();
	await expect(field(page, "ICAO codes")).toHaveValue("zzzz; egl");
	await addAirports(page, "zzzz;egll/ZZZZ");
	await page.reload();
	await page.setViewportSize({ width: 820, height: 1400 });
	await expect(airportCard(page, "EGLL")).toHaveCount(1);
	await expect(airportCard(page, "ZZZZ")).toContainText("no METAR, TAF or NOTAM for ZZZZ");
	await expectAccessible(page);

	await button(page, "Remove ZZZZ").click();
	await expect(airportCard(page, "ZZZZ")).toBeHidden();
});

test("Refresh brings a newer report, and keeps the cache when the server fails", async ({ page, context, server }) => {
	await signIn(page);
	await addAirports(page, "EGLL");
	await expect(metarOf(page, "EGLL")).toContainText("26009KT");
	await postWeather(server, { metars: [`EGLL ${dayAndTime(new Date())} 31022KT 9999 SCT030 11/05 Q1009`] });

	await context.route(/\/weather\?/, (route) =>
		route.fulfill({ status: 500, json: { code: "SERVER_FAULT", message: "" } }),
	);
	await button(page, "Refresh").click();
	await expect(shown(page, "The reports could not be refreshed")).toBeVisible();
	await expect(metarOf(page, "EGLL")).toContainText("26009KT");

	await context.unrouteAll();
	await button(page, "Refresh").click();
	await expect(metarOf(page, "EGLL")).toContainText("31022KT");
	await expect(shown(page, "could not be refreshed")).toBeHidden();
});

test("a large airport's real NOTAMs start folded, and only those in view are drawn", async ({ page, server }) => {
	test.skip(!hasSharedData, NO_SHARED_DATA);
	// Their fixed ends have passed, so they are moved on to a year to come.
	const notams = readSharedJson("data/weather/notams.json").map(({ raw }) => raw.replace(/C\) \d\d/, "C) 68"));
	await postWeather(server, { notams });
	await signIn(page);
	await addAirports(page, "kjfk phnl");
	await expect(airportCard(page, "PHNL")).toBeInViewport();

	await airportCard(page, "KJFK")
		.getByRole("button", { name: /^Show \d\d NOTAMs/ })
		.click();
	await expect(notam(page, "KJFK").first()).toBeInViewport();
	expect(await notam(page, "KJFK").count()).toBeLessThan(30);
});
