import { router } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";

import { files } from "@/services/files";
import { useStorageFaults } from "@/store/useStorageFaults";
import { freshInstall } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

// A tablet's storage after one leg on that release. Never edit it: add the next release's beside it.
import release from "./fixtures/release-0.1.json";

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function open(route) {
	act(() => router.navigate(route));
	await settle();
}

test("all that release 0.1 stored opens whole", async () => {
	const server = await freshInstall();
	server.isReachable = false;
	for (const [key, value] of Object.entries(release.keys)) tablet.keyValues.set(key, JSON.stringify(value));
	for (const [path, value] of Object.entries(release.files)) await files.write(path, JSON.stringify(value));
	const records = Object.values(release.files).map(({ data }) => data.record);

	jest.useFakeTimers({ now: Date.parse(records[0].createdAt) + 60_000 });
	renderRouter("app");
	await settle();
	expect(screen.getByRole("button", { name: "Aircraft: F-DEMA · TN18" })).toBeTruthy();
	expect(screen.getByRole("button", { name: "Flight: FC214 · LFPG–EGLL" })).toBeTruthy();

	// A module's stores are read when it is first opened.
	for (const route of ["/weight-balance", "/takeoff", "/landing", "/documents", "/checklists", "/tools", "/mel"]) {
		await open(route);
	}
	expect(screen.getByText(/^32-41-01/)).toBeTruthy();
	await open("/history");
	expect(screen.getAllByRole("button", { name: /^Delete / })).toHaveLength(3);
	expect(useStorageFaults.getState()).toEqual({});

	const SAVED = { takeoff: ["135 kt", "142 kt"], landing: ["138 kt"], loadsheet: ["64,284", "Zone B: 1 adult on"] };
	for (const { kind, id } of records) {
		await open(`/${kind}/${id}`);
		for (const figure of SAVED[kind]) expect(screen.getAllByText(figure)).not.toEqual([]);
	}
});
