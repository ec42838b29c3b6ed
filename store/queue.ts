/** Makes a function that runs its tasks one after another, whether or not the earlier ones failed. */
export function createQueue() {
	let last: Promise<unknown> = Promise.resolve();
	return <Result>(task: () => Promise<Result>): Promise<Result> => {
		const done = last.then(task);
		last = done.catch(() => {});
		return done;
	};
}
