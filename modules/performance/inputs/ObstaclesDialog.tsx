import { useState } from "react";

import { Button, IconButton } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { Airport, Obstacle, Runway } from "@/contract/airport";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { setObstacles } from "../form/changes";
import type { Edit } from "../form/conditions-form";
import { gapsIn } from "../form/gaps";
import {
	aboveRunway,
	lowestElevationFt,
	OBSTACLE_UNITS,
	type ObstacleUnit,
	readObstacleDistance,
	readObstacleTop,
	type TemporaryObstacle,
} from "../form/obstacles";
import { problemsOf } from "../words/gaps";

import { Cell, FieldRow } from "./FieldRow";

const { fields, obstacles: words } = text.performance;

const UNITS = OBSTACLE_UNITS.map((value) => ({ value, label: words.units[value] }));
const BLANK = { top: "", distance: "" };

const feet = (value: number) => `${formatNumber(value, 0, "up")} ft`;

type Props = { airport: Airport; runway: Runway; added: TemporaryObstacle[]; edit: Edit; onClose: () => void };

/** The obstacles in use, and a temporary one to add as a NOTAM gives it. */
export function ObstaclesDialog({ airport, runway, added, edit, onClose }: Props) {
	const { length } = useUnits();
	const [typed, setTyped] = useState(BLANK);
	const [unit, setUnit] = useState<ObstacleUnit>("m");
	const [asked, setAsked] = useState(false);

	const lowestFt = lowestElevationFt(airport.elevationFt, runway);
	const top = readObstacleTop(typed.top, lowestFt);
	const distance = readObstacleDistance(typed.distance, unit);
	const problems = problemsOf(
		gapsIn([
			["obstacleTop", top],
			["obstacleDistance", distance],
		]),
		asked,
	);
	const isStarted = typed.top !== "" || typed.distance !== "";
	const describe = ({ heightFt, distanceM }: Obstacle) =>
		words.place(feet(heightFt), formatQuantity(distanceM, length, "down"));

	function add() {
		const isWhole = top.state === "ok" && distance.state === "ok";
		setAsked(!isWhole);
		if (!isWhole) return;
		edit(setObstacles(runway.ident, [...added, { topFt: top.value, distanceM: distance.value }]));
		setTyped(BLANK);
	}

	return (
		<Dialog
			title={words.title(airport.icao, runway.ident)}
			onClose={onClose}
			actions={
				<>
					<Button label={isStarted ? text.common.cancel : text.common.done} onPress={onClose} />
					<Button kind="primary" label={words.add} onPress={add} />
				</>
			}
		>
			{!runway.obstacles && <Text tone="caution">{words.notSurveyed}</Text>}
			{runway.obstacles?.length === 0 && <Text>{words.clear}</Text>}
			{runway.obstacles?.map((obstacle, index) => (
				<ListRow key={index} title={describe(obstacle)} detail={words.published} />
			))}
			{added.map((obstacle, index) => (
				<ListRow
					key={index}
					title={describe(aboveRunway(obstacle, lowestFt))}
					detail={words.temporary(feet(obstacle.topFt))}
					actions={
						<IconButton
							icon="close"
							label={words.remove(feet(obstacle.topFt))}
							onPress={() =>
								edit(
									setObstacles(
										runway.ident,
										added.filter((each) => each !== obstacle),
									),
								)
							}
						/>
					}
				/>
			))}
			<Text look="eyebrow">{words.newOne}</Text>
			<FieldRow>
				<Cell width={170}>
					<Field
						label={fields.obstacleTop}
						keypad="whole"
						suffix="ft"
						value={typed.top}
						problem={problems.obstacleTop}
						onChange={(entry) => setTyped({ ...typed, top: entry })}
					/>
				</Cell>
				<Cell width={170}>
					<Field
						label={fields.obstacleDistance}
						keypad="decimal"
						suffix={unit}
						value={typed.distance}
						problem={problems.obstacleDistance}
						onChange={(entry) => setTyped({ ...typed, distance: entry })}
					/>
				</Cell>
			</FieldRow>
			<ChipChoice label={words.unit} options={UNITS} value={unit} onChange={setUnit} />
			<Text look="small" tone="muted">
				{words.basis(feet(lowestFt))}
			</Text>
		</Dialog>
	);
}
