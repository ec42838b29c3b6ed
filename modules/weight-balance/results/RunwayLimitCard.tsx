import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { text } from "@/i18n";

import type { Edit } from "../sheet/entries";
import { describeLimit } from "../sheet/summary";

const words = text.weightBalance.runwayLimit;

type Props = { accepted: RunwayLimit | null; latest: RunwayLimit | null; unit: MassUnit; edit: Edit };

/** The limit weight of the flight's saved takeoff, which becomes the sheet's TOW maximum only when accepted. */
export function RunwayLimitCard({ accepted, latest, unit, edit }: Props) {
	const offered = latest && accepted && latest.recordId === accepted.recordId ? null : latest;
	if (!accepted && !offered) return null;
	return (
		<Card title={words.title} signal={accepted && offered ? "caution" : undefined}>
			{accepted && (
				<>
					<Text look="small">{words.inUse(describeLimit(accepted, unit))}</Text>
					<Button label={words.remove} onPress={() => edit(() => ({ runwayLimit: null }))} />
				</>
			)}
			{offered && (
				<>
					<Text look="small">{words[accepted ? "newer" : "offered"](describeLimit(offered, unit))}</Text>
					<Button kind="soft" label={words.accept} onPress={() => edit(() => ({ runwayLimit: offered }))} />
				</>
			)}
		</Card>
	);
}
