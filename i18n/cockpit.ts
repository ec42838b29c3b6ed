/** The parts that several modules share. */
export const cockpit = {
	chooseAircraft: "Choose aircraft",
	noAircraft: { title: "No aircraft chosen", hint: "This module works on one aircraft at a time." },
	noFleetAircraft: "There are no aircraft in your fleets.",
	noDatabase: "This aircraft has no performance database.",
	databaseLacks: {
		loading: "This aircraft's database has no loading data.",
		takeoff: "This aircraft's database has no takeoff data.",
		landing: "This aircraft's database has no landing data.",
	},
	notDownloaded: { title: "Not on this device yet", hint: "The last sync did not finish. Sync with a connection." },
	damaged: { title: "The file on this device is damaged", hint: "It is not used, and the next sync fetches it again." },
	unknownDeferral: (numbers: string[]) => ({
		title: `The effect of deferred item ${numbers.join(", ")} is unknown`,
		hint: "The MEL or the database on this device does not cover it, so nothing is calculated. Sync, or ask your operator.",
	}),
	openMel: "Open MEL / CDL",

	changes: {
		title: "Data has changed: check the figures again",
		line: (name: string, before: string, now: string) =>
			before === now ? `${name} was revised` : `${name}: ${before} → ${now}`,
		database: "Database",
		version: (version: string) => `version ${version}`,
		dow: "The aircraft's DOW",
		doi: "The aircraft's DOI",
		deferrals: "Deferred items",
		none: "none",
		seen: "Noted",
	},

	share: {
		action: "Share to crew",
		send: "Send",
		saveFirst: "Save it first: only a saved record is shared",
		invalid: "An invalid result cannot be shared",
		pick: (registration: string) => `Choose from the pilots of ${registration}'s fleet.`,
		noPilots: (registration: string) => `${registration}'s fleet has no pilots.`,
		search: "Search pilots",
		pickOne: "Choose at least one pilot",
		sent: (names: string[]) => `Sent to ${names.join(", ")}`,
	},

	record: {
		byline: (sender: string | null, author: string, time: string) =>
			sender === null ? `Saved by ${author}, ${time} · read-only` : `Shared by ${sender}, saved ${time} · read-only`,
		versions: (database: string, app: string) => `Database ${database} · app ${app}`,
		missing: { title: "This record is not on this device", hint: "It may have been deleted." },
		damaged: { title: "This record is damaged", hint: "Your other records are not affected." },
		newer: { title: "This record needs a later version of the app", hint: "It is kept as it is." },
		superseded: { title: "Superseded", detail: "A later edition of this loadsheet has been finalised." },
		oldDatabase: { title: "Its database is no longer current", detail: "Duplicate it to calculate afresh." },
		oldDeferrals: { title: "The aircraft's deferrals have changed", detail: "Duplicate it to calculate afresh." },
		duplicate: "Duplicate",
		duplicateTitle: "Calculate it afresh?",
		changeAircraftTitle: (registration: string) => `Change aircraft to ${registration}?`,
		duplicateMessage: (registration: string) =>
			`Its inputs replace those on screen for ${registration}, and are calculated with today's data.`,
		notInFleet: (registration: string) => `${registration} is no longer in your fleets`,
		deleteTitle: "Delete this record?",
		deleteMessage: (name: string) => `${name}. It cannot be brought back.`,
		notDeleted: "The record could not be deleted",
	},
};
