import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { sheetDraft } from "@/hooks/loadsheet/draft";
import { entriesOf } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";
import { syncNow } from "@/store/sync";
import { selectAircraft, setFlight } from "@/store/useCockpit";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import { useLastSync } from "@/store/useSync";
import { tryWeather } from "@/store/useWeather";
import {
	answerCaution,
	DEPARTURE,
	enter,
	figure,
	finaliseSheet,
	FLIGHT,
	lastToast,
	metar,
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

/** The report is cached, and then the tablet loses its connection. */
async function cache(report) {
	server.postWeather({ metars: [report.metarRaw] });
	await act(() => tryWeather([report.icao]));
	server.isReachable = false;
	await act(syncNow);
}

const fill = () => press(/^Fill from METAR/);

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
		expect(result()).toHaveTextContent(/74,000 kg.*Check cautions/);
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

test("a double tap acknowledges one caution only", async () => {
	await cache(metar("LFPG", "09008KT 9999 16/06 Q1025"));
	await enter({ ...DEPARTURE, OAT: "-32" });
	const tap = () => fireEvent.press(screen.getAllByRole("button", { name: "Acknowledge" })[0]);
	tap();
	tap();
	expect(screen.getAllByRole("button", { name: "Acknowledge" })).toHaveLength(1);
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

describe("the weather", () => {
	test("is held against the METAR, which entering the airport fetches", async () => {
		server.postWeather({ metars: [metar("LFPG", "09008KT 9999 16/06 Q1025").metarRaw] });
		await enter({ ...DEPARTURE, "Wind °M": "090/28", OAT: "-32" });
		expect(await screen.findByText("Wind is 090/28, but the METAR has 089/08")).toBeOnTheScreen();
		expect(result()).not.toHaveTextContent(/not checked/);
		expect(screen.getByText("OAT is −32 °C, but the METAR has 16 °C")).toBeOnTheScreen();
		expect(screen.getByText("QNH is 1015 hPa, but the METAR has 1025 hPa")).toBeOnTheScreen();
	});

	test("is said to be unchecked with no METAR, and with an old one", async () => {
		await enter(DEPARTURE);
		expect(result()).toHaveTextContent(/Notices and weather not checked/);
		await cache(metar("LFPG", "09008KT 9999 15/06 Q1015", 200));
		expect(result()).toHaveTextContent(/Weather not checked/);
	});

	test("points out a varying direction that would give a tailwind", async () => {
		await cache(metar("LFPG", "15010KT 120V240 9999 15/06 Q1015"));
		await enter({ ...DEPARTURE, "Wind °M": "149/10" });
		expect(screen.getByText(/varies from 119° to 239°: up to 9 kt of tailwind/)).toBeOnTheScreen();
	});

	test("that is typed while a slow METAR is on its way stays", async () => {
		await enter({ Airport: "LFPG" });
		server.postWeather({ metars: [metar("LFPG", "09008KT 9999 15/06 Q1015").metarRaw] });
		let arrive;
		server.intercept = () => new Promise((resolve) => (arrive = resolve));
		fireEvent.press(screen.getByRole("button", { name: /^Fill from METAR/ }));
		await enter({ "Wind °M": "270/8" });
		await act(async () => arrive());
		await screen.findAllByText("From METAR");
		expect(entries()).toEqual(["270/8", "15", "1015", ""]);
	});

	test("is asked for at every tap, and a server's fault is called that", async () => {
		await enter({ Airport: "LFPG" });
		server.isReachable = false;
		await fill();
		expect(lastToast()).toBe(text.sync.causes.unreachable);
		server.isReachable = true;
		server.intercept = () => ({ status: 500, body: { code: "SERVER_FAULT", message: "Fault" } });
		await fill();
		expect(lastToast()).toBe("The server reported a fault");
		server.intercept = () => undefined;
		server.postWeather({ metars: [metar("LFPG", "09008KT 9999 15/06 Q1015").metarRaw] });
		await fill();
		expect(typed("OAT")).toBe("15");
	});

	test.each(["2992", "29.92", "29,92"])("never takes a QNH of %s for hPa", async (QNH) => {
		await enter({ ...DEPARTURE, QNH });
		expect(result()).toHaveTextContent(/QNH: Looks like inHg/);
		act(() => setUnits({ pressure: "inHg" }));
		// A tablet selects the text on focus, so the first key replaces it and the field is never empty.
		await enter({ QNH: "2" });
		await enter({ QNH });
		expect(result()).toHaveTextContent(/QNH 29.92 inHg/);
	});

	test("turns a METAR's true wind magnetic", async () => {
		const [paris] = sample().airports.airports;
		const runways = [{ ...paris.runways.find(({ ident }) => ident === "09R"), headingDeg: 90 }];
		const airports = { format: 1, airports: [{ ...paris, magVarDeg: -15, runways }] };
		server.publish({ kind: "airports", title: "Airports", version: "2" }, airports);
		await act(syncNow);
		await cache(metar("LFPG", "18020KT 9999 16/06 Q1015"));
		await enter({ Airport: "LFPG", Runway: "09R" });
		await fill();
		expect(typed("Wind °M")).toBe("195/20");
		expect(screen.getByText(/^Tailwind 5.2 kt/)).toBeOnTheScreen();
	});

	test.each([
		["VRB06KT", "VRB06", /^Tailwind 6 kt · cross 6 kt/],
		["/////KT", "", /^Not in METAR$/],
		["27015MPS", "269/29", /^Tailwind 29 kt/],
	])("fills %s as '%s'", async (group, wind, words) => {
		await cache(metar("LFPG", `${group} 9999 M05/M08 A2992`));
		await enter(DEPARTURE);
		await fill();
		expect(entries()).toEqual([wind, "-5", "1013", "64200"]);
		expect(screen.getByText(words)).toBeOnTheScreen();
	});

	test("shows the age of an old report that was fetched just now, until the values are edited", async () => {
		server.postWeather({ metars: [metar("LFPG", "09008KT 9999 15/06 Q1015", 240).metarRaw] });
		await enter({ Airport: "LFPG" });
		await fill();
		expect(screen.getByText(/^Fill from METAR · 4 h 0[01] min/)).toBeOnTheScreen();
		expect(screen.getByText(/METAR that is 4 h 0[01] min old/)).toBeOnTheScreen();
		await enter({ OAT: "14" });
		expect(screen.getAllByText("From METAR")).toHaveLength(2);
	});

	test("does not look younger on a clock that is behind the server's", async () => {
		await cache(metar("LFPG", "09008KT 9999 15/06 Q1015", 10));
		act(() => useLastSync.setState({ clockOffsetMs: -2 * 3_600_000 }));
		await enter({ Airport: "LFPG" });
		await fill();
		expect(screen.getByText(/^Fill from METAR · 2 h 1[01] min/)).toBeOnTheScreen();
		expect(screen.getByText(/METAR that is 2 h 1[01] min old/)).toBeOnTheScreen();
	});

	test("announces a newer report, and changes nothing by itself", async () => {
		server.postWeather({ metars: [metar("LFPG", "09008KT 9999 15/06 Q1015", 40).metarRaw] });
		await enter({ Airport: "LFPG" });
		await fill();
		await cache(metar("LFPG", "09008KT 9999 17/06 Q1015"));
		expect(screen.getByText(/A newer METAR has arrived/)).toBeOnTheScreen();
		expect(typed("OAT")).toBe("15");
	});

	test("keeps what was typed when there is no report", async () => {
		await enter(DEPARTURE);
		await fill();
		expect(lastToast()).toBe("No METAR for LFPG");
		expect(typed("OAT")).toBe("15");
	});
});
