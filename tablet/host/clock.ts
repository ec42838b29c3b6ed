type Timer = { dueAt: number; repeatMs?: number; run: () => void };

const FRAME_MS = 16;

/** The app's timers. Waiting for one takes no real time, so a run is quick and the same on a busy machine. */
export class Clock {
	now = 0;
	#timers = new Map<number, Timer>();
	#lastId = 0;

	globals = {
		setTimeout: (run, ms, ...values) => this.#add(() => run(...values), ms),
		setInterval: (run, ms) => this.#add(run, ms, ms),
		requestAnimationFrame: (run) => this.#add(() => run(this.now), FRAME_MS),
		clearTimeout: (id) => this.#timers.delete(id),
		clearInterval: (id) => this.#timers.delete(id),
		cancelAnimationFrame: (id) => this.#timers.delete(id),
	};

	#add(run: () => void, ms = 0, repeatMs?: number) {
		this.#timers.set(++this.#lastId, { dueAt: this.now + Math.max(ms, 1), repeatMs, run });
		return this.#lastId;
	}

	/** Moves on to the first timer that is due by `deadline` and gives its work, or else moves on to the deadline. */
	advance(deadline: number) {
		const [first] = [...this.#timers].sort(([, a], [, b]) => a.dueAt - b.dueAt);
		if (!first || first[1].dueAt > deadline) return void (this.now = deadline);
		const [id, timer] = first;
		this.now = timer.dueAt;
		if (timer.repeatMs) timer.dueAt += timer.repeatMs;
		else this.#timers.delete(id);
		return timer.run;
	}
}
