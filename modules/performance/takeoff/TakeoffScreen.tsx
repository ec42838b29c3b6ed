import type { ReactNode, Ref } from "react";

import type { AircraftData } from "@/hooks/useDatabase";
import { useUnits } from "@/hooks/useUnits";

import { DataGate } from "../DataGate";
import { SaveActions } from "../SaveActions";
import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { type CheckedTakeoff, useTakeoffForm } from "../form/useTakeoffForm";
import { TakeoffInputs } from "../inputs/TakeoffInputs";
import { CalculationLayout, type LayoutHandle } from "../layout/CalculationLayout";
import { Details } from "../layout/Details";
import { Cautions } from "../notices/Cautions";
import { liveContext } from "../readout/live-context";
import { NoResult } from "../results/NoResult";
import { Outcome } from "../results/Outcome";
import { Setting } from "../results/ResultCard";
import { isTooLight, useDebouncedInput } from "../side-figures";
import { useCalculateButton } from "../useCalculateButton";

import { ToLanding } from "./ToLanding";
import { acceptV1Reset } from "./chosen-v1";
import { takeoffPenaltyCost } from "./penalty-cost";
import { takeoffSideTables } from "./side-tables";
import { V1Slider } from "./slider/V1Slider";
import { NOT_PERMITTED, takeoffReadout } from "./takeoff-readout";
import { useTakeoffAnswer } from "./useTakeoffAnswer";

export function TakeoffScreen() {
	return <DataGate needs="takeoff">{(aircraftData) => <Takeoff aircraftData={aircraftData} />}</DataGate>;
}

function Takeoff({ aircraftData }: { aircraftData: AircraftData }) {
	const { mass } = useUnits();
	const checkedForm = useTakeoffForm(aircraftData);
	const { gaps, input } = checkedForm;
	const { layout, problems, calculate } = useCalculateButton(gaps);
	const penalised = useDebouncedInput(input?.melPenalties.length ? input : null);
	return (
		<WithResult ref={layout} checkedForm={checkedForm} onCalculate={calculate}>
			<TakeoffInputs
				checkedForm={checkedForm}
				problems={problems}
				costOf={penalised && ((code) => takeoffPenaltyCost(aircraftData.database, penalised, code, mass))}
			/>
		</WithResult>
	);
}

type Props = { checkedForm: CheckedTakeoff; onCalculate: () => void; ref: Ref<LayoutHandle>; children: ReactNode };

/** Holds the chosen V1, so that a step of the slider renders no input. */
function WithResult({ checkedForm, onCalculate, ref, children }: Props) {
	const units = useUnits();
	const { aircraftData, form, gaps, input, airport } = checkedForm;
	const { runway, shortening, wind } = checkedForm.parsed;
	const { answer, result, v1 } = useTakeoffAnswer(aircraftData, input);
	const hasSlider = aircraftData.database.file.tables?.takeoff?.todM !== undefined;
	const sideInput = isTooLight(answer) ? null : input;

	return (
		<CalculationLayout
			ref={ref}
			inputs={children}
			result={
				<>
					<Cautions checkedForm={checkedForm} />
					<Outcome readout={result && takeoffReadout(result, liveContext(checkedForm), units)}>
						<NoResult checkedForm={checkedForm} gaps={gaps} answer={answer}>
							{form.condition === "contaminated" && <Setting {...NOT_PERMITTED} />}
						</NoResult>
					</Outcome>
				</>
			}
			details={
				<Details
					diagram={
						runway && (
							<>
								<TakeoffDiagram
									airport={airport}
									entered={{ runway, shortening, wind, intersection: form.intersection }}
									result={result}
								/>
								{hasSlider && <V1Slider result={result} onChange={v1.choose} wasReset={v1.wasReset} />}
							</>
						)
					}
					tables={takeoffSideTables({ checkedForm, input: sideInput }, result?.flap ?? form.flap)}
				/>
			}
			actions={
				<SaveActions
					checkedForm={checkedForm}
					content={result && { kind: "takeoff", result }}
					onCalculate={onCalculate}
					onSaved={acceptV1Reset}
				>
					<ToLanding sheet={checkedForm.sheet} />
				</SaveActions>
			}
		/>
	);
}
