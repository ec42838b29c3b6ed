import { del, get, set } from "idb-keyval";

import type { TokenVault } from "./platform";

const KEY = "session-token";

export const tokenVault: TokenVault = {
	read: async () => (await get<string>(KEY)) ?? null,
	write: (token) => set(KEY, token),
	clear: () => del(KEY),
};
