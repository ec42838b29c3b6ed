export interface TabletTables {
	lastSyncs: { userId: string; at: string; appVersion: string | null; readsFormat: number; dataStamp: string | null };
}
