import { z } from "zod";

import { idSchema } from "@/contract/common";
import { type Flight, flightSchema } from "@/contract/flight";

import { createUserStore } from "./persisted";

const RECENT_FLIGHTS = 8;

const cockpitSchema = z.object({
	aircraftId: idSchema.nullable(),
	flight: flightSchema.nullable(),
	/** The latest first, with each number and route once. */
	recentFlights: z.array(flightSchema),
});

/** The aircraft and the flight that the user is working on. */
export const useCockpit = createUserStore<z.infer<typeof cockpitSchema>>({
	name: "cockpit",
	format: 1,
	schema: cockpitSchema,
	initial: { aircraftId: null, flight: null, recentFlights: [] },
});

export const selectAircraft = (aircraftId: string) => useCockpit.setState({ aircraftId });

const routeOf = ({ number, departure, destination }: Flight) => `${number}/${departure}/${destination}`;

export function setFlight(flight: Flight | null): void {
	useCockpit.setState(({ recentFlights }) => ({
		flight,
		recentFlights: flight
			? [flight, ...recentFlights.filter((recent) => routeOf(recent) !== routeOf(flight))].slice(0, RECENT_FLIGHTS)
			: recentFlights,
	}));
}

/** Names one user's work on one registration and flight. Figures must never cross from one scope to another. */
export function scopeKey(userId: string, registration: string, flight: Flight | null): string {
	return [userId, registration, ...(flight ? [flight.date, routeOf(flight)] : [])].join("/");
}
