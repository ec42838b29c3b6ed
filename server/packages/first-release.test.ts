import { createHash } from "node:crypto";

import { z } from "zod";

import { describeApi } from "@/testing/api";
import { AIRPORTS, databaseFile, deferralOn } from "@/testing/api-files";

// The requests of the first release's app, and what it demands of their answers. Never change these to suit the server.

const [id, instant, text] = [z.uuid(), z.iso.datetime(), z.string()];
const published = { id, title: text, version: text, checksum: text.length(64), size: z.int(), publishedAt: instant };

const deferralSchema = z.object({
	...{ id, aircraftId: id, melItemNumber: text, enteredAt: instant, expiresAt: z.iso.date() },
	...{ enteredBy: id, enteredByName: text, cleared: z.boolean() },
});

const manifestSchema = z.object({
	format: z.literal(1),
	user: z.object({
		...{ id, operatorId: id, username: text, role: z.enum(["pilot", "dispatcher", "admin"]) },
		...{ fleetIds: z.array(id), disabled: z.boolean(), createdAt: instant },
	}),
	operator: z.object({ id, code: text, name: text, units: z.enum(["metric", "imperial"]) }),
	fleets: z.array(z.object({ id, name: text })),
	aircraft: z.array(
		z.object({
			...{ id, operatorId: id, fleetId: id, registration: text, typeCode: text, perfDbId: id.nullable() },
			...{ dow: z.number(), doi: z.number(), engine: text, notes: text },
		}),
	),
	files: z.array(
		z.discriminatedUnion("kind", [
			z.object({ ...published, kind: z.literal("database"), typeCode: text, forFlight: z.boolean() }),
			z.object({ ...published, kind: z.literal("airports") }),
			z.object({ ...published, kind: z.literal(["mel", "checklists"]), typeCode: text }),
			z.object({ ...published, kind: z.literal("document"), manual: text, format: z.enum(["pdf", "md"]) }),
		]),
	),
	deferrals: z.array(deferralSchema),
});

describeApi("a first-release tablet", (air) => {
	test("reads the manifest, keeps it by its ETag, and downloads each file", async () => {
		await air.admin.publish({ kind: "document", manual: "Operations", title: "Notice", version: "1" }, "*", "a.txt");
		await air.dispatcher.post("/deferrals", deferralOn(air.aircraft));
		const { body, headers } = await air.pilot.get("/package");
		const { files, deferrals } = manifestSchema.parse(body);
		expect([files.length, deferrals.length]).toEqual([3, 1]);
		expect((await air.pilot.get("/package", { "if-none-match": headers.get("etag") })).status).toBe(304);

		for (const file of files) {
			const { bytes } = await air.pilot.get(`/package/${file.id}`);
			expect(createHash("sha256").update(bytes).digest("hex")).toBe(file.checksum);
		}
	});

	test("gets in format 1 the files that need nothing newer", async () => {
		await air.admin.publish({ kind: "database" }, databaseFile({ version: "2" }));
		await air.admin.publish({ kind: "airports", version: "1" }, AIRPORTS);
		const formats = {};
		for (const file of (await air.pilot.manifest()).files) {
			formats[file.kind] = JSON.parse((await air.pilot.get(`/package/${file.id}`)).body).format;
		}
		expect(formats).toEqual({ database: 1, airports: 1, mel: 1 });
	});

	test("cannot calculate past a registration's own maxima, and learns of them once it is updated", async () => {
		const limits = { maxTakeoffKg: 24_000 };
		await air.editAircraft({ limits });
		const before = await air.pilot.get("/package");
		expect(before.body.aircraft).toMatchObject([{ perfDbId: null }]);

		const updated = { "app-version": "0.2.0", "reads-format": "2", "if-none-match": before.headers.get("etag") };
		expect((await air.pilot.get("/package", updated)).body.aircraft).toMatchObject([
			{ perfDbId: air.database.id, limits },
		]);
	});

	test("defers and clears", async () => {
		const request = deferralOn(air.aircraft);
		const entered = deferralSchema.parse((await air.pilot.post("/deferrals", request)).body);
		expect(entered).toEqual({ ...request, enteredBy: air.pilot.id, enteredByName: "pilot", cleared: false });
		expect((await air.pilot.post(`/deferrals/${request.id}/clear?at=${request.enteredAt}`)).status).toBe(204);
		expect((await air.pilot.manifest()).deferrals).toEqual([]);
	});
});
