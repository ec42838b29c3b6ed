import { describeApi, formWith, refusal } from "@/testing/api";
import { AIRPORTS, CHECKLISTS_CSV, databaseFile, deferralOn, melCsv, RUNWAY, TYPE } from "@/testing/api-files";

const DATABASE = { kind: "database" };
const DOCUMENT = { kind: "document", manual: "OM-A", title: "General", version: "1" };

describeApi("the step before publishing", (air) => {
	const preview = (details, content = undefined) =>
		air.admin.post(`/admin/publish/preview?${new URLSearchParams(details)}`, content && formWith(content));

	test("names the database that is replaced and the aircraft that fly it, and changes nothing", async () => {
		const before = await air.pilot.manifest();
		expect((await preview(DATABASE, databaseFile({ version: "2" }))).body).toMatchObject({
			title: "Test type",
			version: "2",
			replaces: air.database,
			aircraft: ["G-TEST"],
			warnings: [],
		});
		expect(await air.pilot.manifest()).toEqual(before);
		expect((await air.admin.publish(DATABASE, databaseFile({ version: "2", title: "Other" }))).status).toBe(201);
	});

	test.each([
		["a new variant", { ...DATABASE, variant: "27K" }, databaseFile()],
		["a MEL for a mistyped type", { kind: "mel", typeCode: "100", version: "1" }, melCsv()],
	])("says that %s replaces nothing and reaches no aircraft", async (_, details, content) => {
		expect((await preview(details, content)).body).toMatchObject({ replaces: null, aircraft: [] });
		expect((await air.admin.publish(details, content)).body).toMatchObject({ replaces: null, aircraft: [] });
	});

	test("needs no file for a document, which reaches everyone", async () => {
		const { file } = (await air.admin.publish(DOCUMENT, "# General")).body;
		expect((await preview({ ...DOCUMENT, title: "GENERAL", version: "2" })).body).toMatchObject({
			replaces: file,
			aircraft: null,
		});
	});

	test("refuses what publishing would refuse", async () => {
		await air.pilot.post("/deferrals", deferralOn(air.aircraft));
		expect(await preview(DATABASE, databaseFile({ version: "2", codes: [] }))).toMatchObject(
			refusal("CONFLICT", /deferrals/),
		);
		expect(await preview(DATABASE, databaseFile({ title: "Altered" }))).toMatchObject(refusal("CONFLICT", /Version 1/));
	});

	test("names a column that is left out, and so does the reply", async () => {
		const details = { kind: "checklists", typeCode: TYPE, version: "1" };
		const sheet = `${CHECKLISTS_CSV.replace("Response", "Response,Done by,Notes")},PM,Checked`;
		const warnings = ['Column "Done by" is left out'];
		expect((await preview(details, sheet)).body.warnings).toEqual(warnings);
		expect((await air.admin.publish(details, sheet)).body.warnings).toEqual(warnings);
	});

	test("names the users whose app is too old for the file", async () => {
		const outsider = await air.hire("outsider", "pilot", [air.otherFleet.id]);
		for (const user of [air.pilot, outsider]) await user.get("/package");
		await air.dispatcher.get("/package", { "app-version": "0.2.0", "reads-format": "2" });
		const outdatedFor = async (sheet) =>
			(await preview({ kind: "mel", typeCode: TYPE, version: "2" }, sheet)).body.outdatedUsers;
		expect(await outdatedFor("Number,Title,Category,Remarks\n21-1,Pack,C,One may be out")).toEqual(["pilot"]);
		expect(await outdatedFor(melCsv())).toEqual([]);
	});

	test("names an aircraft whose DOW does not fit the new database", async () => {
		const limits = { ...databaseFile().limits, maxZeroFuelKg: 12_000 };
		const { warnings } = (await preview(DATABASE, databaseFile({ version: "2", limits }))).body;
		expect(warnings).toEqual([expect.stringMatching(/^G-TEST: DOW 13,001 kg is not below/)]);
	});

	test("lists the runways that changed, longer ones first", async () => {
		const airports = (runways) => ({ ...AIRPORTS, airports: [{ ...AIRPORTS.airports[0], runways }] });
		const runway = (ident, changes = {}) => ({ ...RUNWAY, ident, headingDeg: Number(ident) * 10, ...changes });
		const before = [
			runway("01"),
			runway("02"),
			runway("03", { obstacles: [] }),
			runway("04"),
			runway("05"),
			runway("06"),
		];
		await air.admin.publish({ kind: "airports", version: "1" }, airports(before));
		const after = [
			runway("01", { ldaM: 1800 }),
			runway("02", { todaM: 2060 }),
			runway("03", { asdaM: 2900 }),
			runway("05"),
			runway("06", { widthM: 45 }),
			runway("07"),
		];
		expect((await preview({ kind: "airports", version: "2" }, airports(after))).body.runwayChanges).toEqual({
			count: 5,
			first: [
				{ runway: "XAAA 03", kind: "longer", details: ["ASDA (m): 2000 → 2900", "Obstacles: clear → not surveyed"] },
				{ runway: "XAAA 02", kind: "longer", details: ["TODA (m): 2000 → 2060"] },
				{ runway: "XAAA 01", kind: "changed", details: ["LDA (m): 2000 → 1800"] },
				{ runway: "XAAA 07", kind: "new", details: ["TORA 2000 m, LDA 2000 m"] },
				{ runway: "XAAA 04", kind: "removed", details: [] },
			],
		});
	});

	test.each([
		["another type", DATABASE, { typeCode: "T200" }, /the T200 database with no variant, and not the T100/],
		["another variant", { ...DATABASE, variant: "27K" }, {}, /with the variant 27K, and not/],
	])("a new version of a database cannot go to %s", async (_, details, changes, cause) => {
		const file = databaseFile({ version: "2", ...changes });
		const { body } = await air.admin.publish({ ...details, newVersionOf: air.database.id }, file);
		expect(body).toMatchObject({ code: "CONFLICT", problems: [expect.stringMatching(cause)] });
		expect((await air.admin.get("/admin/publish")).body).toHaveLength(2);
	});

	test("a file replaces only the version that the step named", async () => {
		const send = (replaces, version) => air.admin.publish({ ...DATABASE, replaces }, databaseFile({ version }));
		expect(await send("nothing", "2")).toMatchObject(refusal("CONFLICT", /changed meanwhile/));
		expect((await send(air.database.checksum, "2")).status).toBe(201);
		expect((await send(air.database.checksum, "3")).body.problems).toEqual(["Version 2 of Test type is now in use"]);
	});
});
