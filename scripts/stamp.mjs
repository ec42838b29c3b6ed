import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

const filesUnder = (source) =>
	statSync(source).isDirectory()
		? readdirSync(source).flatMap((name) => filesUnder(path.join(source, name)))
		: [source];

/** Runs `work` unless it has already run on exactly these sources. Tests are not sources. */
export async function whenChanged(stampFile, sources, work) {
	const files = sources.filter(existsSync).flatMap(filesUnder);
	const hash = createHash("sha256").update(process.versions.modules);
	for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
		hash.update(file).update(readFileSync(file));
	}
	const stamp = hash.digest("hex");
	if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return;
	await work();
	mkdirSync(path.dirname(stampFile), { recursive: true });
	writeFileSync(stampFile, stamp);
}
