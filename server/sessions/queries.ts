import { createHash, randomBytes } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import type { Role, SignInReply, SignInRequest } from "@/contract/account";

import { HttpError } from "../http-error";
import { nameKey } from "../names";
import { getOperator } from "../operators/queries";
import type { Db } from "../storage/tables";
import { getUser } from "../users/queries";

import { attemptCounters, countAttempt, forgetAttempts } from "./attempts";
import { passwordMatches } from "./passwords";

const SESSION_DAYS = 30;

/** Who is asking, as the database has it at this request. */
export interface Caller {
	userId: string;
	username: string;
	role: Role;
	operatorId: string;
	operatorRevision: string;
	inboxRevision: string;
	tokenHash: string;
	disabled: 0 | 1;
}

const hashToken = (token: string) => createHash("sha256").update(token).digest("hex");
const accountDisabled = () => new HttpError("ACCOUNT_DISABLED", "Account disabled");
const sessionEnded = () => new HttpError("SESSION_ENDED", "Your session has ended. Sign in again");

export async function signIn(db: Db, credentials: SignInRequest, address: string): Promise<SignInReply> {
	const counters = attemptCounters(credentials, address);
	await countAttempt(db, counters);

	const account = await db
		.selectFrom("users")
		.innerJoin("operators", "operators.id", "users.operatorId")
		.select(["users.id", "operatorId", "passwordHash", "disabled", "sessionEpoch"])
		.where("code", "=", credentials.operatorCode.toUpperCase())
		.where("usernameKey", "=", nameKey(credentials.username))
		.executeTakeFirst();
	const matches = await passwordMatches(account?.passwordHash, credentials.password);
	if (!account || !matches) throw new HttpError("INVALID_CREDENTIALS", "Invalid credentials");
	await forgetAttempts(db, counters);
	if (account.disabled) throw accountDisabled();

	const token = randomBytes(32).toString("base64url");
	const expiresAt = new Date(Date.now() + SESSION_DAYS * millisecondsInDay).toISOString();
	await db
		.insertInto("sessions")
		.values({ tokenHash: hashToken(token), userId: account.id, epoch: account.sessionEpoch, expiresAt })
		.execute();

	const user = await getUser(db, account.operatorId, account.id);
	const operator = await getOperator(db, account.operatorId);
	return { token, role: user.role, fleetIds: user.fleetIds, expiresAt, user, operator };
}

async function findSession(db: Db, token: string | undefined) {
	if (!token) throw sessionEnded();
	const session = await db
		.selectFrom("sessions")
		.innerJoin("users", "users.id", "sessions.userId")
		.innerJoin("operators", "operators.id", "users.operatorId")
		.select(["userId", "username", "role", "operatorId", "revision as operatorRevision", "inboxRevision", "tokenHash"])
		.select(["disabled", "epoch", "sessionEpoch", "expiresAt"])
		.where("tokenHash", "=", hashToken(token))
		.executeTakeFirstOrThrow(sessionEnded);
	const isExpired = Date.parse(session.expiresAt) <= Date.now();
	return { ...session, isExpired, isRevoked: session.epoch !== session.sessionEpoch };
}

export async function identify(db: Db, token: string | undefined): Promise<Caller> {
	const session = await findSession(db, token);
	// Disabled comes first: a tablet must be told to clear its data even after its session has ended.
	if (session.disabled) throw accountDisabled();
	if (session.isRevoked || session.isExpired) throw sessionEnded();
	return session;
}

/** Disabling revokes a user's sessions. For this caller they last until they would have expired. */
export async function identifyEvenIfDisabled(db: Db, token: string | undefined): Promise<Caller> {
	const session = await findSession(db, token);
	return session.disabled && !session.isExpired ? session : identify(db, token);
}

export async function signOut(db: Db, { tokenHash }: Caller) {
	await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}
