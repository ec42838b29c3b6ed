import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test } from "@playwright/test";

import manifest from "@/package.json";
import { docExample } from "@/testing/doc-examples";

// Runs each command line of the manual as it is written, on what `npm pack` would ship.

const ROOT = path.join(__dirname, "..");

/** In a block or in backticks, up to a comment or the end of the line. */
const COMMAND_LINE = /(?:^|`)(?:flight-crew-performance|npm run -s cli --) ([a-z][^`#\n]*)/gm;

const pages = ["README.md", ...readdirSync(`${ROOT}/docs`).map((name) => `docs/${name}`)].filter((name) =>
	name.endsWith(".md"),
);

function commandsOn(page) {
	const text = readFileSync(`${ROOT}/${page}`, "utf8").replace(/\\\n/g, " ");
	return [...text.matchAll(COMMAND_LINE)].map(([, line]) => line.trim());
}

/** The files that the manual's commands name. */
function exampleFiles() {
	const database = docExample("database-format.md", "json database");
	const revised = JSON.parse(database);
	const { weightLimits } = revised.tables.takeoff;
	weightLimits.FIELD = [{ ...weightLimits.CLIMB[0], when: { surface: ["dry", "wet"] } }];
	const ends = ["le", "he"].flatMap((end) =>
		["ident", "latitude_deg", "longitude_deg", "elevation_ft", "displaced_threshold_ft"].map(
			(name) => `${end}_${name}`,
		),
	);
	const geometry = [0.01, 0].map((lat) => ({ lat, lon: 0.01 }));
	const map = JSON.stringify({ elements: [{ type: "way", id: 1, tags: { aeroway: "taxiway", ref: "B" }, geometry }] });
	return {
		"database.json": database,
		"cases.json": JSON.stringify(JSON.parse(database).checks),
		"in-use.json": database,
		"new.json": JSON.stringify(revised),
		"sheet.csv": "ICAO,Runway,TORA (m),TODA (m),ASDA (m),LDA (m)\nZZZZ,09,3000,3000,3000,3000",
		"airports.csv": "id,ident,name,latitude_deg,longitude_deg,elevation_ft\n7,ZZZZ,Equator,0,0,120",
		"runways.csv": `airport_ref,length_ft,${ends}\n7,10000,9,0,0,100,,27,0,0.027,120,`,
		"LFPG.json": map,
		"ELLX.json": map,
	};
}

/** A folder with the package, the example files, and only the dependencies that an install would bring. */
function install() {
	const folder = mkdtempSync(path.join(tmpdir(), "efb-package-"));
	for (const name of ["package.json", ...manifest.files]) {
		cpSync(`${ROOT}/${name}`, `${folder}/${name}`, { recursive: true });
	}
	for (const name of Object.keys(manifest.dependencies)) {
		mkdirSync(path.dirname(`${folder}/node_modules/${name}`), { recursive: true });
		symlinkSync(`${ROOT}/node_modules/${name}`, `${folder}/node_modules/${name}`, "junction");
	}
	for (const [name, content] of Object.entries(exampleFiles())) writeFileSync(`${folder}/${name}`, content);
	return folder;
}

/** It must end without a fault. One that serves must answer, and is then stopped. */
async function expectToWork(folder, line) {
	const words = (line.match(/"[^"]*"|\S+/g) ?? []).map((word) => word.replace(/["']/g, ""));
	const env = { ...process.env, DATA_DIR: `${folder}/data`, PORT: "0", DATABASE_URL: undefined, HOST: undefined };
	const command = spawn(process.execPath, [manifest.bin["flight-crew-performance"], ...words], { cwd: folder, env });
	command.stdin.on("error", () => {}).end("a long enough password\n");
	let output = "";
	let reply;
	command.stderr.on("data", (text) => (output += text));
	command.stdout.on("data", (text) => {
		output += text;
		const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
		if (address) reply ??= fetch(address).finally(() => command.kill());
	});
	const [status] = await once(command, "close");
	expect(status, `${line}\n${output}`).toBe(0);
	if (reply) expect((await reply).status, line).toBe(200);
}

let folder;
test.beforeEach(() => void (folder = install()));
test.afterEach(() => rmSync(folder, { recursive: true }));

for (const page of pages.filter((each) => commandsOn(each).length > 0)) {
	test(`the commands in ${page} work in the built package`, async () => {
		for (const line of commandsOn(page)) await expectToWork(folder, line);
	});
}

test("with no command, the built package serves the sample operator", () => expectToWork(folder, ""));

test("the manual shows a line for every other command", async () => {
	const help = spawn(process.execPath, [manifest.bin["flight-crew-performance"], "--help"], { cwd: folder });
	const [, list] = (await help.stdout.toArray()).join("").split("Commands:");
	const commands = list.match(/(?<=^ {2})[a-z-]+/gm).filter((name) => !["demo", "help"].includes(name));
	const shown = new Set(pages.flatMap(commandsOn).map((line) => line.split(" ")[0]));
	expect([...shown]).toEqual(expect.arrayContaining(commands));
});
