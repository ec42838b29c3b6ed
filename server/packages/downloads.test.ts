import { describeApi, refusal } from "@/testing/api";

const MANUAL = { kind: "document", manual: "Operations", title: "Winter" };

describeApi("downloads", (air) => {
	const publish = async (version, text) => (await air.admin.publish({ ...MANUAL, version }, text)).body.file;

	test("give the version that a manifest named, after a later one is published", async () => {
		const { id, checksum } = await publish("1", "first");
		await publish("2", "second");
		expect((await air.pilot.get(`/package/${id}?checksum=${checksum}`)).body).toBe("first");
		expect((await air.pilot.get(`/package/${id}`)).body).toBe("second");
		expect(await air.pilot.get(`/package/${id}?checksum=${air.database.checksum}`)).toMatchObject(refusal("NOT_FOUND"));
	});

	test.each([
		["bytes=2-4", 206, "234", "bytes 2-4/10"],
		["bytes=7-", 206, "789", "bytes 7-9/10"],
		["bytes=7-99", 206, "789", "bytes 7-9/10"],
		["bytes=10-", 200, "0123456789", null],
		["bytes=0-1,4-5", 200, "0123456789", null],
	])("answer the range %s", async (range, ...answer) => {
		const { status, body, headers } = await air.pilot.get(`/package/${(await publish("1", "0123456789")).id}`, {
			range,
		});
		expect([status, body, headers.get("content-range")]).toEqual(answer);
	});

	test("are not compressed, though JSON replies are", async () => {
		const { id } = await publish("1", "winter ".repeat(1000));
		const encodingOf = async (path) =>
			(await air.pilot.get(path, { "accept-encoding": "gzip" })).headers.get("content-encoding");
		expect([await encodingOf(`/package/${id}`), await encodingOf("/package")]).toEqual([null, "gzip"]);
	});
});
