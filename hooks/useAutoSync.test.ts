import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { setFlight } from "@/store/useCockpit";
import { deferItem } from "@/store/useDeferrals";
import { useSync } from "@/store/useSync";
import { fetchWeather } from "@/store/useWeather";
import { signedIn } from "@/testing/signed-in";
import { changeNetwork } from "@/testing/tablet/hardware";

import { useAutoSync } from "./useAutoSync";

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const toForeground = () => AppState.addEventListener.mock.calls.at(-1)[1]("active");

afterEach(() => jest.useRealTimers());

test.each([
	["on return to the foreground", toForeground],
	["when a network with no internet appears", () => changeNetwork({ isConnected: true, isInternetReachable: false })],
	["every three minutes", () => jest.advanceTimersByTime(3 * 60_000)],
	["for a new flight", () => setFlight({ number: "DM1", date: "2027-01-06", departure: "LFPG", destination: "EGLL" })],
	[
		"to send a deferral",
		({ aircraft }) => deferItem({ aircraftId: aircraft[0].id, melItemNumber: "32-41-01", expiresAt: "2099-01-01" }),
	],
])("syncs once at the start, and once %s", async (_, trigger) => {
	const server = await signedIn();
	const syncs = () => server.requests.filter((request) => request === "GET /package").length;
	server.requests = [];
	jest.useFakeTimers();
	const { unmount } = renderHook(useAutoSync);
	await pass(1000);
	expect(syncs()).toBe(1);
	await act(async () => trigger(server));
	await pass(1000);
	expect(syncs()).toBe(2);
	unmount();
});

test('one failed request is checked at once, so the app does not stay offline beside "Synced"', async () => {
	const server = await signedIn();
	jest.useFakeTimers();
	const { unmount } = renderHook(useAutoSync);
	await pass(1000);
	server.intercept = ({ path }) => (path === "/weather" ? { status: 403, body: "Log in" } : undefined);
	await act(() => fetchWeather(["LFPG"]).catch(() => {}));
	await pass(1000);
	expect(useSync.getState()).toEqual({ state: { status: "idle" }, online: true });
	unmount();
});

test("Android's reports of signal strength start no sync", async () => {
	const server = await signedIn();
	jest.useFakeTimers();
	const { unmount } = renderHook(useAutoSync);
	const report = () => changeNetwork({ type: "WIFI", isConnected: true, isInternetReachable: true });
	report();
	await pass(1000);
	server.requests = [];
	report();
	await pass(1000);
	expect(server.requests).toEqual([]);
	unmount();
});
