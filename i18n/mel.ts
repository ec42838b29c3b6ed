const days = (count: number) => `${count} ${count === 1 ? "day" : "days"}`;

export const mel = {
	search: "Search by number or words",
	noMel: (typeCode: string) => `There is no MEL for the ${typeCode}.`,
	deferredOn: (registration: string) => `Deferred on ${registration}`,
	noneDeferred: "No open deferrals",
	allItems: (typeCode: string) => `${typeCode} items`,
	name: (number: string, title: string | undefined) => `${number} ${title ?? "(not in this MEL)"}`,

	item: {
		kind: "List",
		list: (isCdl: boolean) => (isCdl ? "CDL" : "MEL"),
		category: "Category",
		interval: "Repair interval",
		days,
		atMost: (count: number) => `At most ${days(count)}`,
		noInterval: "No fixed interval",
		remarks: "Remarks",
		limitations: "Limitations",
		ops: "(O) Operational procedure",
		maint: "(M) Maintenance procedure",
		opsMark: "(O)",
		maintMark: "(M)",
		none: "None",
		missing: { title: "This aircraft's MEL has no such item", hint: "A later revision may have removed it." },
	},

	effect: {
		title: "Performance effect",
		badge: "Penalty",
		penalty: (code: string) => `Penalty ${code}`,
		applied: "Takeoff and Landing apply it for as long as the item is deferred.",
		noAssumedTemp: "No assumed temperature.",
		surfaces: (surfaces: string[]) => `The runway must be ${surfaces.join(" or ")}.`,
		notCovered: "This aircraft's database does not cover it, so nothing is calculated while the item is deferred.",
		shared: (numbers: string[]) => ({
			title: `${numbers.join(" and ")} carry the same penalty`,
			detail:
				"The data covers only one of them, so Takeoff and Landing give no figures while they are deferred together.",
		}),
	},

	deferral: {
		badge: "Deferred",
		expired: "Expired",
		until: (date: string) => `Expires ${date} 23:59 UTC`,
		expiredOn: (date: string) => `Expired ${date} 23:59 UTC. It applies until it is cleared.`,
		entered: (name: string, time: string) => `Entered by ${name}, ${time}`,
		waiting: "Not yet sent: it applies here, and reaches other crews at the next sync.",
		refused: (reason = "no reason given") => `Refused by the server: ${reason}. It still applies on this device.`,
		unlisted: "Its effect is unknown, so nothing is calculated until it is cleared or the MEL has it again.",
		notStored: {
			title: "The change could not be stored on this device",
			detail: "It holds until the app closes. Sync, or make room.",
		},
	},

	defer: {
		action: (registration: string) => `Defer on ${registration}`,
		confirm: "Defer",
		expiry: "Expiry date (UTC)",
		offered: (count: number) => `The interval is ${days(count)}, not counting today, to the end of the UTC day.`,
		choose: "This item has no interval in days. Choose its last day: it holds to the end of that UTC day.",
		missing: "Choose the expiry date",
		past: "This date has passed",
		beyond: (count: number, latest: string) => `Beyond the ${days(count)} allowed: ${latest} at the latest`,
	},

	clear: {
		action: "Clear",
		named: (number: string) => `Clear ${number}`,
		title: (registration: string) => `Clear this deferral on ${registration}?`,
		message: (name: string) => `${name}. It is cleared for every crew, and any penalty stops applying.`,
		confirm: "Clear deferral",
	},
};
