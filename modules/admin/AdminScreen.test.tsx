import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";

import { AdminScreen } from "./AdminScreen";

const press = (name, role = "button") => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, typed) => fireEvent.changeText(screen.getByLabelText(label), typed);

async function open(section) {
	const server = await signedIn({ username: "admin" });
	render(<AdminScreen />);
	await screen.findByRole("radio", { name: section });
	await press(section, "radio");
	return server;
}

test("an aircraft takes maxima of its own, and a wrong one is named in plain words", async () => {
	const server = await open("Aircraft");
	await press(/^G-TRNA/);
	await press("Maximum weights of its own");
	type("Max takeoff", "0");
	await press("Save");
	expect(screen.getByText("Must be more than 0")).toBeOnTheScreen();
	type("Max takeoff", "70.000");
	await press("Save");
	expect(server.aircraft[0].limits).toBeUndefined();

	type("Max takeoff", "70 000");
	await press("Save");
	expect(server.aircraft[0]).toMatchObject({ dow: 42_600, limits: { maxTakeoffKg: 70_000 } });
});

test("a form opened before another admin's change names it, and opens again with the new figure", async () => {
	const server = await open("Aircraft");
	await press(/^G-TRNA/);
	server.editAircraft({ dow: 44_000 });
	type("Notes (optional)", "Repainted");
	await press("Save");
	expect(screen.getByText("DOW is now 44,000 kg (it was 42,600 kg)")).toBeOnTheScreen();

	await press("Cancel");
	await press(/^G-TRNA/);
	type("Notes (optional)", "Repainted");
	await press("Save");
	expect(server.aircraft[0]).toMatchObject({ dow: 44_000, notes: "Repainted" });
});

test("editing a user cannot undo another admin's disabling", async () => {
	const server = await open("Users");
	await press(/^pilot/);
	server.changeUser("pilot", { disabled: true });
	await press("Dispatcher", "radio");
	await press("Save");
	expect(screen.getByText("The account is now disabled (it was enabled)")).toBeOnTheScreen();
	expect(server.users.pilot).toMatchObject({ role: "pilot", disabled: true });
});

test("Users says whose tablet holds the current data", async () => {
	const server = await open("Users");
	expect(screen.getByRole("button", { name: /^admin/ })).toHaveTextContent(/Last sync .* UTC · App .*Data current/);
	expect(screen.getByRole("button", { name: /^pilot/ })).toHaveTextContent(/No sync on record/);

	server.call("pilot", "GET", "/package");
	server.editAircraft({ dow: 44_000 });
	await press("Users", "radio");
	expect(screen.getByRole("button", { name: /^admin/ })).toHaveTextContent(/Data out of date/);
	expect(screen.getByRole("button", { name: /^pilot/ })).toHaveTextContent(/App needs updating/);
});

test("a restore is announced until an admin confirms the server's data", async () => {
	const server = await open("Publish");
	const backUp = server.backUp();
	server.editAircraft({ dow: 44_000 });
	await act(syncNow);
	server.restore(backUp);
	await act(syncNow);
	expect(screen.getByText(/has gone back to an earlier state/)).toBeOnTheScreen();

	await press("Confirm data");
	await press("Confirm");
	await act(syncNow);
	expect(screen.queryByText(/has gone back/)).toBeNull();
});

test("offline, nothing can be added or deleted until the server answers again", async () => {
	const server = await open("Aircraft");
	server.isReachable = false;
	await act(syncNow);
	await screen.findByText("Requires connection");
	for (const name of ["Add aircraft", "Delete G-TRNA"]) expect(screen.getByRole("button", { name })).toBeDisabled();

	server.isReachable = true;
	await press("Try again");
	expect(screen.getByRole("button", { name: "Add aircraft" })).toBeEnabled();
});
