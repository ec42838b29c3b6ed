import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { EMPTY_LINE, Text } from "@/components/Text";
import { UnitField } from "@/components/UnitField";
import type { WindComponents } from "@/contract/conditions";
import { pressureAltitudeFt, windComponents } from "@/engine";
import { formatNumber } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { typeWeather } from "../form/changes";
import type { Edit, WeatherField } from "../form/conditions-form";
import { varyingTailwind } from "../notices/check-weather";
import type { CheckedForm } from "../useCheckedForm";
import { joined, knots } from "../words/figures";
import type { Problems } from "../words/gaps";

import { MetarButton, MetarNotes } from "./MetarFill";

const words = text.performance;

const direction = (degrees: number) => `${String(degrees).padStart(3, "0")}°`;

function describeWind({ headwindKt, tailwindKt, crosswindKt, crosswindFrom }: WindComponents) {
	return joined([
		tailwindKt > 0 ? words.air.tailwind(knots(tailwindKt)) : words.air.headwind(knots(headwindKt, "down")),
		words.air.crosswind(knots(crosswindKt), crosswindFrom),
	]);
}

export function WeatherCard({ checkedForm, problems }: { checkedForm: CheckedForm; problems: Problems }) {
	const { form, edit, airport, published } = checkedForm;
	const { metar, now } = checkedForm.reports;
	const { runway, wind, qnhHpa } = checkedForm.parsed;
	const { pressure } = useUnits();
	const components = runway && wind && windComponents(wind, runway.headingDeg);
	const windLine = components && describeWind(components);
	const hasTailwind = !!components?.tailwindKt;
	const altitudeFt = airport && qnhHpa !== undefined ? pressureAltitudeFt(airport.elevationFt, qnhHpa) : null;
	const varying =
		metar && published && runway && wind && varyingTailwind(metar, published.magVarDeg, runway.headingDeg, wind);

	function source(field: WeatherField, typed: string) {
		if (!form.filledFrom?.fields.includes(field)) return undefined;
		if (typed !== "") return words.metar.source[form.filledFrom.source];
		return field === "wind" && metar?.wind ? words.metar.trueWind : words.metar.lacking;
	}

	return (
		<Card title={words.cards.weather} action={<MetarButton checkedForm={checkedForm} />}>
			<Row align="top">
				<AirField name="wind" typed={form.wind} note={source("wind", form.wind)} problem={problems.wind} edit={edit} />
				<AirField name="oat" typed={form.oat} note={source("oat", form.oat)} problem={problems.oat} edit={edit} />
				<UnitField
					label={words.fields.qnh}
					unit={pressure}
					value={form.qnh}
					note={source("qnh", form.qnh.text)}
					problem={problems.qnh}
					onChange={(typed) => edit(typeWeather("qnh", typed))}
					style={styles.qnh}
				/>
			</Row>
			<Column gap="hair">
				<Text look="small" tone={hasTailwind ? "caution" : "muted"}>
					{joined([windLine, altitudeFt !== null && words.air.pressureAltitude(`${formatNumber(altitudeFt)} ft`)]) ||
						EMPTY_LINE}
				</Text>
				{varying && (
					<Text look="small" tone="caution">
						{words.metar.varies(direction(varying.fromDeg), direction(varying.toDeg), knots(varying.tailwindKt, "up"))}
					</Text>
				)}
				{form.filledFrom && <MetarNotes filledFrom={form.filledFrom} metar={metar} now={now} />}
			</Column>
		</Card>
	);
}

const LOOKS = { wind: { keypad: "wind", suffix: "kt" }, oat: { keypad: "signed", suffix: "°C" } } as const;

type AirFieldProps = { name: keyof typeof LOOKS; typed: string; note?: string; problem?: string; edit: Edit };

function AirField({ name, typed, edit, ...messages }: AirFieldProps) {
	return (
		<Field
			{...LOOKS[name]}
			{...messages}
			label={words.fields[name]}
			value={typed}
			onChange={(entry) => edit(typeWeather(name, entry))}
			style={styles[name]}
		/>
	);
}

// Each as wide as its longest entry needs.
const styles = StyleSheet.create({ wind: { flex: 14 }, oat: { flex: 9 }, qnh: { flex: 11 } });
