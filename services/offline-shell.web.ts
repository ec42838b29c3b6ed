import type * as tablet from "./offline-shell";

export const isSecurePlace: typeof tablet.isSecurePlace = () => window.isSecureContext;

/** Has the browser keep the app's own files. */
export const keepAppOffline: typeof tablet.keepAppOffline = () => {
	if (__DEV__) return;
	// With no network this fails, and the worker that is already installed carries on.
	navigator.serviceWorker?.register("/sw.js").catch(() => {});
};
