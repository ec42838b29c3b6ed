import { sheetDraft } from "@/hooks/loadsheet/draft";
import { isStarted } from "@/hooks/loadsheet/entries";
import fixture from "@/modules/frame/fixtures/release-0.1.json";
import { files } from "@/services/files";
import { currentLeg } from "@/testing/flights";
import { freshInstall } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

import { startApp } from "../account";
import { selectAircraft, setFlight, useCockpit } from "../useCockpit";
import { usePackage } from "../usePackage";
import { useStorageFaults } from "../useStorageFaults";

const stored = (release, name) => Object.entries(release.keys).find(([key]) => key.endsWith(`/stores/${name}`))[1].data;
const recordsIn = (release) => Object.values(release.files).map(({ data }) => data.record);
const sheet = recordsIn(fixture).find(({ kind }) => kind === "loadsheet");

/** Starts twice, since the second start reads what the first has moved. */
async function upgradeFrom(change = (_) => {}) {
	const release = JSON.parse(JSON.stringify(fixture));
	change(release);
	(await freshInstall()).isReachable = false;
	for (const [key, value] of Object.entries(release.keys)) tablet.keyValues.set(key, JSON.stringify(value));
	for (const [path, value] of Object.entries(release.files)) await files.write(path, JSON.stringify(value));
	jest.spyOn(Date, "now").mockReturnValue(Date.parse(sheet.createdAt));
	await startApp();
	await startApp();
	expect(useStorageFaults.getState()).toEqual({});
}

afterEach(() => jest.spyOn(Date, "now").mockRestore());

const otherAircraft = () =>
	usePackage.getState().manifest.aircraft.find(({ registration }) => registration === "F-DEMB");

test("the flight keeps its sheet, takeoff and landing, and the draft typed for its other aircraft", async () => {
	await upgradeFrom();
	expect(useCockpit.getState()).toMatchObject({ flight: sheet.flight, aircraftId: sheet.aircraft.id });
	expect(currentLeg()).toMatchObject({
		sheets: { inForce: { id: sheet.id, edition: 1, changes: 1 }, nextEdition: 2 },
		takeoff: { runway: "09R" },
		landings: { destination: { runway: "27L" } },
	});
	expect(isStarted(sheetDraft.read())).toBe(false);
	selectAircraft(otherAircraft().id);
	expect(isStarted(sheetDraft.read())).toBe(true);
	expect([...tablet.keyValues.keys()].filter((key) => /handoffs|loadsheet-drafts|ledger/.test(key))).toEqual([]);
});

test("a sheet and a draft that had no flight stay with their aircraft, and a flight can take them over", async () => {
	await upgradeFrom((release) => {
		const drafts = Object.values(stored(release, "loadsheet-drafts"));
		for (const each of [stored(release, "cockpit"), ...drafts, ...recordsIn(release)]) each.flight = null;
	});
	expect(currentLeg().sheets.inForce.id).toBe(sheet.id);
	selectAircraft(otherAircraft().id);
	expect(isStarted(sheetDraft.read())).toBe(true);
	selectAircraft(sheet.aircraft.id);
	setFlight(sheet.flight, { takesOver: true });
	expect(currentLeg().sheets.inForce.id).toBe(sheet.id);
});

test("a sheet whose later edition had been deleted stays superseded", async () => {
	await upgradeFrom((release) => (stored(release, "record-ledger").deletedEditions[sheet.sheetId] = 2));
	expect(currentLeg().sheets).toMatchObject({ inForce: null, nextEdition: 3 });
});
