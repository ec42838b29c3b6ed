type Edition = { edition: number; changes: number };

const sheetName = ({ edition, changes }: Edition) =>
	`edition ${edition}${changes > 0 ? `, last-minute change ${changes}` : ""}`;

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

	sheet: {
		name: sheetName,
		title: (sheet: Edition) => `Loadsheet ${sheetName(sheet)}`,
		final: (sheet: Edition) => `Final: ${sheetName(sheet)}`,
		by: (name: string, time: string) => `By ${name}, ${time}`,
		weights: (tow: string, lw: string) => `TOW ${tow} · LW ${lw}`,
		problems: {
			conflict: "This flight's loadsheets are in conflict. None is used until the crew picks one in Weight.",
			missing: "This flight's latest loadsheet is not on this device, so the weight is not checked against it.",
			swapped: "The aircraft has changed, and this one has no loadsheet yet.",
			outdated: "This flight's loadsheet is out of date. See Weight.",
		},
		staysInForce: (sheet: Edition) => `Loadsheet ${sheetName(sheet)} stays in force until this one is final`,
		back: (sheet: Edition) => `Back to edition ${sheet.edition}`,
		backToConflict: "Back to the conflict",
		backMessage: "What has been typed for the new edition is lost.",
		discard: "Discard",
		endsConflict: "Once final, this sheet supersedes those that are in conflict",
		missing: {
			title: "This flight's latest loadsheet is not on this device",
			detail: "None is in force. Have it sent again, or finalise a new edition.",
		},
		swapped: (registration: string, sheet: Edition) =>
			`The aircraft has changed: ${registration}'s ${sheetName(sheet)} is superseded`,
		takeLoad: "Use its load",
		unfinished: "An unfinished load was typed for this aircraft",
		move: "Move it here",
	},

	signing: {
		accept: "Accept as commander",
		acceptTitle: (sheet: Edition) => `Accept ${sheetName(sheet)}?`,
		confirmAccept: "Accept",
		commander: "Commander",
		accepted: (name: string, time: string) => `Accepted by ${name}, ${time}`,
		notAccepted: "Not accepted yet",
		conflict: "Loadsheets in conflict",
		conflictHint: "They were made apart. None is used until one of the crew picks one, or a new edition is final.",
		picksDiffer: "The crew's picks differ. Agree on one, and pick it.",
		deletedOne: "One of them was deleted from this device.",
		pickedBy: (names: string[]) => `Picked by ${names.join(", ")}`,
		view: "View",
		pick: "Pick this one",
		pickTitle: (sheet: Edition, author: string) => `Pick ${author}'s ${sheetName(sheet)}?`,
		confirmPick: "Pick",
		yourName: "Your name",
		newEdition: "New edition from it",
	},

	crew: {
		title: "Crew",
		nothing: (pilot: string) => `${pilot}: nothing received yet`,
		received: (pilot: string, sheet: Edition) => `${pilot}: received ${sheetName(sheet)}`,
		accepted: (pilot: string, sheet: Edition) => `${pilot}: accepted ${sheetName(sheet)}`,
		notSent: "Not sent to the crew",
		sendTo: (names: string[]) => `Send to ${names.join(", ")}`,
		waiting: "Dispatch and the crew get this at the next sync.",
		refused: "Dispatch does not have this tablet's changes to the flight",
	},

	standing: {
		labels: {
			valid: "Valid",
			invalid: "Invalid",
			preliminary: "Preliminary",
			tooLight: "Check weight",
			outdated: "Out of date",
			superseded: "Superseded",
			conflict: "In conflict",
			checking: "Checking",
		},
		aircraftGone: "Its aircraft is no longer in your fleets.",
		maxima: "The aircraft's maximum weights have changed.",
		database: (before: string, now?: string) =>
			now === undefined ? "Its database has been withdrawn." : `The database has changed: version ${before} → ${now}.`,
		figure: (name: string, before: string, now: string) => `${name} has changed: ${before} → ${now}.`,
		swapped: (registration: string) => `The flight is now flown by ${registration}.`,
		replaced: (sheet: Edition | null) =>
			sheet ? `Loadsheet ${sheetName(sheet)} is in force.` : "A later loadsheet has been finalised.",
		notPicked: (names: string[]) => `${names.join(" and ")} picked another loadsheet.`,
		conflict: "The flight's loadsheets are in conflict, and the crew has not agreed on one.",
		offCrew: "You are no longer on this flight's crew, so its changes do not reach you.",
		sheetMissing: "The flight's latest loadsheet is not on this device.",
		sheetSuperseded: "The loadsheet that it was held against is superseded.",
		sheetOutdated: "The flight's loadsheet is out of date.",
		preliminary: "Its weight was held against a loadsheet that is not final.",
		overLimit: (kind: "takeoff" | "landing", over: string, place: string) =>
			`The ${kind === "takeoff" ? "TOW" : "LW"} is ${over} above the ${kind} limit for ${place}.`,
		weight: (sheet: Edition, which: "towKg" | "lwKg", weight: string, by: string, isHeavier: boolean) =>
			`The ${which === "towKg" ? "TOW" : "LW"} is ${weight} in loadsheet ${sheetName(sheet)}: ${by} ${isHeavier ? "heavier" : "lighter"}.`,
		balance: (sheet: Edition, trim: string | null) =>
			`The CG has moved in loadsheet ${sheetName(sheet)}${trim ? `: trim ${trim}` : ""}.`,
		takeoffWeight: (weight: string) => `The takeoff is now saved at ${weight}.`,
		route: (airport: string) => `The flight's airport is ${airport}.`,
		deferred: (numbers: string[]) => `Deferred since: ${numbers.join(", ")}.`,
		cleared: (numbers: string[]) => `No longer deferred: ${numbers.join(", ")}.`,
		runwayGone: "Its runway is no longer published.",
		runwayLength: (name: string, before: string, now: string) =>
			`The runway's ${name} has changed: ${before} → ${now}.`,
		obstacleAdded: "An obstacle has been added to the runway.",
		runwayRevised: "The runway's published data has changed.",
		notices: (ids: string[]) => `A notice bears on the runway: ${ids.join(", ")}.`,
	},

	flight: {
		title: "Flight",
		none: "No flight",
		dated: (name: string, date: string) => `${name} · ${date}`,
		enter: "Enter flight",
		set: "Set flight",
		correctTitle: "Correct the flight",
		edit: "Edit",
		recent: "Recent",
		fields: { number: "Flight number", date: "Date (UTC)", departure: "Departure", destination: "Destination" },
		problems: {
			number: "Enter up to 10 characters",
			date: "Choose a date",
			departure: "Enter a four-letter ICAO code",
			destination: "Enter a four-letter ICAO code",
		},
		takesSheet: (sheet: Edition, tow: string) => `Edition ${sheet.edition}, TOW ${tow}, is this flight's`,
		taken: {
			title: "Another flight has this number, date and departure",
			detail: "Open it from Home, or enter it as the next flight.",
		},
		takesDraft: "The load typed in Weight is this flight's",
		consequence: "Each flight has its own loadsheet, takeoff and landing.",
		correction: (isShared: boolean) =>
			`The flight keeps its loadsheet, takeoff and landing.${isShared ? " Dispatch and the crew get the correction." : ""}`,
	},

	swap: {
		title: (number: string, registration: string) => `Is ${number} now flown by ${registration}?`,
		message: (isShared: boolean) =>
			`A swap supersedes its loadsheet, takeoff and landing${isShared ? ", for dispatch and the crew too" : ""}. For another flight, leave this one.`,
		leave: "Leave the flight",
		confirm: "Swap aircraft",
	},

	news: {
		aircraft: (number: string, registration: string) => `${number} is now flown by ${registration}.`,
		route: (flight: string) => `The flight was corrected to ${flight}.`,
		crew: (number: string) => `You have been taken off ${number}.`,
		loadsheet: (sheet: Edition, author: string) => `Loadsheet ${sheetName(sheet)} by ${author} is in force.`,
		conflict: "A loadsheet has arrived that is in conflict with another.",
		earlierSheet: "A loadsheet has arrived in History.",
		takeoff: "A takeoff has arrived in History.",
		landing: "A landing has arrived in History.",
	},

	share: {
		action: "Share to crew",
		send: "Send",
		sendAnyway: "Send anyway",
		sending: "Sending. It cannot be called back.",
		close: "Close",
		saveFirst: "Save it first: only a saved record is shared",
		invalid: "An invalid result cannot be shared",
		pick: (registration: string) => `Choose from the pilots of ${registration}'s fleet.`,
		becomeCrew: (number: string) => `Those chosen are ${number}'s crew, and get its loadsheets.`,
		noFlight: "It has no flight, so it reaches only their History.",
		leaving: (names: string[]) => `${names.join(", ")} will be taken off the flight.`,
		noPilots: (registration: string) => `${registration}'s fleet has no pilots.`,
		search: "Search pilots",
		unlisted: (count: number) => `${count} more: search for them by name.`,
		pickOne: "Choose at least one pilot",
		sent: (names: string[]) => `Sent to ${names.join(", ")}`,
		notSent: "Not sent",
		unconfirmed: "The server did not confirm it. Sending it again is safe.",
	},

	record: {
		takeoff: (place: string) => `Takeoff ${place}`,
		landing: {
			destination: (place: string) => `Landing ${place}`,
			return: (place: string) => `Return landing ${place}`,
			alternate: (place: string) => `Alternate landing ${place}`,
		},
		place: (airport: string, runway: string, intersection: string | null) =>
			`${airport} ${runway}${intersection ? ` from ${intersection}` : ""}`,
		shortened: (length: string) => `shortened ${length}`,
		byline: (sender: string | null, author: string, time: string) =>
			sender === null ? `Saved by ${author}, ${time} · read-only` : `Shared by ${sender}, saved ${time} · read-only`,
		versions: (database: string, app: string) => `Database ${database} · app ${app}`,
		missing: { title: "This record is not on this device", hint: "It may have been deleted." },
		damaged: { title: "This record is damaged", hint: "Your other records are not affected." },
		newer: { title: "This record needs a later version of the app", hint: "It is kept as it is." },
		duplicate: "Duplicate",
		duplicateTitle: "Calculate it afresh?",
		changeAircraftTitle: (registration: string) => `Change aircraft to ${registration}?`,
		duplicateMessage: (registration: string, flight: string | null) =>
			`The copy goes to ${flight ? `${flight}, on ${registration}` : `${registration}, with no flight`}. It replaces what is typed there, and is calculated with today's data.`,
		notInFleet: (registration: string) => `${registration} is no longer in your fleets`,
		deleteTitle: "Delete this record?",
		deleteMessage: (name: string) => `${name}. It cannot be brought back.`,
		deleteInForce: "It is the sheet in force: this device will have none to check weights against.",
		notDeleted: "The record could not be deleted",
	},
};
