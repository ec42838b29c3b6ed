import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { lightPalette } from "@/constants/palettes";
import { Failure } from "@/services/failure";
import { fixedWeather } from "@/services/weather-source";
import { syncNow } from "@/store/sync";
import { setWeatherSource } from "@/store/useWeather";
import { signedIn } from "@/testing/signed-in";
import { TestServer } from "@/testing/test-server";

import { ToolsScreen } from "./ToolsScreen";

const heathrow = {
	icao: "EGLL",
	metarRaw: "EGLL 312359Z 24012KT 9999 FEW030 14/06 Q1018",
	metarTime: "2027-03-31T23:59:00Z",
	tafRaw: "TAF EGLL 312300Z 0100/0206 24012KT 9999 SCT030",
	tafTime: "2027-03-31T23:00:00Z",
	notams: [
		{ id: "A1/27", text: "TWY A CLSD", start: "2027-03-30T00:00:00Z", end: "2027-04-01T00:30:00Z", endKind: "fixed" },
		{ id: "A2/27", text: "ILS U/S", start: "2027-04-01T00:40:00Z", end: "2027-04-01T01:00:00Z", endKind: "estimated" },
		{ id: "A3/27", text: "CRANE", start: null, end: null, endKind: "unknown" },
	],
	fetchedAt: "2027-04-01T00:10:00Z",
	sample: false,
};

beforeEach(() => {
	jest.useFakeTimers({ now: new Date(heathrow.fetchedAt), advanceTimers: true });
	setWeatherSource(fixedWeather([heathrow]));
});
afterEach(() => jest.useRealTimers());

const wait = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

async function open(options = {}) {
	const server = await signedIn({ withAircraft: false, ...options });
	render(<ToolsScreen />);
	return server;
}

async function add(typed) {
	fireEvent.changeText(screen.getByLabelText("ICAO codes"), typed);
	await act(async () => fireEvent.press(screen.getByRole("button", { name: "Add" })));
}

test("it opens with nothing published, and still shows the weather that is asked for", async () => {
	await open({ server: new TestServer() });
	expect(screen.getByText("Nothing published by your operator yet")).toBeOnTheScreen();
	await add("egll");
	expect(screen.getByText("Observed 23:59 UTC · 11 min ago")).toBeOnTheScreen();
	expect(screen.getByText("Issued 23:00 UTC · 1 h 10 min ago")).toBeOnTheScreen();
	expect(screen.getByText("End unknown: see the text")).toBeOnTheScreen();
});

test("acceptance 8: the cache ages on screen, and a pull renews it", async () => {
	const server = await open();
	await add("EGLL");
	expect(screen.getByText("Not yet in force")).toBeOnTheScreen();
	server.isReachable = false;
	await act(syncNow);
	expect(screen.getByText("Requires connection")).toBeOnTheScreen();

	await wait(61);
	expect(screen.getByText(heathrow.metarRaw)).toHaveStyle({ color: lightPalette.caution });
	expect(screen.getByText(/^Last fetched 00:10 UTC/)).toHaveStyle({ color: lightPalette.caution });
	expect(screen.getAllByText("Ended")).toHaveLength(1);
	await wait(120);
	expect(screen.getByText(heathrow.metarRaw)).toHaveStyle({ color: lightPalette.danger });

	await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
	expect(screen.getByText(heathrow.metarRaw)).toHaveStyle({ color: lightPalette.text });
	expect(screen.getByText("Observed 23:59 UTC · 3 h 12 min ago")).toHaveStyle({ color: lightPalette.danger });
});

test("an airport that could not be fetched stays listed, and a sync ends the failure", async () => {
	await open();
	setWeatherSource({ fetch: () => Promise.reject(new Failure("server")) });
	await add("EGLL");
	expect(screen.getByText("Not fetched yet")).toBeOnTheScreen();
	expect(screen.getByText(/could not be refreshed. The server reported a fault/)).toBeOnTheScreen();

	setWeatherSource(fixedWeather([heathrow]));
	await act(syncNow);
	expect(screen.getByText(heathrow.metarRaw)).toBeOnTheScreen();
	expect(screen.queryByText(/could not be refreshed/)).toBeNull();
});

test.each([
	[" , ", "Type an ICAO code, such as EGLL"],
	["EGLL LHR", /LHR.* is not a four-character ICAO code/],
	[Array.from({ length: 21 }, (_, index) => `K${100 + index}`).join(), "The list holds 20 airports at most"],
])("'%s' adds nothing, and says why", async (typed, message) => {
	await open();
	await add(typed);
	expect(screen.getByText(message)).toBeOnTheScreen();
	expect(screen.getByText("No airports yet")).toBeOnTheScreen();
});

test("a slow clock does not make an observation look younger", async () => {
	const server = new TestServer();
	server.clockOffsetMs = 2 * 3_600_000 + 5000;
	await open({ server });
	await add("EGLL");
	expect(screen.getByText("Observed 23:59 UTC · 2 h 11 min ago")).toHaveStyle({ color: lightPalette.caution });
	expect(screen.queryByText("Not yet in force")).toBeNull();
});

test("a TAF is marked once its period has ended", async () => {
	await open();
	const day = heathrow.metarTime.slice(8, 10);
	const tafRaw = `TAF EGLL ${day}1700Z ${day}18/${day}24 24012KT`;
	setWeatherSource(fixedWeather([{ ...heathrow, tafRaw, tafTime: heathrow.metarTime }]));
	await add("EGLL");
	expect(screen.getByText("Expired")).toBeOnTheScreen();
});
