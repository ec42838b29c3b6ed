import { flightKey, type Plan } from "@/contract/flight";
import type { FlightFile } from "@/contract/flight-file";

import { mergeFiles, newFlightFile, unique } from "./files";

type Identity = { ids: string[]; plan: Plan | null };

/** Two files are one flight if they share any of these. */
const namesOf = ({ ids, plan }: Identity) => (plan ? [...ids, `key ${flightKey(plan.flight)}`] : ids);

/** A tablet's flights, each once, under every id that it has. */
export class FlightIndex {
	readonly all: FlightFile[];
	private readonly byName = new Map<string, FlightFile>();

	constructor(files: FlightFile[]) {
		this.all = files;
		for (const file of files) for (const name of namesOf(file)) this.byName.set(name, file);
	}

	has(id: string): boolean {
		return this.byName.has(id);
	}

	/** Work done with no flight has an empty file until there is something to keep in it. */
	get(id: string): FlightFile {
		return this.byName.get(id) ?? newFlightFile(id, null);
	}

	find(identity: Identity): FlightFile | undefined {
		return this.matching(identity)[0];
	}

	private matching(identity: Identity): FlightFile[] {
		return unique(namesOf(identity).flatMap((name) => this.byName.get(name) ?? []));
	}

	/** A file replaces the one of its id and takes in any other of its flight. A new one joins the flight that is there. */
	with(files: FlightFile[]): { flights: FlightIndex; changedIds: string[] } {
		const work = new FlightIndex(this.all);
		const changedIds: string[] = [];
		for (const file of files) {
			const matches = work.matching(file);
			const others = matches.filter(({ id }) => id !== file.id);
			const merged = (others.length < matches.length ? [file, ...others] : [...others, file]).reduce(mergeFiles);
			for (const name of matches.flatMap(namesOf)) work.byName.delete(name);
			for (const name of namesOf(merged)) work.byName.set(name, merged);
			changedIds.push(merged.id, ...others.map(({ id }) => id));
		}
		return { flights: new FlightIndex(unique([...work.byName.values()])), changedIds };
	}
}
