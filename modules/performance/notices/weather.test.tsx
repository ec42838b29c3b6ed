import { act, fireEvent, screen } from "@testing-library/react-native";

import { text } from "@/i18n";
import { syncNow } from "@/store/sync";
import { setUnits } from "@/store/usePreferences";
import { useLastSync } from "@/store/useSync";
import { tryWeather } from "@/store/useWeather";
import { DEPARTURE, enter, lastToast, metar, open, press, result, typed } from "@/testing/performance";
import { signedIn } from "@/testing/signed-in";
import { sample } from "@/testing/test-server";

import { TakeoffScreen } from "../takeoff/TakeoffScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

let server;

beforeEach(async () => {
	server = await signedIn();
	await open(<TakeoffScreen />);
});

const entries = () => ["Wind °M", "OAT", "QNH", "Weight"].map(typed);

/** The report is cached, and then the tablet loses its connection. */
async function cache(report) {
	server.postWeather({ metars: [report.metarRaw] });
	await act(() => tryWeather([report.icao]));
	server.isReachable = false;
	await act(syncNow);
}

const fill = () => press(/^Fill from METAR/);

test("a double tap acknowledges one caution only", async () => {
	await cache(metar("LFPG", "09008KT 9999 16/06 Q1025"));
	await enter({ ...DEPARTURE, OAT: "-32" });
	const tap = () => fireEvent.press(screen.getAllByRole("button", { name: "Acknowledge" })[0]);
	tap();
	tap();
	expect(screen.getAllByRole("button", { name: "Acknowledge" })).toHaveLength(1);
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
