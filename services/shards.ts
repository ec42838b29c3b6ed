import { z } from "zod";

import { pack, type StoredFormat, unpack } from "@/contract/stored";

import { files } from "./files";
import { userRoot } from "./user-data";

const SHARDS = Array.from({ length: 16 }, (_, shard) => shard);

const shardOf = (id: string) => [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % SHARDS.length;

/**
 * A list that would outgrow the key-value store, kept in a few files: reading it takes few calls, and a change
 * rewrites a small part.
 */
export function shardedList<Item extends { id: string }>(folder: string, item: StoredFormat<Item>) {
	const stored = { format: item.format, schema: z.array(item.schema) };
	const pathOf = (userId: string, shard: number) => `${userRoot(userId)}/${folder}/${shard}.json`;

	async function readShard(userId: string, shard: number) {
		const file = await files.read(pathOf(userId, shard));
		return file ? unpack(stored, await file.text()) : { status: "ready" as const, value: [] };
	}

	return {
		/** `fault` says why a part is absent. */
		async read(userId: string): Promise<{ items: Item[]; fault: "damaged" | "newer" | null }> {
			const shards = await Promise.all(SHARDS.map((shard) => readShard(userId, shard)));
			const faults = shards.flatMap(({ status }) => (status === "ready" ? [] : [status]));
			return {
				items: shards.flatMap((shard) => (shard.status === "ready" ? shard.value : [])),
				fault: faults.includes("newer") ? "newer" : (faults[0] ?? null),
			};
		},

		/** Takes the whole list, and writes the parts that hold, or held, these ids. */
		async write(userId: string, items: Item[], changedIds: string[]): Promise<void> {
			for (const shard of new Set(changedIds.map(shardOf))) {
				const part = items.filter(({ id }) => shardOf(id) === shard);
				await files.write(pathOf(userId, shard), pack(stored, part));
			}
		},
	};
}
