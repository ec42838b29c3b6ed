import { act, renderHook, waitFor } from "@testing-library/react-native";

import { startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { selectAircraft } from "@/store/useCockpit";
import { deferItem } from "@/store/useDeferrals";
import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { sample } from "@/testing/test-server";

import { useDatabase } from "./useDatabase";

const BRAKE = "32-41-01";

/** Gives every state that a screen was shown, once the last is no longer `loading`. */
async function watchDatabase() {
	const seen = [];
	renderHook(() => seen.push(useDatabase()));
	await waitFor(() => expect(seen.at(-1).status).not.toBe("loading"));
	return seen;
}

const penaltiesIn = (seen) => seen.filter(({ status }) => status === "ready").map(({ value }) => value.melPenalties);

test("needs an aircraft that has a database", async () => {
	const server = await signedIn({ withAircraft: false });
	server.editAircraft({ perfDbId: null }, 1);
	await syncNow();
	const seen = await watchDatabase();
	expect(seen.at(-1)).toEqual({ status: "noAircraft" });
	await act(async () => selectAircraft(server.aircraft[1].id));
	expect(seen.at(-1)).toEqual({ status: "missing" });
});

test("is never ready without a penalty, however slow the MEL is to load", async () => {
	const server = await signedIn();
	const seen = await watchDatabase();
	expect(seen.at(-1).value.melPenalties).toEqual([]);

	seen.length = 0;
	await act(() => deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: BRAKE, expiresAt: "2020-01-01" }));
	await waitFor(() => expect(seen.at(-1).status).toBe("ready"));
	expect(seen[0].status).toBe("loading");
	expect(new Set(penaltiesIn(seen).map(String))).toEqual(new Set(["BRAKE"]));

	await act(async () => selectAircraft(server.aircraft[1].id));
	expect(seen.at(-1).value.melPenalties).toEqual([]);
});

test.each([
	["the MEL lacks its item", (server) => server.publishMel("2", sample().mel.items.slice(0, 1))],
	["there is no MEL", (server) => server.withdraw("mel")],
	[
		"the database lacks its penalty",
		(server) => server.publishMel("2", [{ number: BRAKE, title: "Brake", category: "C", perfPenalty: "NEW" }]),
	],
])("a deferral stops calculations when %s", async (_, change) => {
	const server = await signedIn();
	server.defer({ melItemNumber: BRAKE });
	change(server);
	await syncNow();
	const seen = await watchDatabase();
	expect(seen.at(-1)).toEqual({ status: "unknownDeferral", itemNumbers: [BRAKE] });
	expect(penaltiesIn(seen)).toEqual([]);
});

test("a new deferral is not hidden by the failure of the MEL that lists it", async () => {
	const server = await signedIn();
	const mel = server.publishMel("2", [{ number: "99-01", title: "New", category: "C", perfPenalty: "BRAKE" }]);
	server.intercept = ({ path }) => (path.endsWith(mel.id) ? { body: Buffer.from("garbled") } : undefined);
	server.defer({ melItemNumber: "99-01" });
	await syncNow();
	expect((await watchDatabase()).at(-1)).toEqual({ status: "unknownDeferral", itemNumbers: ["99-01"] });
});

test("a file damaged on the device is not used, and is fetched again", async () => {
	const server = await signedIn();
	const [uri] = storedFiles(server.files.find(({ kind }) => kind === "database").checksum);
	tablet.files.set(uri, Buffer.from(tablet.files.get(uri).toString().replace('"version":"1"', '"version":"7"')));
	server.isReachable = false;
	await startApp();
	const seen = await watchDatabase();
	expect(seen.at(-1)).toEqual({ status: "damaged" });

	server.isReachable = true;
	await act(syncNow);
	await waitFor(() => expect(seen.at(-1).value?.database.file.version).toBe("1"));
});

test("a new version takes over with no gap, and a sync that changes nothing renders nothing", async () => {
	const server = await signedIn();
	const seen = await watchDatabase();
	seen.length = 0;
	await act(syncNow);
	expect(seen.length).toBe(0);

	server.publishDatabase({ version: "2" });
	await act(syncNow);
	expect(seen.map(({ status }) => status)).not.toContain("loading");
	expect(seen.at(-1).value).toMatchObject({ entry: { version: "2" }, database: { file: { version: "2" } } });
});

test("a change elsewhere in the package leaves the basis the same object", async () => {
	const server = await signedIn();
	server.defer({ melItemNumber: BRAKE });
	await syncNow();
	const seen = await watchDatabase();
	const before = seen.at(-1);
	server.publishDocument("Winter", "# Winter");
	server.defer({ aircraftId: server.aircraft[1].id, melItemNumber: BRAKE });
	await act(syncNow);
	expect(seen.at(-1) === before).toBe(true);
});
