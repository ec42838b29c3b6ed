import type { ApiErrorCode } from "@/contract/api-error";

/** A request that is turned down, with words for whoever made it. Thrown in a transaction, it undoes the change. */
export class HttpError extends Error {
	constructor(
		readonly code: ApiErrorCode,
		message: string,
		readonly problems?: string[],
	) {
		super(message);
	}
}

/** Also the answer for what belongs to another fleet or operator, so that its existence is not given away. */
export const notFound = (what: string) => new HttpError("NOT_FOUND", `There is no such ${what}`);
