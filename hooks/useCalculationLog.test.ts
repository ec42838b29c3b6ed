import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";

import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";

import { useCalculationLog } from "./useCalculationLog";
import { useDatabase } from "./useDatabase";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

afterEach(() => jest.useRealTimers());

test("logs the figures that stand in view for three seconds, once", async () => {
	const server = await signedIn();
	const database = renderHook(useDatabase).result;
	await waitFor(() => expect(database.current.status).toBe("ready"));
	jest.useFakeTimers();
	const { rerender } = renderHook((shown) => useCalculationLog("takeoff", database.current.value, shown));

	async function show(weightKg, ms, isFocused = true) {
		useIsFocused.mockReturnValue(isFocused);
		rerender({ input: { weightKg }, answer: { v1: 140 } });
		await act(() => jest.advanceTimersByTimeAsync(ms));
	}
	await show(6400, 2900);
	await show(64_000, 3000);
	await show(64_000, 3000);
	await show(65_000, 9000, false);
	await act(syncNow);
	expect(server.rows("logEntries").map(({ entry }) => JSON.parse(entry))).toMatchObject([
		{ event: "shown", input: { weightKg: 64_000, deferrals: [] }, answer: { v1: 140 } },
	]);
});
