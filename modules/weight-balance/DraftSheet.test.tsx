import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { lightPalette } from "@/constants/palettes";
import { syncNow } from "@/store/sync";
import { selectAircraft, setFlight } from "@/store/useCockpit";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import {
	chartSettled,
	expectFigure,
	field,
	figure,
	FLIGHT,
	layOutChart,
	openWithLoad,
	restart,
	shows,
	tap,
	type,
} from "@/testing/loadsheet-screen";
import { LOADING_FILE, sheetWith } from "@/testing/loadsheets";
import { tablet } from "@/testing/tablet/hardware";
import { TestServer } from "@/testing/test-server";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() }, useIsFocused: () => true }));

afterAll(chartSettled);

const CARGO_AFT = { "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 1500 };

const { loading } = LOADING_FILE;
const isAtFault = (label) => field(label).props["aria-invalid"];
const onTrna = (change) => sheetWith({ dow: 42_600, doi: 48, ...change });

test("shows the figures as the load is typed, and no TOW until the fuel is given", async () => {
	await openWithLoad({ "Hold 4": "", "Taxi fuel": "" });
	expectFigure("ZFW", "57,400");
	expectFigure("TOW", "–");
	await tap("Finalise");
	shows("Required");

	type({ "Taxi fuel": 200 });
	expectFigure("TOW", "64,200");
	expectFigure("LW", "61,200");
	expect(figure("Underload")).toHaveTextContent(/4,600 kglimited by ZFW/);
	shows("Within all limits");
});

test("a blocked sheet is not finalised; its fix is applied and undone in one tap each", async () => {
	await openWithLoad(CARGO_AFT);
	await tap("Finalise");
	expect(screen.queryByLabelText("Commander")).toBeNull();
	expect(useRecords.getState().summaries).toEqual([]);

	await screen.findByText("Move 950 kg from hold 4 to hold 1.");
	expect([isAtFault("Hold 4"), isAtFault("Hold 3")]).toEqual([true, false]);
	shows("Blocked");
	await tap("Apply");
	shows("Within all limits");
	expect(screen.queryByText(/Blocked|Cannot finalise/)).toBeNull();
	expect(field("Hold 1")).toHaveDisplayValue("950");
	await tap("Undo");
	shows("Cannot finalise");
	expect(field("Hold 4")).toHaveDisplayValue("1500");

	type({ "Trip fuel": 9000 });
	await screen.findByText(/^No single move/);
});

test("nothing of other inputs stays mounted: not the fix of an earlier load, and no figure while a field is wrong", async () => {
	const mounted = (words) => screen.queryAllByText(words, { includeHiddenElements: true });
	await openWithLoad(CARGO_AFT);
	layOutChart();
	await screen.findByText("Move 950 kg from hold 4 to hold 1.");
	type({ "Hold 4": 1400 });
	expect(mounted(/^Move|Apply|59,700|66,500/)).toEqual([]);
	expect(await screen.findByText(/^Move/)).not.toHaveTextContent(/950/);

	const figures = /59,600|66,400|66,600|63,400|\d %MAC|^Index|limited by|^Move|outside/;
	expect(mounted(figures)).not.toEqual([]);
	type({ "Hold 4": "1.400" });
	expect(mounted(figures)).toEqual([]);
	expect(screen.queryAllByTestId(/^point-/, { includeHiddenElements: true })).toEqual([]);
});

test("an applied fix is still shown, and can be undone, after a restart", async () => {
	await openWithLoad(CARGO_AFT);
	await screen.findByText(/^Move/);
	await tap("Apply");
	await restart();
	shows("Fix applied: tell the loader");
	shows("Move 950 kg from hold 4 to hold 1.");
	await tap("Undo");
	expect(field("Hold 4")).toHaveDisplayValue("1500");
});

test("the ramp weight counts in the underload and the extra fuel, is shown, and is red when over", async () => {
	const holds = { "Hold 1": 500, "Hold 2": 1500, "Hold 3": 1500, "Hold 4": 500 };
	const fuel = { "Block fuel": 17_000, "Taxi fuel": 600, "Trip fuel": 14_000 };
	await openWithLoad({ DOW: 42_300, DOI: 41.5, "Zone A": 54, "Zone B": 66, "Zone C": 60, ...holds, ...fuel });
	layOutChart();
	expect(figure("Overload")).toHaveTextContent(/170 kglimited by ramp/);
	expect(within(figure("Ramp")).getByText(/^78,420/)).toHaveStyle({ color: lightPalette.danger });
	await screen.findByLabelText("CG envelope chart. ZFW. LW. TOW. Ramp over");
	type({ "Hold 3": 1300 });
	expect(figure("Underload")).toHaveTextContent(/30 kglimited by ramp/);
	expect(figure("Extra fuel")).toHaveTextContent(/30 kglimited by ramp/);
});

test("the registration's own maxima hold", async () => {
	const server = await openWithLoad();
	server.editAircraft({ limits: JSON.stringify({ maxTakeoffKg: 64_000 }) });
	await act(syncNow);
	shows("Takeoff weight is 500 kg over its maximum of 64,000 kg.");
});

test("a tap on a phase brings its envelope forward, and a broken one comes by itself", async () => {
	const expectFront = (envelope) => screen.findByTestId(`front-${envelope}`, { includeHiddenElements: true });
	await openWithLoad();
	layOutChart();
	await expectFront("takeoff");
	type(CARGO_AFT);
	await expectFront("zeroFuel");
	await tap("Show the envelope: LW");
	await expectFront("landing");
	await tap("In flight", "radio");
	await expectFront("inFlight");
});

test("no trip fuel is never within all limits, and must be confirmed", async () => {
	await openWithLoad({ "Trip fuel": 0 });
	shows("Check before finalising");
	await tap("Finalise");
	type({ Commander: "Test commander" });
	await tap("Confirm and finalise");
	expect(useRecords.getState().summaries).toEqual([]);
	await tap("No trip fuel is right");
	await tap("Confirm and finalise");
	await screen.findByText("Final: edition 1");
});

test("says that a DOW was changed, and keeps the draft over a restart", async () => {
	await openWithLoad({ DOW: 43_000 });
	await restart();
	expectFigure("ZFW", "58,100");
	shows(/^Changed for this sheet.*42,600 kg/);
	await tap("Restore");
	expectFigure("ZFW", "57,700");
});

test("a load follows into the flight that is entered, and the next leg is only offered it", async () => {
	await openWithLoad();
	act(() => setFlight(FLIGHT, { takesOver: true }));
	expectFigure("TOW", "64,500");

	act(() => setFlight({ ...FLIGHT, number: "DM102" }));
	expect(field("Zone A")).toHaveDisplayValue("");
	await tap("Move it here");
	expectFigure("TOW", "64,500");
});

test("load in a hold that a new database drops stops the sheet until it is dealt with", async () => {
	const server = await openWithLoad();
	server.publishDatabase({ version: "2", checks: [], loading: { ...loading, holds: loading.holds.slice(0, 3) } });
	await act(syncNow);
	await screen.findByText(/Hold 4: 300 kg/);
	expectFigure("ZFW", "–");
	await tap("Remove that load");
	expectFigure("ZFW", "57,400");
});

describe("faults that others have shipped", () => {
	test("a load stays with its registration", async () => {
		const { aircraft } = await openWithLoad();
		await act(async () => selectAircraft(aircraft[1].id));
		expect(await screen.findByLabelText("Zone A")).toHaveDisplayValue("");
		expectFigure("ZFW", "42,850");
		await act(async () => selectAircraft(aircraft[0].id));
		expectFigure("TOW", "64,500");
	});

	test("children move both mass and index, and the split is printed", async () => {
		await openWithLoad();
		await tap("By category", "radio");
		type({ "Zone C Adults": "", "Zone C Children": 50 });
		expectFigure("ZFW", "55,250");
		expectFigure("ZFW", new RegExp(`Index ${(onTrna().indexZfw - (50 * 49 * 7.8) / 1000).toFixed(2)}`));
		await tap("Adults", "radio");
		expect(field("Zone C Children")).toHaveDisplayValue("50");
		await tap("Print");
		expect(JSON.stringify(tablet.printed)).toMatch(/PRELIMINARY.*100 adults, 50 children/);
	});

	test("a separator is read or questioned, never guessed, and nothing else is lost", async () => {
		await openWithLoad();
		for (const typed of ["1,850", "1 850"]) {
			type({ "Hold 3": typed });
			expectFigure("ZFW", "58,550");
		}
		for (const typed of ["1.850", "18 50"]) {
			type({ "Hold 3": typed });
			shows("Unclear separator: type digits only");
			expectFigure("ZFW", "–");
		}
		expect(field("Hold 2")).toHaveDisplayValue("800");
	});

	test("a limit in kg holds for a mass in lb", async () => {
		const holds = loading.holds.map((hold) => (hold.id === "3" ? { ...hold, maxKg: 3402 } : hold));
		await openWithLoad(
			{ "Hold 1": 1100, "Hold 4": 0 },
			{ server: new TestServer().publishSample({ loading: { ...loading, holds } }) },
		);
		act(() => setUnits({ mass: "lb" }));
		type({ "Hold 3": "7,000" });
		shows("Within all limits");
		type({ "Hold 3": "7,600" });
		shows("Hold 3 is 100 lb over its maximum of 7,500 lb.");
		expect(field("Hold 3")).toHaveDisplayValue("7,600");
		await screen.findByText(/^Move 100 lb from hold 3/);
	});

	test("no figure drifts as the units change", async () => {
		await openWithLoad({ "Zone A": 54, "Zone B": 66, "Zone C": 60, "Hold 2": 801 });
		for (let turn = 0; turn < 10; turn++) {
			act(() => setUnits({ mass: "lb" }));
			expectFigure("ZFW", "132,765");
			fireEvent(field("Hold 2"), "focus");
			fireEvent(field("Hold 2"), "blur");
			act(() => setUnits({ mass: "kg" }));
			expectFigure("ZFW", "60,221");
		}
		expect(field("Hold 2")).toHaveDisplayValue("801");
	});

	test("a ZFW 1 kg under its maximum is inside, in the figures and on the chart", async () => {
		await openWithLoad({ DOW: 46_899 });
		layOutChart();
		expectFigure("ZFW", "61,999");
		shows("Within all limits");
		await screen.findByLabelText("CG envelope chart. ZFW. LW. TOW");
	});

	test("a breach of 0.001 blocks, and shows the digits that say why", async () => {
		const zeroFuel = { ...LOADING_FILE.envelope.zeroFuel, forward: [40_000, 62_000].map((kg) => [kg, 40.857]) };
		const server = new TestServer().publishSample({ checks: [], envelope: { ...LOADING_FILE.envelope, zeroFuel } });
		await openWithLoad({ DOI: (48 - onTrna().indexZfw + 40.856).toFixed(5) }, { server });
		expectFigure("ZFW", /Index 40\.856 \(40\.857 to/);
		shows(/^Zero-fuel CG is 0\.000\d %MAC forward of its limit of 21\.\d{4}\.$/);
	});

	test("the landing index comes from the fuel on board", async () => {
		await openWithLoad({ "Block fuel": 12_200, "Trip fuel": 3500 });
		const at8500 = 6.2 + ((3.1 - 6.2) * 900) / 2400;
		expectFigure("LW", new RegExp(`Index ${(onTrna().indexZfw + at8500).toFixed(2)}`));
	});

	test("a new DOW leaves what was typed, is named in a banner, and ends a signing", async () => {
		const server = await openWithLoad();
		await tap("Finalise");
		server.editAircraft({ dow: 42_900 });
		await act(syncNow);
		shows(/DOW.*42,600 kg.*42,900 kg/);
		expect(screen.queryByLabelText("Commander")).toBeNull();
		expect(field("Hold 3")).toHaveDisplayValue("1000");
		expectFigure("ZFW", "58,000");
	});
});
