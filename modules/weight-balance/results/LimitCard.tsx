import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { useIsLimitOutdated, useLimits } from "@/hooks/flight/useLimits";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { text } from "@/i18n";

import { describeLimit, LIMIT_KEYS, type LimitKind } from "../sheet/limits";

const words = text.weightBalance.runwayLimit;

type Props = { kind: LimitKind; accepted: RunwayLimit | null; unit: MassUnit };

const accept = (kind: LimitKind, limit: RunwayLimit | null) => sheetDraft.edit(() => ({ [LIMIT_KEYS[kind]]: limit }));

/** The limit weight of the flight's saved takeoff or landing, which becomes the sheet's maximum only when accepted. */
export function LimitCard({ kind, accepted, unit }: Props) {
	const latest = useLimits()[kind];
	const offered = latest && latest.limitWeightKg > 0 && latest.recordId !== accepted?.recordId ? latest : null;
	if (!accepted && !offered) return null;
	return (
		<Card title={words[kind].title} signal={accepted && offered ? "caution" : undefined}>
			{accepted && <InUse kind={kind} limit={accepted} unit={unit} />}
			{offered && (
				<>
					<Text look="small">
						{accepted ? words.newer(describeLimit(offered, unit)) : describeLimit(offered, unit)}
					</Text>
					{offered.outdated ? (
						<Outdated kind={kind} />
					) : (
						<Button kind="soft" label={words[kind].accept} onPress={() => accept(kind, offered)} />
					)}
				</>
			)}
		</Card>
	);
}

/** An outdated limit stays in use, since the sheet's maximum would otherwise rise by itself. */
function InUse({ kind, limit, unit }: Omit<Props, "accepted"> & { limit: RunwayLimit }) {
	const isOutdated = useIsLimitOutdated(limit.recordId);
	return (
		<>
			<Text look="small">{words.inUse(describeLimit(limit, unit))}</Text>
			{isOutdated && <Outdated kind={kind} />}
			<Button label={words.remove} onPress={() => accept(kind, null)} />
		</>
	);
}

function Outdated({ kind }: { kind: LimitKind }) {
	return (
		<Text look="smallStrong" tone="caution" role="alert">
			{words[kind].outdated}
		</Text>
	);
}
