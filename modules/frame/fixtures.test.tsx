import { router } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";

import { sheetDraft } from "@/hooks/loadsheet/draft";
import { takeoffDraft } from "@/modules/performance/form/takeoff-form";
import { files } from "@/services/files";
import { useOutbox } from "@/store/outbox";
import { useStorageFaults } from "@/store/useStorageFaults";
import { freshInstall } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

// Each is a tablet's storage after one leg on that release. Never edit one: add the next release's beside it.
import first from "./fixtures/release-0.1.json";
import second from "./fixtures/release-0.2.json";

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function open(route) {
	act(() => router.navigate(route));
	await settle();
}

/** Starts the app on this storage, opens every module and record, and looks for each kind's figures. */
async function expectWhole(release, { aircraft, flight, figures }) {
	const server = await freshInstall();
	server.isReachable = false;
	for (const [key, value] of Object.entries(release.keys)) tablet.keyValues.set(key, JSON.stringify(value));
	for (const [path, value] of Object.entries(release.files)) await files.write(path, JSON.stringify(value));
	const records = Object.values(release.files).flatMap(({ data }) => data.record ?? []);

	jest.useFakeTimers({ now: Date.parse(records[0].createdAt) + 60_000 });
	renderRouter("app");
	await settle();
	expect(screen.getByRole("button", { name: `Aircraft: ${aircraft}` })).toBeTruthy();
	expect(screen.getByRole("button", { name: `Flight: ${flight}` })).toBeTruthy();

	// A module's stores are read when it is first opened.
	for (const route of ["/weight-balance", "/takeoff", "/landing", "/documents", "/checklists", "/tools", "/mel"]) {
		await open(route);
	}
	expect(screen.getByText(/^32-41-01/)).toBeTruthy();
	await open("/history");
	expect(screen.getAllByRole("button", { name: /^Delete / })).toHaveLength(records.length);
	expect(useStorageFaults.getState()).toEqual({});

	for (const kind of Object.keys(figures)) {
		const ofKind = records.filter((record) => record.kind === kind);
		await open(`/${kind}/${(ofKind.find(({ lastMinute }) => lastMinute) ?? ofKind[0]).id}`);
		for (const figure of figures[kind]) expect(screen.getAllByText(figure)).not.toEqual([]);
	}
}

afterEach(() => jest.useRealTimers());

test("all that release 0.1 stored opens whole", async () => {
	const figures = { takeoff: ["135 kt", "142 kt"], landing: ["138 kt"], loadsheet: ["64,284", "Zone B: 1 adult on"] };
	await expectWhole(first, { aircraft: "F-DEMA · TN18", flight: "FC214 · LFPG–EGLL", figures });
});

test("all that release 0.2 stored opens whole", async () => {
	const figures = { takeoff: ["132 kt", "136 kt"], landing: ["131 kt"], loadsheet: ["59,610", /^Accepted by Amos/] };
	await expectWhole(second, { aircraft: "G-TRNA · TN18", flight: "AF300 · LFPG–EGLL", figures });
	expect(takeoffDraft.read()).toMatchObject({ runway: "09R", wind: "090/8" });
	expect(sheetDraft.read().blockFuelKg).toEqual({ kg: 8000 });
	expect(new Set(useOutbox.getState().queued.map(({ kind }) => kind))).toEqual(new Set(["flight", "log", "deferral"]));
});
