import { Chip } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { tidy } from "@/formats/numbers";
import { useAirports } from "@/hooks/usePublished";
import { text } from "@/i18n";

import { typeAirport } from "../form/changes";
import type { Edit } from "../form/conditions-form";

const words = text.performance;

const MOST_SUGGESTIONS = 5;

type Props = { typed: string; edit: Edit };

export function AirportField({ typed, problem, fixed, edit }: Props & { problem?: string; fixed: boolean }) {
	const airports = useAirports();
	const published = (code: string) => (airports.status === "ready" ? airports.value.find(tidy(code))?.icao : undefined);
	return (
		<Field
			readOnly={fixed}
			selectTextOnFocus
			label={words.fields.airport}
			keypad="code"
			placeholder="ICAO"
			value={published(typed) ?? typed}
			problem={problem}
			onChange={(code) => edit(typeAirport(code, published(code)))}
		/>
	);
}

/** The operator's airports that begin with what has been typed. */
export function AirportSuggestions({ typed, edit }: Props) {
	const airports = useAirports();
	if (airports.status === "loading") return null;
	if (airports.status !== "ready") {
		return (
			<Text look="small" tone="danger">
				{airports.status === "damaged" ? words.damagedAirports : words.noAirports}
			</Text>
		);
	}
	const start = tidy(typed);
	const codes = airports.value.codes.filter((code) => code.startsWith(start)).slice(0, MOST_SUGGESTIONS);
	if (codes.length === 0) return null;
	return (
		<Row wrap gap="tight">
			{codes.map((code) => (
				<Chip key={code} label={code} onPress={() => edit(typeAirport(code, code))} />
			))}
		</Row>
	);
}
