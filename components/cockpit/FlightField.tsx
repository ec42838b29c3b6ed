import { useState } from "react";
import type { ViewProps } from "react-native";

import { useFlight } from "@/hooks/useAircraft";
import { text } from "@/i18n";

import { Button } from "../Button";

import { FlightDialog } from "./FlightDialog";

const words = text.cockpit.flight;

/** The flight's number on a form. It is entered as the flight's own, so a sheet never has a number apart from it. */
export function FlightField({ style }: Pick<ViewProps, "style">) {
	const flight = useFlight();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Button
				label={flight?.number ?? words.enter}
				aria-label={flight ? `${words.edit} ${flight.number}` : words.enter}
				onPress={() => setIsOpen(true)}
				style={style}
			/>
			{isOpen && <FlightDialog correcting={!!flight} onClose={() => setIsOpen(false)} />}
		</>
	);
}
