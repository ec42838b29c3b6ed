import { Command } from "commander";

import type { StorageSettings } from "@/server";

import { askPassword } from "./ask-password";
import { databaseUrlOption, dataDirOption } from "./server-options";

export const setPasswordCommand = new Command("set-password")
	.description("set a user's password, as when the only admin has forgotten theirs")
	.argument("<code>", "the operator's code")
	.argument("<username>")
	.addOption(dataDirOption())
	.addOption(databaseUrlOption())
	.action(async (code: string, username: string, storage: StorageSettings) => {
		const password = await askPassword(username);
		const { openBackend, setPassword } = await import("@/server");
		const backend = await openBackend(storage);
		await setPassword(backend, code, username, password).finally(backend.close);
		console.log(`${username} has the new password, and is signed out everywhere.`);
	});
