import { createInterface } from "node:readline";
import { Writable } from "node:stream";

import { valid } from "./valid";

/** Reads a new password from a pipe or, twice and unseen, from a terminal. An argument would show in `ps`. */
export async function askPassword(username: string): Promise<string> {
	const terminal = Boolean(process.stdin.isTTY);
	const noEcho = new Writable({ write: (_chunk, _encoding, done) => done() });
	const reader = createInterface({ input: process.stdin, output: noEcho, terminal, historySize: 0 });
	const lines = reader[Symbol.asyncIterator]();

	async function ask(prompt: string): Promise<string> {
		if (terminal) process.stderr.write(prompt);
		const line = await lines.next();
		if (terminal) process.stderr.write("\n");
		if (line.done) throw new Error("No password was given. Type it when asked, or pipe it in");
		return line.value;
	}

	try {
		const password = await ask(`Password for ${username}: `);
		if (terminal && (await ask("The same again: ")) !== password) throw new Error("The two passwords differ");
		const { newUserSchema } = await import("@/contract/admin");
		return (await valid(newUserSchema.pick({ password: true }), { password })).password;
	} finally {
		reader.close();
	}
}
