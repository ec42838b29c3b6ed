import { useMemo } from "react";

import { Chip, ChipChoice } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { landingPhaseSchema } from "@/contract/landing";
import { text } from "@/i18n";

import { AircraftCard } from "./AircraftCard";
import type { CheckedLanding } from "../form/useLandingForm";
import type { Problems } from "../words/gaps";

const words = text.landing;

const PHASES = landingPhaseSchema.options.map((value) => ({ value, label: words.phases[value] }));

type Props = { checkedForm: CheckedLanding; problems: Problems };

export function LandingAircraft({ checkedForm, problems }: Props) {
	const { form, edit } = checkedForm;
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
					value={form.braking ?? tables?.brakings.find(({ manual }) => manual)?.id ?? null}
					onChange={(braking) => edit(() => ({ braking }))}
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
