import path from "node:path";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";

// The server runs in a thread of its own, out of reach of React Native's preset, of fake timers and of
// `jest.resetModules`. Calls to it block, so a reply never depends on how busy the machine is.

const GIVE_UP_MS = 50_000;

const { port1: port, port2: serverPort } = new MessageChannel();
const answered = new Int32Array(new SharedArrayBuffer(4));

const worker = new Worker(`require("tsx/cjs"); require(${JSON.stringify(path.join(__dirname, "host.ts"))})`, {
	eval: true,
	workerData: { port: serverPort, answered },
	transferList: [serverPort],
});

/** Runs one of the functions of `host.ts`, with the server's clock at `now`. */
export function callServer(name, args, now = Date.now()) {
	Atomics.store(answered, 0, 0);
	port.postMessage({ name, args, now });
	// The last call's notification can come late, so the flag decides.
	while (Atomics.load(answered, 0) === 0) {
		if (Atomics.wait(answered, 0, 0, GIVE_UP_MS) === "timed-out") throw new Error(`The server did not answer ${name}`);
	}
	const { value, error } = receiveMessageOnPort(port).message;
	if (error) throw new Error(error);
	return value;
}

afterAll(async () => {
	callServer("close", []);
	await worker.terminate();
});
