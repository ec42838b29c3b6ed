export const aircraftSelect = {
	search: "Search by registration or type",
	active: (count: number) => `${count || "No"} MEL ${count === 1 ? "item" : "items"}`,
	item: (number: string, title: string | undefined, expired: boolean) =>
		`${number} ${title ?? "(not in this MEL)"}${expired ? " · expired" : ""}`,
};
