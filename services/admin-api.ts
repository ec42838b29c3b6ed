import { z } from "zod";

import { fleetSchema, userSchema } from "@/contract/account";
import {
	type AircraftEdit,
	type FleetEdit,
	listedUserSchema,
	type NewUser,
	type PublishRequest,
	type UserChange,
} from "@/contract/admin";
import { aircraftSchema } from "@/contract/aircraft";
import { type LogFilter, logPageSchema, type LogQuery } from "@/contract/log-search";
import {
	type PublishConditions,
	publishedFileSchema,
	publishPreviewSchema,
	publishReplySchema,
} from "@/contract/publishing";

import { type ApiRequest, request } from "./api";
import { asFormData, type PickedFile } from "./file-picker";
import { saveDownload } from "./save-download";

type UploadQuery = PublishRequest & PublishConditions;
type UploadControls = Pick<ApiRequest<unknown>, "signal" | "onUploadProgress">;

/** Creates a resource or, given its id, replaces it. */
const save = (path: string, body: unknown, id?: string) =>
	request({ method: id ? "PUT" : "POST", path: id ? `${path}/${id}` : path, body, reply: z.unknown() });

const remove = (path: string) => request({ method: "DELETE", path, reply: z.void() });

const upload = <Reply>(call: ApiRequest<Reply>, file?: PickedFile) =>
	request({ ...call, method: "POST", body: file && asFormData(file), timeoutMs: 0 });

export const adminApi = {
	listUsers: () => request({ path: "/admin/users", reply: z.array(listedUserSchema) }),
	createUser: (user: NewUser) => save("/admin/users", user),
	changeUser: (id: string, body: UserChange) =>
		request({ method: "PATCH", path: `/admin/users/${id}`, body, reply: userSchema }),

	listFleets: () => request({ path: "/admin/fleets", reply: z.array(fleetSchema) }),
	saveFleet: (fleet: FleetEdit, id?: string) => save("/admin/fleets", fleet, id),
	deleteFleet: (id: string) => remove(`/admin/fleets/${id}`),

	listAircraft: () => request({ path: "/admin/aircraft", reply: z.array(aircraftSchema) }),
	saveAircraft: (aircraft: AircraftEdit, id?: string) => save("/admin/aircraft", aircraft, id),
	deleteAircraft: (id: string) => remove(`/admin/aircraft/${id}`),

	listPublished: () => request({ path: "/admin/publish", reply: z.array(publishedFileSchema) }),
	withdraw: (id: string) => remove(`/admin/publish/${id}`),
	preview: (query: UploadQuery, file: PickedFile, controls: UploadControls) =>
		upload(
			{ ...controls, path: "/admin/publish/preview", query, reply: publishPreviewSchema },
			query.kind === "document" ? undefined : file,
		),
	publish: (query: UploadQuery, file: PickedFile, controls: UploadControls) =>
		upload({ ...controls, path: "/admin/publish", query, reply: publishReplySchema }, file),

	/** Of a published database or, with no id, of the sample. */
	saveWorkbook: (name: string, id?: string) =>
		saveDownload(id ? `/admin/publish/${id}/workbook` : "/admin/sample-workbook", name),

	confirmRestore: () => request({ method: "POST", path: "/admin/restore/confirm", reply: z.void() }),

	searchLog: (query: LogQuery) => request({ path: "/admin/log", query, reply: logPageSchema }),
	exportLog: (filter: LogFilter, name: string) =>
		saveDownload(`/admin/log/export?${new URLSearchParams(filter)}`, name),
};
