import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { readSavedRecord } from "@/contract/records/upgrade";
import { syncNow } from "@/store/sync";
import { saveRecord, useRecords } from "@/store/useRecords";
import { ARRIVAL, DEPARTURE, enter, figure, numberIn, open, press, result } from "@/testing/performance";
import { signedIn } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";
import { sample } from "@/testing/test-server";

import release from "../../frame/fixtures/release-0.1.json";
import { LandingScreen } from "../landing/LandingScreen";
import { SavedLanding } from "../landing/SavedLanding";
import { SavedTakeoff } from "../takeoff/SavedTakeoff";
import { TakeoffScreen } from "../takeoff/TakeoffScreen";
import { inputsKeyOf, upgradeChoice } from "../takeoff/chosen-v1";

let mockId;
jest.mock("expo-router", () => ({
	useIsFocused: () => true,
	useLocalSearchParams: () => ({ id: mockId }),
	router: { dismissTo() {} },
}));

let server;

beforeEach(async () => {
	server = await signedIn();
});

async function show(element) {
	screen.unmount();
	await open(element);
}

async function saveAndOpen(page) {
	await press("Save");
	await screen.findByRole("button", { name: "Saved" });
	mockId = useRecords.getState().summaries[0].id;
	await show(page);
}

/** The words of the page that the printer gets. */
async function printed() {
	await press("Print");
	return tablet.printed
		.at(-1)
		.replace(/<style>[^]*<\/style>|<[^>]*>/g, " ")
		.replace(/\s+/g, " ");
}

async function duplicate() {
	await press("Duplicate");
	await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Duplicate" }).at(-1)));
	await show(<TakeoffScreen />);
}

describe("a saved takeoff", () => {
	beforeEach(async () => {
		await open(<TakeoffScreen />);
		await enter(DEPARTURE);
		await press("V1 down 1 kt");
		await saveAndOpen(<SavedTakeoff />);
	});

	test("prints what it shows, codes included", async () => {
		const [runway] = within(figure("Comparison codes")).getAllByText(/^\w{4}$/);
		const card = await printed();
		expect(card).toMatch(new RegExp(`TAKEOFF VALID Runway ${runway.props.children} .*Sample data: not for flight`));
		expect(card).toMatch(/Registration [A-Z-]{6} .*LFPG 09R full length · TORA 4,200 m · dry · 64,200 kg/);
		expect(card).toMatch(/Thrust TO Assumed 60 °C N1 [\d.]+ % Flaps 1 V1 138 kt VR 142 kt V2 149 kt/);
	});

	test("is in the log as it stood on screen, and as it was saved and printed, without the airport's drawing", async () => {
		await printed();
		await show(<TakeoffScreen />);
		await act(() => new Promise((resolve) => setTimeout(resolve, 3100)));
		await act(syncNow);
		const entries = server.rows("logEntries").map(({ entry }) => JSON.parse(entry));
		const events = entries.filter(({ input }) => input.v1Sel === 138).map(({ event }) => event);
		expect(events).toEqual(expect.arrayContaining(["saved", "printed", "shown"]));
		expect(JSON.stringify(entries)).not.toContain("geometry");
	});

	test("reads Valid nowhere once its runway has changed, and says what changed on paper too", async () => {
		const airports = structuredClone(sample().airports);
		airports.airports[0].runways.find(({ ident }) => ident === "09R").toraM = 3300;
		server.publish({ kind: "airports", title: "Airports", version: "2" }, airports);
		await act(syncNow);
		await within(result()).findByText("Out of date");
		expect(screen.queryByText(/Valid/)).toBeNull();
		const card = await printed();
		expect(card).toMatch(/TAKEOFF OUT OF DATE.*3,300 m/);
		expect(card).not.toMatch(/valid/i);
	});

	test("is duplicated with its V1, or says that V1 is reset", async () => {
		await show(<TakeoffScreen />);
		await enter({ Weight: "70000" });
		await show(<SavedTakeoff />);
		await duplicate();
		expect(numberIn("V1")).toBe(138);

		server.publishDatabase({ version: "2" });
		await act(syncNow);
		await show(<SavedTakeoff />);
		await duplicate();
		expect(numberIn("V1")).toBe(139);
		expect(screen.getByText(/^V1 reset/)).toBeOnTheScreen();
	});
});

test("a saved landing prints every braking setting, and the worst code", async () => {
	await open(<LandingScreen />);
	await enter(ARRIVAL);
	const worst = numberIn("Worst code");
	await saveAndOpen(<SavedLanding />);
	expect(await printed()).toMatch(
		new RegExp(`LANDING VALID.*Worst code ${worst} .*Autobrake 1 [\\d,]+ m [\\d,]+ m past LDA Autobrake 2.*Max manual`),
	);
});

const stored = Object.values(release.files).find(({ data }) => data.record.kind === "takeoff").data.record;

test("a V1 that was chosen in the first release still belongs to the same inputs", () => {
	const [, { data }] = Object.entries(release.keys).find(([key]) => key.endsWith("/takeoff-v1"));
	const { database, result: upgraded } = readSavedRecord(stored).value;
	expect(upgradeChoice({ ...data.choice, knots: 135 })).toEqual({
		knots: 135,
		inputsKey: inputsKeyOf(database.checksum, upgraded.input),
	});
});

test("a takeoff that the first release saved opens with every figure as it was", async () => {
	await saveRecord(readSavedRecord(stored).value);
	mockId = stored.id;
	await open(<SavedTakeoff />);
	const { v1Sel, vr, v2, v1Bal, todM, asdM, stopMarginM, limitWeightKg, weightMarginKg, flap } = stored.result;
	const shown = [
		"V1",
		"VR",
		"V2",
		"Balanced V1",
		"TOD",
		"ASD",
		"Stop margin",
		"Limit weight",
		"Weight margin",
		"Flaps",
	];
	expect(shown.map(numberIn)).toEqual([
		v1Sel,
		vr,
		v2,
		v1Bal,
		todM,
		asdM,
		stopMarginM,
		limitWeightKg,
		weightMarginKg,
		Number(flap),
	]);
	expect(result()).toHaveTextContent(/Anti-ice: Off · Packs: On/);
	expect(figure("N1")).toBeNull();
});
