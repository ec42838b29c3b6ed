import { randomUUID } from "node:crypto";

import type { User } from "@/contract/account";
import type { NewUser, UserChange } from "@/contract/admin";

import type { Backend } from "../backend";
import { fleetNamer, setMemberships } from "../fleets/queries";
import { notFound, HttpError } from "../http-error";
import { nameKey, sortedBy } from "../names";
import { changeOperator, findOperator, getOperator } from "../operators/queries";
import { liftSignInWait } from "../sessions/attempts";
import { hashPassword } from "../sessions/passwords";
import { refuseStaleEdit, type Wording } from "../stale-edit";
import { type Db, flag } from "../storage/tables";

export async function listUsers(db: Db, operatorId: string, onlyId?: string): Promise<User[]> {
	const query = db
		.selectFrom("users")
		.leftJoin("memberships", "memberships.userId", "users.id")
		.select(["id", "operatorId", "username", "role", "disabled", "createdAt", "fleetId"])
		.where("operatorId", "=", operatorId)
		.orderBy("fleetId");
	const rows = await (onlyId ? query.where("id", "=", onlyId) : query).execute();

	const users = new Map<string, User>();
	for (const { fleetId, disabled, ...row } of rows) {
		const user = users.get(row.id) ?? { ...row, disabled: disabled === 1, fleetIds: [] };
		if (fleetId) user.fleetIds.push(fleetId);
		users.set(row.id, user);
	}
	return sortedBy([...users.values()], (user) => user.username);
}

export async function getUser(db: Db, operatorId: string, id: string): Promise<User> {
	const [user] = await listUsers(db, operatorId, id);
	if (!user) throw notFound("user");
	return user;
}

export async function insertUser(
	db: Db,
	operatorId: string,
	{ fleetIds, ...account }: Omit<NewUser, "password"> & { passwordHash: string },
): Promise<User> {
	const { id } = await db
		.insertInto("users")
		.values({
			...account,
			id: randomUUID(),
			operatorId,
			usernameKey: nameKey(account.username),
			disabled: 0,
			sessionEpoch: 0,
			inboxRevision: randomUUID(),
			createdAt: new Date().toISOString(),
		})
		.onConflict((conflict) => conflict.columns(["operatorId", "usernameKey"]).doNothing())
		.returning("id")
		.executeTakeFirstOrThrow(() => new HttpError("CONFLICT", `The username ${account.username} is taken`));
	await setMemberships(db, operatorId, id, fleetIds);
	return getUser(db, operatorId, id);
}

export async function createUser(backend: Backend, operatorId: string, { password, ...user }: NewUser): Promise<User> {
	const passwordHash = await hashPassword(password);
	return changeOperator(backend, operatorId, (db) => insertUser(db, operatorId, { ...user, passwordHash }));
}

export async function changeUser(backend: Backend, operatorId: string, id: string, change: UserChange): Promise<User> {
	const passwordHash = change.password && (await hashPassword(change.password));
	const endsSessions = Boolean(passwordHash || change.disabled);

	return changeOperator(backend, operatorId, async (db) => {
		const user = await getUser(db, operatorId, id);
		if (change.expected) refuseStaleEdit(user.username, await wording(db, operatorId), change.expected, user);
		await db
			.updateTable("users")
			.set({ passwordHash, role: change.role, disabled: flag(change.disabled ?? user.disabled) })
			.set((eb) => ({ sessionEpoch: eb("sessionEpoch", "+", flag(endsSessions)), inboxRevision: randomUUID() }))
			.where("id", "=", id)
			.execute();
		if (change.fleetIds) await setMemberships(db, operatorId, id, change.fleetIds);
		await requireAnAdmin(db, operatorId);
		if (passwordHash) await liftSignInWait(db, (await getOperator(db, operatorId)).code, user.username);
		return getUser(db, operatorId, id);
	});
}

/** For whoever runs the server, who needs no account. */
export async function setPassword(backend: Backend, operatorCode: string, username: string, password: string) {
	const operator = await findOperator(backend, operatorCode);
	if (!operator) throw notFound(`operator ${operatorCode}`);
	const user = (await listUsers(backend.db, operator.id)).find((each) => nameKey(each.username) === nameKey(username));
	if (!user) throw notFound(`user ${username} at ${operator.code}`);
	await changeUser(backend, operator.id, user.id, { password });
}

async function wording(db: Db, operatorId: string): Promise<Wording<NonNullable<UserChange["expected"]>>> {
	const nameFleet = await fleetNamer(db, operatorId);
	return {
		"The role": ({ role }) => role,
		"The list of fleets": ({ fleetIds }) => fleetIds.map(nameFleet).sort().join(", "),
		"The account": ({ disabled }) => (disabled ? "disabled" : "enabled"),
	};
}

function requireAnAdmin(db: Db, operatorId: string) {
	return db
		.selectFrom("users")
		.select("id")
		.where((eb) => eb.and({ operatorId, role: "admin", disabled: 0 }))
		.executeTakeFirstOrThrow(
			() => new HttpError("CONFLICT", "This is the last admin. Make another user an admin first"),
		);
}
