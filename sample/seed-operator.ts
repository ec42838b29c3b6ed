import type { NewOperator, PublishRequest } from "@/contract/admin";
import type { Aircraft } from "@/contract/aircraft";
import { type Backend, createFleet, createOperator, createUser, findOperator, publish, saveAircraft } from "@/server";
import { listAircraft } from "@/server/aircraft/queries";
import { listFleets } from "@/server/fleets/queries";
import { changeUser, listUsers } from "@/server/users/queries";

import { SAMPLE_PASSWORD, SAMPLE_USERS } from "./accounts";

export interface Publication {
	request: PublishRequest;
	content: string | Uint8Array;
}

interface FleetPlan {
	name: string;
	/** The dispatcher and the admin are in every fleet. */
	withPilot: boolean;
	aircraft: AircraftPlan[];
}

export type AircraftPlan = Omit<Aircraft, "id" | "operatorId" | "fleetId" | "perfDbId"> & {
	/** One of the plan's `publications`. */
	database: Publication;
};

export interface OperatorPlan {
	publications: Publication[];
	fleets: FleetPlan[];
}

/**
 * Creates an operator with its users, as an admin would. Each step can be repeated, so a seed that was cut short
 * is completed. The pilot comes last and accounts are never deleted: once there is one, the data is the users' own.
 */
export async function seedOperator(backend: Backend, details: NewOperator, buildPlan: () => Promise<OperatorPlan>) {
	const password = SAMPLE_PASSWORD;
	const { id: operatorId } =
		(await findOperator(backend, details.code)) ??
		(await createOperator(backend, details, { username: "admin", password })).operator;
	const users = await listUsers(backend.db, operatorId);
	if (users.some(({ username }) => username === "pilot")) return;

	const fleets = await carryOut(backend, operatorId, await buildPlan());
	for (const { username, role } of SAMPLE_USERS) {
		const fleetIds = fleets.filter(({ withPilot }) => withPilot || role !== "pilot").map(({ id }) => id);
		const user = users.find((each) => each.username === username);
		if (user) await changeUser(backend, operatorId, user.id, { fleetIds });
		else await createUser(backend, operatorId, { username, password, role, fleetIds });
	}
}

async function carryOut(backend: Backend, operatorId: string, plan: OperatorPlan) {
	const packageIds = new Map<Publication, string>();
	for (const publication of plan.publications) {
		const { file } = await publish(backend, operatorId, publication.request, { content: publication.content });
		packageIds.set(publication, file.id);
	}

	const knownFleets = await listFleets(backend.db, operatorId);
	const knownAircraft = await listAircraft(backend.db, operatorId);
	const fleets = [];
	for (const { name, withPilot, aircraft } of plan.fleets) {
		const { id } =
			knownFleets.find((fleet) => fleet.name === name) ?? (await createFleet(backend, operatorId, { name }));
		for (const { database, ...details } of aircraft) {
			if (knownAircraft.some(({ registration }) => registration === details.registration)) continue;
			await saveAircraft(backend, operatorId, { ...details, fleetId: id, perfDbId: packageIds.get(database) ?? null });
		}
		fleets.push({ id, withPilot });
	}
	return fleets;
}
