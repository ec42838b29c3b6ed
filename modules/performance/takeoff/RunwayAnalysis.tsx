import { createContext, use, useMemo, useState } from "react";

import { Card } from "@/components/Card";
import { InGroup } from "@/components/VeilGroup";
import type { Airport, Runway } from "@/contract/airport";
import { isRefusal, type Refusal } from "@/contract/refusal";
import type { TakeoffInput, TakeoffResult } from "@/contract/takeoff";
import type { Units } from "@/contract/units";
import { calculateTakeoff, type Database, takeoffRun } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { Closure, ConditionsForm } from "../form/conditions-form";
import { readShortening } from "../form/read-conditions";
import { takeoffDraft } from "../form/takeoff-form";
import { SideTable } from "../results/SideTable";
import { noFigure, Tile, TileBody, type TileFigures, Tiles } from "../results/Tile";
import { celsius, joined } from "../words/figures";
import { refusalTitle } from "../words/refusal";

const words = text.takeoff;
const { edit } = takeoffDraft;

const Question = createContext<{ database: Database; input: TakeoffInput; units: Units } | null>(null);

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

/** The takeoff on screen, with one thing changed. */
function Alternative({ change }: { change: Partial<TakeoffInput> }) {
	const question = use(Question);
	if (!question) return null;
	const { database, input, units } = question;
	return (
		<InGroup>
			<TileBody {...figuresOf(calculateTakeoff(database, { ...input, ...change }), units)} />
		</InGroup>
	);
}

type RunwaysProps = Pick<ConditionsForm, "runway" | "intersection" | "closures"> & { airport: Airport };

type Props = RunwaysProps & {
	database: Database;
	input: TakeoffInput | null;
	isSettled: boolean;
	/** The one in use, also when Auto chose it. */
	flap: string | null;
};

export function RunwayAnalysis({ database, input, isSettled, flap, airport, runway, intersection, closures }: Props) {
	const units = useUnits();
	const question = useMemo(() => input && { database, input, units }, [database, input, units]);
	const [marked, setMarked] = useState(flap);
	if (isSettled && marked !== flap) setMarked(flap);
	return (
		<SideTable context={Question} question={question} isSettled={isSettled}>
			<EveryFlap flaps={database.file.tables?.takeoff?.flaps} chosen={marked} />
			<EveryRunway airport={airport} runway={runway} intersection={intersection} closures={closures} />
		</SideTable>
	);
}

function EveryFlap({ flaps, chosen }: { flaps: string[] | undefined; chosen: string | null }) {
	return (
		<Card title={words.everyFlap}>
			<Tiles label={words.everyFlap}>
				{flaps?.map((flap) => (
					<FlapTile key={flap} flap={flap} chosen={flap === chosen} />
				))}
			</Tiles>
		</Card>
	);
}

function FlapTile({ flap, chosen }: { flap: string; chosen: boolean }) {
	return (
		<Tile title={words.flapSetting(flap)} chosen={chosen} onPress={() => edit(() => ({ flap }))}>
			<Alternative change={{ flap }} />
		</Tile>
	);
}

function EveryRunway({ airport, runway, intersection, closures }: RunwaysProps) {
	return (
		<Card title={words.everyRunway}>
			{airport.runways.map((each) => (
				<Tiles key={each.ident} label={text.performance.runwayFact(airport.icao, each.ident)}>
					{[null, ...(each.intersections ?? []).map(({ name }) => name)].map((name) => (
						<EntryTile
							key={name ?? ""}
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

type EntryProps = { runway: Runway; intersection: string | null; closure?: Closure; chosen: boolean };

function EntryTile({ runway, intersection, closure, chosen }: EntryProps) {
	const { length } = useUnits();
	const shortening = readShortening(closure);
	const run = shortening !== undefined && takeoffRun(runway, shortening, intersection);
	return (
		<Tile
			title={words.entry(runway.ident, intersection)}
			detail={run && !isRefusal(run) ? formatQuantity(run.toraM, length, "down") : undefined}
			chosen={chosen}
			inGrid
			onPress={() => edit(() => ({ runway: runway.ident, intersection }))}
		>
			{run ? (
				<Alternative change={{ runway, intersection, shortening }} />
			) : (
				<TileBody {...noFigure(text.performance.shortening.unreadable)} />
			)}
		</Tile>
	);
}
