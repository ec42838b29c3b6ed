import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

import type { LogEntry } from "@/contract/log";
import { type Calculation, writeLog } from "@/store/calculation-log";

import { newRecordHeader } from "./record-header";
import type { AircraftData } from "./useDatabase";

const STANDS_MS = 3000;

/** What is on screen, as plain data. */
export interface Figures {
	input: object;
	answer: object;
}

function describe(kind: LogEntry["kind"], aircraftData: AircraftData, { input, answer }: Figures): Calculation {
	const { aircraft, flight, database, deferrals } = newRecordHeader(aircraftData, true);
	// A result carries its own input, which need not be logged twice.
	return { kind, aircraft, flight, database, input: { deferrals, ...input }, answer: { ...answer, input: undefined } };
}

/** For figures that are used without being saved. */
export function logCalculation(
	event: LogEntry["event"],
	kind: LogEntry["kind"],
	aircraftData: AircraftData,
	figures: Figures,
): void {
	writeLog(event, describe(kind, aircraftData, figures));
}

/** Logs the figures once they have stood for three seconds in view. A keystroke only restarts a timer. */
export function useCalculationLog(kind: LogEntry["kind"], aircraftData: AircraftData, shown: Figures | null): void {
	const isFocused = useIsFocused();
	const lastLogged = useRef("");
	const input = shown?.input;
	const answer = shown?.answer;

	useEffect(() => {
		if (!isFocused || !input || !answer) return;
		const timer = setTimeout(() => {
			const calculation = describe(kind, aircraftData, { input, answer });
			const json = JSON.stringify(calculation);
			if (json !== lastLogged.current) writeLog("shown", calculation);
			lastLogged.current = json;
		}, STANDS_MS);
		return () => clearTimeout(timer);
	}, [aircraftData, answer, input, isFocused, kind]);
}
