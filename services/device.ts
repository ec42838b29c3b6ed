import { randomUUID } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import appConfig from "@/app.json";

/** Not from expo-constants, which on the web gives the version that the bundler's cache first saw. */
export const APP_VERSION = appConfig.expo.version;

export const newId = (): string => randomUUID();

/** Returns the function that stops listening. */
export function onForeground(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", (state) => {
		if (state === "active") listener();
	});
	return () => subscription.remove();
}

/**
 * Tells of any change and not of its direction: the system finds no internet on an airline's
 * private network, so only a call to the API shows whether it can be reached.
 */
export function onNetworkChange(listener: () => void): () => void {
	let last: string | undefined;
	const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
		// Android repeats the state at each change of signal strength.
		const state = [type, isConnected, isInternetReachable].join();
		if (state !== last) listener();
		last = state;
	});
	return () => subscription.remove();
}
