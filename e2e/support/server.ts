import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const CLI = path.join(__dirname, "../../dist/cli/main.mjs");
export const PASSWORD = "demo-flight";

/** The built product, as a process of its own, on a free loopback port and in a folder of its own. */
export class TestServer {
	dataDir = mkdtempSync(path.join(tmpdir(), "efb-server-"));
	url = "";
	#process;

	/** `command` is `demo` for the sample operator, or `serve` for none. */
	constructor(
		readonly command = "demo",
		copyOf = undefined,
	) {
		if (copyOf) cpSync(copyOf, this.dataDir, { recursive: true });
	}

	/** After a stop, it comes back at the same address. */
	async start() {
		const env = { ...process.env, DATA_DIR: this.dataDir, DATABASE_URL: undefined, HOST: undefined };
		env.PORT = this.url ? new URL(this.url).port : "0";
		this.#process = spawn(process.execPath, [CLI, this.command], { env, stdio: ["ignore", "pipe", "inherit"] });
		this.url = await new Promise((resolve, reject) => {
			this.#process.once("exit", () => reject(new Error("The server ended before it listened")));
			this.#process.stdout.on("data", (output) => {
				const port = /http:\/\/[\w.]+:(\d+)/.exec(String(output))?.[1];
				if (port) resolve(`http://127.0.0.1:${port}`);
			});
		});
	}

	async stop() {
		if (this.#process?.kill()) await once(this.#process, "exit");
	}

	async remove() {
		await this.stop();
		rmSync(this.dataDir, { recursive: true, force: true });
	}

	/** Signs in, and gives a function that calls the API as that user and throws on a refusal. */
	async apiAs(username, operatorCode = "DEMO") {
		let token;
		const call = async (method, route, body = undefined) => {
			const json = body !== undefined && !(body instanceof FormData);
			const headers = { authorization: `Bearer ${token}`, ...(json && { "content-type": "application/json" }) };
			const reply = await fetch(this.url + route, { method, headers, body: json ? JSON.stringify(body) : body });
			const answer = await reply.text();
			if (!reply.ok) throw new Error(`${method} ${route}: ${reply.status} ${answer}`);
			return answer ? JSON.parse(answer) : undefined;
		};
		({ token } = await call("POST", "/auth/sign-in", { operatorCode, username, password: PASSWORD }));
		return call;
	}
}

/** Publishes text, bytes, or an object as JSON. `details` is the query of `POST /admin/publish`. */
export async function publish(admin, details, content) {
	const raw = typeof content === "string" || content instanceof Uint8Array;
	const form = new FormData();
	form.append("file", new Blob([raw ? content : JSON.stringify(content)]), "upload");
	return (await admin("POST", `/admin/publish?${new URLSearchParams(details)}`, form)).file;
}
