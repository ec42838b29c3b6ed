import { z } from "zod";

import { idSchema } from "@/contract/common";
import { type Flight, flightIdSchema, flightSchema, type Plan } from "@/contract/flight";
import { digest } from "@/engine/flight/digest";
import { newFlightFile, unique } from "@/engine/flight/files";
import { newId } from "@/services/device";

import { changeFlight, flightFile, putFlights, useFlights } from "./flights/files";
import { recordsOf } from "./flights/records";
import { reportFlight } from "./flights/report";
import { createUserStore } from "./persisted";
import { usePackage } from "./usePackage";
import { signedInUser } from "./useSession";

const RECENT_FLIGHTS = 8;

const cockpitSchema = z.object({
	/** With no flight entered, the id under which the work is kept meanwhile. */
	flightId: flightIdSchema,
	/** These two follow the flight's file, wherever it is changed. */
	flight: flightSchema.nullable(),
	aircraftId: idSchema.nullable(),
	/** By aircraft, the `flightId` of its work with no flight. */
	looseIds: z.record(z.string(), flightIdSchema),
	/** The latest first, with each number and route once. */
	recentFlights: z.array(flightSchema),
	/** From a first-release draft that had no flight: offered as the number of the next one. */
	typedNumber: z.string().optional(),
	/** The name that this user last gave as the commander's. */
	commander: z.string(),
});

export type Cockpit = z.infer<typeof cockpitSchema>;

/** The aircraft and the flight that the user is working on. */
export const useCockpit = createUserStore<Cockpit>({
	name: "cockpit",
	format: 2,
	schema: cockpitSchema,
	initial: { flightId: "none", flight: null, aircraftId: null, looseIds: {}, recentFlights: [], commander: "" },
});

export const useCommanderName = () => useCockpit(({ commander }) => commander);

export const rememberCommander = (commander: string) => useCockpit.setState({ commander });

/** Brings the cockpit in line with its flight, so that no screen goes on calculating for the aircraft before a swap. */
export function followFlight(): void {
	const { flightId, flight, aircraftId } = useCockpit.getState();
	const { plan } = flightFile(flightId);
	if (!plan) return;
	const now = { flight: plan.flight, aircraftId: plan.aircraft?.id ?? aircraftId };
	if (digest(now) !== digest({ flight, aircraftId })) useCockpit.setState(now);
}

useFlights.subscribe(followFlight);

function aircraftOf(id: string | null): Plan["aircraft"] {
	const aircraft = usePackage.getState().manifest?.aircraft.find((each) => each.id === id);
	return aircraft ? { id: aircraft.id, registration: aircraft.registration } : null;
}

function changePlan(flightId: string, change: Partial<Plan>): void {
	const { plan } = flightFile(flightId);
	if (!plan || digest({ ...plan, ...change }) === digest(plan)) return;
	changeFlight(flightId, () => ({ plan: { ...plan, ...change, revision: plan.revision + 1 } }));
	void reportFlight(flightId);
}

/** Leaves the flight as it is, and goes to this aircraft's work with no flight. */
export function leaveFlight(aircraftId = useCockpit.getState().aircraftId, flightId?: string): void {
	const { looseIds } = useCockpit.getState();
	const id = flightId ?? looseIds[aircraftId ?? ""] ?? newId();
	useCockpit.setState({ flight: null, aircraftId, flightId: id, looseIds: { ...looseIds, [aircraftId ?? ""]: id } });
}

/** With no flight, starts work that has nothing to do with the sheet before. */
export const startNewLeg = () => leaveFlight(undefined, newId());

/** With a flight set, this is a swap, for all who are on that flight. */
export function selectAircraft(aircraftId: string): void {
	const { flight, flightId, aircraftId: before } = useCockpit.getState();
	if (flight) changePlan(flightId, { aircraft: aircraftOf(aircraftId) });
	else if (aircraftId !== before) leaveFlight(aircraftId);
}

/** Whether a change of this flight's aircraft would supersede anything, or reach anyone. */
export function isUnderWay(flightId: string): boolean {
	const file = flightFile(flightId);
	return !!file.plan?.aircraft && (recordsOf(file).length > 0 || !!file.shared?.crew.length);
}

const routeOf = ({ number, departure, destination }: Flight) => `${number}/${departure}/${destination}`;

/** Sets a flight that this tablet knows, and with it its aircraft. */
export function openFlight(flightId: string): void {
	const { plan } = flightFile(flightId);
	if (!plan) return;
	const { flight, aircraft } = plan;
	useCockpit.setState(({ aircraftId, recentFlights }) => ({
		flightId,
		flight,
		typedNumber: undefined,
		aircraftId: aircraft?.id ?? aircraftId,
		recentFlights: [flight, ...recentFlights.filter((each) => routeOf(each) !== routeOf(flight))].slice(
			0,
			RECENT_FLIGHTS,
		),
	}));
	if (!aircraft) changePlan(flightId, { aircraft: aircraftOf(useCockpit.getState().aircraftId) });
}

/** Enters a flight, or returns to the one of this number, date and departure. It can take over the work done with none. */
export function setFlight(flight: Flight | null, { takesOver = false } = {}): void {
	if (!flight) return leaveFlight();
	const cockpit = useCockpit.getState();
	const id = takesOver && !cockpit.flight ? cockpit.flightId : newId();
	const plan = { flight, aircraft: aircraftOf(cockpit.aircraftId), revision: 0 };
	const known = useFlights.getState().flights.find({ ids: [], plan });
	const looseIds = Object.entries(cockpit.looseIds).filter(([, looseId]) => looseId !== id);
	useCockpit.setState({ looseIds: Object.fromEntries(looseIds) });

	if (!known) putFlights([{ ...(id === cockpit.flightId ? flightFile(id) : newFlightFile(id, null)), plan }]);
	else if (id === cockpit.flightId) changeFlight(known.id, ({ ids }) => ({ ids: [...ids, id] }));
	const flightId = known && id !== cockpit.flightId ? known.id : id;
	if (known) reenter(flightId, plan);
	else void reportFlight(flightId);
	openFlight(flightId);
}

/** Typing a flight again never swaps its aircraft unasked, nor lets a pilot's slip reroute it for all. */
function reenter(flightId: string, { flight, aircraft }: Plan): void {
	const { plan, shared } = flightFile(flightId);
	if (!shared || signedInUser().role === "dispatcher") changePlan(flightId, { flight });
	if (!aircraft || aircraft.id === plan?.aircraft?.id) return;
	if (isUnderWay(flightId)) changeFlight(flightId, ({ news }) => ({ news: unique([...news, "aircraft" as const]) }));
	else changePlan(flightId, { aircraft });
}

/** Corrects the current flight, which keeps its loadsheets, takeoffs and landings. Refuses to fuse it with another. */
export function correctFlight(flight: Flight): "corrected" | "taken" {
	const { flightId } = useCockpit.getState();
	const other = useFlights.getState().flights.find({ ids: [], plan: { flight, aircraft: null, revision: 0 } });
	if (other && !other.ids.includes(flightId) && isUnderWay(other.id)) return "taken";
	changePlan(flightId, { flight });
	openFlight(flightId);
	return "corrected";
}

/** Names one user's work on one registration and flight. Figures must never cross from one scope to another. */
export const scopeKey = (userId: string, registration: string, flightId: string | null): string =>
	[userId, registration, flightId].filter(Boolean).join("/");
