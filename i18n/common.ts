export const common = {
	appName: "Flight Crew Performance",
	nothingPublished: "Nothing published by your operator yet",
	requiresConnection: "Requires connection",
	notForFlight: "Sample data: not for flight",
	loading: "Loading",
	cancel: "Cancel",
	done: "Done",
	save: "Save",
	delete: "Delete",
	dismiss: "Dismiss",
	choose: "Choose",
	clearSearch: "Clear search",
	noMatch: "Nothing matches your search",
	tryAgain: "Try again",
	aircraft: (aircraft: { registration: string; typeCode: string }) => `${aircraft.registration} · ${aircraft.typeCode}`,
	flight: (flight: { number: string; departure: string; destination: string }) =>
		`${flight.number} · ${flight.departure}–${flight.destination}`,
};
