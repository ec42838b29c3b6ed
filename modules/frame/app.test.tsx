import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";

import { syncNow } from "@/store/sync";
import { credentials, freshInstall, signedIn } from "@/testing/signed-in";

const PATIENT = { timeout: 20_000 };

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(name, role = "button") {
	const [target] = (await screen.findAllByRole(role, { name }, PATIENT)).reverse();
	fireEvent.press(target);
	await settle();
}

const type = (label, typed) => fireEvent.changeText(screen.getByLabelText(label), typed);

test("the whole app starts, signs in, opens every tab and signs out", async () => {
	await freshInstall();
	renderRouter("app");
	await settle();
	await screen.findByLabelText("Operator code", {}, PATIENT);
	const { operatorCode, username, password } = credentials();
	type("Operator code", operatorCode);
	type("Username", username);
	type("Password", password);
	await press("Sign in");

	await screen.findByText("Package versions", {}, PATIENT);
	fireEvent.press(screen.getAllByRole("radio")[0]);
	await press("Enter flight");
	type("Flight number", "fc 214");
	type("Departure", "lfpg");
	type("Destination", "lhr");
	await press("Set flight");
	expect(screen.getByText("Enter a four-letter ICAO code")).toBeTruthy();
	type("Destination", "egll");
	await press("Set flight");
	expect(screen.getByRole("button", { name: "Flight: FC 214 · LFPG–EGLL" })).toBeTruthy();

	const tabs = { Weight: "/weight-balance", Takeoff: "/takeoff", Landing: "/landing", MEL: "/mel" };
	for (const [tab, path] of Object.entries({
		...tabs,
		Documents: "/documents",
		Checklists: "/checklists",
		Tools: "/tools",
	})) {
		await press(tab, "tab");
		expect(screen).toHavePathname(path);
		expect(screen.queryByText("This screen stopped working")).toBeNull();
	}

	await press("Settings");
	await press("Sign out");
	expect(screen.getByText(/Signing in again needs a connection/)).toBeTruthy();
	await press("Sign out");
	await screen.findByLabelText("Operator code", {}, PATIENT);
	expect(screen).toHavePathname("/sign-in");
});

test("on Android, which draws under the keyboard, the app makes room for it", async () => {
	await freshInstall();
	renderRouter("app");
	await settle();
	const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType("View");
	const layout = { x: 0, y: 0, width: 1280, height: 800 };
	await act(async () => frame.props.onLayout({ persist() {}, nativeEvent: { layout } }));
	for (const event of ["keyboardWillShow", "keyboardDidShow"]) {
		await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }));
	}
	expect(frame).toHaveStyle({ paddingBottom: Platform.OS === "android" ? 300 : 0 });
});

describe("with a dialog open on a screen that a link led to", () => {
	async function openDialog() {
		const server = await signedIn();
		renderRouter("app", { initialUrl: "/mel/32-41-01" });
		await settle();
		await press(/^Defer on G-TRNA/);
		expect(screen.getByRole("button", { name: "Cancel" })).toBeTruthy();
		return server;
	}

	test.each([
		["the aircraft leaves the fleet", (server) => server.changeUser("pilot", { fleetIds: [] }), "/mel/32-41-01"],
		["the session is revoked", (server) => server.changeUser("pilot", { password: "demo-flight" }), "/sign-in"],
		["the account is disabled", (server) => server.changeUser("pilot", { disabled: true }), "/sign-in"],
	])("it closes when %s", async (_, change, path) => {
		change(await openDialog());
		await act(syncNow);
		await settle();
		expect(screen).toHavePathname(path);
		expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
		expect(screen.queryByText("This screen stopped working")).toBeNull();
	});
});
