import { useMemo } from "react";

import { Worksheet } from "@/components/Worksheet";
import { isRefusal } from "@/contract/refusal";
import { calculateLanding } from "@/engine";
import type { AircraftData } from "@/hooks/useDatabase";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useUnits } from "@/hooks/useUnits";

import { DataGate } from "../DataGate";
import { SaveActions } from "../SaveActions";
import { LandingDiagram } from "../diagram/LandingDiagram";
import { fingerprint } from "../fingerprint";
import { useDraftForm } from "../form/draft";
import { InputCards } from "../inputs/InputCards";
import { NoResult } from "../results/NoResult";
import { Notices } from "../results/Notices";
import { Outcome } from "../results/Outcome";
import { isTooLight } from "../results/SideTable";
import { useCalculateButton } from "../useCalculateButton";
import { useCheckedForm } from "../useCheckedForm";

import { EverySetting } from "./EverySetting";
import { LandingAircraft } from "./LandingAircraft";
import { LandingFigures } from "./LandingFigures";
import { WhatIf } from "./WhatIf";
import { manualBraking } from "./braking";
import { chooseBraking, landingDraft, readLanding } from "./landing-form";
import { landingPenaltyCost } from "./penalty-cost";

export function LandingScreen() {
	return <DataGate needs="landing">{(aircraftData) => <Landing aircraftData={aircraftData} />}</DataGate>;
}

function Landing({ aircraftData }: { aircraftData: AircraftData }) {
	const { database } = aircraftData;
	const units = useUnits();
	const form = useDraftForm(landingDraft);
	const checkedForm = useCheckedForm(aircraftData, form, landingDraft, "lwKg");
	const { airport, remarks, deferrals } = checkedForm;
	const { gaps, conditions, runway } = checkedForm.parsed;
	const { worksheet, problems, calculate } = useCalculateButton(gaps);

	const input = useMemo(() => conditions && readLanding(form, conditions), [conditions, form]);
	const answer = input && calculateLanding(database, input);
	const result = answer && !isRefusal(answer) ? answer : null;
	const isSettled = useDebouncedValue(fingerprint(input)) === fingerprint(input);
	const settledInput = isSettled ? input : null;
	const settings = database.file.tables?.landing?.brakings ?? [];
	const braking = form.braking ?? manualBraking(database);

	return (
		<Worksheet
			ref={worksheet}
			inputs={
				<InputCards
					checkedForm={checkedForm}
					problems={problems}
					costOf={settledInput && ((code) => landingPenaltyCost(database, settledInput, code, units))}
				>
					<LandingAircraft form={form} braking={braking} checkedForm={checkedForm} problems={problems} />
				</InputCards>
			}
			results={
				<>
					<Notices screen="landing" checkedForm={checkedForm} />
					<Outcome
						figures={result && <LandingFigures result={result} remarks={remarks} deferrals={deferrals} />}
						instead={<NoResult checkedForm={checkedForm} gaps={gaps} answer={answer} />}
					/>
					<LandingDiagram airport={airport} entered={checkedForm.parsed} result={result} />
					{runway && (
						<EverySetting
							settings={settings}
							chosen={braking}
							result={result}
							isSettled={isSettled}
							onChoose={chooseBraking}
						/>
					)}
					{runway && (
						<WhatIf
							database={database}
							input={isTooLight(answer) ? null : input}
							isSettled={isSettled}
							braking={braking}
							condition={form.condition}
							contaminant={form.contaminant}
							depth={form.depth}
						/>
					)}
				</>
			}
			actions={
				<SaveActions
					checkedForm={checkedForm}
					content={result && { kind: "landing", result }}
					onCalculate={calculate}
				/>
			}
		/>
	);
}
