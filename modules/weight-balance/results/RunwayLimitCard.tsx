import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Edit } from "@/hooks/loadsheet/entries";
import { useOutdated, useRecord } from "@/hooks/useRecord";
import { text } from "@/i18n";

import { describeLimit } from "../sheet/summary";

const words = text.weightBalance.runwayLimit;

type Props = { accepted: RunwayLimit | null; latest: RunwayLimit | null; unit: MassUnit; edit: Edit };

/** The limit weight of the flight's saved takeoff, which becomes the sheet's TOW maximum only when accepted. */
export function RunwayLimitCard({ accepted, latest, unit, edit }: Props) {
	const offered = latest && accepted && latest.recordId === accepted.recordId ? null : latest;
	if (!accepted && !offered) return null;
	return (
		<Card title={words.title} signal={accepted && offered ? "caution" : undefined}>
			{accepted && <InUse limit={accepted} unit={unit} edit={edit} />}
			{offered && <OnOffer limit={offered} unit={unit} edit={edit} isNewer={!!accepted} />}
		</Card>
	);
}

/** A deferral or a new database may have lowered a limit since its takeoff was saved. */
function useStanding({ recordId }: RunwayLimit) {
	const state = useRecord(recordId, "takeoff");
	const { database, deferrals } = useOutdated(state.status === "ready" ? state.record : undefined);
	if (state.status === "loading") return "loading";
	return database || deferrals ? "outdated" : "current";
}

type LimitProps = Pick<Props, "unit" | "edit"> & { limit: RunwayLimit };

/** An outdated limit stays in use, since the sheet's maximum would otherwise rise by itself. */
function InUse({ limit, unit, edit }: LimitProps) {
	return (
		<>
			<Text look="small">{words.inUse(describeLimit(limit, unit))}</Text>
			{useStanding(limit) === "outdated" && <Outdated />}
			<Button label={words.remove} onPress={() => edit(() => ({ runwayLimit: null }))} />
		</>
	);
}

function OnOffer({ limit, unit, edit, isNewer }: LimitProps & { isNewer: boolean }) {
	const standing = useStanding(limit);
	return (
		<>
			<Text look="small">{words[isNewer ? "newer" : "offered"](describeLimit(limit, unit))}</Text>
			{standing === "outdated" && <Outdated />}
			{standing === "current" && (
				<Button kind="soft" label={words.accept} onPress={() => edit(() => ({ runwayLimit: limit }))} />
			)}
		</>
	);
}

function Outdated() {
	return (
		<Text look="smallStrong" tone="caution" role="alert">
			{words.outdated}
		</Text>
	);
}
