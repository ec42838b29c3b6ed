import { StyleSheet, View } from "react-native";

import { ChipChoice } from "@/components/Chip";
import { GAP } from "@/constants/metrics";
import type { AircraftData } from "@/hooks/useDatabase";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { DataGate } from "../DataGate";
import { SaveActions } from "../SaveActions";
import { LandingDiagram } from "../diagram/LandingDiagram";
import { LANDING_KINDS, showLanding, useLandingKind } from "../form/landing-form";
import { useLandingForm } from "../form/useLandingForm";
import { LandingInputs } from "../inputs/LandingInputs";
import { CalculationLayout } from "../layout/CalculationLayout";
import { Details } from "../layout/Details";
import { Cautions } from "../notices/Cautions";
import { liveContext } from "../readout/live-context";
import { NoResult } from "../results/NoResult";
import { Outcome } from "../results/Outcome";
import { isTooLight, useDebouncedInput } from "../side-figures";
import { useCalculateButton } from "../useCalculateButton";

import { EveryCode } from "./EveryCode";
import { EverySetting } from "./EverySetting";
import { WhatIf } from "./WhatIf";
import { manualBraking } from "./braking";
import { landingReadout } from "./landing-readout";
import { landingPenaltyCost } from "./penalty-cost";
import { useLandingAnswer } from "./useLandingAnswer";

const words = text.landing;

const KINDS = LANDING_KINDS.map((value) => ({ value, label: words.kinds[value] }));

export function LandingScreen() {
	return <DataGate needs="landing">{(aircraftData) => <Landing aircraftData={aircraftData} />}</DataGate>;
}

function Landing({ aircraftData }: { aircraftData: AircraftData }) {
	const { database } = aircraftData;
	const units = useUnits();
	const kind = useLandingKind();
	const checkedForm = useLandingForm(aircraftData, kind);
	const { form, edit, gaps, input, airport, parsed } = checkedForm;
	const { layout, problems, calculate } = useCalculateButton(gaps);

	const { answer, landing } = useLandingAnswer(aircraftData, input);
	const penalised = useDebouncedInput(input?.melPenalties.length ? input : null);
	const settings = database.file.tables?.landing?.brakings ?? [];
	const braking = form.braking ?? manualBraking(database);
	const side = {
		database,
		input: isTooLight(answer) ? null : input,
		braking: settings.find(({ id }) => id === braking)?.label ?? "",
	};

	return (
		<CalculationLayout
			ref={layout}
			inputs={
				<>
					<View style={styles.kinds}>
						<ChipChoice label={words.kind} options={KINDS} value={kind} onChange={showLanding} />
					</View>
					<LandingInputs
						key={kind}
						checkedForm={checkedForm}
						problems={problems}
						costOf={penalised && ((code) => landingPenaltyCost(database, penalised, code, units))}
					/>
				</>
			}
			result={
				<>
					<Cautions checkedForm={checkedForm} />
					<Outcome readout={landing && landingReadout(landing, liveContext(checkedForm), units)}>
						<NoResult checkedForm={checkedForm} gaps={gaps} answer={answer} />
					</Outcome>
				</>
			}
			details={
				<Details
					diagram={
						parsed.runway && (
							<>
								<LandingDiagram airport={airport} entered={parsed} result={landing?.result} />
								<EverySetting
									settings={settings}
									chosen={braking}
									result={landing?.result}
									onChoose={(chosen) => edit(() => ({ braking: chosen }))}
								/>
							</>
						)
					}
					tables={
						parsed.runway
							? [
									{
										id: "codes",
										label: words.codes.title,
										content: <EveryCode {...side} inUse={landing?.result.runwayCode} />,
									},
									{ id: "surfaces", label: words.whatIf, content: <WhatIf {...side} checkedForm={checkedForm} /> },
								]
							: []
					}
				/>
			}
			actions={<SaveActions checkedForm={checkedForm} content={landing} onCalculate={calculate} />}
		/>
	);
}

// The chips' touch targets reach into the gaps around them.
const styles = StyleSheet.create({ kinds: { marginVertical: -GAP.tight } });
