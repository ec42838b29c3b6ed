import { once } from "node:events";
import { createServer } from "node:http";

import { buildSamplePdf, PDF_MANUAL_TITLE } from "@/sample/library/pdf-manual";

import { button, expectAccessible, field, goOffline, openTab, shown, signIn, sync } from "./support/crew";
import { activePdf, damaged, pdfWithLandscapeCover, scannedPdf, SCANS } from "./support/pdfs";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const row = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });
const sheet = (page, number) => page.getByRole("group", { name: `Page ${number}`, exact: true });

async function publishDocument(server, title, content, version = "1") {
	await publish(await server.apiAs("admin"), { kind: "document", manual: "Notices", title, version }, content);
}

async function openLibrary(page) {
	await signIn(page);
	await openTab(page, "Documents");
}

async function goToPage(page, number) {
	await field(page, "Go to page").fill(String(number));
	await page.keyboard.press("Enter");
}

/** From 0 for black to 255 for white. */
const shadeAtCentre = (page, number) =>
	sheet(page, number)
		.locator("canvas")
		.evaluate((canvas) => canvas.getContext("2d").getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data[0]);

test("acceptance 11: each module says that the operator has published nothing", async ({ page }) => {
	await signIn(page, "pilot", "EMPTY");
	for (const tab of ["Documents", "Weight", "Takeoff", "Landing", "MEL", "Checklists", "Tools"]) {
		await openTab(page, tab);
		await expect(page.getByRole("tab", { name: tab, exact: true })).toHaveAttribute("aria-selected", "true");
		await expect(shown(page, "Nothing published by your operator yet"), tab).toBeVisible();
	}
});

test("the library folds by manual and is searched by title, with no aircraft chosen", async ({ page }) => {
	await openLibrary(page);
	await expectAccessible(page);
	await row(page, "Aircraft manual").click();
	await expect(row(page, "Loading the Tern")).toBeHidden();
	await expect(row(page, "Aircraft manual")).toContainText("2 new");
	await expect(row(page, "Winter operations")).toBeVisible();

	await page.getByRole("searchbox").fill("tern LOAD");
	await expect(row(page, "Loading the Tern")).toContainText("Aircraft manual");
	await expect(row(page, "Winter operations")).toBeHidden();
	await page.getByRole("searchbox").fill("volcanic ash");
	await expect(shown(page, "Nothing matches your search")).toBeVisible();
});

test("Markdown and PDF open for the first time offline, and are then no longer new", async ({ page, server }) => {
	const fetched = [];
	page.on("request", (request) => fetched.push(request.url()));
	await openLibrary(page);
	await goOffline(page, server);
	expect(fetched.filter((url) => /pdfjs|Viewer/.test(url))).toEqual([]);

	await row(page, "Loading the Tern").click();
	await expect(page.getByRole("heading", { name: "Maximum weights" })).toBeVisible();
	await expect(shown(page, "78,000 kg")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Back").click();

	await row(page, PDF_MANUAL_TITLE).click();
	await expect(sheet(page, 1)).toContainText("About this guide");
	await expectAccessible(page);
	await button(page, "Back").click();

	await page.reload();
	await expect(row(page, "Winter operations")).toContainText("New");
	await expect(row(page, "Loading the Tern")).not.toContainText("New");
	await expect(row(page, PDF_MANUAL_TITLE)).not.toContainText("New");
});

test("revision 2 replaces revision 1 on the device, and is new again", async ({ page, server }) => {
	await publishDocument(server, "Fuel policy", "Carry 200 kg for taxi.");
	await openLibrary(page);
	await row(page, "Fuel policy").click();
	await expect(shown(page, "Carry 200 kg")).toBeVisible();
	await button(page, "Back").click();
	await expect(row(page, "Fuel policy")).not.toContainText("New");

	await publishDocument(server, "Fuel policy", "Carry 300 kg for taxi.", "2");
	await sync(page);
	await expect(row(page, "Fuel policy")).toContainText(/Revision 2.*New/);
	await goOffline(page, server);
	await row(page, "Fuel policy").click();
	await expect(shown(page, "Carry 300 kg")).toBeVisible();
});

test("a 1,000-page PDF draws only the pages near the window", async ({ page, server }) => {
	await publishDocument(server, "Long manual", await buildSamplePdf(1000));
	await openLibrary(page);
	await row(page, "Long manual").click();
	await expect(sheet(page, 1)).toContainText("page 1 of 1000");

	await goToPage(page, 737);
	await expect(sheet(page, 737)).toContainText("page 737 of 1000");
	await expect(sheet(page, 737)).toBeInViewport();
	expect(await page.locator("canvas").count()).toBeLessThanOrEqual(4);

	const { width, height } = await sheet(page, 737).boundingBox();
	await button(page, "Zoom in").click();
	await expect(sheet(page, 737)).toHaveCSS("width", `${width * 1.5}px`);
	await expect(field(page, "Go to page")).toHaveValue("737");
	await page.mouse.move(600, 500);
	await page.mouse.wheel(0, height * 3);
	await expect(field(page, "Go to page")).toHaveValue("739");

	await button(page, "History").click();
	await button(page, "Back").click();
	await page.setViewportSize({ width: 820, height: 1180 });
	await expect(sheet(page, 739)).toBeInViewport({ ratio: 0.3 });

	await goToPage(page, 1001);
	await expect(shown(page, "Enter a page from 1 to 1000")).toBeVisible();
	await expect(field(page, "Go to page")).toHaveValue("739");
	await goToPage(page, 1000);
	await expect(sheet(page, 1000)).toBeInViewport();
	await expect(button(page, "Next page")).toBeDisabled();
});

test("a PDF with a landscape cover shows its other pages at full width, and reopens where it was left", async ({
	page,
	server,
}) => {
	await publishDocument(server, "Covered", await pdfWithLandscapeCover(12));
	await openLibrary(page);
	await row(page, "Covered").click();
	await goToPage(page, 7);
	await expect(sheet(page, 7)).toContainText("Sheet 7");
	const drawnWidth = await sheet(page, 7)
		.locator("canvas")
		.evaluate(({ width }) => width);
	expect(drawnWidth).toBeGreaterThan((await sheet(page, 7).boundingBox()).width - 2);

	await button(page, "Back").click();
	await row(page, "Covered").click();
	await expect(field(page, "Go to page")).toHaveValue("7");
	await expect(sheet(page, 7)).toBeInViewport({ ratio: 0.3 });
});

test("the mouse wheel reaches the end of a long Markdown manual", async ({ page, server }) => {
	const sections = Array.from(
		{ length: 120 },
		(_, n) => `## Section ${n}\n\n${"Words to read. ".repeat(1 + (n % 7) * 9)}`,
	);
	await publishDocument(server, "Long text", `${sections.join("\n\n")}\n\nThe very end`);
	await openLibrary(page);
	await row(page, "Long text").click();
	await expect(shown(page, "Section 0")).toBeVisible();
	await page.mouse.move(600, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 1500);
		await expect(shown(page, "The very end")).toBeInViewport({ timeout: 50 });
	}).toPass({ intervals: [0], timeout: 40_000 });
});

