import type { DatabaseFile } from "@/contract/database";

import { remember, type TableSet } from "../tables/table-set";

/** A database that has passed validation. Only `file` is for use outside the engine. */
export type Database = { file: DatabaseFile; tables: TableSet };

/** A store for look-ups that are selected once for each configuration, and dropped with their database. */
export function lookupCache<Value>() {
	const caches = new WeakMap<Database, Map<string, Value>>();
	return (database: Database, configuration: string, select: () => Value): Value => {
		let cache = caches.get(database);
		if (!cache) caches.set(database, (cache = new Map()));
		return remember(cache, configuration, select);
	};
}
