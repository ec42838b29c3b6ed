import { useLayoutEffect } from "react";

import type { Airport } from "@/contract/airport";
import { readIcao } from "@/formats/fields";
import { closes, noticesFor, type RunwayNotice, shortens } from "@/formats/weather/in-force";
import { useLegSheet } from "@/hooks/flight/useLegSheet";
import { useFlight } from "@/hooks/useAircraft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useAirports } from "@/hooks/usePublished";

import { followSheet, typeAirport } from "./form/changes";
import type { ConditionsForm, Edit } from "./form/conditions-form";
import { valueOf } from "./form/gaps";
import { checkForm, type Role, screenOf, sheetWeightOf } from "./notices/check-form";
import { useAirportReports } from "./notices/useAirportReports";

type Props = { aircraftData: AircraftData; role: Role; form: ConditionsForm; edit: Edit; typedCg?: number };

/** A form, read and held against everything else that the device knows. */
export function useCheckedForm({ aircraftData, role, form, edit, typedCg }: Props) {
	const code = valueOf(readIcao(form.airport));
	const published = useAirport(code);
	const icao = form.typedRunway ? code : published?.icao;
	const reports = useAirportReports(icao, published?.magVarDeg);
	const sheets = useLegSheet(aircraftData);
	const flight = useFlight();
	const checked = checkForm({ aircraftData, role, form, typedCg, published, flight, sheets, reports });
	const [screen, sheetWeight] = [screenOf(role), sheetWeightOf(role)];

	// A code that was typed before its airport was published becomes a change of airport only now.
	const arrived = role !== "return" && published?.icao !== form.enteredFor ? published?.icao : undefined;
	useLayoutEffect(() => {
		if (arrived) edit(typeAirport(arrived, arrived));
	}, [arrived, edit]);

	// Once there are figures, the sheet behind them is noted, so that a later change to it can be announced.
	const { followedSheet, parsed, cautions } = checked;
	const isNoted = form.seenSheet?.isDraft === (followedSheet?.recordId === null);
	const isAnnouncing = cautions.some(({ kind }) => kind === "sheetChanged");
	const toNote = role !== "return" && parsed.conditions && !isNoted && !isAnnouncing ? followedSheet : null;
	useLayoutEffect(() => {
		if (toNote) edit(followSheet(toNote, sheetWeight));
	}, [edit, sheetWeight, toNote]);

	const { notams, period } = reports;
	const runwaysWith = (isMatch: (notice: RunwayNotice) => boolean) =>
		(published?.runways ?? [])
			.map(({ ident }) => ident)
			.filter((ident) => noticesFor(notams, ident, period).some(isMatch));

	return {
		...checked,
		aircraftData,
		role,
		screen,
		form,
		edit,
		/** The airport's code, once it is one that can be calculated for. */
		icao,
		published,
		/** The published airport, or one made of a typed runway. */
		airport: parsed.airport,
		reports,
		/** The sheet in force or, with none, the draft. */
		sheet: sheets.sheet,
		sheetProblem: sheets.problem,
		sheetWeight,
		deferrals: aircraftData.deferrals.map(({ item }) => item),
		/** The idents that a notice closes, and those that one shortens. */
		closedRunways: runwaysWith((notice) => closes(notice, screen)),
		shortenedRunways: runwaysWith(shortens),
	};
}

export type CheckedForm = ReturnType<typeof useCheckedForm>;

export function useAirport(icao: string | undefined): Airport | undefined {
	const airports = useAirports();
	return icao && airports.status === "ready" ? airports.value.find(icao) : undefined;
}
