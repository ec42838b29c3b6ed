import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they compose an accented letter.
const normalised = (password: string) => password.normalize("NFKC");

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalised(password));

/** With no account to check against it does the same work, so that the delay does not show which accounts exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string) {
	if (passwordHash) return verify(passwordHash, normalised(password));
	await hashPassword(password);
	return false;
}
