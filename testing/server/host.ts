import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { workerData } from "node:worker_threads";

// The far end of `thread.ts`. A server that fails to load says so at the first call.

const folder = mkdtempSync(path.join(tmpdir(), "efb-app-"));
const servers = new Map();
let clockMs = Date.now();

globalThis.Date = class extends Date {
	constructor(...args) {
		super(...(args.length > 0 ? args : [clockMs]));
	}
	static now = () => clockMs;
};

const FUNCTIONS = {
	async open(id, units) {
		const { openAirline } = require("./airline"); // eslint-disable-line @typescript-eslint/no-require-imports
		servers.set(id, await openAirline(path.join(folder, id), units));
	},
	run: (id, name, ...args) => servers.get(id)[name](...args),
	async close() {
		for (const server of servers.values()) await server.close();
		rmSync(folder, { recursive: true });
	},
};

const { port, answered } = workerData;

port.on("message", async ({ name, args, now }) => {
	clockMs = now;
	try {
		port.postMessage({ value: await FUNCTIONS[name](...args) });
	} catch (error) {
		port.postMessage({ error: [error.stack, ...(error.problems ?? [])].join("\n") });
	}
	Atomics.store(answered, 0, 1);
	Atomics.notify(answered, 0);
});
