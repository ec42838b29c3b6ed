import { z } from "zod";

import { fleetSchema, userSchema } from "@/contract/account";
import {
	type AircraftRequest,
	type FleetRequest,
	type NewUser,
	type PublishRequest,
	type UserChange,
} from "@/contract/admin";
import { aircraftSchema } from "@/contract/aircraft";
import { packageFileSchema } from "@/contract/package";
import { publishReplySchema } from "@/contract/publishing";

import { request } from "./api";
import { asFormData, type PickedFile } from "./file-picker";

/** Creates a resource or, given its id, replaces it. */
const save = (path: string, body: unknown, id?: string) =>
	request({ method: id ? "PUT" : "POST", path: id ? `${path}/${id}` : path, body, reply: z.unknown() });

const remove = (path: string) => request({ method: "DELETE", path, reply: z.void() });

export const adminApi = {
	listUsers: () => request({ path: "/admin/users", reply: z.array(userSchema) }),
	createUser: (user: NewUser) => save("/admin/users", user),
	changeUser: (id: string, body: UserChange) =>
		request({ method: "PATCH", path: `/admin/users/${id}`, body, reply: userSchema }),

	listFleets: () => request({ path: "/admin/fleets", reply: z.array(fleetSchema) }),
	saveFleet: (fleet: FleetRequest, id?: string) => save("/admin/fleets", fleet, id),

	listAircraft: () => request({ path: "/admin/aircraft", reply: z.array(aircraftSchema) }),
	saveAircraft: (aircraft: AircraftRequest, id?: string) => save("/admin/aircraft", aircraft, id),
	deleteAircraft: (id: string) => remove(`/admin/aircraft/${id}`),

	listPublished: () => request({ path: "/admin/publish", reply: z.array(packageFileSchema) }),
	withdraw: (id: string) => remove(`/admin/publish/${id}`),
	publish: (query: PublishRequest, file: PickedFile, signal: AbortSignal, onUploadProgress: (share: number) => void) =>
		request({
			method: "POST",
			path: "/admin/publish",
			query,
			body: asFormData(file),
			reply: publishReplySchema,
			timeoutMs: 0,
			signal,
			onUploadProgress,
		}),
};
