import { z } from "zod";
import { create } from "zustand";

import { instantSchema } from "@/contract/common";
import type { FailureCause } from "@/services/failure";

import { createUserStore } from "./persisted";

export type SyncState =
	| { status: "idle" | "offline" }
	/** `progress` counts files, and is `null` while nothing is being downloaded. */
	| { status: "syncing"; progress: { done: number; total: number } | null }
	/** `fileTitle` names the first file that did not arrive, if that was the trouble. */
	| { status: "failed"; cause: FailureCause; fileTitle: string | null };

/** How the link with the server stands. `syncNow` is in `sync.ts`. */
export const useSync = create<{ state: SyncState; online: boolean }>()(() => ({
	state: { status: "idle" },
	online: false,
}));

/** Whether the API answered the last call. */
export const useOnline = () => useSync((sync) => sync.online);

const lastSyncSchema = z.object({
	/** When a sync last ran to its end with no failure. */
	succeededAt: instantSchema.nullable(),
	/** This device's clock less the server's, at the last answer. */
	clockOffsetMs: z.number(),
});

export const useLastSync = createUserStore<z.infer<typeof lastSyncSchema>>({
	name: "last-sync",
	format: 1,
	schema: lastSyncSchema,
	initial: { succeededAt: null, clockOffsetMs: 0 },
});
