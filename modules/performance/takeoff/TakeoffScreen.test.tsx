import { act, fireEvent, renderHook, screen, within } from "@testing-library/react-native";

import { startApp } from "@/store/account";
import { flushStores } from "@/store/persisted";
import { syncNow } from "@/store/sync";
import { useHandoff } from "@/store/useHandoff";
import { setUnits } from "@/store/usePreferences";
import { useRecords } from "@/store/useRecords";
import {
	currentScope,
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
const offeredLimit = () => renderHook(() => useHandoff(currentScope())).result.current.takeoffLimit;

async function lowerV1(knots) {
	for (let step = 0; step < knots; step++) await press("V1 down 1 kt");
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
		expect(screen.getByText("Pressure altitude 340 ft")).toBeOnTheScreen();
	});

	test("say by how much a takeoff is overweight, and give no speeds", async () => {
		await enter({ ...DEPARTURE, Weight: "78500" });
		expect(result()).toHaveTextContent(/Overweight by 500 kg/);
		expect(figure("Limit weight")).toHaveTextContent(/78,000 kgSTRUCTURAL/);
		expect(figure("V1")).toBeNull();
	});

	test.each([
		[{ "Wind °M": "265/20" }, /Tailwind over the limitIt is 20 kt, and the limit is \d+ kt/],
		[{ Weight: "6420" }, /Outside certified dataWeight is 6,420 kg\. The data covers [\d,]+ kg/],
		[{ OAT: "70" }, /Outside certified data.* is 70 °C\. The data covers/],
	])("name the cause and the range of a refusal: %j", async (change, words) => {
		await enter({ ...DEPARTURE, ...change });
		expect(result()).toHaveTextContent(words);
	});

	test("follow a lower assumed temperature and full thrust", async () => {
		await enter({ ...DEPARTURE, "Max assumed": "45" });
		expect(figure("Assumed")).toHaveTextContent(/45 °CHighest 60 °C/);
		await press("Full thrust", "switch");
		expect(figure("Assumed")).toHaveTextContent(/Full thrustCrew's choice/);
	});

	test("read Not permitted on a contaminated runway, with a result, a refusal or neither", async () => {
		for (const Depth of ["6", "60", ""]) {
			await enter({ ...DEPARTURE, ...SLUSH, Depth });
			expect(figure("Assumed")).toHaveTextContent(/Not permitted/);
		}
	});

	test("do not move when the units do", async () => {
		await enter(DEPARTURE);
		act(() => setUnits({ mass: "lb", length: "ft", pressure: "inHg" }));
		expect(result()).toHaveTextContent(/TORA 13,779 ft · dry · 141,537 lb.*QNH 29.97 inHg/);
		expect(typed("Weight")).toBe("141,537");
		act(() => setUnits({ mass: "kg", length: "m", pressure: "hPa" }));
		expect([typed("Weight"), typed("QNH"), numberIn("V1")]).toEqual(["64200", "1015", 139]);
	});
});

describe("the runway analysis", () => {
	test("stays blank for a weight under the tables, and answers beside a refusal of one runway", async () => {
		await enter(DEPARTURE);
		await enter({ Weight: "6420" });
		expect(within(tile("Flaps 15")).queryByText(/kg|°C|Outside/)).toBeNull();

		await enter({ ...DEPARTURE, "Wind °M": "265/20" });
		expect(within(tile("09L Z2")).getByText(/Tailwind/)).toBeVisible();
		expect(within(tile("27R full")).getByText(/kg/)).toBeVisible();
	});

	test("is blank until it has caught up, and a tap selects", async () => {
		await enter(DEPARTURE);
		expect(tile("Flaps 15")).toHaveTextContent(/°C/);
		fireEvent.changeText(field("Weight"), "74000");
		for (const name of ["Flaps 15", "09L Z2"]) {
			expect(within(tile(name)).queryByText(/kg|°C/)).toBeNull();
			for (const stale of within(tile(name)).queryAllByText(/kg|°C/, { includeHiddenElements: true })) {
				expect(stale).not.toBeVisible();
			}
		}

		await settle();
		fireEvent.press(tile("Flaps 5"));
		fireEvent.press(tile("09L Z2"));
		await settle();
		expect(result()).toHaveTextContent(/LFPG 09L from Z2 · TORA 2,370 m/);
		expect(figure("Flaps")).toHaveTextContent("Flaps5");
		expect(tile("09L Z2")).toHaveTextContent(`09L Z22,370 m${numberIn("Assumed")} °C78,000 kg · STRUCT`);
	});

	test("keeps a shortening with its own pavement, in both directions", async () => {
		await enter(DEPARTURE);
		await press("Shorten");
		await enter({ "Closed at the start": "500" });
		expect(result()).toHaveTextContent(/TORA 3,700 m.*Shortened: first 500 m/);
		expect(tile("09R K2")).toHaveTextContent(/Closed by the shortening/);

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
		const restart = async () => {
			screen.unmount();
			await flushStores();
			await startApp();
			await open(<TakeoffScreen />);
		};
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
		expect(figure("Assumed")).toHaveTextContent(/Not permittedMEL/);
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
	test("keeps a valid takeoff once, and offers its limit to the loadsheet", async () => {
		await enter({ ...DEPARTURE, From: "K2" });
		await press("Save");
		expect(await screen.findByRole("button", { name: "Saved" })).toBeDisabled();
		expect(saved()).toMatchObject([{ kind: "takeoff", airport: "LFPG", runway: "09R", valid: true }]);
		await lowerV1(1);
		expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
		expect(offeredLimit()).toMatchObject({ recordId: saved()[0].id, limitWeightKg: 78_000, intersection: "K2" });
	});

	test("keeps a V1 that is not valid only as invalid, and offers no limit", async () => {
		await enter({ ...DEPARTURE, Airport: "XMID", Runway: "24", "Wind °M": "240/5" });
		await lowerV1(1);
		await press("Save");
		expect(saved()).toEqual([]);
		await press("Save as invalid");
		await screen.findByRole("button", { name: "Saved" });
		expect(saved()).toMatchObject([{ valid: false }]);
		expect(offeredLimit()).toBeNull();
	});

	test("says when the device is full, and loses nothing", async () => {
		await enter(DEPARTURE);
		tablet.isFull = true;
		await press("Save");
		expect(lastToast()).toBe("Not saved");
		expect([saved(), numberIn("V1")]).toEqual([[], 139]);
	});
});
