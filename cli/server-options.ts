import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { type Command, InvalidArgumentError, Option } from "commander";

import type { DatabaseFile } from "@/contract/database";
import type { Backend, RunningServer, ServerSettings } from "@/server";

/** dist/web, as seen from the sources in cli/ or from their bundle in dist/cli/. */
const webBuild = () =>
	fileURLToPath(new URL(import.meta.url.endsWith(".ts") ? "../dist/web" : "../web", import.meta.url));

/** A variable that is set but empty counts as not set: an empty HOST would otherwise mean every interface. */
function setting(flags: string, description: string, variable: string, fallback?: string) {
	const option = new Option(flags, description).env(variable).default(fallback);
	return option.argParser((text) => text || fallback);
}

function readPort(text: string) {
	if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
	throw new InvalidArgumentError("A port is a number from 0 to 65535.");
}

export const portOption = () =>
	new Option("--port <number>", "0 takes any free port").env("PORT").default(8080).argParser(readPort);

export const dataDirOption = (fallback = ".data/server") =>
	setting("--data-dir <folder>", "where the database and the published files are kept", "DATA_DIR", fallback);

export const databaseUrlOption = () =>
	setting("--database-url <url>", "use this PostgreSQL database in place of SQLite", "DATABASE_URL");

export const withNetworkOptions = (command: Command) =>
	command
		.addOption(setting("--host <address>", "the address to listen on", "HOST", "127.0.0.1"))
		.addOption(portOption())
		.addOption(setting("--trust-proxy <addresses>", "proxies whose X-Forwarded-For is believed", "TRUST_PROXY"));

let sample: Promise<DatabaseFile> | undefined;

/** Generating it takes half a second, so that is done once, and only when an admin asks. */
const sampleDatabase = () =>
	(sample ??= import("@/sample/aircraft").then((aircraft) => aircraft.buildSampleDatabase()));

/** Starts the server with the web build, and stops it cleanly on Ctrl+C or a service manager's signal. */
export async function runServer(
	settings: ServerSettings,
	prepare?: (backend: Backend) => Promise<unknown>,
): Promise<RunningServer> {
	const { startServer } = await import("@/server");
	const hasWebBuild = existsSync(path.join(webBuild(), "index.html"));
	if (!hasWebBuild) console.error("The web app is not built, so only the API is served. Run: npm run build");

	const webRoot = hasWebBuild ? webBuild() : undefined;
	const server = await startServer({ ...settings, webRoot, sampleDatabase }, prepare);
	let closing: Promise<void> | undefined;
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= server.close()));
	return server;
}
