import { act, renderHook } from "@testing-library/react-native";

import { startApp } from "@/store/account";
import { setUnits } from "@/store/usePreferences";
import { signedIn } from "@/testing/signed-in";
import { TestServer } from "@/testing/test-server";

import { useUnits } from "./useUnits";

test("units start as the operator's, and a change to one is kept", async () => {
	const server = new TestServer({ units: "imperial" });
	await signedIn({ server });
	const { result } = renderHook(useUnits);
	expect(result.current).toEqual({ mass: "lb", length: "ft", pressure: "inHg" });
	await act(async () => setUnits({ pressure: "hPa" }));
	await act(startApp);
	expect(result.current).toEqual({ mass: "lb", length: "ft", pressure: "hPa" });
});
