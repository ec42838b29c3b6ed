import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import {
	ARRIVAL,
	enter,
	field,
	figure,
	numberIn,
	open,
	press,
	result,
	settle,
	SLUSH,
	tile,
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
	expect(tile("Autobrake 2")).toHaveTextContent(/2,190 mMargin 310 m/);
	expect(screen.getByText("Lowest that fits: Autobrake 2")).toBeOnTheScreen();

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
	await enter({ ...ARRIVAL, Details: "If it gets worse", "What-if contaminant": "Slush", "What-if depth": "6" });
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

test("leaves no figure behind, hidden or not, when a field is emptied", async () => {
	await enter(ARRIVAL);
	for (const Details of ["Diagram", "Runway codes", "If it gets worse"]) {
		await enter({ Details, OAT: "16" });
		expect(screen.getAllByText(/^Margin/)).not.toEqual([]);
		fireEvent.changeText(field("OAT"), "");
		expect(screen.queryAllByText(/Margin|VREF|Lowest|Valid|\d,\d{3} m/, { includeHiddenElements: true })).toEqual([]);
	}
});

test("gives the weight that a short wet runway allows, which then fits and one kilogram more does not", async () => {
	await enter({ ...ARRIVAL, Airport: "XSEA", Runway: "13", "Runway condition": "Wet", Flaps: "40", Weight: "65635" });
	await press("Dispatch", "radio");
	const limitKg = numberIn("Limit weight");
	expect(figure("Limit weight")).toHaveTextContent(/FIELD/);
	expect(figure("Weight margin")).toHaveTextContent(`Weight margin−${(65_635 - limitKg).toLocaleString("en")} kg`);
	await enter({ Weight: String(limitKg) });
	expect(result()).not.toHaveTextContent(/past the LDA/);
	await enter({ Weight: String(limitKg + 1) });
	expect(result()).toHaveTextContent(/ends 1 m past the LDA/);
});

test("names the worst code at which it fits, for the distance and for the crosswind", async () => {
	await enter({ ...ARRIVAL, Autobrake: "Max manual", "Wind °M": "150/20", Details: "Runway codes" });
	expect(numberIn("Worst code")).toBe(3);
	expect(screen.getByLabelText(/^Code 2/)).toHaveTextContent(/Crosswind over the limitCrosswind limit 16 kt/);

	await enter({ "Wind °M": "060/6" });
	await press("Shorten");
	await enter({ "Closed at the far end": "1050" });
	expect(numberIn("Worst code")).toBe(5);
	expect(screen.getByLabelText(/^Code 4/)).toHaveTextContent(/past LDA/);
});

test("takes the crew's additive, and names an option that bars the runway", async () => {
	await enter(ARRIVAL);
	await press("More");
	await enter({ "VAPP additive": "12", Autoland: "Yes" });
	expect(numberIn("VAPP")).toBe(150);
	expect(result()).toHaveTextContent(/Autoland: Yes.*Crew's VAPP additive \+12 kt/);
	await enter(SLUSH);
	expect(result()).toHaveTextContent(/Not allowed on this runwayAutoland Yes: the runway must be dry or wet/);
});
