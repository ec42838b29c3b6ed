import type * as tablet from "./offline-shell";

/** Has the browser keep the app's own files, and asks it not to evict the package. Both need HTTPS or localhost. */
export const keepAppOffline: typeof tablet.keepAppOffline = () => {
	if (__DEV__ || !window.isSecureContext) return;
	// With no network this fails, and the worker that is already installed carries on.
	navigator.serviceWorker.register("/sw.js").catch(() => {});
	void navigator.storage.persist();
};
