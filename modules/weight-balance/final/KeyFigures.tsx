import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { figureIn } from "@/formats/figures";
import { text } from "@/i18n";

import { cgFigures } from "../sheet/cg-figures";
import { PHASES } from "../sheet/ledger";
import { trimFigure } from "../sheet/summary";

const words = text.weightBalance.results;

/** What the user is about to put on record. */
export function KeyFigures({ result, unit }: { result: LoadsheetResult; unit: MassUnit }) {
	return (
		<Row wrap spread align="top">
			{PHASES.map((phase) => (
				<Figure
					key={phase}
					look="heading"
					label={words.phases[phase]}
					value={figureIn(result.phases[phase].weightKg, unit, "up")}
					unit={unit}
					note={words.mac(cgFigures(result.phases[phase], "macPct")?.value ?? words.noFigure)}
				/>
			))}
			<Figure look="heading" label={words.trim} value={trimFigure(result)} />
		</Row>
	);
}
