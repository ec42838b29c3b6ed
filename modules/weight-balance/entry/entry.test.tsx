import { act, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { useRecords } from "@/store/useRecords";
import {
	choose,
	expectFigure,
	field,
	figure,
	openWithLoad,
	restart,
	shows,
	tap,
	type,
} from "@/testing/loadsheet-screen";
import { LOADING_FILE } from "@/testing/loadsheets";
import { TestServer } from "@/testing/test-server";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() }, useIsFocused: () => true }));

const { loading } = LOADING_FILE;
const EMPTY_CABIN = { "Zone A": "", "Zone B": "", "Zone C": "" };
const zones = () => ["A", "B", "C"].map((zone) => field(`Zone ${zone}`).props.value);
const serving = (change) => ({
	server: new TestServer().publishSample({ checks: [], loading: { ...loading, ...change } }),
});

describe("passengers", () => {
	test("a total is spread as it is typed, and the spread can be undone after a restart", async () => {
		await openWithLoad({ "Total to spread": 90 });
		expect(zones()).toEqual(["27", "33", "30"]);
		await restart();
		await tap("Undo spread");
		expect(zones()).toEqual(["45", "55", "50"]);
	});

	test("too many for the cabin are all counted, and block the sheet", async () => {
		await openWithLoad({ "Total to spread": 181 });
		shows("Passengers · 181");
		shows("Zone B has 1 passenger more than its 66 seats.");
	});

	test("one category's total leaves the others seated, whatever the mode", async () => {
		await openWithLoad({ ...EMPTY_CABIN, "Total to spread": 134 });
		await tap("By category", "radio");
		type({ "Total to spread Children": 20 });
		shows("Passengers · 154");
		await tap("Adults", "radio");
		type({ "Zone A Adults": 41, "Total to spread Infants": 3 });
		shows("Passengers · 158");
	});

	test("a total that cannot be read stops the sheet, even after a zone is typed", async () => {
		await openWithLoad({ "Total to spread": "15o", "Zone A": 40 });
		expectFigure("TOW", "–");
		shows(/^Total to spread Adults: enter a number/);
	});

	test("more infants than adults in a zone stops Finalise", async () => {
		await openWithLoad();
		await tap("By category", "radio");
		type({ "Zone A Infants": 200 });
		shows("Zone A has 200 infants and only 45 adults to hold them.");
		await tap("Finalise");
		expect(screen.queryByLabelText("Commander")).toBeNull();
		expect(useRecords.getState().summaries).toEqual([]);
	});
});

describe("crew and options", () => {
	test("are folded at their defaults, and unfold by themselves when they are not", async () => {
		await openWithLoad();
		expect(screen.queryByLabelText("Flight deck")).toBeNull();
		await tap("Crew and options: Crew 2/4 · Pantry A · Water Full");
		type({ "Flight deck": 3 });
		choose("Pantry", "B");
		await restart();
		expect(field("Flight deck")).toHaveDisplayValue("3");
		expectFigure("ZFW", "58,065");
	});

	test("an option with no default is asked for", async () => {
		await openWithLoad({}, serving({ options: { water: { ...loading.options.water, default: undefined } } }));
		expectFigure("ZFW", "–");
		choose("Water", "half");
		expectFigure("ZFW", "57,600");
	});

	test("a choice, or bags, that a new database drops stop the sheet until they are dealt with", async () => {
		const server = await openWithLoad();
		await tap(/^Crew and options/);
		choose("Pantry", "B");
		await tap("Split hold 3");
		type({ "Hold 3 Bags": 10 });
		server.publishDatabase({
			version: "2",
			checks: [],
			loading: { ...loading, options: undefined, bagMassKg: undefined },
		});
		await act(syncNow);
		await screen.findByText(/Option "pantry": B\sHold 3 Bags: 10/);
		expectFigure("ZFW", "–");
		await tap("Remove that load");
		expectFigure("ZFW", "57,700");
	});
});

describe("holds", () => {
	test("a hold opens into its parts, and says what they are when it is closed", async () => {
		await openWithLoad();
		await tap("Split hold 3");
		expect(field("Hold 3 Cargo")).toHaveDisplayValue("1000");
		type({ "Hold 3 Bags": 40, "Hold 3 Mail": 50 });
		expectFigure("ZFW", "58,350");
		await tap("Hold 3: 1,650 kg");
		shows("Hold 3: 40 bags, 1,000 kg cargo, 50 kg mail");
	});

	test("a closed hold opens at a part that is wrong", async () => {
		await openWithLoad();
		await tap("Split hold 3");
		type({ "Hold 3 Mail": "1.5" });
		await tap("Split hold 2");
		await tap("Calculate");
		expect(field("Hold 3 Mail").props["aria-invalid"]).toBe(true);
	});

	test("the smallest fix names the parts to move", async () => {
		await openWithLoad({ "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 300 });
		await tap("Split hold 4");
		type({ "Hold 4 Bags": 80 });
		await screen.findByText("Move 300 kg of cargo and 43 bags from hold 4 to hold 1.");
		await tap("Apply");
		shows("Within all limits");
		shows("Hold 1: 43 bags, 300 kg cargo");
	});
});

describe("fuel density", () => {
	test("lighter fuel fills the tanks sooner, and one outside the data is refused", async () => {
		await openWithLoad({ ...EMPTY_CABIN, "Block fuel": 19_000, "Trip fuel": 15_000 });
		expect(figure("Extra fuel")).toHaveTextContent(/1,400 kglimited by tanks/);
		type({ "Fuel density": "0,76" });
		expect(figure("Extra fuel")).toHaveTextContent(/380 kglimited by tanks/);
		type({ "Fuel density": 6.7 });
		expectFigure("TOW", "–");
		shows("The data covers 0.76 to 0.84 kg/l");
	});

	test("is not asked where the database has one fuel table", async () => {
		await openWithLoad({}, serving({ fuelByDensity: undefined, fuelIndex: loading.fuelByDensity[1].index }));
		expect(screen.queryByLabelText("Fuel density")).toBeNull();
		expectFigure("TOW", "64,500");
	});
});
