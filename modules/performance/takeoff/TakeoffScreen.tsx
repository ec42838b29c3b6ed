import type { AircraftData } from "@/hooks/useDatabase";
import { useUnits } from "@/hooks/useUnits";

import { DataGate } from "../DataGate";
import { SaveActions } from "../SaveActions";
import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { useTakeoffForm } from "../form/useTakeoffForm";
import { TakeoffInputs } from "../inputs/TakeoffInputs";
import { CalculationLayout } from "../layout/CalculationLayout";
import { Details } from "../layout/Details";
import { Cautions } from "../notices/Cautions";
import { liveContext } from "../readout/live-context";
import { NoResult } from "../results/NoResult";
import { Outcome } from "../results/Outcome";
import { Setting } from "../results/ResultCard";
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
	const { database } = aircraftData;
	const units = useUnits();
	const checkedForm = useTakeoffForm(aircraftData);
	const { form, gaps, input, airport } = checkedForm;
	const { runway, shortening, wind } = checkedForm.parsed;
	const { layout, problems, calculate } = useCalculateButton(gaps);
	const { answer, result, v1, sideInput } = useTakeoffAnswer(aircraftData, input);
	const hasSlider = database.file.tables?.takeoff?.todM !== undefined;

	return (
		<CalculationLayout
			ref={layout}
			inputs={
				<TakeoffInputs
					checkedForm={checkedForm}
					problems={problems}
					costOf={sideInput && ((code) => takeoffPenaltyCost(database, sideInput, code, units.mass))}
				/>
			}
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
					onCalculate={calculate}
					onSaved={acceptV1Reset}
				>
					<ToLanding sheet={checkedForm.sheet} />
				</SaveActions>
			}
		/>
	);
}
