import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { maxUploadBytes } from "@/contract/admin";
import { describeApi, refusal } from "@/testing/api";
import { AIRPORTS, databaseFile, melCsv, pdfOfSize, RUNWAY, TYPE } from "@/testing/api-files";
import { workbookOf } from "@/testing/workbooks";

const DATABASE = { kind: "database" };
const MEL = { kind: "mel", typeCode: TYPE, version: "2" };
const DOCUMENT = { kind: "document", manual: "OM-A", title: "General", version: "1" };

const fixture = (name) => readFileSync(path.join(__dirname, "fixtures", name));

describeApi("publishing", (air) => {
	const state = async () => ({
		listed: (await air.admin.get("/admin/publish")).body,
		etag: (await air.pilot.get("/package")).headers.get("etag"),
		stored: readdirSync(path.join(air.storage.dataDir, "files"), { recursive: true }),
	});

	async function refusedWithoutChange(send) {
		const before = await state();
		const { body } = await send();
		expect(await state()).toEqual(before);
		return body;
	}

	test("a new version of a database keeps its id, and so reaches its aircraft", async () => {
		const { status, body } = await air.admin.publish(DATABASE, databaseFile({ version: "2", title: "Renamed" }));
		expect([status, body.warnings]).toEqual([201, []]);
		expect(body.file).toMatchObject({ id: air.database.id, version: "2", typeCode: TYPE, forFlight: false });
		expect((await air.pilot.get(`/package/${air.aircraft.perfDbId}`)).body).toContain('"version":"2"');
	});

	test("a variant is a database of its own", async () => {
		const first = (await air.admin.publish({ ...DATABASE, variant: "27K" }, databaseFile())).body.file;
		const second = (await air.admin.publish({ ...DATABASE, variant: "27k" }, databaseFile({ version: "2" }))).body.file;
		expect(first).toMatchObject({ id: second.id, title: "Test type (27K)" });
		expect(first.id).not.toBe(air.database.id);
	});

	test("a version means one content for ever, and publishing it again goes back to it", async () => {
		await air.admin.publish(DATABASE, databaseFile({ version: "2" }));
		const altered = () => air.admin.publish(DATABASE, databaseFile({ title: "Altered" }));
		expect(await refusedWithoutChange(altered)).toMatchObject(refusal("CONFLICT", /Version 1 was already/).body);
		await air.admin.publish(DATABASE, JSON.stringify(databaseFile(), null, "\t"));
		expect((await air.pilot.manifest()).files).toContainEqual(air.database);
	});

	test("a withdrawn database leaves its aircraft without one until the next version", async () => {
		expect((await air.admin.call("DELETE", `/admin/publish/${air.database.id}`)).status).toBe(204);
		expect(await air.pilot.manifest()).toMatchObject({ aircraft: [{ perfDbId: null }], files: [air.mel] });
		expect((await air.pilot.get(`/package/${air.database.id}`)).status).toBe(404);
		await air.admin.publish(DATABASE, databaseFile({ version: "2" }));
		expect((await air.pilot.manifest()).aircraft).toEqual([air.aircraft]);
	});

	test.each([
		["keeps it for the next version", { dow: 13_100 }, () => air.database.id],
		["to another type lets go of it", { typeCode: "T200" }, () => null],
	])("an edit of an aircraft while its database is withdrawn %s", async (_, change, perfDbId) => {
		await air.admin.call("DELETE", `/admin/publish/${air.database.id}`);
		await air.editAircraft({ ...change, perfDbId: null });
		await air.admin.publish(DATABASE, databaseFile({ version: "2" }));
		expect((await air.pilot.manifest()).aircraft).toEqual([{ ...air.aircraft, ...change, perfDbId: perfDbId() }]);
	});

	test("a spreadsheet reaches tablets as JSON", async () => {
		await air.admin.publish({ ...MEL, typeCode: "t100" }, "\uFEFFNumber;Title;Category\r\n21-01-01;Pack;c\r\n");
		expect(JSON.parse((await air.pilot.get(`/package/${air.mel.id}`)).body)).toMatchObject({
			typeCode: TYPE,
			items: [{ number: "21-01-01", title: "Pack", category: "C" }],
		});
	});

	test.each([
		[
			MEL,
			[
				["Number", "Title", "Category", "Interval"],
				["21-01-01", "Pack", "C", 10],
			],
		],
		[
			{ ...MEL, kind: "checklists" },
			[
				["Checklist", "Kind", "Item", "Response"],
				["Taxi", "normal", "Flaps", 5],
			],
		],
		[
			{ kind: "airports", version: "2" },
			[
				[
					"ICAO",
					"Elevation (ft)",
					"Variation",
					"Runway",
					"Heading",
					"Slope",
					"TORA (m)",
					"TODA (m)",
					"ASDA (m)",
					"LDA (m)",
				],
				["XAAA", -11, "2W", 9, 92, -0.4, 3200, 3400, 3200, 2900],
			],
		],
	])("a workbook gives the same file as its CSV: %j", async (details, rows) => {
		const fromCsv = await air.admin.publish(details, rows.join("\n"));
		const fromWorkbook = await air.admin.publish(details, await workbookOf({ Sheet1: rows }));
		expect([fromWorkbook.status, fromWorkbook.body.file]).toEqual([201, fromCsv.body.file]);
	});

	test("a database reaches tablets in the format that it came in", async () => {
		expect(JSON.parse((await air.pilot.get(`/package/${air.database.id}`)).body)).toEqual(databaseFile());
	});

	test("a .txt file is marked as plain text", async () => {
		expect((await air.admin.publish(DOCUMENT, "* A", "a.TXT")).body.file).toMatchObject({
			format: "md",
			isPlainText: true,
		});
	});

	test("a PDF that only bars printing is taken", async () => {
		expect((await air.admin.publish(DOCUMENT, fixture("no-printing.pdf"))).status).toBe(201);
	});

	test("a database that fails its own checks is refused", async () => {
		const conditions = { elevationFt: 0, condition: "dry", windDir: 90, windKt: 10, oatC: 15, qnhHpa: 1013 };
		const input = { ...conditions, runway: RUNWAY, weightKg: 20_000, flap: "30", reversers: true, melPenalties: [] };
		const vref = 120;
		const checked = (expect) =>
			databaseFile({ version: "2", checks: [{ name: "Example", kind: "landing", input, expect }] });
		const { problems } = await refusedWithoutChange(() => air.admin.publish(DATABASE, checked({ vref: vref + 1 })));
		expect(problems.join()).toMatch(/Example.*vref/);
		expect((await air.admin.publish(DATABASE, checked({ vref }))).status).toBe(201);
	});

	test.each([
		["broken JSON", DATABASE, "{", "a.json", /not valid JSON/],
		["another kind of file", DATABASE, AIRPORTS, "a.json", /typeCode/],
		["a bad row", MEL, `${melCsv()}\n21-01-01,Pack,E,`, "a.csv", /row 4.*A, B, C or D/i],
		["another encoding", MEL, Buffer.from("Number,Title,Category\n1,Dé,C", "latin1"), "a.csv", /UTF-8/],
		["no version", { kind: "airports" }, AIRPORTS, "a.json", /version: is required/],
		["an empty file", DOCUMENT, "", "a.md", /empty/],
		["a web page named as a PDF", DOCUMENT, "<html>Sign in</html>", "a.pdf", /not a PDF/],
		["half a PDF", DOCUMENT, pdfOfSize(4000).subarray(0, 2000), "a.pdf", /cut short/],
		["a PDF with a password", DOCUMENT, fixture("needs-password.pdf"), "a.pdf", /needs a password/],
		["a very long Markdown file", DOCUMENT, "word ".repeat(220_000), "a.md", /too large for a tablet/],
		["deep JSON", DATABASE, `{"checks":${"[".repeat(1e6)}`, "a.json", /nested more than/],
		["a key given twice", DATABASE, '{"version": "1", "version": "2"}', "a.json", /"version" is given twice/],
		["a picture", DOCUMENT, Buffer.from([0x89, 0x50, 0x4e, 0x47, 0]), "a.md", /PDF, or Markdown/],
		["a web page", DOCUMENT, "<html></html>", "a.html", /PDF, or Markdown/],
	])("%s is refused with its cause, and changes nothing", async (_, details, content, name, cause) => {
		const { code, problems } = await refusedWithoutChange(() => air.admin.publish(details, content, name));
		expect([code, problems.join()]).toEqual(["INVALID", expect.stringMatching(cause)]);
	});

	test("a large database with millions of faults is refused at the first", async () => {
		const { body } = await air.admin.publish(DATABASE, databaseFile({ checks: Array(2_000_000).fill(1) }));
		expect(body.problems).toEqual([expect.stringMatching(/^checks\[0\]/)]);
	});

	test("a document's revision replaces it, in either format", async () => {
		const first = (await air.admin.publish(DOCUMENT, "# General", "general.md")).body.file;
		const second = (await air.admin.publish({ ...DOCUMENT, version: "2" }, pdfOfSize(3000))).body.file;
		expect([first.format, second.format, second.id]).toEqual(["md", "pdf", first.id]);
		expect((await air.pilot.manifest()).files.filter(({ kind }) => kind === "document")).toEqual([second]);
	});

	test("a MEL penalty that a database lacks is reported, whichever is published last", async () => {
		const mel = await air.admin.publish(MEL, melCsv({ "32-42-01": "ANTISKID", "78-31-01": "REVERSER" }));
		expect(mel.body.warnings).toEqual([expect.stringMatching(/no penalty REVERSER.*78-31-01/)]);
		const database = await air.admin.publish(DATABASE, databaseFile({ version: "2", codes: ["REVERSER"] }));
		expect(database.body.warnings).toEqual([expect.stringMatching(/no penalty ANTISKID.*32-42-01/)]);
	});

	const sendRaw = (details, body) => async () => {
		const reply = await fetch(`${air.server.url}/admin/publish?${new URLSearchParams(details)}`, {
			method: "POST",
			headers: { authorization: `Bearer ${air.admin.token}`, "content-type": "multipart/form-data; boundary=edge" },
			body,
			duplex: "half",
		});
		return { body: await reply.json() };
	};
	const PART_START = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.md"\r\n\r\n';

	test("a body that breaks off, or holds no file, publishes nothing", async () => {
		expect(await refusedWithoutChange(sendRaw(DOCUMENT, `${PART_START}# Half`))).toMatchObject({ code: "INVALID" });
		const noFile = () => air.admin.post(`/admin/publish?${new URLSearchParams(DOCUMENT)}`, {});
		expect((await refusedWithoutChange(noFile)).problems).toEqual([expect.stringMatching(/No file/)]);
	});

	test("a document of exactly 100 MB is taken, and one byte more is not", async () => {
		const limit = maxUploadBytes("document");
		const tooLong = await refusedWithoutChange(() => air.admin.publish(DOCUMENT, pdfOfSize(limit + 1)));
		expect(tooLong).toMatchObject(refusal("TOO_LARGE", /100 MB/).body);
		expect((await air.admin.publish(DOCUMENT, pdfOfSize(limit))).body.file.size).toBe(limit);
	});

	test("a data file over 50 MB is refused, whether or not its length is declared", async () => {
		const form = Buffer.from(`${PART_START}${"x".repeat(maxUploadBytes("mel") + 2_000_000)}\r\n--edge--\r\n`);
		for (const body of [form, new Blob([form]).stream()]) {
			expect(await refusedWithoutChange(sendRaw(MEL, body))).toMatchObject(refusal("TOO_LARGE", /50 MB/).body);
		}
	});
});
