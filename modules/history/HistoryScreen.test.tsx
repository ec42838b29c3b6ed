import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { DuplicateButton } from "@/components/cockpit/DuplicateButton";
import { syncNow } from "@/store/sync";
import { leaveFlight, setFlight, useCockpit } from "@/store/useCockpit";
import { AF300, finalise, sampleAirport, saveOnRunway } from "@/testing/flights";
import { takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";

import { HistoryScreen } from "./HistoryScreen";

let server, tomorrows;

const headings = () => screen.queryAllByRole("heading").map(({ props }) => props.children);

beforeEach(async () => {
	server = await signedIn();
	setFlight({ ...AF300, date: "2027-01-07" });
	tomorrows = await finalise();
	setFlight(AF300);
	const airport = sampleAirport("LFPG");
	const runways = airport.runways.filter(({ ident }) => ident === "09R");
	await saveOnRunway("takeoff", {
		airport: { ...airport, runways },
		intersection: "K3",
		shortening: { startM: 0, endM: 300 },
	});
	server.share(takeoffRecord(server, { createdAt: "2027-01-05T08:00:00.000Z" }));
	await syncNow();
});

test("records stand under their flight and its date, and a search matches date and sender", async () => {
	render(<HistoryScreen />);
	await act(syncNow);
	const flights = [
		"AF300 · LFPG–EGLL · 7 Jan 2027",
		"AF300 · LFPG–EGLL · 6 Jan 2027",
		"DM101 · LFPG–EGLL · 6 Jan 2027",
	];
	expect(headings()).toEqual(flights);
	for (const [query, found] of Object.entries({ "7 jan": 0, "2027-01-07": 0, k3: 1, dispatcher: 2 })) {
		fireEvent.changeText(screen.getByRole("searchbox"), query);
		expect(headings()).toEqual([flights[found]]);
	}
});

test("the delete dialog names the record", async () => {
	render(<HistoryScreen />);
	await act(syncNow);
	fireEvent.press(screen.getByRole("button", { name: /^Delete Takeoff .* from K3/ }));
	expect(
		screen.getByText(/from K3 · shortened 300 m · 54,200 kg · G-TRNA · AF300 .* 6 Jan 2027\. It cannot/),
	).toBeTruthy();
});

test("Duplicate names the flight that the copy goes to, and never swaps one's aircraft", async () => {
	render(<DuplicateButton record={tomorrows} onDuplicate={() => {}} />);
	fireEvent.press(screen.getByRole("button", { name: "Duplicate" }));
	expect(screen.getByText(/^The copy goes to AF300 .* 6 Jan 2027, on G-TRNA/)).toBeTruthy();
	fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

	await act(async () => {
		leaveFlight(server.aircraft[1].id);
		setFlight({ ...AF300, number: "AF302" });
		await finalise();
	});
	fireEvent.press(screen.getByRole("button", { name: "Duplicate" }));
	expect(screen.getByText(/^The copy goes to AF300 .* 7 Jan 2027, on G-TRNA/)).toBeTruthy();
	fireEvent.press(screen.getAllByRole("button", { name: "Duplicate" }).at(-1));
	expect(useCockpit.getState()).toMatchObject({ flight: { date: "2027-01-07" }, aircraftId: tomorrows.aircraft.id });
});