test("a text file keeps its line ends and its asterisks", async ({ page, server }) => {
	const form = new FormData();
	form.append("file", new Blob(["\uFEFF*** FUEL ***\r\nLFPG   2 * 300 * 4\r\n\r\n# 7 closed"]), "notice.txt");
	await (
		await server.apiAs("admin")
	)("POST", "/admin/publish?kind=document&manual=Notices&title=Telex&version=1", form);
	await openLibrary(page);
	await row(page, "Telex").click();
	expect(await shown(page, "FUEL").innerText()).toBe("*** FUEL ***\nLFPG   2 * 300 * 4");
	await expect(shown(page, "# 7 closed")).toBeVisible();
});

test("scanned pages are drawn offline, and one that cannot be drawn says so", async ({ page, server }) => {
	const scans = Object.values(SCANS);
	await publishDocument(server, "Scans", await scannedPdf([...scans, ...scans.map(damaged)]));
	await openLibrary(page);
	await goOffline(page, server);
	await row(page, "Scans").click();
	for (const number of [1, 2, 3]) {
		await goToPage(page, number);
		expect(await shadeAtCentre(page, number)).toBe(0);
		await expect(sheet(page, number)).not.toContainText("could not be drawn");
	}
	for (const number of [4, 5, 6]) {
		await goToPage(page, number);
		await expect(sheet(page, number)).toContainText("could not be drawn");
	}
});

test("a broken PDF gets a message, and stays new", async ({ page, server }) => {
	await publishDocument(server, "Broken", "%PDF-1.7\nNothing of a PDF lies between its marks.\n%%EOF");
	await openLibrary(page);
	await row(page, "Broken").click();
	await expect(shown(page, "This PDF cannot be opened")).toBeVisible();
	await button(page, "Back").click();
	await expect(row(page, "Broken")).toContainText("New");
});

test.describe("with no help from the server's content security policy, as on a tablet", () => {
	test.use({ bypassCSP: true });

	test("a document runs no script and fetches nothing", async ({ page, server, context }) => {
		const events = [];
		const witness = createServer((request, reply) => reply.end(String(events.push(request.url))));
		await once(witness.listen(0, "127.0.0.1").unref(), "listening");
		const url = `http://127.0.0.1:${witness.address().port}`;
		page.on("dialog", (dialog) => events.push(dialog.message()));
		context.on("page", (opened) => events.push(opened.url()));

		const markdown = [
			`![Apron chart](${url}/picture.png)`,
			`[Read more](${url}/link)`,
			`[![Logo](${url}/logo.png)](${url}/logo-link)`,
			`<script>alert("Hello")</script> <img src="${url}/html.png" onerror="alert('Hello')">`,
		];
		await publishDocument(server, "Active text", markdown.join("\n\n"));
		await publishDocument(server, "Active PDF", await activePdf(url));
		await openLibrary(page);

		await row(page, "Active text").click();
		await expect(shown(page, "Picture not included in this document: Apron chart")).toBeVisible();
		await expect(shown(page, '<script>alert("Hello")</script>')).toBeVisible();
		await shown(page, "Read more").click();
		await shown(page, "Logo").click();
		await button(page, "Back").click();
		await row(page, "Active PDF").click();
		await expect(sheet(page, 1)).toContainText("Fuel bulletin");
		await sheet(page, 1).click();
		await button(page, "Back").click();

		// The witness does hear this page when it calls.
		await page.evaluate((address) => fetch(address, { mode: "no-cors" }).then(() => null), `${url}/control`);
		expect(events).toEqual(["/control"]);
		witness.close();
	});
});
