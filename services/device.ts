import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

export const APP_VERSION = Constants.expoConfig?.version ?? "unknown";

export const newId = (): string => randomUUID();

export async function sha256(content: ArrayBuffer): Promise<string> {
	const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(content));
	return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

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
