import type { Mark } from "@/contract/flight";
import { newId } from "@/services/device";

import { signedInUser } from "../useSession";

import { changeFlight } from "./files";

/** Adds the signed-in pilot's word on a sheet, under their username unless they give a name. */
export function addMark(flightId: string, mark: Pick<Mark, "kind" | "recordId" | "among"> & { name?: string }): void {
	const { id: userId, username } = signedInUser();
	const signed = { name: username, ...mark, id: newId(), userId, at: new Date().toISOString() };
	changeFlight(flightId, ({ marks }) => ({ marks: [...marks, signed] }));
}
