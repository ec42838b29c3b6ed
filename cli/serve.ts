import path from "node:path";

import { Command } from "commander";

import type { ServerSettings } from "@/server";

import { databaseUrlOption, dataDirOption, runServer, withNetworkOptions } from "./server-options";

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

/** A proxy brings other machines to a loopback port. */
const isForThisMachine = ({ host, trustProxy }: ServerSettings) => LOOPBACK.test(host) && !trustProxy;

export const serveCommand = withNetworkOptions(new Command("serve"))
	.description("run the server and the web app, with no sample accounts")
	.addOption(dataDirOption())
	.addOption(databaseUrlOption())
	.action(async (settings: ServerSettings) => {
		const checkOperators = isForThisMachine(settings) ? undefined : (await import("@/sample")).refuseSampleOperators;
		const { url } = await runServer({ ...settings, checkOperators });
		console.log(`Listening on ${url}`);
		console.log(`Data in ${path.resolve(settings.dataDir)}${settings.databaseUrl ? " and PostgreSQL" : ""}`);
	});
