import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { readIcaoList } from "@/formats/weather/icao-list";
import { text } from "@/i18n";
import { MAX_WATCHED_AIRPORTS, useWeather, watchAirports } from "@/store/useWeather";

const words = text.tools;

type Props = { onAdded: (icaos: string[]) => void; /** Further buttons. */ children: ReactNode };

/** Adds all of the typed codes, or none of them and says why. */
export function AirportEntry({ onAdded, children }: Props) {
	const watched = useWeather((weather) => weather.watched);
	const [typed, setTyped] = useState("");
	const [problem, setProblem] = useState<string>();

	function edit(next: string) {
		setTyped(next);
		setProblem(undefined);
	}

	function add() {
		const read = readIcaoList(typed);
		if (!read.ok) return setProblem(read.problems[0]);
		if (read.value.length === 0) return setProblem(words.typeOne);
		const icaos = [...new Set([...read.value, ...watched])];
		if (icaos.length > MAX_WATCHED_AIRPORTS) return setProblem(words.tooMany(MAX_WATCHED_AIRPORTS));
		watchAirports(icaos);
		edit("");
		onAdded(read.value);
	}

	return (
		<Row align="top">
			<Field
				grow
				hideLabel
				keypad="code"
				label={words.field}
				placeholder={words.field}
				value={typed}
				problem={problem}
				onChange={edit}
				onSubmitEditing={add}
			/>
			<Button kind="primary" label={words.add} onPress={add} />
			{children}
		</Row>
	);
}
