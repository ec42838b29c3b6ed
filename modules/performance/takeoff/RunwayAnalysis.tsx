import { memo } from "react";

import { Card } from "@/components/Card";
import type { Airport, Runway } from "@/contract/airport";
import { isRefusal, type Refusal } from "@/contract/refusal";
import type { TakeoffInput, TakeoffResult } from "@/contract/takeoff";
import type { Units } from "@/contract/units";
import { calculateTakeoff, type Database, takeoffRun } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { takeoffDraft } from "./takeoff-form";
import type { Closure, ConditionsForm } from "../form/conditions-form";
import { readShortening } from "../form/read-conditions";
import { noFigure, Tile, type TileFigures, Tiles } from "../results/Tile";
import { celsius, joined } from "../words/figures";
import { refusalTitle } from "../words/refusal";

const words = text.takeoff;
const { edit } = takeoffDraft;

/** `input` is `null` while the tables are blank. */
type Question = { database: Database; input: TakeoffInput | null };

function figuresOf(answer: TakeoffResult | Refusal, { mass }: Units): TileFigures {
	if (isRefusal(answer)) return noFigure(refusalTitle(answer), "danger");
	const { limitWeightKg, limitCode, assumedTempC, valid } = answer;
	const thrust = assumedTempC === null ? words.fullThrust : celsius(assumedTempC);
	return {
		figure: valid ? thrust : text.performance.result.overweight,
		tone: valid ? undefined : "danger",
		note: joined([limitWeightKg !== null && formatQuantity(limitWeightKg, mass, "down"), words.shortCode(limitCode)]),
	};
}

/** `flap` is the one in use, also when Auto chose it. */
export function EveryFlap({ database, input, flap }: Question & { flap: string | null }) {
	const units = useUnits();
	return (
		<Card title={words.everyFlap}>
			<Tiles label={words.everyFlap}>
				{database.file.tables?.takeoff?.flaps.map((each) => (
					<Tile
						key={each}
						title={text.performance.result.flaps(each)}
						chosen={each === flap}
						figures={input && figuresOf(calculateTakeoff(database, { ...input, flap: each }), units)}
						onPress={() => edit(() => ({ flap: each }))}
					/>
				))}
			</Tiles>
		</Card>
	);
}

type RunwaysProps = Question & Pick<ConditionsForm, "runway" | "intersection" | "closures"> & { airport: Airport };

export function EveryRunway({ database, input, airport, runway, intersection, closures }: RunwaysProps) {
	return (
		<Card title={words.everyRunway}>
			{airport.runways.map((each) => (
				<Tiles key={each.ident} label={text.performance.runwayFact(airport.icao, each.ident)}>
					{[null, ...(each.intersections ?? []).map(({ name }) => name)].map((name) => (
						<EntryTile
							key={name ?? ""}
							database={database}
							input={input}
							runway={each}
							intersection={name}
							closure={closures[each.ident]}
							chosen={each.ident === runway && name === intersection}
						/>
					))}
				</Tiles>
			))}
		</Card>
	);
}

type EntryProps = Question & { runway: Runway; intersection: string | null; closure?: Closure; chosen: boolean };

const EntryTile = memo(function EntryTile({ database, input, runway, intersection, closure, chosen }: EntryProps) {
	const units = useUnits();
	const phone = useFormFactor() === "phone";
	const shortening = readShortening(closure);
	const run = shortening !== undefined && takeoffRun(runway, shortening, intersection);
	const answer = run && input && calculateTakeoff(database, { ...input, runway, intersection, shortening });
	return (
		<Tile
			title={words.entry(runway.ident, intersection)}
			detail={run && !isRefusal(run) ? formatQuantity(run.toraM, units.length, "down") : undefined}
			chosen={chosen}
			share={phone ? "half" : "quarter"}
			figures={answer === false ? noFigure(text.performance.shortening.unreadable) : answer && figuresOf(answer, units)}
			onPress={() => edit(() => ({ runway: runway.ident, intersection }))}
		/>
	);
});
