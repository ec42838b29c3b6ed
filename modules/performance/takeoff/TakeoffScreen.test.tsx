import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { buildSampleWeather } from "@/sample/weather-reports";
import { startApp } from "@/store/account";
import { flushStores } from "@/store/persisted";
import { syncNow } from "@/store/sync";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import {
	DEPARTURE,
	enter,
	field,
	figure,
	lastToast,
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
import { tablet } from "@/testing/tablet/hardware";
import { sample } from "@/testing/test-server";

import { TakeoffScreen } from "./TakeoffScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

let server;

beforeEach(async () => {
	server = await signedIn();
	await open(<TakeoffScreen />);
});

const saved = () => useRecords.getState().summaries;
const EVERYWHERE = { includeHiddenElements: true };

async function lowerV1(knots) {
	for (let step = 0; step < knots; step++) await press("V1 down 1 kt");
}

async function restart() {
	screen.unmount();
	await flushStores();
	await startApp();
	await open(<TakeoffScreen />);
}

describe("the figures", () => {
	test("give way to what is missing, which Calculate points to", async () => {
		await enter({ ...DEPARTURE, OAT: "", Weight: "62.500" });
		expect(result()).toHaveTextContent(/Still needed: OAT.*Weight: Unclear separator/);
		expect(figure("V1")).toBeNull();
		expect(screen.queryByText("Required")).toBeNull();
		await press("Calculate");
		expect(screen.getByText("Required")).toBeOnTheScreen();

		await enter({ OAT: "15", Weight: "64 200" });
		expect(result()).toHaveTextContent(/LFPG 09R full length · TORA 4,200 m · dry · 64,200 kg/);
		expect(["V1", "VR", "V2"].map(numberIn)).toEqual([139, 142, 149]);
	});

	test("leave nothing behind, hidden or not, when a field is emptied", async () => {
		await enter(DEPARTURE);
		const figures = /\b1(39|42|49)\b|TOD|ASD|STRUCT|Valid|64,200 kg ·|60 °C/;
		for (const view of ["Diagram", "Runways", "Flaps", "Thrust"]) {
			await enter({ Details: view, OAT: "15" });
			expect(screen.getAllByText(figures)).not.toEqual([]);
			fireEvent.changeText(field("OAT"), "");
			expect(screen.queryAllByText(figures, EVERYWHERE)).toEqual([]);
		}
	});

	test("are amber until a caution is acknowledged", async () => {
		server.postWeather(buildSampleWeather(new Date()));
		await enter({ ...DEPARTURE, OAT: "-15" });
		await screen.findByText("Acknowledge");
		expect(result()).toHaveTextContent(/Caution/);
		expect(result()).not.toHaveTextContent(/Valid/);
		await press("Acknowledge");
		expect(result()).toHaveTextContent(/Valid/);
	});

	test("keep to the registration's own maximum", async () => {
		server.editAircraft({ limits: JSON.stringify({ maxTakeoffKg: 70_000 }) });
		await act(syncNow);
		await enter({ ...DEPARTURE, Weight: "70500" });
		expect(result()).toHaveTextContent(/Overweight by 500 kg.*70,000 kg STRUCTURAL/);
	});

	test("say by how much a takeoff is overweight, and give no speeds", async () => {
		await enter({ ...DEPARTURE, Weight: "78500" });
		expect(result()).toHaveTextContent(/Overweight by 500 kg/);
		expect(figure("Limit weight")).toHaveTextContent(/78,000 kg STRUCTURAL/);
		expect(figure("V1")).toBeNull();
	});

	test.each([
		[{ "Wind °M": "265/20" }, /Tailwind over the limitIt is 20 kt, and the limit is \d+ kt/],
		[{ Weight: "6420" }, /Outside certified dataWeight is 6,420 kg\. The data covers [\d,]+ kg/],
		[{ OAT: "-60" }, /Outside certified dataOAT is −60 °C\. The data covers −\d+ °C to 54 °C/],
		[{ OAT: "56" }, /Outside certified dataOAT is 56 °C\. The data covers −\d+ °C to 54 °C/],
		[{ ...SLUSH, Depth: "0" }, /Depth is missing or zero\. The data covers [\d.]+ mm to [\d.]+ mm/],
		[{ ...SLUSH, RWYCC: "2/0/2" }, /Nil braking/],
		[{ ...SLUSH, RWYCC: "5/5/5" }, /This surface cannot have a code above 2/],
	])("name the cause and the range of a refusal: %j", async (change, words) => {
		await enter({ ...DEPARTURE, ...change });
		expect(result()).toHaveTextContent(words);
	});

	test("follow a lower assumed temperature and full thrust", async () => {
		await enter(DEPARTURE);
		await press("More");
		await enter({ "Max assumed": "45" });
		expect(result()).toHaveTextContent(/Assumed45 °C.*Highest assumed 60 °C/);
		await press("Full thrust", "radio");
		expect(figure("Assumed")).toHaveTextContent(/FULL THRUSTCrew's choice/);
	});

	test("read Not permitted on a contaminated runway, with a result, a refusal or neither", async () => {
		for (const Depth of ["6", "60", ""]) {
			await enter({ ...DEPARTURE, ...SLUSH, Depth });
			expect(figure("Assumed")).toHaveTextContent(/Not permitted/);
		}
	});

	test("do not move when the units do", async () => {
		await enter(DEPARTURE);
		const codes = figure("Comparison codes");
		const read = within(codes)
			.getAllByText(/^\w{4}$/)
			.map(({ props }) => props.children);
		act(() => setUnits({ mass: "lb", length: "ft", pressure: "inHg" }));
		expect(result()).toHaveTextContent(/TORA 13,779 ft · dry · 141,537 lb.*QNH 29.97 inHg/);
		expect(typed("Weight")).toBe("141,537");
		expect(figure("Comparison codes")).toHaveTextContent(new RegExp(read.join(".*")));
		act(() => setUnits({ mass: "kg", length: "m", pressure: "hPa" }));
		expect([typed("Weight"), typed("QNH"), numberIn("V1")]).toEqual(["64200", "1015", 139]);
	});

	test("quote a weight in pounds as it was typed", async () => {
		act(() => setUnits({ mass: "lb" }));
		await enter({ ...DEPARTURE, Weight: "200000" });
		expect(result()).toHaveTextContent(/200,000 lb/);
		await enter({ Weight: "20000" });
		expect(result()).toHaveTextContent(/Weight is 20,000 lb/);
	});
});

describe("the runway analysis", () => {
	test("stays blank for a weight under the tables, and answers beside a refusal of one runway", async () => {
		await enter(DEPARTURE);
		await enter({ Weight: "6420", Details: "Runways" });
		expect(within(tile("09L Z2")).queryByText(/kg|°C|Outside/)).toBeNull();

		await enter({ ...DEPARTURE, "Wind °M": "265/20" });
		expect(within(tile("09L Z2")).getByText(/Tailwind/)).toBeVisible();
		expect(within(tile("27R full")).getByText(/kg/)).toBeVisible();
	});

	test("is blank until it has caught up", async () => {
		await enter({ ...DEPARTURE, Details: "Runways" });
		expect(tile("09L Z2")).toHaveTextContent(/°C/);
		fireEvent.changeText(field("Weight"), "74000");
		expect(within(tile("09L Z2")).queryByText(/kg|°C/, EVERYWHERE)).toBeNull();
	});

	test("foresees each flap, rating and runway, and a tap selects it", async () => {
		await enter(DEPARTURE);
		for (const [Details, name] of [
			["Flaps", "Flaps 5"],
			["Thrust", "TO-1"],
			["Runways", "09L Z2"],
		]) {
			await enter({ Details });
			fireEvent.press(tile(name));
			await settle();
			expect(tile(name)).toBeChecked();
		}
		expect(result()).toHaveTextContent(/LFPG 09L from Z2 · TORA 2,370 m.*ThrustTO-1.*Flaps5/);
		const limit = numberIn("Limit weight").toLocaleString("en");
		expect(tile("09L Z2")).toHaveTextContent(new RegExp(`^09L Z22,370 m5TO-1 · ${numberIn("Assumed")} °C${limit} kg`));
	});

	test("marks a runway that a notice closes or shortens", async () => {
		server.postWeather(buildSampleWeather(new Date()));
		await enter({ ...DEPARTURE, Details: "Runways" });
		expect(await within(tile("08R full")).findByText("Closed by NOTAM")).toBeOnTheScreen();
		expect(tile("08L full")).toHaveTextContent(/NOTAM shortening not applied/);
		expect(tile("09R full")).not.toHaveTextContent(/NOTAM/);
	});

	test("keeps a shortening with its own pavement, in both directions", async () => {
		await enter({ ...DEPARTURE, Details: "Runways" });
		await press("Shorten");
		await enter({ "Closed at the start": "500" });
		expect(result()).toHaveTextContent(/09R shortened · TORA 3,700 m.*Shortened: first 500 m/);
		expect(tile("09R shortened")).toBeChecked();
		expect(tile("09R K3")).toHaveTextContent(/kg/);
		expect(screen.queryByRole("radio", { name: /^09R K2/ })).toBeNull();

		await enter({ Runway: "09L" });
		expect(result()).not.toHaveTextContent(/Shortened/);
		await enter({ Runway: "27L", "Wind °M": "270/8" });
		expect(result()).toHaveTextContent(/TORA 3,700 m.*Shortened: last 500 m/);
	});
});

describe("a chosen V1", () => {
	beforeEach(async () => {
		await enter(DEPARTURE);
		await lowerV1(3);
		expect(numberIn("V1")).toBe(136);
	});

	test("lapses with another input, and does not come back with the old one", async () => {
		await enter({ OAT: "16" });
		await enter({ OAT: "15" });
		expect(numberIn("V1")).toBe(139);
		expect(screen.getByText(/reset/)).toBeOnTheScreen();
	});

	test("lapses with a sync, which a banner names", async () => {
		server.publishDatabase({ version: "2" });
		await act(syncNow);
		expect(await screen.findByText(/reset/)).toBeOnTheScreen();
		expect(numberIn("V1")).toBe(139);
		expect(screen.getByText(/version 1.*version 2/i)).toBeOnTheScreen();
	});

	test("outlasts a restart with the inputs, but not until another duty", async () => {
		await restart();
		expect(numberIn("V1")).toBe(136);

		const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 4 * 3_600_000);
		await restart().finally(() => clock.mockRestore());
		expect([typed("Airport"), typed("Weight")]).toEqual(["", ""]);
	});
});

test("a sync that changes the runway says so", async () => {
	await enter(DEPARTURE);
	const airports = structuredClone(sample().airports);
	airports.airports[0].runways.find(({ ident }) => ident === "09R").toraM = 4000;
	server.publish({ kind: "airports", title: "Airports", version: "2" }, airports);
	await act(syncNow);
	expect(await screen.findByText(/LFPG 09R.*TORA 4,200 m.*TORA 4,000 m/)).toBeOnTheScreen();
});

describe("MEL and CDL", () => {
	test("an expired deferral is listed at once, applies, and cannot be removed", async () => {
		server.defer({ melItemNumber: "32-42-01", expiresAt: "2020-01-01" });
		await act(syncNow);
		expect(await screen.findByText("32-42-01 Anti-skid system")).toBeOnTheScreen();
		expect(screen.getByText("Expired")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();

		await enter(DEPARTURE);
		expect(figure("Assumed")).toHaveTextContent(/FULL THRUSTNot permitted/);
		expect(result()).toHaveTextContent(/No assumed temperature with this MEL/);
		expect(screen.getByText(/^Limit weight .*needs full thrust/)).toBeOnTheScreen();
		await enter({ "Runway condition": "Wet" });
		expect(result()).toHaveTextContent(/Not allowed by MEL.*must be dry/);
	});

	test("the crew can add a penalty, and take that one away", async () => {
		await enter({ ...DEPARTURE, Airport: "XSEA", Runway: "13", "Wind °M": "130/5", Weight: "55000", Flaps: "15" });
		const clean = numberIn("Limit weight");
		const { label } = sample().database.penalties.BRAKE;
		await press("Add a penalty");
		await press(label);
		const cost = (clean - numberIn("Limit weight")).toLocaleString("en");
		expect(screen.getByText(new RegExp(`^Limit weight ${cost} kg lower`))).toBeOnTheScreen();
		await press(`Remove ${label}`);
		expect(numberIn("Limit weight")).toBe(clean);
	});
});

describe("Save", () => {
	test("keeps a valid takeoff once, also after a restart", async () => {
		await enter({ ...DEPARTURE, From: "K2" });
		await press("Save");
		expect(await screen.findByRole("button", { name: "Saved" })).toBeDisabled();
		expect(saved()).toMatchObject([{ kind: "takeoff", airport: "LFPG", runway: "09R", valid: true }]);
		await restart();
		expect(await screen.findByRole("button", { name: "Saved" })).toBeDisabled();
		await lowerV1(1);
		expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
	});

	test("keeps a V1 that is not valid only as invalid", async () => {
		await enter({ ...DEPARTURE, Airport: "XMID", Runway: "24", "Wind °M": "060/0", OAT: "16", QNH: "1013" });
		await lowerV1(1);
		await press("Save");
		expect(saved()).toEqual([]);
		await press("Save as invalid");
		await screen.findByRole("button", { name: "Saved" });
		expect(saved()).toMatchObject([{ valid: false }]);
	});

	test("says when the device is full, and loses nothing", async () => {
		await enter(DEPARTURE);
		tablet.isFull = true;
		await press("Save");
		expect(lastToast()).toBe("Not saved");
		expect([saved(), numberIn("V1")]).toEqual([[], 139]);
	});
});
