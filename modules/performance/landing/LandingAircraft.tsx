import { useMemo } from "react";

import { Chip, ChipChoice } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { landingPhaseSchema } from "@/contract/landing";
import { text } from "@/i18n";

import { AircraftCard } from "../inputs/AircraftCard";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { chooseBraking, landingDraft, type LandingForm } from "./landing-form";

const words = text.landing;
const { edit } = landingDraft;

const PHASES = landingPhaseSchema.options.map((value) => ({ value, label: words.phases[value] }));

type Props = { form: LandingForm; braking: string | null; checkedForm: CheckedForm; problems: Problems };

export function LandingAircraft({ form, braking, checkedForm, problems }: Props) {
	const tables = checkedForm.aircraftData.database.file.tables?.landing;
	const flaps = useMemo(() => (tables?.flaps ?? []).map((value) => ({ value, label: value })), [tables]);
	const brakings = useMemo(() => (tables?.brakings ?? []).map(({ id, label }) => ({ value: id, label })), [tables]);
	return (
		<AircraftCard checkedForm={checkedForm} problems={problems} flaps={flaps}>
			<Row align="bottom">
				<Select
					grow
					label={text.performance.fields.braking}
					options={brakings}
					value={braking}
					onChange={chooseBraking}
				/>
				<Chip
					label={words.reversers(form.reversers)}
					on={form.reversers}
					onPress={() => edit(({ reversers }) => ({ reversers: !reversers }))}
				/>
			</Row>
			<ChipChoice
				label={words.phase}
				options={PHASES}
				value={form.phase}
				onChange={(phase) => edit(() => ({ phase }))}
			/>
		</AircraftCard>
	);
}
