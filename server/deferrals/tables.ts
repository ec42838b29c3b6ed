export interface DeferralTables {
	deferrals: {
		operatorId: string;
		id: string;
		aircraftId: string;
		melItemNumber: string;
		enteredBy: string;
		enteredAt: string;
		/** The earliest among its entries. */
		expiresAt: string;
		clearedBy: string | null;
		clearedAt: string | null;
	};
	/** A deferral's entries: one for each time that a crew deferred the item, the first included. */
	deferralAliases: {
		operatorId: string;
		id: string;
		aircraftId: string;
		deferralId: string;
		enteredAt: string;
		expiresAt: string;
		withdrawn: 0 | 1;
		/** `null` in what the first release stored. */
		sentBy: string | null;
		receivedAt: string | null;
	};
}
