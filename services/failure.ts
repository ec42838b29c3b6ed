export type FailureCause =
	/** No answer, or one that did not come from this API. */
	| "unreachable"
	/** The API answered with a refusal or a fault. */
	| "server"
	/** A download was cut off, or stood still. */
	| "download"
	/** A download does not match its checksum. */
	| "checksum"
	/** This version of the app cannot read what the server sent. */
	| "unreadable"
	/** A published file is of a later format than this version of the app reads. */
	| "newerFormat"
	/** The server is of an earlier release than the app. */
	| "olderServer"
	/** The device could not store it, most likely for lack of space. */
	| "storage"
	| "sessionEnded"
	| "accountDisabled";

/** An error that callers tell apart by its `reason`, never by its text. */
export class Failure extends Error {
	constructor(
		readonly reason: FailureCause,
		cause?: unknown,
	) {
		super(reason, { cause });
	}
}

/** A `catch` handler that gives an error its reason. */
export const failAs =
	(reason: FailureCause) =>
	(error: unknown): never => {
		throw error instanceof Failure ? error : new Failure(reason, error);
	};

/** The network and the readers throw a `Failure`, which leaves the device's storage. */
export const reasonOf = (error: unknown): FailureCause => (error instanceof Failure ? error.reason : "storage");
