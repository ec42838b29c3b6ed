import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { BrakingDistance, LandingResult } from "@/contract/landing";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Tile, TileBody, type TileFigures, Tiles } from "../results/Tile";

import { lowestThatFits } from "./braking";

const words = text.landing;

export function distanceFigures(distance: BrakingDistance | undefined, unit: LengthUnit): TileFigures {
	const { meters = null, marginM = null, exceedsLda } = distance ?? {};
	if (meters === null || marginM === null) return { figure: words.unavailable, tone: "muted", note: words.noData };
	const figure = formatQuantity(meters, unit, "up");
	return exceedsLda
		? { figure, tone: "danger", note: words.pastLda(formatQuantity(-marginM, unit, "up")), noteTone: "danger" }
		: { figure, tone: "landing", note: words.margin(formatQuantity(marginM, unit, "down")) };
}

/** Without `onChoose` it is read-only. */
export function EverySetting({ result, onChoose }: { result: LandingResult; onChoose?: (braking: string) => void }) {
	const { length } = useUnits();
	const lowest = lowestThatFits(result);
	return (
		<Card title={words.everySetting}>
			<Tiles label={onChoose && words.everySetting}>
				{result.distances.map((distance) => (
					<Tile
						key={distance.setting}
						title={distance.label}
						chosen={distance.setting === result.braking}
						onPress={onChoose && (() => onChoose(distance.setting))}
					>
						<TileBody
							{...distanceFigures(distance, length)}
							advice={distance === lowest ? words.lowestThatFits : undefined}
						/>
					</Tile>
				))}
			</Tiles>
			{!lowest && (
				<Text look="strong" tone="danger">
					{words.noneFits}
				</Text>
			)}
		</Card>
	);
}
