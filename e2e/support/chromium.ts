import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const INSTALL = "npx playwright install chromium";

function installed() {
	const onPath = (process.env.PATH ?? "")
		.split(path.delimiter)
		.flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
	return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find((file) => file && existsSync(file));
}

function findChromium() {
	if (!installed()) spawnSync(INSTALL, { shell: true, stdio: "inherit" });
	if (installed()) return installed();
	console.error("No Chromium found: install it (Debian: apt-get install chromium), or set CHROMIUM_PATH.");
	process.exit(1);
}

export const launchOptions = { executablePath: findChromium(), args: ["--disable-quic", "--disable-gpu"] };
