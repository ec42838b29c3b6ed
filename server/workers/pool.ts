import { Piscina } from "piscina";

import { HttpError } from "../http-error";

import type { Jobs } from "./jobs";

/** Two, so that the weather feed need not wait for an upload. */
const THREADS = 2;
const HEAP_MB = 1024;
/** An idle thread ends, and gives its memory back. */
const IDLE_MS = 30_000;
const LONGEST_JOB_MS = 5 * 60_000;

const isOverBudget = (error: unknown) =>
	typeof error === "object" &&
	error !== null &&
	(Reflect.get(error, "code") === "ERR_WORKER_OUT_OF_MEMORY" || Reflect.get(error, "name") === "AbortError");

/** Threads for work that takes as long as its input is large, so that crews' requests never wait for it. */
export class Workers {
	private pool?: Piscina;

	async run<Name extends keyof Jobs>(
		name: Name,
		...args: Parameters<Jobs[Name]>
	): Promise<Awaited<ReturnType<Jobs[Name]>>> {
		this.pool ??= new Piscina({
			filename: new URL("./worker.mjs", import.meta.url).href,
			minThreads: 0,
			maxThreads: THREADS,
			idleTimeout: IDLE_MS,
			resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
		});
		try {
			return await this.pool.run({ name, args }, { signal: AbortSignal.timeout(LONGEST_JOB_MS) });
		} catch (error) {
			throw isOverBudget(error) ? new HttpError("TOO_LARGE", "This takes too much memory or time to read") : error;
		}
	}

	async close() {
		await this.pool?.destroy();
	}
}
