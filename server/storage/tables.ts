import type { Kysely } from "kysely";

import type { Operator, Role } from "@/contract/account";
import type { PackageKind } from "@/contract/package";
import type { Notam } from "@/contract/weather";

import type { DeferralTables } from "../deferrals/tables";
import type { FlightTables } from "../flights/tables";
import type { RestoreTables } from "../restores/tables";
import type { TabletTables } from "../tablets/tables";

import type { AdminTables } from "./admin-tables";

/** SQLite takes no booleans or dates, so both databases hold flags as numbers and instants as ISO text. */
type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Tables extends AdminTables, DeferralTables, FlightTables, RestoreTables, TabletTables {
	/** `revision` is renewed by each change that a manifest could show. */
	operators: Operator & { revision: string };
	users: {
		id: string;
		operatorId: string;
		username: string;
		usernameKey: string;
		passwordHash: string;
		role: Role;
		disabled: Flag;
		/** Raising it ends every session that began before. */
		sessionEpoch: number;
		/** Renewed by each change to what is shared with this user. */
		inboxRevision: string;
		createdAt: string;
	};
	/** An ended session stays, so that its tablet can still be told that the account is disabled. */
	sessions: { tokenHash: string; userId: string; epoch: number; expiresAt: string };
	signInAttempts: { key: string; count: number; lastAt: string };
	memberships: { userId: string; fleetId: string };
	packages: {
		id: string;
		operatorId: string;
		kind: PackageKind;
		/** What makes two uploads versions of one package. */
		identity: string;
		typeCode: string | null;
		/** `null` while the package is withdrawn. */
		currentVersion: string | null;
	};
	packageVersions: {
		packageId: string;
		version: string;
		checksum: string;
		/** JSON: the `PackageFile` that a manifest lists. */
		listing: string;
		/** JSON: its `PenaltyIndex`. */
		penaltyIndex: string;
	};
	sharedRecords: { operatorId: string; id: string; senderId: string; fleetId: string; record: string };
	/** A deleted delivery stays, so that sharing the record again does not bring it back. */
	deliveries: { recipientId: string; recordId: string; sharedAt: string; deleted: Flag };
	weatherReports: {
		operatorId: string;
		icao: string;
		kind: "metar" | "taf";
		raw: string;
		issuedAt: string;
		corrected: Flag;
		sample: Flag;
	};
	notams: Omit<Notam, "runways" | "closesAirport"> & { operatorId: string; icao: string; sample: Flag };
	/** Remembered, so that a NOTAM that arrives after its own cancellation stays cancelled. */
	endedNotams: { operatorId: string; icao: string; id: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
