import { GAP } from "@/constants/metrics";
import type { Plan } from "@/contract/flight";
import type { News } from "@/contract/flight-file";
import type { Sheets } from "@/engine/flight/sheets";
import { describeFlight } from "@/hooks/flight/describe";
import { useLeg } from "@/hooks/flight/useLeg";
import { text } from "@/i18n";
import { markRead } from "@/store/flights/actions";

import { Banner } from "../Banner";
import { Button } from "../Button";

const words = text.cockpit.news;

function describeNews(news: News, { flight, aircraft }: Plan, { inForce, conflict }: Sheets): string {
	if (news === "aircraft") return words.aircraft(flight.number, aircraft?.registration ?? "");
	if (news === "route") return words.route(describeFlight(flight));
	if (news === "crew") return words.crew(flight.number);
	if (news !== "loadsheet") return words[news];
	if (conflict.length > 0) return words.conflict;
	return inForce?.senderName ? words.loadsheet(inForce, inForce.by) : words.earlierSheet;
}

/** On every screen: what others have done to the current flight, until the user has seen it. */
export function FlightNews() {
	const { file, sheets } = useLeg();
	const { id, plan, news } = file;
	if (!plan || news.length === 0) return null;
	return (
		<Banner
			signal="caution"
			title={news.map((each) => describeNews(each, plan, sheets)).join(" ")}
			action={<Button kind="link" label={text.cockpit.changes.seen} onPress={() => markRead(id)} />}
			style={SLIM}
		/>
	);
}

const SLIM = { paddingVertical: 0, marginRight: GAP.close, marginBottom: GAP.tight };
