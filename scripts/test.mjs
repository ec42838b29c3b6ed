import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { run } from "./run.mjs";

const bundles = mkdtempSync(path.join(tmpdir(), "tablet-bundles-"));
process.on("exit", () => rmSync(bundles, { recursive: true, force: true }));

const STEPS = {
	Lint: "npm run -s lint",
	Types: "npm run -s typecheck",
	Build: "npm run -s build",
	"Unit and server tests": "npm run -s unit",
	// Hermes's compiler is not published for every processor.
	"Tablet bundles": `expo export --platform ios --platform android --no-bytecode --output-dir "${bundles}"`,
	"Browser tests": "npm run -s e2e",
};

for (const [name, command] of Object.entries(STEPS)) {
	console.log(`\n== ${name}`);
	run(command);
}
