const KINDS = {
	database: "Performance database",
	airports: "Airports",
	mel: "MEL / CDL",
	checklists: "Checklists",
};

const REGISTRATIONS_NAMED = 5;

type Package = { kind: keyof typeof KINDS | "document"; title: string; typeCode?: string; variant?: string };

export const home = {
	aircraft: {
		title: "Aircraft",
		fleet: "Your fleet aircraft",
		all: (count: number) => `Fleet list (${count})`,
		choose: "Choose the one that you are flying.",
		deferred: (count: number) => `${count || "no"} deferred ${count === 1 ? "item" : "items"}`,
	},
	flight: {
		optional: "Ties the leg's calculations together.",
		route: (flight: { departure: string; destination: string }, date: string) =>
			`${flight.departure} → ${flight.destination} · ${date}`,
		next: "Next flight",
		clear: "Clear",
	},
	dispatched: {
		title: { pilot: "From dispatch", dispatcher: "Your flights" },
		unread: "New",
		noSheet: "No loadsheet",
		notSent: "Not sent",
		received: (count: number, crew: number) => `${count} of ${crew} received`,
		accepted: "Accepted",
		more: (count: number) => `Show ${count} more`,
	},
	leg: {
		toDo: "To do",
		draft: "Draft, not final",
		nextDraft: "New edition begun",
		final: "Final",
		toAccept: "Not accepted yet",
		accepted: "Accepted",
		problems: { conflict: "In conflict", missing: "Not on this device", swapped: "To do: aircraft changed" },
		tow: (weight: string) => `TOW ${weight}`,
		speeds: { takeoff: "V1 · VR · V2", landing: "VREF · VAPP" },
		knots: (speeds: number[]) => `${speeds.join(" · ")} kt`,
	},
	tiles: {
		"weight-balance": "Loadsheet and CG envelope",
		takeoff: "Speeds, thrust and limit weight",
		landing: "VAPP and braking distances",
		mel: "Items and deferrals",
		documents: "Company manuals",
		checklists: "Normal, non-normal",
		tools: "METAR, TAF, NOTAM",
	},
	admin: { title: "Admin", detail: "Users, fleets, aircraft and publishing" },
	packages: {
		title: "Package versions",
		name: ({ kind, title, typeCode, variant }: Package) =>
			kind === "document" ? title : [KINDS[kind], typeCode, variant].filter(Boolean).join(" · "),
		version: (version: string, date: string) => `Version ${version} · ${date}`,
		old: "Over 28 days",
		more: (count: number, old: number) => `Show more (${count}${old ? `, ${old} over 28 days` : ""})`,
	},
	warnings: {
		expired: (registrations: string[]) => {
			const unnamed = registrations.length - REGISTRATIONS_NAMED;
			const named = registrations.slice(0, REGISTRATIONS_NAMED).join(", ");
			return `Expired deferral on ${named}${unnamed > 0 ? ` and ${unnamed} more` : ""}`;
		},
		stillApplies: (items: string[]) => `${items.join("; ")}. Any penalty applies until the deferral is cleared.`,
		sessionEnds: (time: string) => ({
			title: `Your session ends ${time}`,
			detail: "After that, the app opens only once you have signed in with a connection.",
		}),
		renew: "Renew session",
		clock: (minutes: number) => ({
			title: `This device's clock is ${Math.abs(minutes)} min ${minutes > 0 ? "ahead of" : "behind"} the server's`,
			detail: "Weather ages, expiry dates and the times on saved records depend on it.",
		}),
	},
};
