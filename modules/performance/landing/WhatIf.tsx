import { createContext, memo, use, useMemo } from "react";

import { Card } from "@/components/Card";
import { InGroup } from "@/components/VeilGroup";
import type { LandingInput } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import { calculateLanding, type Database } from "@/engine";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { Edit } from "../form/conditions-form";
import type { LandingForm } from "../form/landing-form";
import { gapsIn, readDepth } from "../form/read-conditions";
import { ContaminantFields } from "../inputs/SurfaceFields";
import { SideTable } from "../results/SideTable";
import { noFigure, Tile, TileBody, Tiles } from "../results/Tile";
import { describeSurface, type SurfaceInput } from "../words/figures";
import { problemsOf } from "../words/gaps";
import { refusalTitle } from "../words/refusal";

import { distanceFigures } from "./EverySetting";
import { chosenBraking } from "./braking";

const words = text.landing;

const DRY: SurfaceInput = { condition: "dry", contaminant: null, depthMm: null };
const WET: SurfaceInput = { ...DRY, condition: "wet" };

const Question = createContext<{ database: Database; input: LandingInput } | null>(null);

function OnSurface({ surface }: { surface: SurfaceInput }) {
	const question = use(Question);
	const { length } = useUnits();
	if (!question) return null;
	const answer = calculateLanding(question.database, { ...question.input, ...surface });
	const figures = isRefusal(answer)
		? noFigure(refusalTitle(answer), "danger")
		: distanceFigures(chosenBraking(answer), length);
	return (
		<InGroup>
			<TileBody {...figures} />
		</InGroup>
	);
}

type WhatIfProps = Pick<LandingForm, "condition" | "contaminant" | "depth" | "braking"> & {
	database: Database;
	edit: Edit;
};

/** The chosen braking on each surface. */
export function WhatIf({
	database,
	input,
	isSettled,
	...choices
}: WhatIfProps & { input: LandingInput | null; isSettled: boolean }) {
	const question = useMemo(() => input && { database, input }, [database, input]);
	return (
		<SideTable context={Question} question={question} isSettled={isSettled}>
			<Surfaces database={database} {...choices} />
		</SideTable>
	);
}

/** On a dry or wet runway, the contaminant to compare with is chosen here. */
const Surfaces = memo(function Surfaces({ database, braking, condition, contaminant, depth, edit }: WhatIfProps) {
	const setting = database.file.tables?.landing?.brakings.find(({ id }) => id === braking);
	const depthMm = readDepth({ contaminant, depth });
	const worst: SurfaceInput | null =
		contaminant && depthMm.state === "ok" ? { condition: "contaminated", contaminant, depthMm: depthMm.value } : null;
	return (
		<Card title={words.whatIf(setting?.label ?? "")}>
			<Tiles>
				{[DRY, WET, worst].map((surface) => (
					<Tile
						key={surface?.condition ?? "contaminated"}
						title={surface ? describeSurface(surface) : text.performance.conditions.contaminated}
						chosen={condition === surface?.condition}
					>
						{surface ? <OnSurface surface={surface} /> : <TileBody {...noFigure(words.chooseContaminant)} />}
					</Tile>
				))}
			</Tiles>
			{condition !== "contaminated" && (
				<ContaminantFields
					labels={words.whatIfFields}
					contaminant={contaminant}
					depth={depth}
					depthProblem={problemsOf(gapsIn([["depth", depthMm]]), false).depth}
					edit={edit}
				/>
			)}
		</Card>
	);
});
