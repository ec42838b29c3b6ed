import { act, renderHook } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";
import { FAR_TIME_ZONES, moveToTimeZone } from "@/testing/time-zones";

import { useOpenDeferrals } from "./useOpenDeferrals";

afterEach(() => jest.useRealTimers());

test.each(FAR_TIME_ZONES)("in %s, a deferral expires at the end of its UTC day, on an open screen", async (zone) => {
	moveToTimeZone(zone);
	const server = await signedIn();
	server.defer({ melItemNumber: "32-41-01", expiresAt: "2027-01-09" });
	await syncNow();
	jest.useFakeTimers({ now: new Date("2027-01-09T23:59:00Z") });
	const { result, unmount } = renderHook(() => useOpenDeferrals(server.aircraft[0].id));
	await act(() => jest.advanceTimersByTimeAsync(59_000));
	expect(result.current.value).toMatchObject([{ expired: false, item: { perfPenalty: "BRAKE" } }]);
	await act(() => jest.advanceTimersByTimeAsync(1000));
	expect(result.current.value).toMatchObject([{ expired: true }]);
	unmount();
});
