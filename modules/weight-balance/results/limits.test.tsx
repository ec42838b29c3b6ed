import { act, screen, within } from "@testing-library/react-native";

import { Dialog } from "@/components/Dialog";
import { calculateLanding, loadDatabase } from "@/engine";
import { syncNow } from "@/store/sync";
import { useCockpit } from "@/store/useCockpit";
import { saveRecord } from "@/store/useRecords";
import { choose, expectFigure, finalise, openWithLoad, shows, tap, type } from "@/testing/loadsheet-screen";
import { takeoffRecord } from "@/testing/records";
import { tablet } from "@/testing/tablet/hardware";
import { sample } from "@/testing/test-server";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() }, useIsFocused: () => true }));

const onThisLeg = (server) => takeoffRecord(server, { flight: null, flightId: useCockpit.getState().flightId });

async function saveTakeoff(server, limitWeightKg) {
	const record = onThisLeg(server);
	const valid = limitWeightKg >= record.result.input.weightKg;
	await act(() => saveRecord({ ...record, valid, result: { ...record.result, limitWeightKg } }));
}

async function saveLanding(server, maxWeightKg) {
	const record = onThisLeg(server);
	const { icao, elevationFt, runway } = record.result.input;
	const input = {
		...{ icao, elevationFt, runway, windDir: 0, windKt: 0, oatC: 15, qnhHpa: 1013, condition: "dry" },
		...{ melPenalties: [], weightKg: 60_000, flap: "30", phase: "dispatch" },
	};
	const result = calculateLanding(loadDatabase(sample().database).database, input);
	await act(() => saveRecord({ ...record, kind: "landing", result: { ...result, maxWeightKg } }));
}

test("a takeoff's limit warns a draft, and is its maximum once accepted", async () => {
	const server = await openWithLoad();
	await saveTakeoff(server, 64_300);
	shows("This sheet's TOW is 200 kg above the latest takeoff limit.");
	expect(screen.queryByText("Within all limits")).toBeNull();
	await screen.findByText("Use as TOW maximum");
	await tap("Use as TOW maximum");
	shows("Takeoff weight is 200 kg over its maximum of 64,300 kg.");
	await tap("Remove limit");
	await finalise(1, /^Out of date/);
	shows(/The TOW is 200 kg above the takeoff limit/);
	expectFigure("TOW", "of 78,000 kg");
});

test("a dispatch landing's limit does the same for the LW, and is printed", async () => {
	const server = await openWithLoad();
	await saveLanding(server, 61_400);
	shows("This sheet's LW is 100 kg above the latest landing limit.");
	await screen.findByText("Use as LW maximum");
	await tap("Use as LW maximum");
	shows("Landing weight is 100 kg over its maximum of 61,400 kg.");
	await screen.findByText(/^Offload 100 kg/);
	await tap("Apply");
	await finalise();
	await tap("Print");
	expect(JSON.stringify(tablet.printed)).toContain("Landing limit: 61,400 kg on");
});

test("a takeoff that works at no weight warns, and offers nothing", async () => {
	await saveTakeoff(await openWithLoad(), null);
	shows("The latest takeoff works at no weight.");
	expect(screen.queryByText("Use as TOW maximum")).toBeNull();
});

test.each([
	["a deferral", (server) => server.defer({ melItemNumber: "32-41-01" })],
	["a new database", (server) => server.publishDatabase({ version: "2" })],
])("after %s, a takeoff's limit stays in use with a caution, and is no longer offered", async (_, change) => {
	const server = await openWithLoad();
	await saveTakeoff(server, 65_600);
	await screen.findByText("Use as TOW maximum");
	await tap("Use as TOW maximum");
	change(server);
	await act(syncNow);
	await screen.findByText(/^Its data has changed since/);
	expectFigure("TOW", "of 65,600 kg");

	await tap("Remove limit");
	await screen.findByText(/^Its data has changed since/);
	expect(screen.queryByText("Use as TOW maximum")).toBeNull();
});

test("a limit that was not accepted is shown again before a signature or a last-minute change", async () => {
	const inDialog = (words) => within(screen.UNSAFE_getByType(Dialog)).queryByText(words);
	const server = await openWithLoad();
	await saveTakeoff(server, 64_400);
	await tap("Finalise");
	expect(inDialog(/100 kg above the latest takeoff limit/)).toBeOnTheScreen();
	await tap("Cancel");

	await saveTakeoff(server, 64_600);
	await finalise();
	await tap("Last-minute change");
	choose("Zone or hold", "zone/A");
	type({ Number: 2 });
	expect(inDialog(/68 kg above the latest takeoff limit/)).toBeOnTheScreen();
	expect(inDialog("Within all limits")).toBeNull();
});
