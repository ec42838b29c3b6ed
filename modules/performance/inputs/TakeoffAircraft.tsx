import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { AUTO_FLAP } from "@/contract/takeoff";
import { text } from "@/i18n";

import { AircraftCard } from "./AircraftCard";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { mayAssume, takeoffDraft, type TakeoffForm } from "../form/takeoff-form";

const words = text.takeoff;
const { edit } = takeoffDraft;

type Props = { form: TakeoffForm; checkedForm: CheckedForm; problems: Problems };

export function TakeoffAircraft({ form, checkedForm, problems }: Props) {
	const settings = checkedForm.aircraftData.database.file.tables?.takeoff?.flaps;
	const flaps = useMemo(
		() => [{ value: AUTO_FLAP, label: words.autoFlap }, ...(settings ?? []).map((value) => ({ value, label: value }))],
		[settings],
	);
	const assuming = mayAssume(form);
	// Read apart, or the field would be drawn again with every other field's problem.
	const capProblem = problems.maxAssumed;
	return (
		<AircraftCard
			checkedForm={checkedForm}
			problems={problems}
			flaps={flaps}
			field={
				assuming && (
					<Field
						grow
						label={text.performance.fields.maxAssumed}
						keypad="signed"
						suffix="°C"
						value={form.maxAssumed}
						problem={capProblem}
						onChange={(maxAssumed) => edit(() => ({ maxAssumed }))}
					/>
				)
			}
		>
			<Row wrap gap="tight" style={styles.switches}>
				<Switch name={words.antiIce} setting="antiIce" on={form.antiIce} />
				<Switch name={words.packs} setting="packsOn" on={form.packsOn} />
				<Chip
					label={words.fullThrust}
					on={!assuming}
					disabled={form.condition === "contaminated"}
					onPress={() => edit(({ fullThrust }) => ({ fullThrust: !fullThrust }))}
				/>
			</Row>
		</AircraftCard>
	);
}

function Switch({ name, setting, on }: { name: string; setting: "antiIce" | "packsOn"; on: boolean }) {
	return <Chip label={words.switched(name, on)} on={on} onPress={() => edit(() => ({ [setting]: !on }))} />;
}

const styles = StyleSheet.create({ switches: { rowGap: 0 } });
