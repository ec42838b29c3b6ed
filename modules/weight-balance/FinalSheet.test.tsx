import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";

import { useSentWeight } from "@/hooks/flight/sent-weight";
import { syncNow } from "@/store/sync";
import { setFlight } from "@/store/useCockpit";
import { setUnits } from "@/store/usePreferences";
import { removeRecord, useRecords } from "@/store/useRecords";
import {
	choose,
	expectFigure,
	field,
	finalise,
	FLIGHT,
	openWithLoad,
	shows,
	tap,
	type,
} from "@/testing/loadsheet-screen";
import { sheetWith } from "@/testing/loadsheets";
import { loadsheetRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

import { finalise as keepAsFinal } from "./sheet/records";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() }, useIsFocused: () => true }));

const saved = () => useRecords.getState().summaries;

async function proposeChange(place, direction, amount) {
	await tap("Last-minute change");
	choose("Zone or hold", place);
	await tap(direction, "radio");
	type(amount);
}

async function recordChange(tow) {
	await tap("Record change");
	await waitFor(() => expect(screen.queryByText("Record change")).toBeNull());
	await waitFor(() => expectFigure("TOW", tow));
}

test("finalising needs the commander, says when it cannot save, and happens once on a double tap", async () => {
	await openWithLoad();
	await tap("Finalise");
	await tap("Confirm and finalise");
	shows("Required");
	type({ Commander: "Test commander" });
	tablet.isFull = true;
	await tap("Confirm and finalise");
	await screen.findByText("The sheet could not be saved");

	tablet.isFull = false;
	const confirm = screen.getByRole("button", { name: "Confirm and finalise" });
	await act(async () => [fireEvent.press(confirm), fireEvent.press(confirm)]);
	await screen.findByText("Final: edition 1");
	shows("Test commander");
	expect(saved()).toMatchObject([{ edition: 1, weightKg: 64_500 }]);
});

test.each([
	["its CG", { doi: 90 }],
	["its infants", { paxByZone: [{ adult: 45, infant: 46 }, 55, 50] }],
])("no path stores a sheet as final that is blocked by %s", async (_, change) => {
	const record = loadsheetRecord(await signedIn(), { status: "draft", result: sheetWith(change) });
	await expect(keepAsFinal(record, "Test commander")).rejects.toThrow("a blocked sheet cannot be final");
	expect(saved()).toEqual([]);
});

test("last-minute changes count in all, and one too many makes the next edition", async () => {
	await openWithLoad();
	await finalise();
	await proposeChange("zone/A", "On", { Number: 2 });
	await recordChange("64,668");
	await proposeChange("hold/3", "Off", { Mass: 300 });
	await recordChange("64,368");
	shows(/^468 kg of change in all, of 500 kg allowed/);
	shows("Final: edition 1, last-minute change 2");
	await tap("Print");
	expect(JSON.stringify(tablet.printed)).toMatch(/Takeoff weight\D+64,500\D+64,368.*Hold 3: cargo off/);

	await proposeChange("hold/1", "Off", { Mass: 33 });
	await tap("Make edition 2");
	expect(field("Hold 1")).toHaveDisplayValue("367");
	expectFigure("TOW", "64,335");
	await finalise(2);
});

test("a last-minute change that breaks a limit, or takes off what is not there, is not recorded", async () => {
	await openWithLoad({ "Hold 1": 1100, "Hold 4": 0 });
	await finalise();
	await proposeChange("hold/1", "On", { Mass: 10 });
	await tap("Record change");
	shows("Hold 1 is 10 kg over its maximum of 1,100 kg.");
	await tap("Cancel");
	await proposeChange("hold/4", "Off", { Mass: 1 });
	await tap("Record change");
	shows("That is more than is on board there");
	await tap("Cancel");
	await proposeChange("zone/A", "On", { Number: 46 });
	choose("Category", "infant");
	await tap("Record change");
	shows("Zone A has 46 infants and only 45 adults to hold them.");
	expect(saved()).toMatchObject([{ changes: 0 }]);
});

test("a hold's load can be taken off as the figure in lb that it is listed at", async () => {
	await openWithLoad({ "Hold 4": 150 });
	await finalise();
	act(() => setUnits({ mass: "lb" }));
	await proposeChange("hold/4", "Off", { Mass: 331 });
	await recordChange("141,537");
	act(() => setUnits({ mass: "kg" }));
	expectFigure("TOW", "64,200");
});

test.each([
	[{ "Hold 3 Bags": 20 }, "Hold 3: 1 bag off"],
	[{ "Hold 3 Baggage": 300 }, "Hold 3: baggage off"],
])("a passenger who does not show comes off with a bag, from %j", async (baggage, line) => {
	await openWithLoad();
	await tap("Split hold 3");
	type(baggage);
	await finalise();
	await tap("Last-minute change");
	await tap("No-show with a bag");
	choose("Zone or hold", "zone/B");
	await recordChange("64,701");
	shows("Zone B: 1 adult off");
	shows(line);
});

test("a new edition keeps the crew, options, parts and density, and can be given up", async () => {
	await openWithLoad({ "Fuel density": 0.78 });
	await tap(/^Crew and options/);
	await tap("Split hold 3");
	type({ "Flight deck": 3, "Hold 3 Bags": 10 });
	choose("Pantry", "B");
	await finalise();
	await tap("New edition");
	expectFigure("TOW", "65,015");
	expect(field("Fuel density")).toHaveDisplayValue("0.78");
	type({ "Block fuel": 8000 });
	await tap("Back to edition 1");
	await tap("Discard");
	await screen.findByText("Final: edition 1");
	expectFigure("TOW", "65,015");
});

test("a deleted edition's number is not used again", async () => {
	await openWithLoad();
	act(() => setFlight(FLIGHT, { takesOver: true }));
	await finalise();
	await act(() => removeRecord(saved()[0].id));
	await screen.findByText(/^Draft · edition 2/);
});

test("a later sync leaves a final sheet as it was, says so on screen and in print, and bars last-minute changes", async () => {
	const server = await openWithLoad();
	await finalise();
	server.editAircraft({ dow: 42_900 });
	await act(syncNow);
	await screen.findByText("Out of date: edition 1");
	expectFigure("TOW", "64,500");
	await tap("Print");
	expect(JSON.stringify(tablet.printed)).toMatch(/OUT OF DATE.*42,600 kg → 42,900 kg/);
	await tap("Last-minute change");
	expect(screen.queryByText("Record change")).toBeNull();
	await tap("New edition");
	expectFigure("TOW", "64,800");
});

test("a weight is sent with the sheet's standing", async () => {
	await openWithLoad({ "Hold 1": 1200 });
	await tap("Send LW to Landing");
	type({ "Hold 1": 400 });
	await finalise();
	await tap("Send TOW to Takeoff");
	const taken = {};
	for (const to of ["takeoff", "landing"]) renderHook(() => useSentWeight(to, (figures) => (taken[to] = figures)));
	expect(taken).toMatchObject({
		landing: { standing: "blocked", lwKg: 62_300 },
		takeoff: { standing: "final", towKg: 64_500 },
	});
});
