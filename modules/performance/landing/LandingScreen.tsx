import { ChipChoice } from "@/components/Chip";
import { Worksheet } from "@/components/Worksheet";
import { isRefusal } from "@/contract/refusal";
import { calculateLanding } from "@/engine";
import type { AircraftData } from "@/hooks/useDatabase";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { DataGate } from "../DataGate";
import { SaveActions } from "../SaveActions";
import { LandingDiagram } from "../diagram/LandingDiagram";
import { fingerprint } from "../fingerprint";
import { LANDING_KINDS, showLanding, useLandingKind } from "../form/landing-form";
import { useLandingForm } from "../form/useLandingForm";
import { LandingInputs } from "../inputs/LandingInputs";
import { Cautions } from "../notices/Cautions";
import { NoResult } from "../results/NoResult";
import { Outcome } from "../results/Outcome";
import { isTooLight } from "../results/SideTable";
import { useCalculateButton } from "../useCalculateButton";

import { EverySetting } from "./EverySetting";
import { LandingFigures } from "./LandingFigures";
import { WhatIf } from "./WhatIf";
import { manualBraking } from "./braking";
import { landingPenaltyCost } from "./penalty-cost";

const KINDS = LANDING_KINDS.map((value) => ({ value, label: text.landing.kinds[value] }));

export function LandingScreen() {
	return <DataGate needs="landing">{(aircraftData) => <Landing aircraftData={aircraftData} />}</DataGate>;
}

function Landing({ aircraftData }: { aircraftData: AircraftData }) {
	const { database } = aircraftData;
	const units = useUnits();
	const kind = useLandingKind();
	const checkedForm = useLandingForm(aircraftData, kind);
	const { form, edit, gaps, input, airport, remarks, deferrals } = checkedForm;
	const { runway } = checkedForm.parsed;
	const { worksheet, problems, calculate } = useCalculateButton(gaps);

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
				<>
					<ChipChoice label={text.landing.kind} options={KINDS} value={kind} onChange={showLanding} />
					<LandingInputs
						checkedForm={checkedForm}
						problems={problems}
						costOf={settledInput && ((code) => landingPenaltyCost(database, settledInput, code, units))}
					/>
				</>
			}
			results={
				<>
					<Cautions screen="landing" checkedForm={checkedForm} />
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
							onChoose={(chosen) => edit(() => ({ braking: chosen }))}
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
							edit={edit}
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
