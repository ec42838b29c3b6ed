export const history = {
	search: "Search by flight, date, airport, registration or sender",
	filter: "Kind of record",
	filters: { all: "All", loadsheet: "Loadsheets", takeoff: "Takeoffs", landing: "Landings" },
	empty: { title: "No saved records", hint: "Final loadsheets and saved or received calculations are listed here." },
	dispatch: "Dispatch",
	from: (sender: string) => `From ${sender}`,
	delete: (name: string) => `Delete ${name}`,
};
