import { isRefusal } from "@/contract/refusal";
import { calculateTakeoff } from "@/engine";
import { useScopeKey } from "@/hooks/useAircraft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useUnits } from "@/hooks/useUnits";
import { reportTakeoffLimit } from "@/store/useHandoff";

import { DataGate } from "../DataGate";
import { type PerformanceRecord, SaveActions } from "../SaveActions";
import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { fingerprint } from "../fingerprint";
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
import { useSideTableInput } from "../useSideTableInput";

import { ToLanding } from "./ToLanding";
import { takeoffPenaltyCost } from "./penalty-cost";
import { takeoffSideTables } from "./side-tables";
import { V1Slider } from "./slider/V1Slider";
import { NOT_PERMITTED, takeoffReadout } from "./takeoff-readout";
import { acceptV1Reset, useChosenV1 } from "./useChosenV1";

export function TakeoffScreen() {
	return <DataGate needs="takeoff">{(aircraftData) => <Takeoff aircraftData={aircraftData} />}</DataGate>;
}

function Takeoff({ aircraftData }: { aircraftData: AircraftData }) {
	const { database } = aircraftData;
	const scope = useScopeKey();
	const units = useUnits();
	const checkedForm = useTakeoffForm(aircraftData);
	const { form, gaps, input, airport } = checkedForm;
	const { runway, shortening, wind } = checkedForm.parsed;
	const { layout, problems, calculate } = useCalculateButton(gaps);

	const inputsKey = fingerprint([aircraftData.entry.checksum, input]);
	const v1 = useChosenV1(inputsKey);
	const answer = input && calculateTakeoff(database, { ...input, v1Sel: v1.knots });
	const result = answer && !isRefusal(answer) ? answer : null;
	const sideInput = useSideTableInput(input, inputsKey, answer);
	const hasSlider = database.file.tables?.takeoff?.todM !== undefined;

	function onSaved(record: PerformanceRecord) {
		acceptV1Reset();
		offerLimit(scope, record);
	}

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
					onSaved={onSaved}
				>
					<ToLanding sheet={checkedForm.sheet} />
				</SaveActions>
			}
		/>
	);
}

/** The loadsheet can take a saved, valid takeoff's limit as its maximum. */
function offerLimit(scope: string, record: PerformanceRecord) {
	if (record.kind !== "takeoff" || !record.valid || record.result.limitWeightKg === null) return;
	const { id, airport, runway, createdAt, result } = record;
	reportTakeoffLimit(scope, {
		recordId: id,
		limitWeightKg: record.result.limitWeightKg,
		limitCode: result.limitCode,
		airport,
		runway,
		intersection: result.input.intersection ?? null,
		at: createdAt,
	});
}
