import { RECORD_FORMAT, type RecordHeader } from "@/contract/records/header";
import { APP_VERSION, newId } from "@/services/device";
import { useCockpit } from "@/store/useCockpit";
import { signedInUser } from "@/store/useSession";

import type { AircraftData } from "./useDatabase";

/** The header of a record saved now, from the basis that its result was calculated on. Call it in a handler. */
export function newRecordHeader({ aircraft, entry, deferrals }: AircraftData, valid: boolean): RecordHeader {
	const user = signedInUser();
	return {
		format: RECORD_FORMAT,
		id: newId(),
		userId: user.id,
		username: user.username,
		createdAt: new Date().toISOString(),
		appVersion: APP_VERSION,
		aircraft: { id: aircraft.id, registration: aircraft.registration, typeCode: aircraft.typeCode },
		flight: useCockpit.getState().flight,
		database: { id: entry.id, version: entry.version, checksum: entry.checksum, forFlight: entry.forFlight },
		deferrals: deferrals.map(({ item: { number, title, perfPenalty } }) => ({ number, title, perfPenalty })),
		valid,
	};
}
