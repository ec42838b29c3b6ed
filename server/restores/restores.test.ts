import { randomUUID } from "node:crypto";

import { describeApi } from "@/testing/api";

describeApi("a restore", (air) => {
	const sync = async ({ revision, revisedAt }) =>
		(await air.pilot.get("/package", { "held-revision": revision, "held-revised-at": revisedAt })).body;

	test("is not suspected from any revision that the server has had", async () => {
		const held = await air.pilot.manifest();
		expect((await sync(held)).restore).toBeUndefined();
		await air.hire("copilot", "pilot");
		expect((await sync(held)).restore).toBeUndefined();
	});

	test("is shown by a revision that it never had, until an admin confirms, and the next one is shown again", async () => {
		const lost = { ...(await air.pilot.manifest()), revision: randomUUID() };
		expect((await sync(lost)).restore).toMatchObject({ noticedBy: "pilot", isTabletAhead: true });
		expect((await air.admin.manifest()).restore).toMatchObject({ noticedBy: "pilot", isTabletAhead: false });

		await air.admin.post("/admin/restore/confirm");
		expect((await sync(lost)).restore).toBeUndefined();
		const later = { revision: randomUUID(), revisedAt: new Date(Date.now() + 1000).toISOString() };
		expect((await sync(later)).restore).toMatchObject({ isTabletAhead: true });
	});
});
