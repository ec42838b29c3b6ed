import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { sheetDraft } from "@/hooks/loadsheet/draft";
import { entriesOf } from "@/hooks/loadsheet/entries";
import { syncNow } from "@/store/sync";
import { selectAircraft, setFlight } from "@/store/useCockpit";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import {
	answerCaution,
	DEPARTURE,
	enter,
	finaliseSheet,
	FLIGHT,
	numberIn,
	open,
	press,
	result,
	settle,
	typed,
} from "@/testing/performance";
import { loadsheetRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";
import { sample } from "@/testing/test-server";

import { TakeoffScreen } from "./TakeoffScreen";

// Mistakes that have caused accidents or incidents elsewhere, each made here on purpose.

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

let server;

beforeEach(async () => {
	server = await signedIn();
	await open(<TakeoffScreen />);
});

const { Weight: _weight, ...NO_WEIGHT } = DEPARTURE;

const entries = () => ["Wind °M", "OAT", "QNH", "Weight"].map(typed);
const savedCount = () => useRecords.getState().summaries.length;

describe("the weight", () => {
	test("retyped wrongly needs an acknowledgement, which lapses with the figure", async () => {
		await finaliseSheet(server);
		await enter({ ...DEPARTURE, Weight: "62.9" });
		const caution = "Weight is 62,900 kg, but the loadsheet has 72,900 kg";
		expect(screen.getByText(caution)).toBeOnTheScreen();
		await press("Save");
		expect(savedCount()).toBe(1);

		await answerCaution();
		await enter({ Weight: "62,901" });
		await enter({ Weight: "62,900" });
		await answerCaution();
		await press("Save");
		await screen.findByRole("button", { name: "Saved" });
		expect(result()).toHaveTextContent(new RegExp(`Acknowledged: ${caution}`));
	});

	test("follows the sheet in force, and each change to that is announced anew", async () => {
		await finaliseSheet(server, { trim: 3.1 });
		await enter(NO_WEIGHT);
		expect([typed("Weight"), screen.queryByRole("alert")]).toEqual(["72,900", null]);
		expect(screen.getByText("Weight from loadsheet edition 1")).toBeOnTheScreen();

		await finaliseSheet(server, { edition: 2, trim: 4.3 });
		expect(screen.getByText("The loadsheet has changed: still 72,900 kg, trim 3.1 to 4.3")).toBeOnTheScreen();
		await answerCaution();
		await finaliseSheet(server, { edition: 3, trim: 5.6 });
		expect(screen.getByText("The loadsheet has changed: still 72,900 kg, trim 4.3 to 5.6")).toBeOnTheScreen();
		await answerCaution();
		await finaliseSheet(server, { edition: 4, trim: 5.6, towKg: 74_000 });
		expect(screen.getByText("The loadsheet has changed from 72,900 kg to 74,000 kg")).toBeOnTheScreen();
		expect(result()).toHaveTextContent(/74,000 kg.*Caution/);
	});

	test("of a draft is taken only when asked, and says how that sheet stands", async () => {
		const record = loadsheetRecord(server);
		act(() => sheetDraft.edit(() => entriesOf(record)));
		await enter(NO_WEIGHT);
		expect(result()).toHaveTextContent(/Still needed: Weight/);
		await press(/^Loadsheet: use/);
		expect(result()).toHaveTextContent(/PRELIMINARY/);

		act(() => sheetDraft.edit(() => ({ blockFuelKg: { kg: 25_000 } })));
		expect(screen.getByText(/^The loadsheet has changed from/)).toBeOnTheScreen();
		expect(screen.getByText(/comes from a loadsheet that is blocked$/)).toBeOnTheScreen();
	});

	test("from a final sheet is questioned when a sync changes the DOW", async () => {
		await finaliseSheet(server);
		await enter(NO_WEIGHT);
		server.editAircraft({ dow: 42_900 });
		await act(syncNow);
		expect(screen.getByText(/DOW: 42,600 kg → 42,900 kg/)).toBeOnTheScreen();
		expect(screen.getByText(/loadsheet is out of date/)).toBeOnTheScreen();
	});

	test("in pounds is quoted as typed", async () => {
		await finaliseSheet(server);
		act(() => setUnits({ mass: "lb" }));
		await enter({ ...DEPARTURE, Weight: "150000" });
		expect(screen.getByText(/^Weight is 150,000 lb, but/)).toBeOnTheScreen();
		await enter({ Weight: "200000" });
		expect(result()).toHaveTextContent(/200,000 lb/);
	});
});

test("the trim is read at the loadsheet's CG, and a typed one far from it is questioned", async () => {
	await finaliseSheet(server, { macPct: 24 });
	await enter(NO_WEIGHT);
	expect(result()).not.toHaveTextContent(/Needs the CG/);
	await enter({ CG: "29" });
	expect(screen.getByText("CG is 29.0 %MAC, but the loadsheet has 24.0 %MAC")).toBeOnTheScreen();
});

test("an airport that is not the flight's is questioned", async () => {
	act(() => setFlight({ ...FLIGHT, departure: "EGLL" }));
	await enter(DEPARTURE);
	expect(screen.getByText("The airport is LFPG, but the flight has EGLL")).toBeOnTheScreen();
});

describe("the last leg's figures", () => {
	test("go with the airport, even by way of a half-typed code", async () => {
		await enter(DEPARTURE);
		await enter({ Airport: "LFP" });
		await enter({ Airport: "LFPG" });
		expect(numberIn("V1")).toBe(139);
		await enter({ Airport: "EGL" });
		await enter({ Airport: "EGLL" });
		expect(result()).toHaveTextContent(/Still needed: Runway, Runway condition, Wind °M, OAT, QNH, Weight/);
	});

	test("go when a sync brings the airport that was typed", async () => {
		await enter(DEPARTURE);
		await enter({ Airport: "LFPO" });
		const airports = [{ ...sample().airports.airports[0], icao: "LFPO" }];
		server.publish({ kind: "airports", title: "Airports", version: "2" }, { format: 1, airports });
		await act(syncNow);
		await screen.findByRole("button", { name: "Runway 09R" });
		expect(entries()).toEqual(["", "", "", ""]);
	});

	test("go with the flight and with the aircraft", async () => {
		await enter(DEPARTURE);
		act(() => setFlight(FLIGHT));
		expect([typed("Airport"), ...entries()]).toEqual(["LFPG", "", "", "", ""]);
		await enter(DEPARTURE);
		act(() => selectAircraft(server.aircraft[1].id));
		await settle();
		expect(entries()).toEqual(["", "", "", ""]);
	});

	test("go when the tablet wakes for another duty, with no restart between", async () => {
		async function wakeAfter(hours) {
			const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + hours * 3_600_000);
			await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
			clock.mockRestore();
			await settle();
		}
		await enter(DEPARTURE);
		await wakeAfter(1);
		expect(typed("Weight")).toBe("64200");
		await wakeAfter(12);
		expect(entries()).toEqual(["", "", "", ""]);
	});

	test("are not what precedes the first airport, nor the current sheet's weight", async () => {
		await enter({ OAT: "15", Weight: "64200", Airport: "LFPG" });
		expect(entries()).toEqual(["", "15", "", "64200"]);
		await finaliseSheet(server);
		await enter({ Airport: "EGLL" });
		expect(entries()).toEqual(["", "", "", "72,900"]);
	});
});

describe("the runway", () => {
	test("and its intersection stay when wet becomes dry, and stand beside the speeds", async () => {
		await enter({ ...DEPARTURE, From: "K3", "Runway condition": "Wet" });
		await enter({ "Runway condition": "Dry" });
		expect(result()).toHaveTextContent(/LFPG 09R from K3 · TORA 3,300 m · dry.*V1\d+ kt/);
	});

	test("changes its name and its figures together, and drops the intersection", async () => {
		await enter({ ...DEPARTURE, From: "K2", Weight: "74000" });
		const long = numberIn("TOD");
		screen.unmount();
		await open(<TakeoffScreen />);
		await enter({ Runway: "09L" });
		expect(result()).toHaveTextContent(/LFPG 09L full length · TORA 2,700 m/);
		expect(numberIn("TOD")).toBeLessThan(long);
	});

	test("says when its obstacles were never surveyed", async () => {
		await enter({ ...DEPARTURE, Airport: "XSEA", Runway: "31", "Wind °M": "310/5", Weight: "52000" });
		expect(result()).toHaveTextContent(/Obstacles not checked/);
	});
});
