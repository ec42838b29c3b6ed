export const settings = {
	units: "Units",
	quantities: { mass: "Weight", length: "Distance", pressure: "Pressure" },
	appearance: "Appearance",
	theme: "Theme",
	themes: { system: "System", light: "Light", dark: "Dark" },
	versions: "Versions",
	app: "App",
	account: "Account",
	signedInAs: (username: string, role: string, operator: string) => `${username} · ${role} · ${operator}`,
	validUntil: (time: string) => `Session valid until ${time}`,
	signOut: {
		title: "Sign out?",
		message: "Signing in again needs a connection. Your saved records stay on this device.",
		confirmLabel: "Sign out",
	},
	clear: {
		title: "Clear local data?",
		message:
			"This deletes your saved records, drafts and downloaded files from this device, and signs you out. Signing in again needs a connection.",
		confirmLabel: "Clear local data",
	},
	unsent: {
		signOut: "Not yet sent to the server",
		clear: "Not yet sent, and would be lost",
		deferral: (item: string, aircraft: string) => `Deferral of ${item} on ${aircraft}`,
		clearing: (item: string, aircraft: string) => `Clearing of ${item} on ${aircraft}`,
		otherAircraft: "an aircraft of another fleet",
		others: (count: number) =>
			`${count} ${count === 1 ? "change" : "changes"} to flights, loadsheets or received records`,
		log: (count: number) => ({
			title: `${count} log ${count === 1 ? "entry is" : "entries are"} not yet sent`,
			detail: "The calculation log is your operator's. Its entries stay on this device, unseen, until they are sent.",
		}),
	},
};
