import { Worksheet } from "@/components/Worksheet";
import { isRefusal } from "@/contract/refusal";
import { calculateTakeoff } from "@/engine";
import { useScopeKey } from "@/hooks/useAircraft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useUnits } from "@/hooks/useUnits";
import { reportTakeoffLimit } from "@/store/useHandoff";

import { DataGate } from "../DataGate";
import { type PerformanceRecord, SaveActions } from "../SaveActions";
import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { fingerprint } from "../fingerprint";
import { useTakeoffForm } from "../form/useTakeoffForm";
import { TakeoffInputs } from "../inputs/TakeoffInputs";
import { Cautions } from "../notices/Cautions";
import { NoResult } from "../results/NoResult";
import { Outcome } from "../results/Outcome";
import { isTooLight } from "../results/SideTable";
import { useCalculateButton } from "../useCalculateButton";

import { RunwayAnalysis } from "./RunwayAnalysis";
import { NotPermitted, TakeoffFigures } from "./TakeoffFigures";
import { ToLanding } from "./ToLanding";
import { takeoffPenaltyCost } from "./penalty-cost";
import { V1Slider } from "./slider/V1Slider";
import { acceptV1Reset, useChosenV1 } from "./useChosenV1";

export function TakeoffScreen() {
	return <DataGate needs="takeoff">{(aircraftData) => <Takeoff aircraftData={aircraftData} />}</DataGate>;
}

function Takeoff({ aircraftData }: { aircraftData: AircraftData }) {
	const { database } = aircraftData;
	const scope = useScopeKey();
	const { mass } = useUnits();
	const checkedForm = useTakeoffForm(aircraftData);
	const { form, gaps, input, airport, remarks, deferrals } = checkedForm;
	const { runway, shortening, wind } = checkedForm.parsed;
	const { worksheet, problems, calculate } = useCalculateButton(gaps);

	const inputsKey = fingerprint([aircraftData.entry.checksum, input]);
	const v1 = useChosenV1(inputsKey);
	const answer = input && calculateTakeoff(database, { ...input, v1Sel: v1.knots });
	const result = answer && !isRefusal(answer) ? answer : null;
	const isSettled = useDebouncedValue(inputsKey) === inputsKey;
	const settledInput = isSettled ? input : null;

	function onSaved(record: PerformanceRecord) {
		acceptV1Reset();
		offerLimit(scope, record);
	}

	return (
		<Worksheet
			ref={worksheet}
			inputs={
				<TakeoffInputs
					checkedForm={checkedForm}
					problems={problems}
					costOf={settledInput && ((code) => takeoffPenaltyCost(database, settledInput, code, mass))}
				/>
			}
			results={
				<>
					<Cautions screen="takeoff" checkedForm={checkedForm} />
					<Outcome
						figures={result && <TakeoffFigures result={result} remarks={remarks} deferrals={deferrals} />}
						instead={
							<NoResult checkedForm={checkedForm} gaps={gaps} answer={answer}>
								{form.condition === "contaminated" && <NotPermitted reason="contaminated" />}
							</NoResult>
						}
					/>
					<TakeoffDiagram
						airport={airport}
						entered={{ runway, shortening, wind, intersection: form.intersection }}
						result={result}
					/>
					{runway && <V1Slider result={result} onChange={v1.choose} wasReset={v1.wasReset} />}
					{airport && (
						<RunwayAnalysis
							database={database}
							input={isTooLight(answer) ? null : input}
							isSettled={isSettled}
							airport={airport}
							flap={result?.flap ?? form.flap}
							runway={form.runway}
							intersection={form.intersection}
							closures={form.closures}
						/>
					)}
				</>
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
