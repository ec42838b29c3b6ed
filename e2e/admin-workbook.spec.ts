import { execFileSync } from "node:child_process";

import ExcelJS from "exceljs";

import { pastePrintedLanding } from "@/testing/printed-landing";
import { hasSharedData, NO_SHARED_DATA, readSharedJson, sharedPath } from "@/testing/shared-data";
import { workbookOf } from "@/testing/workbooks";

import { confirm, confirmSuspects, dialog, openAdmin, save, section, upload } from "./support/admin";
import { button, chooseAircraft, fillIn, picker, signIn } from "./support/crew";
import { enter, expectFigures, fillTakeoff } from "./support/performance";
import { CLI } from "./support/server";
import { expect, test } from "./support/test";

test.skip(!hasSharedData, NO_SHARED_DATA);

function findCell(sheet, value) {
	let found;
	sheet.eachRow((row) => row.eachCell((cell) => (found ??= cell.value === value ? cell : undefined)));
	return found;
}

/** The 777 as an engineer would hand it in: for flight, with its landing table as the manual prints it. */
async function engineersWorkbook(file) {
	execFileSync(process.execPath, [CLI, "export-database", sharedPath("cases/b777-300er/database.json"), "--out", file]);
	const workbook = await new ExcelJS.Workbook().xlsx.readFile(file);
	pastePrintedLanding(workbook);
	const [settings] = workbook.worksheets;
	settings.getCell(findCell(settings, "For flight").row, 2).value = "yes";
	return workbook;
}

test("the 777 goes from a workbook to a pilot's takeoff, and a mistyped cell is caught on the way", async ({
	page,
	secondTablet: cockpit,
}) => {
	test.slow();
	const { input, expect: answer } = readSharedJson("cases/b777-300er/cases.json").find(
		({ name }) => name === "random 1",
	);
	const workbook = await engineersWorkbook(test.info().outputPath("b77w.xlsx"));
	const fieldLimit = findCell(workbook.getWorksheet("Takeoff"), 294_600);
	await signIn(page, "admin");
	await openAdmin(page);

	fieldLimit.value = 349_600;
	await button(page, "Publish a file").click();
	await upload(page, "mistyped.xlsx", await workbook.xlsx.writeBuffer());
	await expect(dialog(page)).toContainText(/349,?600/);
	await expect(dialog(page)).toContainText(`Takeoff!${fieldLimit.address},`);
	await expect(button(page, "Publish")).toBeDisabled();

	fieldLimit.value = 294_600;
	await button(dialog(page), "Back").click();
	await upload(page, "mended.xlsx", await workbook.xlsx.writeBuffer());
	await expect(dialog(page)).toContainText("It replaces nothing");
	await expect(dialog(page)).not.toContainText(/349,?600/);
	await confirmSuspects(page);
	await confirm(page);

	const { headingDeg, slopePct, toraM } = input.runway;
	const airports = [
		[
			"ICAO",
			"Elevation (ft)",
			"Variation",
			"Runway",
			"Heading",
			"Slope",
			"TORA (m)",
			"TODA (m)",
			"ASDA (m)",
			"LDA (m)",
		],
		["ZZZZ", input.elevationFt, 0, 9, headingDeg, slopePct, toraM, toraM, toraM, toraM],
	];
	await page.getByRole("button", { name: /^Airports/ }).click();
	await fillIn(page, { Version: "2" });
	await upload(page, "airports.xlsx", await workbookOf({ Runways: airports }));
	await confirm(page);

	await section(page, "Aircraft");
	await button(page, "Add aircraft").click();
	await picker(page, "Fleet").selectOption({ label: "Paris" });
	const database = picker(page, "Performance database");
	await database.selectOption({ label: await database.getByText(/^B77W/).textContent() });
	await fillIn(page, { Registration: "F-WIDE", DOW: "168 000", DOI: "50" });
	await save(page);

	await signIn(cockpit);
	await chooseAircraft(cockpit, "F-WIDE");
	await fillTakeoff(cockpit, {
		...{ Airport: "ZZZZ", Runway: "09", "Runway condition": "Wet", "Wind °M": `090/${input.windKt}` },
		...{ OAT: input.oatC, QNH: input.qnhHpa, Weight: input.weightKg },
	});
	await enter(cockpit, { "Anti-ice": "Off or engine", Packs: "Off" });
	await expectFigures(cockpit, { V1: `${answer.v1Sel} kt`, VR: `${answer.vr} kt`, V2: `${answer.v2} kt` });
});
