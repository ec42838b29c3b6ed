import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { useFormFactor } from "@/hooks/useFormFactor";

import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { PenaltiesCard } from "./PenaltiesCard";
import { RunwayCard } from "./RunwayCard";
import { WeatherCard } from "./WeatherCard";

type Props = Pick<ComponentProps<typeof PenaltiesCard>, "costOf" | "takeoffPenalties"> & {
	checkedForm: CheckedForm;
	problems: Problems;
	/** The screen's own aircraft card. */
	children: ReactNode;
};

/** In portrait they stand two abreast, which leaves the result in view below them. */
export function InputCards({ checkedForm, problems, takeoffPenalties, costOf, children }: Props) {
	const { aircraftData, form, edit } = checkedForm;
	const abreast = useFormFactor() === "portrait";
	// With nothing to cost, the card need not follow the keystrokes.
	const penalised = aircraftData.melPenalties.length + form.addedPenalties.length > 0;
	return (
		<Column style={abreast && styles.abreast}>
			<Column grow={abreast}>
				<RunwayCard checkedForm={checkedForm} problems={problems} />
				<WeatherCard checkedForm={checkedForm} problems={problems} />
			</Column>
			<Column grow={abreast}>
				{children}
				<PenaltiesCard
					aircraftData={aircraftData}
					addedPenalties={form.addedPenalties}
					takeoffPenalties={takeoffPenalties}
					edit={edit}
					costOf={penalised ? costOf : null}
				/>
			</Column>
		</Column>
	);
}

const styles = StyleSheet.create({ abreast: { flexDirection: "row" } });
