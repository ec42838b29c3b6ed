import path from "node:path";

import { Command, Option } from "commander";

import { askPassword } from "./ask-password";
import { databaseUrlOption, dataDirOption } from "./server-options";
import { valid } from "./valid";

interface Options {
	name?: string;
	admin: string;
	units: string;
	dataDir: string;
	databaseUrl?: string;
}

export const createOperatorCommand = new Command("create-operator")
	.description("create an operator and its first admin, whose password is asked for or read from standard input")
	.argument("<code>", "what crews type at sign-in, such as ACME")
	.option("--name <name>", "the operator's full name (default: its code)")
	.option("--admin <username>", "the first admin's username", "admin")
	.addOption(new Option("--units <units>", "what tablets start with").choices(["metric", "imperial"]).default("metric"))
	.addOption(dataDirOption())
	.addOption(databaseUrlOption())
	.action(async (code: string, { name = code, admin, units, ...storage }: Options) => {
		const { newOperatorSchema, newUserSchema } = await import("@/contract/admin");
		const details = await valid(newOperatorSchema, { code, name, units });
		const { username } = await valid(newUserSchema.pick({ username: true }), { username: admin });
		const password = await askPassword(username);

		const { createOperator, openBackend } = await import("@/server");
		const backend = await openBackend(storage);
		await createOperator(backend, details, { username, password }).finally(backend.close);
		const place = storage.databaseUrl ? "PostgreSQL" : path.resolve(storage.dataDir);
		console.log(`Created in ${place}. Sign in with the operator code ${details.code} and the username ${username}.`);
	});
