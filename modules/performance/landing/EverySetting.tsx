import { createContext, use } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { InGroup } from "@/components/VeilGroup";
import type { BrakingDistance, LandingResult } from "@/contract/landing";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { SideTable } from "../results/SideTable";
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

type Choice = {
	settings: { id: string; label: string }[];
	chosen: string | null;
	/** Without it the table is read-only. */
	onChoose?: (braking: string) => void;
};

const Result = createContext<LandingResult | null>(null);

type Props = Choice & { result: LandingResult | null; isSettled?: boolean };

/** With no result the tiles are blank, and can still be chosen. */
export function EverySetting({ result, isSettled = true, settings, chosen, onChoose }: Props) {
	return (
		<Card title={words.everySetting}>
			<SideTable context={Result} question={result} isSettled={isSettled}>
				<Settings settings={settings} chosen={chosen} onChoose={onChoose} />
			</SideTable>
			{result && !lowestThatFits(result) && (
				<Text look="strong" tone="danger">
					{words.noneFits}
				</Text>
			)}
		</Card>
	);
}

function Settings({ settings, chosen, onChoose }: Choice) {
	return (
		<Tiles label={onChoose && words.everySetting}>
			{settings.map(({ id, label }) => (
				<Tile key={id} title={label} chosen={id === chosen} onPress={onChoose && (() => onChoose(id))}>
					<Distance setting={id} />
				</Tile>
			))}
		</Tiles>
	);
}

function Distance({ setting }: { setting: string }) {
	const result = use(Result);
	const { length } = useUnits();
	if (!result) return null;
	const distance = result.distances.find((each) => each.setting === setting);
	const isLowest = lowestThatFits(result)?.setting === setting;
	return (
		<InGroup>
			<TileBody {...distanceFigures(distance, length)} advice={isLowest ? words.lowestThatFits : undefined} />
		</InGroup>
	);
}
