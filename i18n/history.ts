export const history = {
	search: "Search by flight, airport or registration",
	filter: "Kind of record",
	filters: { all: "All", loadsheet: "Loadsheets", takeoff: "Takeoffs", landing: "Landings" },
	empty: { title: "No saved records", hint: "Final loadsheets and saved or received calculations are listed here." },
	failed: "Your records could not be read",
	loadsheet: (edition: number) => `Loadsheet edition ${edition}`,
	takeoff: (airport: string, runway: string) => `Takeoff ${airport} ${runway}`,
	landing: (airport: string, runway: string) => `Landing ${airport} ${runway}`,
	from: (sender: string) => `From ${sender}`,
	superseded: "Superseded",
	invalid: "Invalid",
	delete: (name: string) => `Delete ${name}`,
};
