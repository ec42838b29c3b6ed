import { act, fireEvent, renderHook, screen, waitFor, within } from "@testing-library/react-native";

import { Dialog } from "@/components/Dialog";
import { Select } from "@/components/Select";
import { useScopeKey } from "@/hooks/useAircraft";
import { useRecordRows } from "@/hooks/useRecordRows";
import { startApp } from "@/store/account";
import { flushStores } from "@/store/persisted";
import { syncNow } from "@/store/sync";
import { scopeKey, setFlight } from "@/store/useCockpit";
import { reportTakeoffLimit, useHandoff } from "@/store/useHandoff";
import { removeRecord, saveRecord, useRecords } from "@/store/useRecords";
import { expectFigure, field, finalise, FLIGHT, openWithLoad, shows, tap, type } from "@/testing/loadsheet-screen";
import { LOADING_FILE, sheetWith } from "@/testing/loadsheets";
import { loadsheetRecord, takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

import { SheetReporter } from "./SheetReporter";
import { finalise as keepAsFinal } from "./sheet/records";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

const saved = () => useRecords.getState().summaries;

/** Each takes over `screen`, so it ends a test. */
const history = () => renderHook(useRecordRows).result.current.rows;
const handoff = () => renderHook(() => useHandoff(useScopeKey())).result.current;

async function proposeChange(place, direction, amount) {
	await tap("Last-minute change");
	fireEvent(screen.UNSAFE_getAllByType(Select)[0], "change", place);
	await tap(direction, "radio");
	type(amount);
}

async function recordChange(tow) {
	await tap("Record change");
	await waitFor(() => expect(screen.queryByText("Record change")).toBeNull());
	await waitFor(() => expectFigure("TOW", tow));
}

async function saveTakeoffLimit(server, limitWeightKg) {
	const record = takeoffRecord(server);
	await act(() => saveRecord(record));
	const limit = { recordId: record.id, limitWeightKg, limitCode: "FIELD", at: "2027-01-06T09:30:00.000Z" };
	const place = { airport: "LFPG", runway: "09R", intersection: "K3" };
	act(() => reportTakeoffLimit(scopeKey(server.users.pilot.id, "G-TRNA", null), { ...limit, ...place }));
}

test("finalising needs the commander, says when it cannot save, and happens once on a double tap", async () => {
	await openWithLoad();
	await tap("Finalise");
	await tap("Confirm and finalise");
	shows("Required");
	type({ Commander: "Test commander" });
	tablet.isFull = true;
	await tap("Confirm and finalise");
	await screen.findByText("The sheet could not be saved");

	tablet.isFull = false;
	const confirm = screen.getByRole("button", { name: "Confirm and finalise" });
	await act(async () => [fireEvent.press(confirm), fireEvent.press(confirm)]);
	await screen.findByText("Final: edition 1");
	shows("Test commander");
	expect(saved()).toMatchObject([{ status: "final", edition: 1, weightKg: 64_500 }]);
});

test("no path stores a blocked sheet as final", async () => {
	const record = loadsheetRecord(await signedIn(), { status: "draft", result: sheetWith({ doi: 90 }) });
	await expect(keepAsFinal({ scope: "any" }, record, "Test commander")).rejects.toThrow(
		"a blocked sheet cannot be final",
	);
	expect(saved()).toEqual([]);
});

test("last-minute changes count in all, and one too many makes the next edition", async () => {
	await openWithLoad();
	await finalise();
	const firstId = saved()[0].id;
	await proposeChange("zone/A", "On", { Number: 2 });
	await recordChange("64,668");
	// A pilot who already holds an id would not be sent it again.
	expect(saved().map(({ id }) => id)).not.toContain(firstId);
	await proposeChange("hold/3", "Off", { Mass: 300 });
	await recordChange("64,368");
	shows(/^468 kg of change in all, of 500 kg allowed/);
	expect(saved()).toMatchObject([{ edition: 1, changes: 2 }]);
	await tap("Print");
	expect(JSON.stringify(tablet.printed)).toMatch(/Takeoff weight\D+64,500\D+64,368.*Hold 3: cargo off/);

	await proposeChange("hold/1", "Off", { Mass: 33 });
	await tap("Make edition 2");
	expect(field("Hold 1")).toHaveDisplayValue("367");
	expectFigure("TOW", "64,335");
	await finalise(2);
	const editions = history().map(({ edition, superseded }) => [edition, superseded]);
	expect(editions).toEqual([
		[2, false],
		[1, true],
	]);
});

test("a last-minute change that breaks a limit, or takes off what is not there, is not recorded", async () => {
	await openWithLoad({ "Hold 1": 1100, "Hold 4": 0 });
	await finalise();
	await proposeChange("hold/1", "On", { Mass: 10 });
	await tap("Record change");
	shows("Hold 1 is 10 kg over its maximum of 1,100 kg.");
	await tap("Cancel");
	await proposeChange("hold/4", "Off", { Mass: 10 });
	await tap("Record change");
	shows("That is more than is on board there");
	expect(saved()).toMatchObject([{ changes: 0 }]);
});

test("a new edition can be given up, and a deleted edition's number is not used again", async () => {
	await openWithLoad();
	act(() => setFlight(FLIGHT));
	await finalise();
	await tap("New edition");
	type({ "Block fuel": 8000 });
	await tap("Back to edition 1");
	await tap("Discard");
	await screen.findByText("Final: edition 1");
	expectFigure("TOW", "64,500");

	await act(() => removeRecord(saved()[0].id));
	await screen.findByText("Edition 1 is no longer on this device");
	await tap("New sheet");
	shows(/^Draft · edition 2/);
});

test("a later sync leaves a final sheet as it was, and bars last-minute changes", async () => {
	const server = await openWithLoad();
	await finalise();
	server.editAircraft({ dow: 42_900 });
	server.publishDatabase({ version: "2" });
	await act(syncNow);
	await screen.findByText(/has changed since this sheet was finalised/);
	expectFigure("TOW", "64,500");
	shows("Edition 1 · database 1");
	await tap("Last-minute change");
	expect(screen.queryByText("Record change")).toBeNull();
	await tap("New edition");
	expectFigure("TOW", "64,800");
});

test("a takeoff's limit is offered to a draft, and only warned of on a final sheet", async () => {
	const server = await openWithLoad();
	await saveTakeoffLimit(server, 64_300);
	shows("From Takeoff: 64,300 kg on LFPG 09R from K3, saved 6 Jan 2027 09:30 UTC");
	await screen.findByText("Use as TOW maximum");
	await tap("Use as TOW maximum");
	shows("Takeoff weight is 200 kg over its maximum of 64,300 kg.");
	await tap("Remove limit");
	await finalise();
	await saveTakeoffLimit(server, 64_000);
	shows("This sheet's TOW is 500 kg above the latest takeoff limit");
	expectFigure("TOW", "of 78,000 kg");
});

test.each([
	["a deferral", (server) => server.defer({ melItemNumber: "32-41-01" })],
	["a new database", (server) => server.publishDatabase({ version: "2" })],
])("after %s, a takeoff's limit stays in use with a caution, and is no longer offered", async (_, change) => {
	const server = await openWithLoad();
	await saveTakeoffLimit(server, 64_600);
	await screen.findByText("Use as TOW maximum");
	await tap("Use as TOW maximum");
	change(server);
	await act(syncNow);
	await screen.findByText(/^The deferrals or the database have changed/);
	expectFigure("TOW", "of 64,600 kg");

	await tap("Remove limit");
	await screen.findByText(/^The deferrals or the database have changed/);
	expect(screen.queryByText("Use as TOW maximum")).toBeNull();
});

test("a takeoff limit that was not accepted is shown again before a signature or a last-minute change", async () => {
	const inDialog = (words) => within(screen.UNSAFE_getByType(Dialog)).queryByText(words);
	const server = await openWithLoad();
	await saveTakeoffLimit(server, 64_400);
	await tap("Finalise");
	expect(inDialog(/100 kg above the latest takeoff limit/)).toBeOnTheScreen();
	await tap("Cancel");

	await saveTakeoffLimit(server, 64_600);
	await finalise();
	await proposeChange("zone/A", "On", { Number: 2 });
	expect(inDialog(/68 kg above the latest takeoff limit/)).toBeOnTheScreen();
	expect(inDialog("Within all limits")).toBeNull();
});

test("a weight is sent with the sheet's standing, and a later change is reported", async () => {
	await openWithLoad({ "Hold 1": 1200 });
	await tap("Send LW to Landing");
	type({ "Hold 1": 400 });
	await tap("Send TOW to Takeoff");
	await finalise();
	await act(() => new Promise((resolve) => setTimeout(resolve, 300)));
	expect(handoff()).toMatchObject({
		sheetForLanding: { standing: "blocked", lwKg: 62_300 },
		sheetForTakeoff: { standing: "preliminary", towKg: 64_500 },
		sheet: { standing: "final", towKg: 64_500 },
	});
});

describe("after a restart, with its tab unopened, a sheet is still reported", () => {
	async function restart() {
		await flushStores();
		screen.unmount();
		await startApp();
		return renderHook(() => useHandoff(useScopeKey()), {
			wrapper: ({ children }) => (
				<>
					{children}
					<SheetReporter />
				</>
			),
		}).result;
	}

	test("when a sync changes a draft's DOW or database", async () => {
		const server = await openWithLoad();
		await tap("Send TOW to Takeoff");
		const told = await restart();
		server.editAircraft({ dow: 42_900 });
		await act(syncNow);
		await waitFor(() => expect(told.current.sheet).toMatchObject({ standing: "preliminary", towKg: 64_800 }));

		server.publishDatabase({ version: "2", checks: [], limits: { ...LOADING_FILE.limits, maxLandingKg: 61_000 } });
		await act(syncNow);
		await waitFor(() => expect(told.current.sheet.standing).toBe("blocked"));
	});

	test("when the final one is deleted", async () => {
		await openWithLoad();
		await finalise();
		const told = await restart();
		await waitFor(() => expect(saved()).toHaveLength(1));
		expect(told.current.sheet.standing).toBe("final");
		await act(() => removeRecord(saved()[0].id));
		await waitFor(() => expect(told.current.sheet).toBeNull());
	});
});
