import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { setFlight } from "@/store/useCockpit";
import { reportSheet, sendSheet } from "@/store/useHandoff";
import { useRecords } from "@/store/useRecords";
import {
	ARRIVAL,
	currentScope,
	DEPARTURE,
	enter,
	figure,
	FLIGHT,
	loadsheet,
	numberIn,
	open,
	press,
	result,
	settle,
	SLUSH,
	tile,
	typed,
} from "@/testing/performance";
import { signedIn } from "@/testing/signed-in";

import { TakeoffScreen } from "../takeoff/TakeoffScreen";

import { LandingScreen } from "./LandingScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true, router: { navigate() {} } }));

let server;

beforeEach(async () => {
	server = await signedIn();
	await open(<LandingScreen />);
});

const metres = (name) => `${numberIn(name).toLocaleString("en")} m`;

test("gives every setting its distance and margin, and points out the lowest that fits", async () => {
	await enter(ARRIVAL);
	expect(result()).toHaveTextContent(/XMID 06 · LDA 2,500 m · dry · 61,200 kg.*Valid.*In flight: factor 1.15/);
	expect(["VREF", "VAPP"].map(numberIn)).toEqual([138, 143]);
	expect(tile("Max manual")).toBeChecked();
	expect(tile("Autobrake 2")).toHaveTextContent(/2,190 mMargin 310 mLowest that fits/);

	fireEvent.press(tile("Autobrake 1"));
	await settle();
	expect(result()).toHaveTextContent(/Invalid.*Autobrake 1 ends 543 m past the LDA/);
});

test("names the dispatch factor, and calls a setting without data unavailable", async () => {
	await enter(ARRIVAL);
	await press("Dispatch", "radio");
	expect(result()).toHaveTextContent(/Dispatch: factor 1.67/);
	expect(tile("Autobrake 2")).toHaveTextContent(/Unavailable/);
});

test("flags an overweight landing, and still gives its distances", async () => {
	await enter({ ...ARRIVAL, Weight: "70000" });
	expect(result()).toHaveTextContent(/Overweight by 4,000 kg/);
	expect(numberIn("Required")).toBeGreaterThan(1170);
});

test("takes a shortening off the LDA", async () => {
	await enter(ARRIVAL);
	await press("Shorten");
	await enter({ "Closed at the far end": "1400" });
	expect(figure("LDA")).toHaveTextContent(/1,100 m/);
	expect(screen.getByText("No setting stops within the LDA")).toBeOnTheScreen();
});

test("suggests Wet for a depth under the tables, and leaves the choice to the crew", async () => {
	await enter({ ...ARRIVAL, ...SLUSH, Depth: "2" });
	expect(result()).toHaveTextContent(/Outside certified dataDepth is 2 mm/);
	await press("Use Wet");
	expect(result()).toHaveTextContent(/· wet ·/);
	await enter({ "Runway condition": "Contaminated", Contaminant: "Compact snow" });
	expect(screen.queryByLabelText("Depth")).toBeNull();
	expect(result()).toHaveTextContent(/· compact snow ·/);
});

test("foresees what a worse runway then gives", async () => {
	await enter({ ...ARRIVAL, "What-if contaminant": "Slush", "What-if depth": "6" });
	const foreseen = screen.getByLabelText("Slush 6 mm");
	const distance = foreseen.find(({ children }) => /^[\d,]+ m$/.test(children[0])).children[0];
	expect(screen.getByLabelText("Dry")).toHaveTextContent(new RegExp(metres("Required")));
	await enter({ "Runway condition": "Contaminated" });
	expect(metres("Required")).toBe(distance);
});

test("applies a deferral, and gives its cost in metres", async () => {
	await enter(ARRIVAL);
	const clean = numberIn("Required");
	server.defer({ melItemNumber: "32-41-01" });
	await act(syncNow);
	const cost = await screen.findByText(/^Adds/);
	expect(cost).toHaveTextContent(`Adds ${numberIn("Required") - clean} m with Max manual`);
});

test("takes the loadsheet's landing weight, and questions another before saving", async () => {
	await enter(ARRIVAL);
	act(() => sendSheet(currentScope(), loadsheet({ lwKg: 60_000.2 }), "landing"));
	expect(typed("Weight")).toBe("60,001");
	await enter({ Weight: "50001" });
	await press("Save");
	expect(useRecords.getState().summaries).toEqual([]);
	await press("Acknowledge");
	await press("Save");
	await screen.findByRole("button", { name: "Saved" });
	expect(useRecords.getState().summaries).toMatchObject([{ kind: "landing", weightKg: 50_001, valid: true }]);
});

async function comeFromTakeoff(choice, entries) {
	screen.unmount();
	await open(<TakeoffScreen />);
	await enter(entries);
	await press("Landing");
	await press(choice);
	screen.unmount();
	await open(<LandingScreen />);
}

test("comes from Takeoff for a return, and keeps nothing of that for the destination", async () => {
	act(() => setFlight(FLIGHT));
	act(() => reportSheet(currentScope(), loadsheet()));

	await comeFromTakeoff(/Immediate return/, { ...DEPARTURE, Weight: "72900" });
	await enter({ Flaps: "30" });
	expect(result()).toHaveTextContent(
		/LFPG 09R · LDA 4,200 m · dry · 72,900 kg.*Overweight by 6,900 kg.*Loadsheet edition 1/,
	);
	expect(screen.queryByText("Acknowledge")).toBeNull();

	await comeFromTakeoff(/Destination XMID/, {});
	expect([typed("Airport"), typed("Weight")]).toEqual(["XMID", "61,200"]);
	expect(result()).toHaveTextContent(/Still needed: Runway, Runway condition, Wind °M, OAT, QNH$/);
});

test("holds a return's weight against the loadsheet's TOW, and never offers its LW for that", async () => {
	act(() => reportSheet(currentScope(), loadsheet()));
	await comeFromTakeoff(/Immediate return/, { ...DEPARTURE, Weight: "62900" });
	await enter({ Flaps: "30" });
	expect(screen.getByText("Weight is 62,900 kg, but the loadsheet has 72,900 kg")).toBeOnTheScreen();
	expect(screen.queryByText("Use 61,200 kg")).toBeNull();
	await press("Save");
	expect(useRecords.getState().summaries).toEqual([]);

	act(() => reportSheet(currentScope(), loadsheet({ towKg: 62_900, standing: "blocked" })));
	expect(screen.getByText("62,900 kg comes from a loadsheet that is blocked")).toBeOnTheScreen();
});
