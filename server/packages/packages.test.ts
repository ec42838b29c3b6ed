import { createHash } from "node:crypto";

import { manifestSchema } from "@/contract/package";
import { describeApi, refusal } from "@/testing/api";
import { AIRPORTS, CHECKLISTS_CSV, databaseFile, deferralOn, melCsv, TYPE } from "@/testing/api-files";

describeApi("the package", (air) => {
	test("each listed file downloads with its checksum and size", async () => {
		await air.admin.publish({ kind: "airports", version: "1" }, AIRPORTS);
		await air.admin.publish({ kind: "checklists", typeCode: TYPE, version: "1" }, CHECKLISTS_CSV);
		await air.admin.publish({ kind: "document", manual: "OM-A", title: "Général", version: "1" }, "# Général");

		const { files } = manifestSchema.parse(await air.pilot.manifest());
		expect(files.map(({ kind }) => kind).sort()).toEqual(["airports", "checklists", "database", "document", "mel"]);
		for (const { id, checksum, size } of files) {
			const { bytes } = await air.pilot.get(`/package/${id}`);
			expect([createHash("sha256").update(bytes).digest("hex"), bytes.length]).toEqual([checksum, size]);
		}
	});

	test("a file that no aircraft of the user's needs is neither listed nor served", async () => {
		const unused = [
			await air.admin.publish({ kind: "database", variant: "High thrust" }, databaseFile()),
			await air.admin.publish({ kind: "mel", typeCode: "T200", version: "1" }, melCsv()),
		];
		expect((await air.pilot.manifest()).files).toEqual([air.mel, air.database]);
		for (const { body } of unused) {
			expect(await air.pilot.get(`/package/${body.file.id}`)).toMatchObject(refusal("NOT_FOUND"));
		}
	});

	test("an unchanged manifest is a 304 with the server's clock, through a compressing proxy too", async () => {
		const etag = (await air.pilot.get("/package")).headers.get("etag");
		await air.admin.post("/admin/weather", { metars: ["EGLL 010000Z 24012KT 9999 14/06 Q1018"] });
		for (const held of [etag, `W/${etag}`]) {
			const { status, headers, body } = await air.pilot.get("/package", { "if-none-match": held });
			expect([status, body, headers.get("cache-control"), headers.get("etag")]).toEqual([304, "", "no-store", etag]);
			expect(Date.parse(headers.get("date"))).toBeGreaterThan(0);
		}
		expect((await air.dispatcher.get("/package", { "if-none-match": etag })).status).toBe(200);
	});

	test("each kind of change ends the 304", async () => {
		const deferral = deferralOn(air.aircraft);
		const changes = [
			() => air.dispatcher.post("/deferrals", deferral),
			() => air.dispatcher.post(`/deferrals/${deferral.id}/clear`),
			() => air.editAircraft({ doi: 51 }),
			() => air.admin.publish({ kind: "database" }, databaseFile({ version: "2" })),
			() => air.admin.call("DELETE", `/admin/publish/${air.mel.id}`),
			() => air.admin.call("PUT", `/admin/fleets/${air.fleet.id}`, { name: "Regional" }),
			() => air.admin.call("DELETE", `/admin/aircraft/${air.aircraft.id}`),
			() => air.changeUser(air.pilot, { fleetIds: [] }),
		];
		for (const change of changes) {
			const before = await air.pilot.get("/package");
			await change();
			const after = await air.pilot.get("/package", { "if-none-match": before.headers.get("etag") });
			expect(after.status).toBe(200);
			expect(after.body).not.toEqual(before.body);
		}
	});
});
