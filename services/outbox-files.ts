import { files } from "./files";

// One file for each message. Its name says enough to count and sort a month of them without reading any.

const FOLDER = "outbox";
const NAME = /^(\d{12})_([a-z]+)_([\w-]+)_([\w-]*)\.json$/i;

export interface Envelope {
	/** Rises with each message, whatever the clock does. */
	id: number;
	kind: string;
	/** The id of the user who made it. */
	madeBy: string;
	operatorId: string;
}

const pathOf = ({ id, kind, madeBy, operatorId }: Envelope) =>
	`${FOLDER}/${[String(id).padStart(12, "0"), kind, madeBy, operatorId].join("_")}.json`;

export const outboxFiles = {
	/** Oldest first. */
	async list(): Promise<Envelope[]> {
		return (await files.list(FOLDER)).sort().flatMap((name) => {
			const [, id, kind = "", madeBy = "", operatorId = ""] = NAME.exec(name) ?? [];
			return id ? { id: Number(id), kind, madeBy, operatorId } : [];
		});
	},
	read: async (envelope: Envelope) => (await files.read(pathOf(envelope)))?.text() ?? "",
	write: (envelope: Envelope, text: string) => files.write(pathOf(envelope), text),
	remove: (envelope: Envelope) => files.remove(pathOf(envelope)),
};
