import { millisecondsInDay } from "date-fns/constants";
import { router } from "expo-router";
import { useState } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { StandingBadge } from "@/components/cockpit/Standing";
import type { Plan } from "@/contract/flight";
import type { FlightFile } from "@/contract/flight-file";
import { isOnFlight } from "@/engine/flight/files";
import { receiptsOf } from "@/engine/flight/receipts";
import { sheetProblem } from "@/engine/flight/sheets";
import { formatQuantity } from "@/formats/figures";
import { utcDay } from "@/formats/utc";
import { describeFlight } from "@/hooks/flight/describe";
import { useLegOf } from "@/hooks/flight/useLeg";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { markRead } from "@/store/flights/actions";
import { useFlights } from "@/store/flights/files";
import { recordsOf, useRecords } from "@/store/flights/records";
import { openFlight, useCockpit } from "@/store/useCockpit";
import { useSession } from "@/store/useSession";

const words = text.home.dispatched;

const FLIGHTS_IN_VIEW = 3;
const MORE_AT_ONCE = 20;

type Planned = FlightFile & { plan: Plan };

/** Unread ones first, then today's and those to come in their order, then yesterday's. */
const placeOf = ({ news, plan: { flight } }: Planned, today: string) =>
	[news.length > 0 ? 0 : 1, flight.date < today ? 1 : 0, flight.date, flight.number].join();

/** For a pilot, the flights that dispatch has sent; for a dispatcher, those that they work on. From yesterday on. */
export function DispatchedFlights() {
	const user = useSession(({ session }) => session?.user);
	const files = useFlights(({ flights }) => flights.all);
	const records = useRecords();
	const now = useNow(60_000);
	const [limit, setLimit] = useState(FLIGHTS_IN_VIEW);
	const isDispatcher = user?.role === "dispatcher";
	const [yesterday, today] = [utcDay(Number(now) - millisecondsInDay), utcDay(now)];

	function isListed(file: FlightFile): file is Planned {
		if (!file.plan || file.plan.flight.date < yesterday) return false;
		if (isDispatcher) return recordsOf(file, records).length > 0;
		if (file.shared) return isOnFlight(file.shared, user?.id ?? "") || file.news.length > 0;
		return recordsOf(file, records).some(({ senderName }) => senderName !== null);
	}

	const listed = files.filter(isListed).sort((a, b) => (placeOf(a, today) < placeOf(b, today) ? -1 : 1));
	if (listed.length === 0) return null;
	const hidden = Math.min(listed.length - limit, MORE_AT_ONCE);
	return (
		<Column>
			<Text look="eyebrow" role="heading" aria-level={2}>
				{words.title[isDispatcher ? "dispatcher" : "pilot"]}
			</Text>
			{listed.slice(0, limit).map((file) => (
				<FlightRow key={file.id} file={file} isDispatcher={isDispatcher} />
			))}
			{hidden > 0 && <Button kind="link" label={words.more(hidden)} onPress={() => setLimit(limit + MORE_AT_ONCE)} />}
		</Column>
	);
}

function FlightRow({ file, isDispatcher }: { file: Planned; isDispatcher: boolean }) {
	const { flight, aircraft } = file.plan;
	const leg = useLegOf(file.id, aircraft?.id ?? null);
	const isCurrent = useCockpit(({ flightId }) => file.ids.includes(flightId));
	const sheet = leg.sheets.inForce;
	const standing = useSummaryStanding(sheet);
	const { mass } = useUnits();

	function open() {
		if (!isCurrent) openFlight(file.id);
		markRead(file.id);
		router.navigate("/weight-balance");
	}

	const problem = sheetProblem(leg.sheets);
	const receipts = receiptsOf(leg);
	const received = receipts.filter((receipt) => receipt.sheet?.id === sheet?.id).length;
	const isSent = !!sheet && file.shared?.sheetIds.includes(sheet.id);
	const detail = sheet
		? [text.cockpit.sheet.name(sheet), text.home.leg.tow(formatQuantity(sheet.weightKg, mass, "up"))]
		: [problem ? text.home.leg.problems[problem] : words.noSheet];
	return (
		<ListRow
			icon="airplane-outline"
			title={describeFlight(flight)}
			detail={[aircraft?.registration, ...detail].filter(Boolean).join(" · ")}
			selected={isCurrent}
			badges={
				<>
					{file.news.length > 0 && <Badge signal="accent" label={words.unread} />}
					<StandingBadge standing={standing} />
					{isDispatcher && sheet && !isSent && <Badge signal="caution" label={words.notSent} />}
					{isDispatcher && isSent && <Badge label={words.received(received, receipts.length)} />}
					{standing.acceptance && <Badge signal="good" label={words.accepted} />}
				</>
			}
			onPress={open}
		/>
	);
}
