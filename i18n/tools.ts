export const tools = {
	field: "ICAO codes",
	add: "Add",
	typeOne: "Type an ICAO code, such as EGLL",
	tooMany: (most: number) => `The list holds ${most} airports at most`,
	remove: (icao: string) => `Remove ${icao}`,
	refresh: "Refresh",
	empty: {
		title: "No airports yet",
		hint: "For METAR, TAF and NOTAMs, add codes such as LFPG EGLL, or set a flight on Home.",
	},
	cached: "Reports are shown as this device last fetched them.",
	failed: (cause: string) => `The reports could not be refreshed. ${cause}`,

	roles: { departure: "Departure", destination: "Destination" },
	notFetched: "Not fetched yet",
	noReports: (icao: string) => `Your operator's server has no METAR, TAF or NOTAM for ${icao}. Check the code.`,
	lastFetched: (time: string) => `Last fetched ${time}`,
	stale: { amber: "Out of date", red: "Do not rely on it" },
	expired: "Expired",
	ago: (age: string) => `${age} ago`,
	ahead: "age unknown: check this device's clock",

	metar: { title: "METAR", stamp: (time: string) => `Observed ${time}`, none: "No METAR for this airport" },
	taf: { title: "TAF", stamp: (time: string) => `Issued ${time}`, none: "No TAF for this airport" },

	notams: {
		none: "No NOTAMs received for this airport",
		toggle: (open: boolean, count: number) => `${open ? "Hide" : "Show"} ${count} ${count === 1 ? "NOTAM" : "NOTAMs"}`,
		from: (time: string) => `From ${time}`,
		until: (time: string) => `Until ${time}`,
		estimated: (time: string) => `Until ${time} (estimated)`,
		permanent: "Permanent",
		unknownEnd: "End unknown: see the text",
		ended: "Ended",
		upcoming: "Not yet in force",
	},
};
