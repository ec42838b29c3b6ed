const MOST_NAMED = 12;

function listOf(names: string[]) {
	const others = names.length - MOST_NAMED;
	return names.slice(0, MOST_NAMED).join(", ") + (others > 0 ? ` and ${others} more` : "");
}

const removal = (verb: string, message: string) => (name: string) => ({
	label: `${verb} ${name}`,
	title: `${verb} ${name}?`,
	message,
	confirmLabel: verb,
});

type Database = { title: string; typeCode: string; variant?: string };

const typeOf = ({ typeCode, variant }: Database) => (variant ? `${typeCode} ${variant}` : typeCode);
const spreadsheet = (megabytes: number) => `Excel (.xlsx), CSV or JSON, up to ${megabytes} MB.`;

const CALCULATIONS = { takeoff: "Takeoff", landing: "Landing", loadsheet: "Loadsheet" };

export const admin = {
	adminsOnly: "These screens are for your operator's administrators",
	sections: "Admin section",
	download: { saved: "Saved", failed: "Not saved: try again" },

	restore: {
		title: "This server has gone back to an earlier state, as after a restore",
		detail: (user: string, time: string) =>
			`The tablet of ${user} showed it on ${time}. Tablets keep their newer calculation data until you publish or enter it again, or confirm this server's.`,
		confirm: "Confirm data",
		question: {
			title: "Fly with this server's data?",
			message:
				"Each tablet gives up any newer database, airports, MEL, checklists and aircraft figures. First publish and enter again whatever changed after the back-up.",
			confirmLabel: "Confirm",
		},
	},

	users: {
		section: "Users",
		search: "Search users",
		add: "Add user",
		none: "No users",
		username: "Username",
		password: "Password",
		newPassword: "New password",
		newPasswordNote: "Leave it empty to keep the present one. A new one signs the user out everywhere.",
		role: "Role",
		fleets: "Fleets",
		noFleet: "no fleet",
		account: "Account",
		states: { enabled: "Enabled", disabled: "Disabled" },
		disabledNote: "At its next sync, each of this user's tablets signs out and clears their saved records.",
		lastSync: (time: string, app: string | null) => `Last sync ${time} · App ${app ?? "0.1"}`,
		noSync: "No sync on record",
		data: { current: "Data current", behind: "Data out of date", unknown: "App needs updating" },
	},

	fleets: {
		section: "Fleets",
		search: "Search fleets",
		add: "Add fleet",
		none: "No fleets yet: add one under Fleets",
		name: "Name",
		size: (aircraft: number, users: number) => `${aircraft} aircraft · ${users} ${users === 1 ? "user" : "users"}`,
		remove: removal("Delete", "Its users leave it, and keep their other fleets."),
	},

	aircraft: {
		section: "Aircraft",
		search: "Search aircraft",
		add: "Add aircraft",
		none: "No aircraft yet: publish a database and add a fleet first",
		registration: "Registration",
		fleet: "Fleet",
		database: "Performance database",
		noDatabase: "No database",
		type: "Aircraft type",
		engine: "Engine (optional)",
		dow: "DOW",
		doi: "DOI",
		notes: "Notes (optional)",
		detail: (fleet: string, dow: string, doi: number) => `${fleet} · DOW ${dow} · DOI ${doi}`,
		name: (aircraft: string, variant?: string) => (variant ? `${aircraft} ${variant}` : aircraft),
		databaseName: (database: Database) => `${typeOf(database)} · ${database.title}`,
		ownMaxima: "Own maxima",
		addMaxima: "Maximum weights of its own",
		maximaNote: "This registration's own maximum weights. Each is optional, and can only lower the database's.",
		maxima: {
			maxZeroFuelKg: "Max zero fuel",
			maxRampKg: "Max ramp",
			maxTakeoffKg: "Max takeoff",
			maxLandingKg: "Max landing",
		},
		maximaTooNew: (users: string[]) =>
			`With any of these set, these users cannot calculate on this aircraft until their app is updated: ${listOf(users)}.`,
		remove: removal("Delete", "It leaves every tablet at the next sync. Saved records stay."),
	},

	publish: {
		section: "Publish",
		search: "Search packages",
		add: "Publish a file",
		none: "Nothing published yet: start with a performance database and airports",
		revise: (title: string) => `New version of ${title}`,
		kind: "Kind",
		kinds: {
			database: "Performance database",
			airports: "Airports",
			mel: "MEL / CDL",
			checklists: "Checklists",
			document: "Document",
		},
		accepts: {
			database: (megabytes: number) =>
				`Excel (.xlsx) or JSON, up to ${megabytes} MB. It names its own type and version.`,
			airports: (megabytes: number) => `${spreadsheet(megabytes)} It replaces the whole list.`,
			mel: spreadsheet,
			checklists: spreadsheet,
			document: (pdfMb: number, textMb: number) => `PDF up to ${pdfMb} MB, or Markdown or text up to ${textMb} MB.`,
		},
		sampleWorkbook: "Sample workbook to start from",
		ownWorkbook: "Workbook of the version in use",
		workbookName: (database?: Database & { version: string }) =>
			`${database ? `${typeOf(database)} ${database.version}`.replace(/[^\w.]+/g, "-") : "sample-database"}.xlsx`,
		databaseFor: (database: Database) => `${typeOf(database)} database`,
		versionOf: (version: string, date: string) => `Version ${version} · ${date}`,
		variant: "Variant (optional)",
		variantNote: "Tells apart two databases of one type, such as for two engine models.",
		manual: "Manual",
		title: "Title",
		version: "Version",
		inUse: (version: string) => `Version ${version} is in use.`,
		choose: "Choose file",
		noFile: "Choose a file",
		notOpened: "The file could not be opened: choose it again",
		tooLarge: (megabytes: number) => `This file is over the limit of ${megabytes} MB`,
		check: "Continue",
		back: "Back",
		confirm: "Publish",
		progress: "Upload",
		uploading: (percent: number) => `Uploading: ${percent} %`,
		checking: "Checking the file",
		published: "Published",
		beforePublishing: "Before you publish",
		edition: ({ title, version }: { title: string; version: string }) => `${title}, version ${version}`,
		replaces: (edition: string) => `It replaces ${edition}`,
		replacesNothing: "It replaces nothing.",
		reaches: (aircraft: string[]) => `It reaches the crews of ${listOf(aircraft)} at their next sync.`,
		reachesAll: "It reaches every user at their next sync.",
		reachesNone: "It reaches no aircraft",
		assignIt: "Choose it for an aircraft under Aircraft.",
		checkType: "No aircraft is of this type. Check how the type is written.",
		outdated: "Too new for some users' app",
		outdatedUsers: (users: string[]) =>
			`These users keep what they have until their app is updated: ${users.join(", ")}.`,
		warnings: "Check these",
		runwaysChanged: (count: number) => (count === 0 ? "No runway changes" : `Runways that change: ${count}`),
		runwayChange: {
			longer: (runway: string) => `${runway} is longer`,
			changed: (runway: string) => runway,
			new: (runway: string) => `${runway} is new`,
			removed: (runway: string) => `${runway} is removed`,
		},
		more: (count: number) => `And ${count} more`,
		confirmSuspects: "I have checked each suspect cell against the manual",
		confirmed: (count: number, user: string, time: string) =>
			`${count} suspect ${count === 1 ? "cell" : "cells"} confirmed by ${user}, ${time}`,
		notForFlight: "Not for flight",
		withdraw: removal("Withdraw", "It is removed from every tablet at the next sync."),
	},

	log: {
		section: "Log",
		none: "No calculations yet: tablets send theirs when they sync",
		filters: { from: "From (UTC)", to: "To (UTC)", registration: "Registration", flight: "Flight", user: "User" },
		more: "Show earlier entries",
		export: "Export CSV",
		fileName: (now: Date) => `calculation-log-${now.toISOString().slice(0, 19).replaceAll(":", "")}Z.csv`,
		title: (kind: keyof typeof CALCULATIONS, registration: string, flight: string | null) =>
			[CALCULATIONS[kind], registration, flight].filter(Boolean).join(" · "),
		events: { shown: "Shown", saved: "Saved", finalised: "Finalised", printed: "Printed", sent: "Sent on" },
		entry: "Entry",
		input: "Inputs",
		answer: "Answer",
		nothing: "none",
		facts: {
			user: "Made by",
			aircraft: "Aircraft",
			flight: "Flight",
			database: "Database version",
			checksum: "Database checksum",
			app: "App version",
			sentBy: "Sent by",
			received: "Received",
		},
	},
};
