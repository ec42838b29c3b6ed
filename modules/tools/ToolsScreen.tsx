import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { ListPage } from "@/components/Page";
import type { AirportWeather, Notam } from "@/contract/weather";
import { useFlight } from "@/hooks/useAircraft";
import { useNow } from "@/hooks/useNow";
import { text } from "@/i18n";
import type { FailureCause } from "@/services/failure";
import { usePackage } from "@/store/usePackage";
import { useOnline } from "@/store/useSync";
import { useWeather } from "@/store/useWeather";

import { AirportCard } from "./AirportCard";
import { AirportEntry } from "./AirportEntry";
import { NotamCard } from "./NotamCard";
import { useRefresh } from "./useRefresh";

const words = text.tools;

const CLOCK_MS = 15_000;

/** More than these start folded, or one large airport would bury the next one's weather. */
const NOTAMS_SHOWN_AT_FIRST = 5;

/** An airport's card, or one of its NOTAMs. Each is a row of one list, so that only those in view are drawn. */
type Entry = { key: string; icao: string; notam?: Notam };

export function ToolsScreen() {
	const flight = useFlight();
	const { watched, reports } = useWeather();
	const online = useOnline();
	const now = useNow(CLOCK_MS);
	const { refresh, refreshing, failedBy } = useRefresh();
	const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
	/** The airports that were typed last stand first, so that their reports are in view. */
	const [typedLast, setTypedLast] = useState<string[]>([]);

	const listed = [...(flight ? [flight.departure, flight.destination] : []), ...watched];
	const icaos = [...new Set([...typedLast.filter((icao) => listed.includes(icao)), ...listed])];
	const isUnfolded = (icao: string) => unfolded[icao] ?? notamsOf(reports[icao]).length <= NOTAMS_SHOWN_AT_FIRST;
	const entries = icaos.flatMap((icao): Entry[] => {
		const notams = isUnfolded(icao) ? notamsOf(reports[icao]) : [];
		return [{ key: icao, icao }, ...notams.map((notam) => ({ key: `${icao} ${notam.id}`, icao, notam }))];
	});

	function showAdded(added: string[]) {
		setTypedLast(added);
		void refresh([...icaos, ...added]);
	}

	const renderEntry = ({ icao, notam }: Entry) =>
		notam ? (
			<NotamCard icao={icao} notam={notam} now={now} />
		) : (
			<AirportCard
				{...{ icao, flight, now }}
				report={reports[icao]}
				unfolded={isUnfolded(icao)}
				onFold={(open) => setUnfolded({ ...unfolded, [icao]: open })}
			/>
		);

	return (
		<ListPage
			topOn={typedLast.join()}
			toolbar={
				<Column>
					<AirportEntry onAdded={showAdded}>
						<Button
							label={words.refresh}
							icon="refresh-outline"
							busy={refreshing}
							disabled={icaos.length === 0}
							onPress={() => refresh(icaos)}
						/>
					</AirportEntry>
					{(failedBy || !online) && <NotRefreshed cause={failedBy} />}
				</Column>
			}
			tabIndex={0}
			data={entries}
			renderItem={({ item }) => renderEntry(item)}
			refreshing={refreshing}
			onRefresh={() => refresh(icaos)}
			ListEmptyComponent={<NoAirports />}
		/>
	);
}

const notamsOf = (report: AirportWeather | undefined) => report?.notams ?? [];

function NotRefreshed({ cause = "unreachable" }: { cause?: FailureCause }) {
	const title = cause === "unreachable" ? text.common.requiresConnection : words.failed(text.sync.causes[cause]);
	return <Banner signal="caution" title={title} detail={words.cached} />;
}

function NoAirports() {
	const nothingPublished = usePackage(({ manifest, etag }) => etag !== null && manifest?.files.length === 0);
	const title = nothingPublished ? text.common.nothingPublished : words.empty.title;
	return <EmptyState icon="partly-sunny-outline" title={title} hint={words.empty.hint} />;
}
