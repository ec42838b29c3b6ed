import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { Conditions } from "@/contract/conditions";
import type { BrakingDistance, LandingInput, LandingResult } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import type { LengthUnit } from "@/contract/units";
import { calculateLanding, type Database } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { chosenBraking, lowestThatFits } from "./braking";
import { landingDraft, type LandingForm } from "./landing-form";
import { gapsIn, readDepth } from "../form/read-conditions";
import { ContaminantFields } from "../inputs/SurfaceFields";
import { noFigure, Tile, type TileFigures, Tiles } from "../results/Tile";
import { describeSurface } from "../words/figures";
import { problemsOf } from "../words/gaps";
import { refusalTitle } from "../words/refusal";

const words = text.landing;

function figuresOf(distance: BrakingDistance | undefined, unit: LengthUnit): TileFigures {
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
						figures={{ ...figuresOf(distance, length), advice: distance === lowest ? words.lowestThatFits : undefined }}
						onPress={onChoose && (() => onChoose(distance.setting))}
					/>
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

type Surface = Pick<Conditions, "condition" | "contaminant" | "depthMm">;

const DRY: Surface = { condition: "dry", contaminant: null, depthMm: null };
const WET: Surface = { ...DRY, condition: "wet" };

type WhatIfProps = Pick<LandingForm, "condition" | "contaminant" | "depth"> & {
	database: Database;
	/** `null` while the table is blank. */
	input: LandingInput | null;
	braking: string | null;
};

/** The chosen braking on each surface. On a dry or wet runway, the contaminant to compare with is chosen here. */
export function WhatIf({ database, input, braking, condition, contaminant, depth }: WhatIfProps) {
	const { length } = useUnits();
	const setting = database.file.tables?.landing?.brakings.find(({ id, manual }) => (braking ? id === braking : manual));
	const depthMm = readDepth({ contaminant, depth });
	const worst: Surface | null =
		contaminant && depthMm.state === "ok" ? { condition: "contaminated", contaminant, depthMm: depthMm.value } : null;

	function figuresOn(surface: Surface): TileFigures | null {
		if (!input) return null;
		const answer = calculateLanding(database, { ...input, ...surface });
		if (isRefusal(answer)) return noFigure(refusalTitle(answer), "danger");
		return figuresOf(chosenBraking(answer), length);
	}

	return (
		<Card title={words.whatIf(setting?.label ?? "")}>
			<Tiles>
				<Tile title={describeSurface(DRY)} chosen={condition === "dry"} figures={figuresOn(DRY)} />
				<Tile title={describeSurface(WET)} chosen={condition === "wet"} figures={figuresOn(WET)} />
				<Tile
					title={worst ? describeSurface(worst) : text.performance.conditions.contaminated}
					chosen={condition === "contaminated"}
					figures={worst ? figuresOn(worst) : noFigure(words.chooseContaminant)}
				/>
			</Tiles>
			{condition !== "contaminated" && (
				<ContaminantFields
					labels={words.whatIfFields}
					contaminant={contaminant}
					depth={depth}
					depthProblem={problemsOf(gapsIn([["depth", depthMm]]), false).depth}
					edit={landingDraft.edit}
				/>
			)}
		</Card>
	);
}
