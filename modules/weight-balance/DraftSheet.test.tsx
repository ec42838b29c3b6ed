import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { startApp } from "@/store/account";
import { flushStores } from "@/store/persisted";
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
	openWithLoad,
	shows,
	showScreen,
	tap,
	type,
} from "@/testing/loadsheet-screen";
import { LOADING_FILE, sheetWith } from "@/testing/loadsheets";
import { tablet } from "@/testing/tablet/hardware";
import { TestServer } from "@/testing/test-server";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

afterAll(chartSettled);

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
	await openWithLoad({ "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 1500 });
	await tap("Finalise");
	expect(screen.queryByLabelText("Commander")).toBeNull();
	expect(useRecords.getState().summaries).toEqual([]);

	await screen.findByText("Move 950 kg from hold 4 to hold 1.");
	expect([isAtFault("Hold 4"), isAtFault("Hold 3")]).toEqual([true, false]);
	await tap("Apply");
	shows("Within all limits");
	expect(field("Hold 1")).toHaveDisplayValue("950");
	await tap("Undo");
	shows("Cannot finalise");
	expect(field("Hold 4")).toHaveDisplayValue("1500");

	type({ "Trip fuel": 9000 });
	await screen.findByText(/^No single move/);
});

test("the fix of an earlier load can be neither seen nor applied while the next is found", async () => {
	await openWithLoad({ "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 1500 });
	await screen.findByText("Move 950 kg from hold 4 to hold 1.");
	type({ "Hold 4": 1400 });
	expect(screen.queryByText(/^Move/)).toBeNull();
	expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
	expect(await screen.findByText(/^Move/)).not.toHaveTextContent(/950/);
});

test("a fix can still be undone after the tablet is turned", async () => {
	const window = Dimensions.get("window");
	await openWithLoad({ "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 1500 });
	await screen.findByText(/^Move/);
	await tap("Apply");
	act(() => Dimensions.set({ window: { ...window, width: 1180, height: 820 } }));
	await tap("Undo");
	expect(field("Hold 4")).toHaveDisplayValue("1500");
	act(() => Dimensions.set({ window }));
});

test("spreads a total over the zones, unless it has too few seats", async () => {
	await openWithLoad({ "Total to spread": 181 });
	await tap("Spread over zones");
	shows("The cabin has 180 seats");
	type({ "Total to spread": 90 });
	await tap("Spread over zones");
	expect(["A", "B", "C"].map((zone) => field(`Zone ${zone}`).props.value)).toEqual(["27", "33", "30"]);
});

test("says that a DOW was changed, and keeps the draft over a restart", async () => {
	await openWithLoad({ DOW: 43_000 });
	await flushStores();
	screen.unmount();
	await startApp();
	await showScreen();
	expectFigure("ZFW", "58,100");
	shows(/^Changed for this sheet.*42,600 kg/);
	await tap("Restore");
	expectFigure("ZFW", "57,700");
});

test("a load follows into the flight that is entered, and the next leg is only offered it", async () => {
	await openWithLoad();
	act(() => setFlight(FLIGHT));
	shows("This load was typed before flight DM101 was entered");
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
		await tap("By category", "switch");
		type({ "Zone C Adults": "", "Zone C Children": 50 });
		expectFigure("ZFW", "55,250");
		expectFigure("ZFW", new RegExp(`Index ${(onTrna().indexZfw - (50 * 49 * 7.8) / 1000).toFixed(2)}`));
		await tap("By category", "switch");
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
		fireEvent(screen.getByTestId("envelope-chart"), "layout", { nativeEvent: { layout: { width: 480, height: 450 } } });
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
