export const sync = {
	now: "Sync now",
	states: { idle: "Synced", syncing: "Syncing", offline: "Offline", failed: "Sync failed" },
	progress: (done: number, total: number) => `Downloading file ${Math.min(done + 1, total)} of ${total}`,
	last: (time: string) => `Last full sync ${time}`,
	never: "No full sync yet",
	validUntil: (date: string) => `No connection: last session still valid until ${date}`,
	causes: {
		unreachable: "The server cannot be reached",
		server: "The server reported a fault",
		checksum: "A download failed its checksum and was discarded",
		unreadable: "This version of the app cannot read the server's answer",
		storage: "This device has no room left",
		sessionEnded: "Your session has ended",
		accountDisabled: "Account disabled",
	},
	keptPrevious: (file: string | null) => `${file ? `${file}: the` : "The"} data already on this device stays in use.`,
};
