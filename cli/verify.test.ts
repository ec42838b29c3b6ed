import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { docExample } from "@/testing/doc-examples";

const folder = mkdtempSync(path.join(tmpdir(), "verify-"));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
	const file = path.join(folder, name);
	writeFileSync(file, typeof content === "string" ? content : JSON.stringify(content));
	return file;
}

const cli = (...words) =>
	spawnSync(process.execPath, ["--import", "tsx", "cli/main.ts", ...words], {
		cwd: path.join(__dirname, ".."),
		encoding: "utf8",
	});

const example = docExample("database-format.md", "json database");
const database = saved("database.json", example);
const [takeoff, loadsheet] = JSON.parse(example).checks;

test("the documented example passes verify", () => {
	expect(cli("verify", database)).toMatchObject({ status: 0, stdout: expect.stringContaining("2 of 2 pass") });
});

test("verify names each difference, and fails", () => {
	const { status, stdout } = cli(
		"verify",
		database,
		saved("wrong.json", [loadsheet, { ...takeoff, expect: { vr: 139 } }]),
	);
	expect(stdout).toContain(`Case 2 "${takeoff.name}": vr is 140, expected 139\nCases: 1 of 2 pass.`);
	expect(status).toBe(1);
});

test("calc prints a result or a refusal for each case", () => {
	const cases = saved("cases.json", [takeoff, { name: "Empty", kind: "landing", input: {} }]);
	expect(JSON.parse(cli("calc", database, cases).stdout)).toMatchObject([takeoff.expect, { refused: "INPUT" }]);
});

test.each([
	["a missing file", () => path.join(folder, "absent.json"), /absent\.json/],
	["broken JSON", () => saved("cut.json", example.slice(0, 500)), /cut\.json[^]*not valid JSON/],
	[
		"a wrong table",
		() => saved("bad.json", example.replace("[110, 140]", "[110]")),
		/vrKt\[0\]\.values: must be a list of 2/,
	],
])("%s is named, with its cause", (_, file, message) => {
	expect(cli("verify", file())).toMatchObject({ status: 1, stdout: "", stderr: expect.stringMatching(message) });
});

test("review names what changed, as text or JSON, and draws a table", () => {
	const file = JSON.parse(example);
	file.limits.minKg -= 100;
	delete file.checks;
	file.forFlight = false;
	file.tables.takeoff.outputs.n1.formula[0].values[1] = 69;
	const later = saved("later.json", file);
	expect(cli("review", later, "--against", database).stdout).toContain("limits.minKg");
	expect(JSON.parse(cli("review", later, "--json").stdout).suspects).toMatchObject([
		{ place: "tables.takeoff.outputs.n1.formula[0].values[1]", value: 69 },
	]);
	const workbook = path.join(folder, "later.xlsx");
	cli("export-database", later, "--out", workbook);
	expect(cli("review", workbook).stdout).toMatch(/69 stands out.*\s+Takeoff![A-Z]+\d+, tables/);

	const out = path.join(folder, "plot.svg");
	expect(cli("review", database, "--plot", "tables.takeoff.vrKt", "--out", out).status).toBe(0);
	expect(readFileSync(out, "utf8")).toMatch(/^<svg.*<path d="M/s);
	expect(cli("review", database, "--plot", "nowhere")).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("No table"),
	});
});

test("export-database writes a workbook, which verify takes", () => {
	const out = path.join(folder, "database.xlsx");
	expect(cli("export-database", database, "--out", out).status).toBe(0);
	expect(cli("verify", out)).toMatchObject({ status: 0, stdout: expect.stringContaining("2 of 2 pass") });
});
