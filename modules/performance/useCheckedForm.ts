import { useLayoutEffect, useMemo } from "react";

import type { Airport } from "@/contract/airport";
import type { MelItem } from "@/contract/mel";
import type { Caution, Remarks } from "@/contract/records/remarks";
import { readIcao } from "@/formats/fields";
import type { AircraftData } from "@/hooks/useDatabase";
import { useAirports } from "@/hooks/usePublished";
import { useUnits } from "@/hooks/useUnits";
import type { SheetState } from "@/store/useHandoff";
import { useWeather } from "@/store/useWeather";

import { checkWeather, checkWeight, isAcknowledged } from "./cross-check";
import { type SheetWeight, takeSheetWeight, typeAirport } from "./form/changes";
import type { Change, ConditionsForm, Edit } from "./form/conditions-form";
import { addedTo, type ParsedConditions, readConditions, valueOf } from "./form/read-conditions";
import { type LatestMetar, latestMetar } from "./latest-metar";
import { useHandoffInView } from "./useHandoffInView";
import { penaltyLabel } from "./words/penalty-label";

type FormContext = {
	aircraftData: AircraftData;
	form: ConditionsForm;
	edit: Edit;
	airport: Airport | undefined;
	metar: LatestMetar | undefined;
	sheet: SheetState | null;
	sheetWeight: SheetWeight;
};

/** A form, read and held against everything else that the device knows. */
export type CheckedForm = FormContext & {
	parsed: ParsedConditions;
	deferrals: MelItem[];
	/** The idents that a notice closes. */
	closedRunways: string[];
	/** Those not yet acknowledged. */
	cautions: Caution[];
	remarks: Remarks;
};

type Editor = { edit: Edit; take: (sendId: string, change: Change) => void };

export function useCheckedForm(
	aircraftData: AircraftData,
	form: ConditionsForm,
	draft: Editor,
	sheetWeight: SheetWeight,
): CheckedForm {
	const { edit, take } = draft;
	const airport = useAirport(valueOf(readIcao(form.airport)));
	// A code that was typed before its airport was published becomes a change of airport only now.
	const arrived = airport?.icao === form.enteredFor ? undefined : airport?.icao;
	useLayoutEffect(() => {
		if (arrived) edit(typeAirport(arrived, arrived));
	}, [arrived, edit]);

	const report = useWeather(({ reports }) => airport && reports[airport.icao]);
	const metar = useMemo(() => latestMetar(report), [report]);

	const { sheet, sheetForTakeoff, sheetForLanding } = useHandoffInView();
	const sent = sheetWeight === "towKg" ? sheetForTakeoff : sheetForLanding;
	const { mass } = useUnits();
	useLayoutEffect(() => {
		if (sent) take(sent.sendId, takeSheetWeight(sent, sheetWeight, mass));
	}, [mass, sent, sheetWeight, take]);

	return useMemo(
		() => assess({ aircraftData, form, edit, airport, metar, sheet, sheetWeight }),
		[airport, aircraftData, edit, form, metar, sheet, sheetWeight],
	);
}

function assess(context: FormContext): CheckedForm {
	const { aircraftData, form, airport, metar, sheet, sheetWeight } = context;
	const { filledFrom, acknowledged } = form;
	const parsed = readConditions(form, airport, aircraftData.melPenalties);
	const weight = checkWeight(form, parsed.weightKg, sheet, sheetWeight);
	const raised = [...weight.cautions, ...checkWeather(parsed, metar)];
	return {
		...context,
		parsed,
		closedRunways: [],
		deferrals: aircraftData.deferrals.map(({ item }) => item),
		cautions: raised.filter((caution) => !isAcknowledged(caution, acknowledged)),
		remarks: {
			sheet: weight.sheet,
			trim: weight.trim,
			metar: filledFrom ? { observedAt: filledFrom.observedAt, sample: filledFrom.sample } : undefined,
			addedPenalties: addedTo(aircraftData.melPenalties, form.addedPenalties).map((code) =>
				penaltyLabel(aircraftData.database, code),
			),
			acknowledged: raised.filter((caution) => isAcknowledged(caution, acknowledged)),
		},
	};
}

export function useAirport(icao: string | undefined): Airport | undefined {
	const airports = useAirports();
	return icao && airports.status === "ready" ? airports.value.find(icao) : undefined;
}
