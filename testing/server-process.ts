import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const ROOT = path.join(__dirname, "..");

type Storage = { dataDir: string; databaseUrl?: string };

/** The command line, from its sources, in a process of its own. */
export function spawnCli(args: string[], { dataDir, databaseUrl = "" }: Storage) {
	return spawn(process.execPath, ["--import", "tsx", "cli/main.ts", ...args], {
		cwd: ROOT,
		env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl, PORT: "0", HOST: "", TRUST_PROXY: "" },
	});
}

/** Runs `serve` on a free loopback port. `stop` gives its exit code. */
export async function spawnServer(storage: Storage) {
	const child = spawnCli(["serve"], storage);
	const exited = once(child, "exit");
	let errors = "";
	child.stderr?.on("data", (text) => (errors += text));

	const url = await new Promise<string>((resolve, reject) => {
		void exited.then(() => reject(new Error(`The server ended before it listened: ${errors}`)));
		child.stdout?.on("data", (text) => {
			const address = /http:\S+/.exec(String(text));
			if (address) resolve(address[0]);
		});
	});

	async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
		child.kill(signal);
		return (await exited)[0];
	}
	return { url, child, stop };
}
