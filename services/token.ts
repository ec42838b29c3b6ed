import * as SecureStore from "expo-secure-store";

import type { TokenVault } from "./platform";

const KEY = "session-token";

// Readable by a sync that runs on after the screen locks, and never restored to another tablet from a back-up.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
	read: () => SecureStore.getItemAsync(KEY, OPTIONS),
	write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
