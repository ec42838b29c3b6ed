import { createStore, type StoreApi } from "zustand";

import { type Airport, airportFileSchema, airportSchema } from "@/contract/airport";
import { checklistFileSchema } from "@/contract/checklist";
import { melFileSchema } from "@/contract/mel";
import type { Manifest, PackageFile } from "@/contract/package";
import { READS_FORMAT } from "@/contract/tablet";
import { type Database, loadDatabase } from "@/engine";
import { Failure } from "@/services/failure";
import { readVerifiedText } from "@/services/package-files";

import { useAccounts } from "./useSession";

export type Loadable<Value> =
	/** `missing` means not published. A `damaged` file is fetched again at the next sync. */
	{ status: "loading" | "missing" | "damaged" } | { status: "ready"; value: Value };

interface Entry<Value> {
	files: PackageFile[];
	content: Loadable<Value>;
}

/** One kind of package file, verified and read on first use and then kept in memory. */
export interface Content<Value> {
	cache: StoreApi<Record<string, Entry<Value>>>;
	load: (files: PackageFile[]) => Promise<void>;
}

export const contentKey = (files: PackageFile[]) => files.map((file) => file.checksum).join();

function createContent<Value>(read: (jsons: unknown[]) => Value) {
	const cache = createStore<Record<string, Entry<Value>>>()(() => ({}));

	async function load(files: PackageFile[]): Promise<void> {
		const key = contentKey(files);
		const userId = useAccounts.getState().session?.user.id;
		if (!userId || key in cache.getState()) return;
		const loading: Entry<Value> = { files, content: { status: "loading" } };
		cache.setState({ [key]: loading });
		const content = await Promise.all(files.map((file) => readVerifiedText(userId, file)))
			.then((texts): Loadable<Value> => ({ status: "ready", value: read(texts.map((text) => JSON.parse(text))) }))
			.catch((): Loadable<Value> => ({ status: "damaged" }));
		if (cache.getState()[key] === loading) cache.setState({ [key]: { files, content } });
	}

	const entries = (): Entry<unknown>[] => Object.values(cache.getState());

	function keepOnly(isWanted: (entry: Entry<unknown>) => boolean): void {
		const kept = Object.entries(cache.getState()).filter(([, entry]) => isWanted(entry));
		if (kept.length < entries().length) cache.setState(Object.fromEntries(kept), true);
	}

	function check(text: string): void {
		const json = JSON.parse(text);
		if (json.format > READS_FORMAT) throw new Failure("newerFormat");
		read([json]);
	}

	return { cache, load, entries, keepOnly, check };
}

export interface AirportIndex {
	/** In alphabetical order. */
	codes: string[];
	/** The same object each time. */
	find: (icao: string) => Airport | undefined;
}

const airportListSchema = airportFileSchema.extend({ airports: airportSchema.pick({ icao: true }).loose().array() });

/** An airport is validated when it is first asked for: thousands at once would hold up the screen. */
function indexAirports(jsons: unknown[]): AirportIndex {
	const listed = jsons.flatMap((json) => airportListSchema.parse(json).airports);
	const unread = new Map(listed.map((airport) => [airport.icao, airport]));
	const read = new Map<string, Airport | undefined>();
	return {
		codes: [...unread.keys()].sort(),
		find(icao) {
			if (unread.has(icao) && !read.has(icao)) read.set(icao, airportSchema.safeParse(unread.get(icao)).data);
			return read.get(icao);
		},
	};
}

function readDatabase([json]: unknown[]): Database {
	const read = loadDatabase(json);
	if (!read.ok) throw new Error(read.problems.join("\n"));
	return read.database;
}

export const CONTENT = {
	database: createContent(readDatabase),
	airports: createContent(indexAirports),
	mel: createContent((jsons) => jsons.flatMap((json) => melFileSchema.parse(json).items)),
	checklists: createContent((jsons) => jsons.flatMap((json) => checklistFileSchema.parse(json).checklists)),
};

const CONTENTS = Object.values(CONTENT);

/** A download that this version of the app cannot read must not replace one that it can. */
export const contentCheckFor = (file: PackageFile) => (file.kind === "document" ? undefined : CONTENT[file.kind].check);

/** Reads the new versions of the files in use before they are switched in, so that no screen goes blank. */
export async function preloadContent(manifest: Manifest): Promise<void> {
	for (const content of CONTENTS) {
		for (const { files } of content.entries()) {
			const successors = manifest.files.filter(({ id }) => files.some((file) => file.id === id));
			if (successors.length > 0) await content.load(successors.sort(byPublication));
		}
	}
}

/** Oldest first, so that where two files hold the same airport the later one wins. */
export const byPublication = (a: PackageFile, b: PackageFile) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt);

function keepContent(isWanted: (entry: Entry<unknown>) => boolean): void {
	for (const content of CONTENTS) content.keepOnly(isWanted);
}

/** Lets a damaged file be read again, now that it has been fetched afresh. */
export function forgetDamaged({ checksum }: PackageFile): void {
	keepContent(
		({ files, content }) => content.status !== "damaged" || files.every((file) => file.checksum !== checksum),
	);
}

export function forgetReplaced(manifest: Manifest): void {
	const installed = new Set(manifest.files.map((file) => file.checksum));
	keepContent(({ files }) => files.every((file) => installed.has(file.checksum)));
}

export const forgetContent = () => keepContent(() => false);
