import { describeApi, refusal } from "@/testing/api";
import { deferralOn } from "@/testing/api-files";

const TOMORROW = new Date(Date.now() + 24 * 3_600_000).toISOString();

describeApi("deferrals, whatever a tablet's clock says", (air) => {
	const open = async () => (await air.admin.manifest()).deferrals;
	const defer = async (user, changes = {}) => {
		const request = deferralOn(air.aircraft, changes);
		await user.post("/deferrals", request);
		return request.id;
	};
	const clear = (id, entryIds) => air.pilot.post(`/deferrals/${id}/clear`, { entryIds });

	test("a clear closes a deferral only if the crew had seen each of its entries", async () => {
		const first = await defer(air.pilot);
		const second = await defer(air.dispatcher, { enteredAt: "2020-01-01T00:00:00.000Z" });
		expect(await clear(first, [first])).toMatchObject(refusal("CONFLICT", /Another crew/));
		expect((await clear(first, (await open())[0].entryIds)).status).toBe(204);
		expect(await open()).toEqual([]);
		expect((await clear(second, [second])).status).toBe(204);
	});

	test("an entry that is taken back gives the other crew's deferral its expiry again", async () => {
		const theirs = await defer(air.dispatcher, { expiresAt: "2027-02-01" });
		const ours = await defer(air.pilot, { expiresAt: "2027-01-08" });
		expect(await open()).toMatchObject([{ expiresAt: "2027-01-08" }]);
		expect((await clear(ours, [ours])).status).toBe(204);
		expect(await open()).toMatchObject([{ id: theirs, entryIds: [theirs], expiresAt: "2027-02-01" }]);
	});

	test("a first-release tablet that is a day fast does not clear what came after its last sync", async () => {
		const first = await defer(air.pilot);
		await air.pilot.manifest();
		await defer(air.dispatcher);
		expect(await air.pilot.post(`/deferrals/${first}/clear?at=${TOMORROW}`)).toMatchObject(refusal("CONFLICT"));
	});

	test("a deferral is entered by its author, if the operator has that user", async () => {
		await defer(air.pilot, { enteredBy: air.dispatcher.id });
		await defer(air.pilot, { enteredBy: air.aircraft.id, melItemNumber: "25-10-01" });
		expect((await open()).map(({ enteredByName }) => enteredByName).sort()).toEqual(["dispatcher", "pilot"]);
	});

	test("a repeat makes no tablet read its manifest again", async () => {
		const id = await defer(air.pilot);
		const { revision } = await air.admin.manifest();
		await defer(air.pilot, { id });
		expect((await air.admin.manifest()).revision).toBe(revision);
	});
});
