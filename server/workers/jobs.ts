import { readWeightData } from "../aircraft/plausibility";

/** Arguments and results are copied between threads, so they are plain data. A job returns its refusal. */
const JOBS = { readWeightData };

export type Jobs = typeof JOBS;

export default function runJob({ name, args }: { name: keyof Jobs; args: unknown[] }): unknown {
	return Reflect.apply(JOBS[name], undefined, args);
}
