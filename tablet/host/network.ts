type Request = { method: string; url: string; headers: Record<string, string>; body?: string };

/** Takes every request to the server under test, whatever address the bundle was built with. */
export class Network {
	pending = new Set<Promise<unknown>>();

	constructor(readonly serverUrl?: string) {}

	request({ url, ...options }: Request) {
		const { pathname, search } = new URL(url);
		const exchange = fetch(this.serverUrl + pathname + search, options).then(async (reply) => ({
			status: reply.status,
			headers: Object.fromEntries(reply.headers),
			body: Buffer.from(await reply.arrayBuffer()),
		}));
		const ended = exchange.catch(() => {}).then(() => this.pending.delete(ended));
		this.pending.add(ended);
		return exchange;
	}
}

/** The native half of XMLHttpRequest, whose arguments differ between the platforms. */
export function networkingModule({ platform, network, emit }) {
	function send(id: number, request: Request) {
		network.request(request).then(
			({ status, headers, body }) => {
				emit("didReceiveNetworkResponse", [id, status, headers, request.url]);
				emit("didReceiveNetworkData", [id, body.toString()]);
				emit("didCompleteNetworkResponse", [id, null]);
			},
			(error) => emit("didCompleteNetworkResponse", [id, error.message]),
		);
	}

	let lastId = 0;
	const sendRequest = {
		ios({ method, url, headers, data }, onId) {
			onId(++lastId);
			send(lastId, { method, url, headers, body: data?.string });
		},
		android: (method, url, id, headers, data) =>
			send(id, { method, url, headers: Object.fromEntries(headers), body: data?.string }),
	};
	return { sendRequest: sendRequest[platform] };
}
