import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { setFlight } from "@/store/useCockpit";
import { AF300, finalise } from "@/testing/flights";
import { signedIn } from "@/testing/signed-in";

import { ShareButton } from "./ShareButton";

let server, record;

const tap = async (name, role = "button") => void fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(async () => {
	server = await signedIn({ username: "dispatcher" });
	setFlight(AF300);
	record = await finalise();
	await syncNow();
	render(<ShareButton record={record} />);
});

afterEach(() => act(syncNow));

test("with 33 pilots it says how many are not listed, and a choice ends the complaint", async () => {
	const pilots = Array.from({ length: 33 }, (_, at) => ({
		id: `${record.id.slice(0, -2)}${10 + at}`,
		username: `p${at}`,
	}));
	server.intercept = ({ path }) => (path === "/crew" ? { body: pilots } : undefined);
	await tap("Share to crew");
	expect(await screen.findByText(/^13 more/)).toBeTruthy();
	await tap("Send");
	expect(screen.getByText("Choose at least one pilot")).toBeTruthy();
	await tap("p3", "switch");
	expect(screen.queryByText("Choose at least one pilot")).toBeNull();
});

test("a tap tries after a failed request, and a send under way offers no Cancel", async () => {
	server.isReachable = false;
	await act(syncNow);
	server.isReachable = true;
	await tap("Share to crew");
	await tap("pilot", "switch");
	let arrive;
	const slow = new Promise((resolve) => (arrive = resolve));
	server.intercept = ({ path }) => (path.endsWith("/share") ? slow : undefined);
	await tap("Send");
	expect(screen.getByText("Sending. It cannot be called back.")).toBeTruthy();
	expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
	await tap("Close");
	await act(async () => arrive());
	await act(syncNow);
	expect(server.rows("deliveries")).toContainEqual(expect.objectContaining({ recipientId: server.users.pilot.id }));
});

test("an outdated record says what has changed, and asks first", async () => {
	server.editAircraft({ dow: 44_000 });
	await act(syncNow);
	await tap("Share to crew");
	expect(await screen.findByText("The aircraft's DOW has changed: 42,600 kg → 44,000 kg.")).toBeTruthy();
	expect(screen.getByRole("button", { name: "Send anyway" })).toBeTruthy();
	await screen.findByRole("switch", { name: "pilot" });
});
