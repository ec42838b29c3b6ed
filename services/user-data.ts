import { files } from "./files";
import { keyValues } from "./key-values";

/** Everything that belongs to one user lies under this name, among the keys and among the files. */
export const userRoot = (userId: string) => `users/${userId}`;

export async function wipeUserData(userId: string): Promise<void> {
	await keyValues.removeUnder(`${userRoot(userId)}/`);
	await files.removeFolder(userRoot(userId));
}

/** The first release gave each row of History a key, which could fill the store. The rows are made again from the records. */
export const removeSummaryKeys = () => keyValues.removeUnder(userRoot(""), (key) => key.includes("/summaries/"));
