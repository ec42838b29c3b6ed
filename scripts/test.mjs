import { run } from "./run.mjs";

const STEPS = {
	Lint: "npm run -s lint",
	Types: "npm run -s typecheck",
	Build: "npm run -s build",
	"Unit and server tests": "npm run -s unit",
	"Tablet bundles": "npm run -s tablet",
	"Browser tests": "npm run -s e2e",
};

for (const [name, command] of Object.entries(STEPS)) {
	console.log(`\n== ${name}`);
	run(command);
}
