import { buildServer, type HttpSettings } from "./app";
import { type Backend, type BackendSettings, openBackend } from "./backend";

export interface ServerSettings extends BackendSettings, HttpSettings {
	host: string;
	/** 0 takes any free port. */
	port: number;
}

export interface RunningServer {
	url: string;
	backend: Backend;
	close(): Promise<void>;
}

/** How long requests in progress may take to finish once the server is told to stop. */
const GRACE_MS = 5_000;

/** Opens the storage, runs `prepare` on it if given, and only then listens. */
export async function startServer(
	settings: ServerSettings,
	prepare?: (backend: Backend) => Promise<unknown>,
): Promise<RunningServer> {
	const backend = await openBackend(settings);
	const app = buildServer(backend, settings);

	async function close() {
		const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
		await app.close();
		clearTimeout(cutOff);
		await backend.close();
	}

	try {
		await prepare?.(backend);
		return { url: await app.listen({ host: settings.host, port: settings.port }), backend, close };
	} catch (error) {
		await close();
		const isPortTaken = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
		throw isPortTaken ? new Error(`Port ${settings.port} is in use. Set PORT to another`) : error;
	}
}
