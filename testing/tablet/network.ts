import { tablet } from "./hardware";

/** What lies between the tablet and the server, which a test sets as `tablet.server`. */
export async function carry(step, { method, url, headers = {}, body, signal }) {
	const { pathname, searchParams } = new URL(url);
	const request = { method, path: pathname, query: Object.fromEntries(searchParams), headers, body };
	const checkLine = () => {
		if (signal?.aborted || !tablet.server?.isReachable) throw new Error("Network Error");
	};
	step(`send ${method} ${pathname}`);
	checkLine();
	let giveUp;
	const response = await new Promise((resolve, reject) => {
		giveUp = resolve;
		signal?.addEventListener("abort", giveUp);
		tablet.server.answer(request).then(resolve, reject);
	});
	signal?.removeEventListener("abort", giveUp);
	// The server has acted by now, whether or not its answer arrives.
	step(`receive ${method} ${pathname}`);
	checkLine();
	return response;
}

/** Takes the place of XMLHttpRequest, so that the rest of axios runs as it does on a tablet. */
export const createAdapter = (axios, step) => async (config) => {
	const { status, headers, body } = await carry(step, {
		method: config.method.toUpperCase(),
		url: axios.getUri(config),
		headers: config.headers.toJSON(),
		body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
		signal: config.signal,
	});
	return { status, headers, config, data: typeof body === "object" ? JSON.stringify(body) : (body ?? "") };
};
