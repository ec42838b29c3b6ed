import type { Aircraft } from "@/contract/aircraft";

export interface AdminTables {
	/** A deleted fleet keeps its row, since what was shared within it still names it. */
	fleets: { id: string; operatorId: string; name: string; deletedAt: string | null };
	/** `limits` is JSON. */
	aircraft: Omit<Aircraft, "limits"> & { limits: string | null };
	suspectConfirmations: {
		packageId: string;
		version: string;
		confirmedBy: string;
		confirmedAt: string;
		/** JSON: the suspects as the admin was shown them. */
		suspects: string;
	};
	/** Its maker has no foreign key, since a restore may have lost that user. The keys are what a search matches. */
	logEntries: {
		operatorId: string;
		id: string;
		at: string;
		registrationKey: string;
		flightKey: string;
		userKey: string;
		sentById: string;
		receivedAt: string;
		/** JSON: the whole `LogEntry`. */
		entry: string;
	};
}
