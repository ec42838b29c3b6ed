import type { DatabaseFile } from "@/contract/database";

import { remember } from "../remember";
import { type TableSet } from "../tables/table-set";

/** A database that has passed validation. `tables` is for use inside the engine alone. */
export type Database = {
	/** In the present format, whatever `sourceFormat` it was read from. */
	file: DatabaseFile;
	sourceFormat: number;
	tables: TableSet;
};

/** A store for look-ups that are selected once for each configuration, and dropped with their database. */
export function lookupCache<Value>() {
	const caches = new WeakMap<Database, Map<string, Value>>();
	return (database: Database, configuration: string, select: () => Value): Value => {
		let cache = caches.get(database);
		if (!cache) caches.set(database, (cache = new Map()));
		return remember(cache, configuration, select);
	};
}
