import { randomUUID } from "node:crypto";

import type { Operator, User } from "@/contract/account";
import type { NewOperator, NewUser } from "@/contract/admin";

import type { Backend } from "../backend";
import { HttpError } from "../http-error";
import { hashPassword } from "../sessions/passwords";
import { insertUser } from "../users/queries";

/** An operator never exists without an admin, so the two are made together. */
export async function createOperator(
	{ db }: Backend,
	details: NewOperator,
	{ username, password }: Pick<NewUser, "username" | "password">,
): Promise<{ operator: Operator; admin: User }> {
	const operator = { ...details, id: randomUUID(), code: details.code.toUpperCase() };
	const passwordHash = await hashPassword(password);

	return db.transaction().execute(async (transaction) => {
		await transaction
			.insertInto("operators")
			.values({ ...operator, revision: randomUUID() })
			.onConflict((conflict) => conflict.column("code").doNothing())
			.returning("id")
			.executeTakeFirstOrThrow(() => new HttpError("CONFLICT", `The operator ${operator.code} already exists`));
		const admin = await insertUser(transaction, operator.id, { username, passwordHash, role: "admin", fleetIds: [] });
		return { operator, admin };
	});
}
