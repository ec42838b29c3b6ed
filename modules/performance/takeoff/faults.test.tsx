import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { syncNow } from "@/store/sync";
import { selectAircraft, setFlight } from "@/store/useCockpit";
import { reportSheet, sendSheet } from "@/store/useHandoff";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import { useLastSync } from "@/store/useSync";
import { tryWeather } from "@/store/useWeather";
import {
	currentScope,
	DEPARTURE,
	enter,
	figure,
	FLIGHT,
	lastToast,
	loadsheet,
	metar,
	numberIn,
	open,
	press,
	result,
	settle,
	typed,
} from "@/testing/performance";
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
		act(() => reportSheet(currentScope(), loadsheet()));
		await enter({ ...DEPARTURE, Weight: "62,900" });
		const caution = "Weight is 62,900 kg, but the loadsheet has 72,900 kg";
		expect(screen.getByText(caution)).toBeOnTheScreen();
		await press("Save");
		expect(savedCount()).toBe(0);

		await press("Acknowledge");
		await enter({ Weight: "62,901" });
		await enter({ Weight: "62,900" });
		await press("Acknowledge");
		await press("Save");
		await screen.findByRole("button", { name: "Saved" });
		expect(result()).toHaveTextContent(new RegExp(`Acknowledged: ${caution}`));
	});

	test("from a loadsheet says how that sheet stands, and has its trim while they match", async () => {
		await enter(DEPARTURE);
		act(() => sendSheet(currentScope(), loadsheet({ standing: "preliminary" }), "takeoff"));
		expect(result()).toHaveTextContent(/72,900 kg.*Trim5.2.*PRELIMINARY/);
		act(() => reportSheet(currentScope(), loadsheet()));
		expect(result()).toHaveTextContent(/Loadsheet edition 1/);

		act(() => reportSheet(currentScope(), loadsheet({ standing: "blocked", towKg: 73_000 })));
		expect(screen.getByText("The loadsheet has changed from 72,900 kg to 73,000 kg")).toBeOnTheScreen();
		expect([typed("Weight"), figure("Trim")]).toEqual(["72,900", null]);
		await press("Use 73,000 kg");
		expect(screen.getByText("73,000 kg comes from a loadsheet that is blocked")).toBeOnTheScreen();

		await enter({ Weight: "73,100" });
		expect(screen.queryByText(/^Weight from/)).toBeNull();
	});

	test("from a final sheet is questioned when a sync changes the DOW", async () => {
		await enter(DEPARTURE);
		act(() => sendSheet(currentScope(), loadsheet(), "takeoff"));
		server.editAircraft({ dow: 42_900 });
		await act(syncNow);
		expect(screen.getByText(/DOW: 42,600 kg → 42,900 kg/)).toBeOnTheScreen();
	});

	test("that is unchanged does not hide a new trim", async () => {
		await enter(DEPARTURE);
		act(() => sendSheet(currentScope(), loadsheet(), "takeoff"));
		act(() => reportSheet(currentScope(), loadsheet({ trim: 6 })));
		expect(screen.getByText(/still 72,900 kg, with a new trim/)).toBeOnTheScreen();
	});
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
		await screen.findByText("Every runway and intersection");
		expect(entries()).toEqual(["", "", "", ""]);
	});

	test("go with the flight and with the aircraft, for good", async () => {
		await enter(DEPARTURE);
		act(() => setFlight(FLIGHT));
		expect([typed("Airport"), ...entries()]).toEqual(["LFPG", "", "", "", ""]);
		await enter(DEPARTURE);
		for (const { id } of [...server.aircraft].reverse()) {
			act(() => selectAircraft(id));
			await settle();
			expect(entries()).toEqual(["", "", "", ""]);
		}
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
		act(() => sendSheet(currentScope(), loadsheet(), "takeoff"));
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
	test("is held against the METAR", async () => {
		await cache(metar("LFPG", "09008KT 9999 16/06 Q1025"));
		await enter({ ...DEPARTURE, OAT: "-32" });
		expect(screen.getByText("OAT is −32 °C, but the METAR has 16 °C")).toBeOnTheScreen();
		expect(screen.getByText("QNH is 1015 hPa, but the METAR has 1025 hPa")).toBeOnTheScreen();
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
		["VRB06KT", "VRB06", /^Tailwind 6.0 kt · crosswind 6.0 kt$/],
		["/////KT", "", /^Not in METAR$/],
		["27015MPS", "269/29", /^Tailwind 28.9 kt/],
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
