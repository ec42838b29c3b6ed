import { signIn, startApp } from "@/store/account";
import { useOutbox } from "@/store/outbox";
import { flushStores } from "@/store/persisted";
import { syncNow, withoutSync } from "@/store/sync";
import { selectAircraft } from "@/store/useCockpit";

import { resetTablet, tablet } from "./tablet/hardware";
import { PASSWORD, TestServer } from "./test-server";

export const credentials = (username = "pilot") => ({ operatorCode: "DEMO", username, password: PASSWORD });

/** Starts the app for the first time on an empty tablet, in reach of this server. */
export async function freshInstall(server = new TestServer().publishSample()) {
	// What the last test left under way must not reach the new tablet.
	await withoutSync(flushStores);
	useOutbox.setState({ queued: [] });
	resetTablet();
	tablet.server = server;
	await startApp();
	return server;
}

/**
 * A fresh install, signed in and synced through the app's own code, with the first aircraft chosen.
 * It resolves to the server: change that and call `syncNow` to publish, defer or share.
 * For an operator that has published nothing, pass `server: new TestServer()`.
 */
export async function signedIn({ username = "pilot", server = undefined, withAircraft = true } = {}) {
	const api = await freshInstall(server);
	await signIn(credentials(username));
	await syncNow();
	if (withAircraft && api.aircraft.length > 0) selectAircraft(api.aircraft[0].id);
	return api;
}
