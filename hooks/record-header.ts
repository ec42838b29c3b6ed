import type { Airport } from "@/contract/airport";
import type { LandingRole, SheetFigures } from "@/contract/flight";
import type { RecordOf } from "@/contract/records";
import { RECORD_FORMAT, type RecordHeader } from "@/contract/records/header";
import { digest } from "@/engine/flight/digest";
import { publishedRunway } from "@/engine/flight/summarise";
import { APP_VERSION, newId } from "@/services/device";
import { legNow } from "@/store/flights/records";
import { useCockpit } from "@/store/useCockpit";
import { signedInUser } from "@/store/useSession";
import { useWeather } from "@/store/useWeather";

import { noticesBearingOn } from "./flight/notices";
import type { AircraftData } from "./useDatabase";

// Each gives the header of a record saved now, from the data that its result was calculated on. Call it in a handler.

export function newRecordHeader({ aircraft, entry, deferrals }: AircraftData, valid: boolean): RecordHeader {
	const user = signedInUser();
	const { flight, flightId } = useCockpit.getState();
	const { id, registration, typeCode, limits } = aircraft;
	const { version, variant, checksum, forFlight } = entry;
	return {
		format: RECORD_FORMAT,
		id: newId(),
		userId: user.id,
		username: user.username,
		createdAt: new Date().toISOString(),
		appVersion: APP_VERSION,
		aircraft: { id, registration, typeCode, limits },
		flightId,
		flight,
		earlierSheetIds: legNow(flightId, id).sheets.knownIds,
		database: { id: entry.id, version, variant, checksum, forFlight },
		deferrals: deferrals.map(({ item: { number, title, perfPenalty } }) => ({ number, title, perfPenalty })),
		valid,
	};
}

/** The flight's next edition. A sheet that arrives between this call and the save is in conflict with it. */
export function newSheetHeader(aircraftData: AircraftData, valid: boolean) {
	const { flight, flightId } = useCockpit.getState();
	return {
		...newRecordHeader(aircraftData, valid),
		sheetId: newId(),
		edition: legNow(flightId, aircraftData.aircraft.id).sheets.nextEdition,
		flightNo: flight?.number ?? "",
	};
}

export type RunwayContent = Pick<RecordOf<"takeoff" | "landing">, "kind" | "result" | "remarks">;

export const contentDigest = ({ result, remarks }: RunwayContent) => digest([result.input, remarks]);

interface RunwaySave {
	content: RunwayContent;
	/** `undefined` for a runway that was typed by hand. */
	airport: Airport | undefined;
	runway: string;
	/** The loadsheet that the weight was held against. */
	sheet: SheetFigures | null;
	role?: LandingRole;
}

export function newRunwayHeader(aircraftData: AircraftData, saving: RunwaySave): RecordHeader {
	const { content, airport, runway, sheet, role } = saving;
	const header = newRecordHeader(aircraftData, content.result.valid);
	const published = airport?.runways.find(({ ident }) => ident === runway);
	const notams = useWeather.getState().reports[content.result.input.icao ?? ""]?.notams ?? [];
	const use = { kind: content.kind, runway, flight: header.flight, at: header.createdAt };
	return {
		...header,
		heldAgainst: {
			sheet,
			runway: airport && published ? publishedRunway(airport.elevationFt, published) : null,
			notices: noticesBearingOn(use, notams),
			digest: contentDigest(content),
			role,
		},
	};
}
