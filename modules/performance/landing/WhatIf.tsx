import { calculateLanding } from "@/engine";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { gapsIn } from "../form/gaps";
import { readDepth } from "../form/read-conditions";
import { ContaminantFields } from "../inputs/SurfaceFields";
import { Tile, type TileFigures, Tiles } from "../results/Tile";
import { useDebouncedInput } from "../side-figures";
import type { CheckedForm } from "../useCheckedForm";
import { describeSurface, NO_FIGURE, type SurfaceInput } from "../words/figures";
import { problemsOf } from "../words/gaps";

import { SurfaceTable, type SurfaceTableProps } from "./SurfaceTable";
import { answerFigures } from "./distance-tile";

const words = text.landing;

const DRY: SurfaceInput = { condition: "dry", contaminant: null, depthMm: null };
const WET: SurfaceInput = { ...DRY, condition: "wet" };
const UNCHOSEN: TileFigures = { figure: NO_FIGURE, tone: "muted", note: words.chooseContaminant };

/** The chosen braking on each surface. On a dry or wet runway, the contaminant to compare with is chosen here. */
export function WhatIf({
	database,
	input: typed,
	braking,
	checkedForm,
}: SurfaceTableProps & { checkedForm: CheckedForm }) {
	const { length } = useUnits();
	const input = useDebouncedInput(typed);
	const { condition, contaminant, depth } = checkedForm.form;
	const depthMm = readDepth({ contaminant, depth });
	const worst: SurfaceInput | null =
		contaminant && depthMm.state === "ok" ? { condition: "contaminated", contaminant, depthMm: depthMm.value } : null;

	function figuresOn(surface: SurfaceInput) {
		if (!input) return null;
		// The reported codes belong to the reported surface.
		const rwycc = surface.condition === condition ? input.rwycc : null;
		return answerFigures(calculateLanding(database, { ...input, ...surface, rwycc }), length);
	}

	return (
		<SurfaceTable braking={braking}>
			<Tiles>
				{[DRY, WET, worst].map((surface) => (
					<Tile
						key={surface?.condition ?? "contaminated"}
						title={surface ? describeSurface(surface) : text.performance.conditions.contaminated}
						chosen={condition === surface?.condition}
						figures={surface ? figuresOn(surface) : UNCHOSEN}
					/>
				))}
			</Tiles>
			{condition !== "contaminated" && (
				<ContaminantFields
					labels={words.whatIfFields}
					contaminant={contaminant}
					depth={depth}
					depthProblem={problemsOf(gapsIn([["depth", depthMm]]), false).depth}
					edit={checkedForm.edit}
				/>
			)}
		</SurfaceTable>
	);
}
