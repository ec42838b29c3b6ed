import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { sendSheet } from "@/store/useHandoff";
import { useRecords } from "@/store/useRecords";
import {
	ARRIVAL,
	currentScope,
	enter,
	figure,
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
