export interface RestoreTables {
	/** Every revision that an operator has had before its present one. */
	pastRevisions: { operatorId: string; id: string; endedAt: string };
	/** Revisions that a tablet has seen and the server has not: a restore has undone them. */
	lostRevisions: { operatorId: string; id: string; noticedAt: string; noticedBy: string; confirmedAt: string | null };
}
