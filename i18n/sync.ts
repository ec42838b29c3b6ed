export const sync = {
	title: "Sync",
	now: "Sync now",
	states: { idle: "Synced", syncing: "Syncing", offline: "Offline", failed: "Sync failed" },
	needsUpdate: "Update the app",
	progress: ({ title, done, total }: { title: string; done: number; total: number }) =>
		`Downloading ${title}${total > 1 ? ` (${done + 1} of ${total})` : ""}`,
	last: (time: string) => `Last full sync ${time}`,
	never: "No full sync yet",
	validUntil: (date: string) => `No connection: last session still valid until ${date}`,
	causes: {
		unreachable: "Requires connection",
		server: "The server reported a fault",
		download: "A download did not finish, and carries on at the next sync",
		checksum: "A download failed its checksum and was discarded",
		unreadable: "This version of the app cannot read the server's answer",
		newerFormat: "The app needs updating to read your operator's newest data",
		olderServer: "Your operator's server needs updating: flights, shared records and the log wait for it",
		storage: "This device has no room left",
		sessionEnded: "Your session has ended",
		accountDisabled: "Account disabled",
	},
	keptPrevious: (file: string | null) => `${file ? `${file}: any` : "Any"} data already on this device stays in use.`,
	absence: {
		noFleet: { title: "You are not in a fleet", hint: "Ask your operator's admin to add you to one." },
		notDownloaded: { title: "Not on this device yet", hint: "The last sync did not finish. Sync with a connection." },
		needsUpdate: { title: "The app needs updating", hint: "Your operator's data is of a newer format than it reads." },
	},
	restore: {
		title: "Your operator's server has gone back to an earlier state",
		ahead: "This device sends its open deferrals again, and keeps its newer data until an admin publishes or confirms.",
		level: "Recent changes may be missing. Check runways, weights and deferrals with your operator.",
	},
};
