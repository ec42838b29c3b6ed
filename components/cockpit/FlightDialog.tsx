import { differenceInHours } from "date-fns/differenceInHours";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { type Flight, flightSchema } from "@/contract/flight";
import { formatQuantity } from "@/formats/figures";
import { tidy } from "@/formats/numbers";
import { utcDay } from "@/formats/utc";
import { useLeg } from "@/hooks/flight/useLeg";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { isStarted } from "@/hooks/loadsheet/entries";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { useDraft } from "@/store/drafts";
import { correctFlight, setFlight, useCockpit } from "@/store/useCockpit";

import { Banner } from "../Banner";
import { Chip } from "../Chip";
import { DateField } from "../DateField";
import { ConfirmDialog } from "../Dialog";
import { Field } from "../Field";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

const words = text.cockpit.flight;

/** A sheet finalised with no flight is presumed to be this flight's for about a turnaround. */
const PRESUMED_HOURS = 3;

/** Enters the next flight, or with `correcting` changes the current one. */
export function FlightDialog({ correcting = false, onClose }: { correcting?: boolean; onClose: () => void }) {
	const { flight: current, file, sheets } = useLeg();
	const { recentFlights, typedNumber = "" } = useCockpit();
	const isTyped = isStarted(useDraft(sheetDraft));
	const { mass } = useUnits();
	const [entry, setEntry] = useState<Flight>(() => {
		const departure = (current ?? recentFlights[0])?.destination ?? "";
		return correcting && current
			? current
			: { number: typedNumber, date: utcDay(Date.now()), departure, destination: "" };
	});
	const sheet = sheets.inForce;
	const [takesOver, setTakesOver] = useState(() => !sheet || differenceInHours(Date.now(), sheet.at) < PRESUMED_HOURS);
	const departureField = useRef<TextInput>(null);
	const destinationField = useRef<TextInput>(null);
	const [taken, setTaken] = useState<Flight>();
	const [tried, setTried] = useState(false);

	const sheetOffer = sheet && words.takesSheet(sheet, formatQuantity(sheet.weightKg, mass, "up"));
	const offer = !current && (sheetOffer || (isTyped && words.takesDraft));
	const { number, departure, destination } = entry;
	const read = flightSchema.safeParse({
		...entry,
		number: tidy(number),
		departure: tidy(departure),
		destination: tidy(destination),
	});

	function confirm() {
		if (!read.success) return setTried(true);
		if (!correcting) setFlight(read.data, { takesOver: !!offer && takesOver });
		else if (correctFlight(read.data) === "taken") return setTaken(entry);
		onClose();
	}

	/** The keyboard's return key goes on to what is still empty. */
	function goOn() {
		if (departure.trim() === "") departureField.current?.focus();
		else if (destination.trim() === "") destinationField.current?.focus();
		else confirm();
	}

	const field = (name: keyof Flight) => ({
		grow: true,
		label: words.fields[name],
		value: entry[name],
		onChange: (typed: string) => setEntry((before) => ({ ...before, [name]: typed })),
		problem: tried && read.error?.issues.some(({ path }) => path[0] === name) ? words.problems[name] : undefined,
	});

	return (
		<ConfirmDialog
			title={correcting ? words.correctTitle : words.title}
			confirmLabel={correcting ? text.common.save : words.set}
			onConfirm={confirm}
			onClose={onClose}
		>
			<Row align="top">
				<Field {...field("number")} autoFocus={!correcting} {...CODE} onSubmitEditing={goOn} />
				<DateField {...field("date")} />
			</Row>
			<Row align="top">
				<Field {...field("departure")} ref={departureField} {...CODE} onSubmitEditing={goOn} />
				<Field {...field("destination")} ref={destinationField} {...CODE} onSubmitEditing={goOn} />
			</Row>
			{taken === entry && <Banner signal="danger" {...words.taken} />}
			{offer && (
				<Row>
					<Chip
						label={offer}
						icon={takesOver ? "checkbox" : "square-outline"}
						on={takesOver}
						onPress={() => setTakesOver(!takesOver)}
					/>
				</Row>
			)}
			{!correcting && recentFlights.length > 0 && (
				<Column gap="hair">
					<Text look="eyebrow">{words.recent}</Text>
					<Row wrap style={CLOSE_ROWS}>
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
				{correcting ? words.correction(!!file.shared?.crew.length) : words.consequence}
			</Text>
		</ConfirmDialog>
	);
}

const CODE = { keypad: "code", submitBehavior: "submit", blurOnSubmit: false } as const;
const CLOSE_ROWS = { rowGap: 0 };
