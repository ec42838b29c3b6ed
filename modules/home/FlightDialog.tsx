import { useState } from "react";

import { Chip } from "@/components/Chip";
import { DateField } from "@/components/DateField";
import { ConfirmDialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { type Flight, flightSchema } from "@/contract/flight";
import { tidy } from "@/formats/numbers";
import { utcDay } from "@/formats/utc";
import { text } from "@/i18n";
import { setFlight, useCockpit } from "@/store/useCockpit";

const words = text.home.flight;

export function FlightDialog({ onClose }: { onClose: () => void }) {
	const { flight: current, recentFlights } = useCockpit();
	const [entry, setEntry] = useState<Flight>(() => ({
		number: "",
		date: utcDay(Date.now()),
		departure: current?.destination ?? "",
		destination: "",
	}));
	const [tried, setTried] = useState(false);

	const { number, departure, destination } = entry;
	const read = flightSchema.safeParse({
		...entry,
		number: tidy(number),
		departure: tidy(departure),
		destination: tidy(destination),
	});

	function confirm() {
		if (!read.success) return setTried(true);
		setFlight(read.data);
		onClose();
	}

	const field = (name: keyof Flight) => ({
		grow: true,
		label: words.fields[name],
		value: entry[name],
		onChange: (typed: string) => setEntry((before) => ({ ...before, [name]: typed })),
		problem: tried && read.error?.issues.some(({ path }) => path[0] === name) ? words.problems[name] : undefined,
	});

	return (
		<ConfirmDialog title={words.title} confirmLabel={words.set} onConfirm={confirm} onClose={onClose}>
			<Row align="top">
				<Field {...field("number")} keypad="code" onSubmitEditing={confirm} />
				<DateField {...field("date")} />
			</Row>
			<Row align="top">
				<Field {...field("departure")} keypad="code" onSubmitEditing={confirm} />
				<Field {...field("destination")} keypad="code" onSubmitEditing={confirm} />
			</Row>
			{recentFlights.length > 0 && (
				<Column gap="hair">
					<Text look="eyebrow">{words.recent}</Text>
					<Row wrap style={{ rowGap: 0 }}>
						{recentFlights.map((recent) => (
							<Chip
								key={text.common.flight(recent)}
								label={text.common.flight(recent)}
								onPress={() => setEntry({ ...recent, date: entry.date })}
							/>
						))}
					</Row>
				</Column>
			)}
			<Text look="small" tone="muted">
				{words.consequence}
			</Text>
		</ConfirmDialog>
	);
}
