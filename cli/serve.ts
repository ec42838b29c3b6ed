import path from "node:path";

import { Command } from "commander";

import type { ServerSettings } from "@/server";

import { databaseUrlOption, dataDirOption, runServer, withNetworkOptions } from "./server-options";

export const serveCommand = withNetworkOptions(new Command("serve"))
	.description("run the server and the web app, with no sample accounts")
	.addOption(dataDirOption())
	.addOption(databaseUrlOption())
	.action(async (settings: ServerSettings) => {
		const { url } = await runServer(settings);
		console.log(`Listening on ${url}`);
		console.log(`Data in ${path.resolve(settings.dataDir)}${settings.databaseUrl ? " and PostgreSQL" : ""}`);
	});
