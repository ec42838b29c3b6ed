import AsyncStorage from "@react-native-async-storage/async-storage";

/** Android would store a larger value, and then fail every read that includes it. */
const LARGEST_VALUE_BYTES = 2e6;

/** Small values. Each is replaced whole or not at all; together they must stay under about 5 MB. */
export const keyValues = {
	async write(key: string, text: string): Promise<void> {
		if (new TextEncoder().encode(text).length > LARGEST_VALUE_BYTES) throw new Error(`"${key}" is too large to keep`);
		await AsyncStorage.setItem(key, text);
	},

	remove: (key: string) => AsyncStorage.removeItem(key),

	/** The values whose keys start with `prefix`, by the rest of the key. */
	async readUnder(prefix: string): Promise<Map<string, string>> {
		const values = new Map<string, string>();
		for (const [key, text] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
			if (text !== null) values.set(key.slice(prefix.length), text);
		}
		return values;
	},

	async removeUnder(prefix: string, isUnwanted: (key: string) => boolean = () => true): Promise<void> {
		const keys = (await keysUnder(prefix)).filter(isUnwanted);
		if (keys.length > 0) await AsyncStorage.multiRemove(keys);
	},
};

async function keysUnder(prefix: string): Promise<string[]> {
	return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
