import type { Member } from "@/contract/flight";
import type { SavedRecord } from "@/contract/records";
import { text } from "@/i18n";
import { shareRecord } from "@/store/flights/actions";

import { toast } from "../Toasts";
import { describeApiFailure } from "../api-failure";

const words = text.cockpit.share;

export const namesOf = (members: Member[]) => members.map(({ username }) => username);
const idsOf = (members: Member[]) => members.map(({ id }) => id);

/** Says that it was sent, or gives the banner that says why not. With no reply, it may or may not have arrived. */
export async function sendToCrew(record: SavedRecord, pilots: Member[], removed: Member[] = []) {
	const outcome = await shareRecord(record, idsOf(pilots), idsOf(removed));
	if (outcome.status === "ok") return void toast("good", words.sent(namesOf(pilots)));
	const reason = describeApiFailure(outcome);
	return outcome.status === "refused"
		? { title: words.notSent, detail: reason }
		: { title: reason, detail: words.unconfirmed };
}
