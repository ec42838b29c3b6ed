import { createHash } from "node:crypto";

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { SignInRequest } from "@/contract/account";

import { HttpError } from "../http-error";
import { nameKey } from "../names";
import type { Db } from "../storage/tables";

const FREE_FROM_ONE_ADDRESS = 5;
/** Higher, so that one stranger's guesses do not keep a pilot out. */
const FREE_FROM_ALL_ADDRESSES = 50;
const FIRST_WAIT_MS = 5_000;
const LONGEST_WAIT_MS = 15 * millisecondsInMinute;

interface Counter {
	key: string;
	free: number;
}

export class TooManyAttempts extends HttpError {
	constructor(readonly waitSeconds: number) {
		const wait = waitSeconds < 120 ? `${waitSeconds} s` : `${Math.ceil(waitSeconds / 60)} min`;
		super("TOO_MANY_ATTEMPTS", `Too many attempts. Try again in ${wait}`);
	}
}

/** Hashed, since people type passwords into the wrong field. */
const keyOf = (...names: string[]) =>
	createHash("sha256")
		.update(JSON.stringify(names.map(nameKey)))
		.digest("hex");

/** Names that have no account are counted alike. */
export function attemptCounters({ operatorCode, username }: SignInRequest, address: string): Counter[] {
	const account = keyOf(operatorCode, username);
	return [
		{ key: account, free: FREE_FROM_ALL_ADDRESSES },
		{ key: `${account}/${keyOf(address)}`, free: FREE_FROM_ONE_ADDRESS },
	];
}

/** Forgets an account's failed attempts, from every address: they were guesses at a password that it no longer has. */
export async function liftSignInWait(db: Db, operatorCode: string, username: string) {
	await db
		.deleteFrom("signInAttempts")
		.where("key", "like", `${keyOf(operatorCode, username)}%`)
		.execute();
}

/** Counts an attempt before its password is checked, so that guesses sent at once cannot all slip through. */
export async function countAttempt(db: Db, counters: Counter[]) {
	const forgetBefore = new Date(Date.now() - millisecondsInDay).toISOString();
	await db.deleteFrom("signInAttempts").where("lastAt", "<", forgetBefore).execute();
	await db.transaction().execute(async (transaction) => {
		for (const counter of counters) await raise(transaction, counter);
	});
}

export async function forgetAttempts(db: Db, counters: Counter[]) {
	for (const { key } of counters) await db.deleteFrom("signInAttempts").where("key", "=", key).execute();
}

async function raise(db: Db, { key, free }: Counter) {
	const now = Date.now();
	const nowText = new Date(now).toISOString();
	const { count, lastAt } = await db
		.insertInto("signInAttempts")
		.values({ key, count: 1, lastAt: nowText })
		.onConflict((conflict) =>
			conflict.column("key").doUpdateSet((eb) => ({ count: eb("signInAttempts.count", "+", 1) })),
		)
		.returning(["count", "lastAt"])
		.executeTakeFirstOrThrow();

	if (count > free) {
		const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (count - free - 1), LONGEST_WAIT_MS);
		const remainingMs = Date.parse(lastAt) + waitMs - now;
		if (remainingMs > 0) throw new TooManyAttempts(Math.ceil(remainingMs / 1000));
	}
	await db.updateTable("signInAttempts").set({ lastAt: nowText }).where("key", "=", key).execute();
}
