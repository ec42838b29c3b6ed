import { act, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { setFlight } from "@/store/useCockpit";
import {
	answerCaution,
	ARRIVAL,
	DEPARTURE,
	enter,
	field,
	finaliseSheet,
	FLIGHT,
	numberIn,
	open,
	press,
	result,
	SLUSH,
	typed,
} from "@/testing/performance";
import { signedIn } from "@/testing/signed-in";
import { sample } from "@/testing/test-server";

import { LandingScreen } from "../landing/LandingScreen";
import { TakeoffScreen } from "../takeoff/TakeoffScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

let server;

beforeEach(async () => {
	server = await signedIn();
});

async function switchTo(element) {
	screen.unmount();
	await open(element);
}

describe("on Takeoff", () => {
	beforeEach(() => open(<TakeoffScreen />));

	test("an option with no default, or whose value is withdrawn, must be chosen", async () => {
		await enter({ ...DEPARTURE, Thrust: "TO-2" });
		const tables = JSON.parse(JSON.stringify(sample().database.tables).replaceAll('"TO-2"', '"D2"'));
		delete tables.takeoff.options.packs.default;
		server.publishDatabase({ version: "2", tables, checks: undefined });
		await act(syncNow);
		await screen.findByText("Still needed: Thrust, Packs");
		await enter({ Thrust: "D2", Packs: "Off" });
		expect(result()).toHaveTextContent(/Packs: Off.*D2/);
	});

	test("a typed CG must be plausible, and goes with the typed weight at another airport", async () => {
		await enter({ ...DEPARTURE, CG: "240" });
		expect(screen.getByText("Out of range: check the figure and its unit")).toBeOnTheScreen();
		await enter({ CG: "24", Airport: "XSEA" });
		expect(field("CG")).toHaveDisplayValue("");
	});

	test("a crane lowers the limit, and leaves an unsurveyed runway unchecked", async () => {
		await enter({ ...DEPARTURE, Airport: "XSEA", Runway: "31", "Wind °M": "310/5", Weight: "48.0" });
		const clear = numberIn("Limit weight");
		await press("Obstacles");
		await enter({ "Top, above sea level": "310" });
		await press("Nautical miles", "radio");
		await enter({ "From the runway's end": "0.5" });
		await press("Add obstacle");
		expect(screen.getByText("285 ft above the runway, 926 m from its end")).toBeOnTheScreen();
		await press("Done");
		expect(numberIn("Limit weight")).toBeLessThan(clear);
		expect(result()).toHaveTextContent(/Obstacles not checked/);
		await enter({ Runway: "13", "Wind °M": "130/5" });
		expect(screen.getByRole("button", { name: "Obstacles" })).toBeOnTheScreen();
	});

	test("declared distances replace the published, and leave no intersection", async () => {
		await enter({ ...DEPARTURE, From: "K2" });
		await press("Shorten");
		await press("Type declared distances");
		await press("ft", "radio");
		await enter({ TORA: "10000", TODA: "10000" });
		expect(result()).toHaveTextContent(/Still needed: ASDA/);
		await enter({ ASDA: "10000" });
		expect(result()).toHaveTextContent(/Closed by the shortening/);
		await enter({ From: "Full" });
		expect(result()).toHaveTextContent(/TORA 3,048 m/);
	});

	test("a closed end stands alone again when no declared distance is typed after all", async () => {
		await enter(DEPARTURE);
		await press("Shorten");
		await enter({ "Closed at the far end": "600" });
		await press("Type declared distances");
		expect(result()).toHaveTextContent(/Still needed: TORA/);
		await press("Use the closed ends alone");
		expect(result()).toHaveTextContent(/TORA 3,600 m/);
	});

	test("a code above ice's is an upgrade to acknowledge, and Dry drops the codes", async () => {
		await enter({ ...DEPARTURE, "Runway condition": "Contaminated", Contaminant: "Ice", RWYCC: "333" });
		expect(screen.getByText("Code 3 is an upgrade: this surface is code 1")).toBeOnTheScreen();
		await enter({ "Runway condition": "Dry" });
		await enter({ "Runway condition": "Wet" });
		expect(typed("RWYCC")).toBe("");
	});
});

describe("on Landing", () => {
	test("a rare option is folded away, and unfolds by itself when it is in use", async () => {
		await open(<LandingScreen />);
		await enter(ARRIVAL);
		expect(field("VAPP additive")).toBeUndefined();
		await press("More");
		await enter({ Autoland: "Yes" });
		await switchTo(<LandingScreen />);
		await enter({ "VAPP additive": "12" });
		expect(numberIn("VAPP") - numberIn("VREF")).toBe(12);
		expect(screen.queryByRole("button", { name: "Less" })).toBeNull();
	});

	test("a typed runway is marked so, and keeps nothing of the airport before", async () => {
		await open(<LandingScreen />);
		await enter(ARRIVAL);
		await enter({ Airport: "EDDX" });
		await press("Type a runway");
		expect(typed("OAT")).toBe("");
		const runway = { Runway: "25", "Heading °M": "248", LDA: "2800", Slope: "0", Elevation: "350" };
		await enter({ ...ARRIVAL, ...runway, Airport: "EDDX", "Wind °M": "250/5", ...SLUSH, RWYCC: "3/3/2" });
		expect(result()).toHaveTextContent(/EDDX 25 · LDA 2,800 m.*Runway typed by hand/);
		await enter({ Airport: "EDDY" });
		expect(result()).toHaveTextContent(/Not among your operator's airports/);
	});

	test("a return follows Takeoff, is held against the TOW, and leaves the destination alone", async () => {
		act(() => setFlight(FLIGHT));
		await open(<LandingScreen />);
		await finaliseSheet(server, { towKg: 72_900, lwKg: 61_200 });
		const { Weight: _arriving, ...arrival } = ARRIVAL;
		await enter(arrival);
		await press("Shorten");
		await enter({ "Closed at the far end": "300" });

		await switchTo(<TakeoffScreen />);
		const { Weight: _departing, ...departure } = DEPARTURE;
		await enter(departure);
		await switchTo(<LandingScreen />);
		await press("Return", "radio");
		await enter({ Flaps: "30" });
		expect(result()).toHaveTextContent(/LFPG 09R.*72,900 kg.*Overweight/);
		expect(screen.queryByText(/61,200/)).toBeNull();
		await enter({ Runway: "09L", Weight: "65000" });
		expect(screen.getByText("Not as in Takeoff: runway, weight")).toBeOnTheScreen();
		expect(screen.getByText("Weight is 65,000 kg, but the loadsheet has 72,900 kg")).toBeOnTheScreen();
		await answerCaution();

		await switchTo(<TakeoffScreen />);
		await enter({ Runway: "08L" });
		await switchTo(<LandingScreen />);
		expect(result()).toHaveTextContent(/LFPG 08L.*65,000 kg/);
		await press("Follow Takeoff");
		expect(result()).toHaveTextContent(/LFPG 08L.*72,900 kg/);

		await press("Alternate", "radio");
		await enter({ ...arrival, Airport: "EGLL", Runway: "27L", "Wind °M": "270/5" });
		expect(result()).toHaveTextContent(/EGLL 27L.*Valid/);
		await press("Destination", "radio");
		expect(result()).toHaveTextContent(/XMID 06 · LDA 2,200 m.*61,200 kg/);
	});
});
