import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";
import { Platform } from "react-native";
import Toast from "react-native-toast-message";

import { formatUtcDate, utcDay } from "@/formats/utc";
import { syncNow } from "@/store/sync";
import { deferItem } from "@/store/useDeferrals";
import { signedIn } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";
import { refusal, TestServer } from "@/testing/test-server";

import { MelItemScreen } from "./MelItemScreen";
import { MelScreen } from "./MelScreen";

jest.mock("expo-router", () => ({ router: { push: jest.fn() }, useLocalSearchParams: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }));

const inDays = (days) => utcDay(Date.now() + days * 86_400_000);
const press = async (name) => {
	const target = await screen.findByRole("button", { name });
	await act(async () => fireEvent.press(target));
};

function showItem(id) {
	useLocalSearchParams.mockReturnValue({ id });
	render(<MelItemScreen />);
}

async function pickExpiry(day) {
	await press("Expiry date (UTC)");
	const picker = screen.UNSAFE_getByType(DateTimePicker);
	expect(picker.props.timeZoneName).toBe("UTC");
	act(() => picker.props.onValueChange({}, new Date(`${day}T23:30:00Z`)));
	if (Platform.OS === "ios") await press("Done");
}

test("it opens with no aircraft chosen, and with nothing published", async () => {
	await signedIn({ withAircraft: false });
	render(<MelScreen />);
	expect(screen.getByText("No aircraft chosen")).toBeOnTheScreen();
	screen.unmount();

	await signedIn({ server: new TestServer() });
	render(<MelScreen />);
	expect(screen.getByText("Nothing published by your operator yet")).toBeOnTheScreen();
});

test("a search leads to the item", async () => {
	await signedIn();
	render(<MelScreen />);
	fireEvent.changeText(await screen.findByLabelText("Search by number or words"), "FAIRING cdl");
	expect(screen.queryByText(/Air conditioning/)).toBeNull();
	await press(/Flap track fairing/);
	expect(router.push).toHaveBeenCalledWith({ pathname: "/mel/[id]", params: { id: "CDL 57-01" } });
});

test("an item is deferred to the end of its interval, and cleared only after a question", async () => {
	const server = await signedIn();
	showItem("32-42-01");
	expect(await screen.findByText("No assumed temperature.")).toBeOnTheScreen();
	await press("Defer on G-TRNA");
	await press("Defer");
	expect(screen.getByText(`Expires ${formatUtcDate(inDays(3))} 23:59 UTC`)).toBeOnTheScreen();

	await press("Clear 32-42-01");
	await press("Cancel");
	await act(syncNow);
	expect(server.openDeferrals()).toMatchObject([{ melItemNumber: "32-42-01", expiresAt: inDays(3) }]);

	await press("Clear 32-42-01");
	await press("Clear deferral");
	await act(syncNow);
	expect(server.openDeferrals()).toEqual([]);
});

test("a CDL item needs a date from the picker, neither past nor beyond its category", async () => {
	const server = await signedIn();
	showItem("CDL 57-01");
	await press("Defer on G-TRNA");
	await press("Defer");
	expect(screen.getByText("Choose the expiry date")).toBeOnTheScreen();

	for (const [days, message] of [
		[-1, "This date has passed"],
		[11, `Beyond the 10 days allowed: ${formatUtcDate(inDays(10))} at the latest`],
	]) {
		await pickExpiry(inDays(days));
		await press("Defer");
		expect(screen.getByText(message)).toBeOnTheScreen();
	}

	await pickExpiry(inDays(6));
	await press("Defer");
	await act(syncNow);
	expect(server.rows("deferrals")).toMatchObject([{ melItemNumber: "CDL 57-01", expiresAt: inDays(6) }]);
});

test("a second item with the same penalty is warned of before it is deferred", async () => {
	const server = await signedIn();
	server.defer({ melItemNumber: "78-31-01" });
	await syncNow();
	showItem("78-31-02");
	expect(await screen.findByText("78-31-01 and 78-31-02 carry the same penalty")).toBeOnTheScreen();
});

test("expired, refused and unlisted deferrals say so, and each can be cleared", async () => {
	const server = await signedIn();
	server.defer({ melItemNumber: "33-45-01", expiresAt: inDays(-1) });
	server.publishMel("2", [{ number: "99-99-99", title: "Gone", category: "C" }]);
	server.defer({ melItemNumber: "99-99-99" });
	server.publishMel("1");
	server.intercept = ({ path }) => (path === "/deferrals" ? refusal("INVALID", "No such item") : undefined);
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: "32-41-01", expiresAt: inDays(1) });
	await syncNow();
	render(<MelScreen />);

	expect(await screen.findByText(/^Expired .* It applies until it is cleared/)).toBeOnTheScreen();
	expect(screen.getByText(/^Refused by the server: No such item/)).toBeOnTheScreen();
	expect(screen.getByText("99-99-99 (not in this MEL)")).toBeOnTheScreen();
	for (const number of ["33-45-01", "32-41-01", "99-99-99"]) {
		await press(`Clear ${number}`);
		await press("Clear deferral");
	}
	await act(syncNow);
	expect(screen.getByText("No open deferrals")).toBeOnTheScreen();
	expect(server.openDeferrals()).toEqual([]);
});

test("an item shows its remarks and limitations", async () => {
	const server = await signedIn();
	const texts = { remarks: "Placard the switch", limitations: "Day flights only" };
	server.publishMel("2", [{ number: "33-01", title: "Beacon", category: "C", ...texts }]);
	await syncNow();
	showItem("33-01");
	for (const passage of Object.values(texts)) expect(await screen.findByText(passage)).toBeOnTheScreen();
});

test("a user with no fleet is told so, and not that nothing is published", async () => {
	const server = await signedIn();
	server.changeUser("pilot", { fleetIds: [] });
	await syncNow();
	render(<MelScreen />);
	expect(screen.getByText("You are not in a fleet")).toBeOnTheScreen();
});

test("a deferral can be cleared with no MEL at all", async () => {
	const server = await signedIn();
	server.defer({ melItemNumber: "32-41-01" });
	server.withdraw("mel");
	await syncNow();
	render(<MelScreen />);
	expect(await screen.findByRole("button", { name: "Clear 32-41-01" })).toBeOnTheScreen();
	expect(screen.getByText("There is no MEL for the TN18.")).toBeOnTheScreen();
});

test("a deferral that could not be stored says so, and applies", async () => {
	const show = jest.spyOn(Toast, "show").mockImplementation(() => {});
	await signedIn();
	showItem("32-41-01");
	await press("Defer on G-TRNA");
	tablet.isFull = true;
	await press("Defer");
	expect(screen.getByText(/^Not yet sent/)).toBeOnTheScreen();
	expect(show).toHaveBeenCalledWith(expect.objectContaining({ text1: expect.stringContaining("not be stored") }));
});
