import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

import { build } from "esbuild";

import { run } from "./run.mjs";
import { whenChanged } from "./stamp.mjs";

const WEB = "dist/web";
const TABLET = "node_modules/.cache/tablet";
const COMMON = ["package.json", "package-lock.json", "scripts/build.mjs", "contract", "engine", "formats"];
const BACKEND = ["cli", "sample", "server"];
const APP =
	"app app.json assets babel.config.js components constants data entry.ts hooks i18n modules public services store".split(
		" ",
	);

/** pdf.js, and what it fetches by name: fonts, character maps, colour profiles and the decoders for scans. */
const PDF_FILES = [
	"legacy/build/pdf.min.mjs",
	"legacy/build/pdf.worker.min.mjs",
	"standard_fonts",
	"cmaps",
	"iccs",
	"wasm",
];
/** Its script engine, and decoders for browsers without WebAssembly. */
const UNWANTED_PDF_FILES = /(quickjs|nowasm)[\w.-]*$/i;

async function buildCommandLine() {
	rmSync("dist/cli", { recursive: true, force: true });
	await build({
		entryPoints: { main: "cli/main.ts", worker: "server/workers/jobs.ts" },
		outdir: "dist/cli",
		outExtension: { ".js": ".mjs" },
		bundle: true,
		splitting: true,
		packages: "external",
		platform: "node",
		format: "esm",
		target: "node20",
	});
}

async function buildWebApp() {
	console.log("Building the web app");
	run(`expo export --platform web --output-dir ${WEB}`);
	for (const file of PDF_FILES) {
		cpSync(`node_modules/pdfjs-dist/${file}`, `${WEB}/pdfjs/${path.basename(file)}`, {
			recursive: true,
			filter: (name) => !UNWANTED_PDF_FILES.test(name),
		});
	}
	await writeServiceWorker();
	compress();
}

/** It holds the app's own files and answers page loads. Calls to the API pass it by. */
async function writeServiceWorker() {
	const { generateSW } = await import("workbox-build");
	await generateSW({
		swDest: `${WEB}/sw.js`,
		globDirectory: WEB,
		globPatterns: ["**/*"],
		// By default it would leave out the fonts, which lie under node_modules, and the bundle, for its size.
		globIgnores: [],
		maximumFileSizeToCacheInBytes: 20_000_000,
		navigateFallback: "/index.html",
		navigateFallbackDenylist: [/^\/openapi\.json/],
		inlineWorkboxRuntime: true,
		clientsClaim: true,
		skipWaiting: true,
		sourcemap: false,
	});
}

function compress() {
	const options = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
	for (const file of readdirSync(WEB, { recursive: true }).filter((name) => /\.(m?js|ttf)$/.test(name))) {
		writeFileSync(`${WEB}/${file}.br`, brotliCompressSync(readFileSync(`${WEB}/${file}`), options));
	}
}

/** For `npm run tablet`, which runs them as JavaScript, and takes their requests to a server of its own. */
function buildTabletBundles() {
	run(`expo export --platform ios --platform android --no-bytecode --no-minify --output-dir ${TABLET}`, {
		EXPO_PUBLIC_SERVER_URL: "https://efb.test",
	});
}

const PARTS = {
	cli: () => whenChanged("dist/.cli-stamp", [...COMMON, ...BACKEND], buildCommandLine),
	web: () => whenChanged("dist/.web-stamp", [...COMMON, ...APP], buildWebApp),
	tablet: () => whenChanged(`${TABLET}/.stamp`, [...COMMON, ...APP], buildTabletBundles),
};

const asked = process.argv.slice(2);
for (const part of asked.length > 0 ? asked : ["cli", "web"]) await PARTS[part]();
