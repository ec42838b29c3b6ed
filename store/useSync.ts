import { z } from "zod";
import { create } from "zustand";

import { instantSchema } from "@/contract/common";
import type { FailureCause } from "@/services/failure";

import { createUserStore } from "./persisted";

/** The file that is being downloaded: `done` of `total` came before it, and `share` of it is here. */
export interface Progress {
	title: string;
	done: number;
	total: number;
	share: number;
}

export type SyncState =
	| { status: "idle" | "offline" }
	/** `progress` is `null` while nothing is being downloaded. */
	| { status: "syncing"; progress: Progress | null }
	/** `fileTitle` names the first file that did not arrive, if that was the trouble. */
	| { status: "failed"; cause: FailureCause; fileTitle: string | null };

/** How the link with the server stands. `syncNow` is in `sync.ts`. */
export const useSync = create<{ state: SyncState; online: boolean }>()(() => ({
	state: { status: "idle" },
	online: false,
}));

/** In whole per cent, so that a fast link does not render at each packet. */
export function showProgress(exact: Progress): void {
	const state: SyncState = { status: "syncing", progress: { ...exact, share: Math.floor(exact.share * 100) / 100 } };
	if (JSON.stringify(state) !== JSON.stringify(useSync.getState().state)) useSync.setState({ state });
}

/** Whether the API answered the last call. It is a hint: a tap should try all the same. */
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
