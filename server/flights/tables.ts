import type { Db } from "../storage/tables";

export interface FlightTables {
	flights: {
		operatorId: string;
		id: string;
		/** Its date, number and departure. */
		key: string;
		fleetId: string;
		/** JSON: the `SharedFlight`. */
		state: string;
	};
	/** Every id under which a tablet knows a flight, the first included. */
	flightAliases: { operatorId: string; alias: string; flightId: string };
	/** Only ever added to. The token tells an entry from one that took its position after a back-up was restored. */
	inboxEntries: { recipientId: string; position: number; token: string; kind: "flight" | "record"; subjectId: string };
}

/** Runs a change to an operator's flights and inboxes. Such changes take turns, so no inbox position is skipped. */
export const changeFlights = <Result>(database: Db, operatorId: string, change: (db: Db) => Promise<Result>) =>
	database.transaction().execute(async (db) => {
		await db
			.updateTable("operators")
			.set((eb) => ({ code: eb.ref("code") }))
			.where("id", "=", operatorId)
			.execute();
		return change(db);
	});
