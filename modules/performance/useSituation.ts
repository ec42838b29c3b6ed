import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";

import type { Airport } from "@/contract/airport";
import type { MelItem } from "@/contract/mel";
import type { Caution, Remarks } from "@/contract/records/remarks";
import { readIcao } from "@/formats/fields";
import { useScopeKey } from "@/hooks/useAircraft";
import type { Basis } from "@/hooks/useDatabase";
import { useAirports } from "@/hooks/usePublished";
import { useUnits } from "@/hooks/useUnits";
import { type SheetState, useHandoff } from "@/store/useHandoff";
import { useWeather } from "@/store/useWeather";

import { checkWeather, checkWeight, isAcknowledged } from "./cross-check";
import { type SheetWeight, takeSheetWeight } from "./form/changes";
import type { Change, ConditionsForm, Edit } from "./form/conditions-form";
import { addedTo, type ConditionsReading, readConditions, valueOf } from "./form/read-conditions";
import { type LatestMetar, latestMetar } from "./latest-metar";
import { penaltyLabel } from "./words/penalty-label";

/** A form, read and held against everything else that the device knows. */
export type Situation = {
	basis: Basis;
	form: ConditionsForm;
	edit: Edit;
	airport: Airport | undefined;
	reading: ConditionsReading;
	metar: LatestMetar | undefined;
	sheet: SheetState | null;
	sheetWeight: SheetWeight;
	/** Those not yet acknowledged. */
	cautions: Caution[];
	remarks: Remarks;
	deferrals: MelItem[];
};

/** A scope in which nothing is ever handed over. */
const OUT_OF_VIEW = "";

type Editor = { edit: Edit; take: (sendId: string, change: Change) => void };

export function useSituation(basis: Basis, form: ConditionsForm, draft: Editor, sheetWeight: SheetWeight): Situation {
	const { edit, take } = draft;
	const airport = useAirport(valueOf(readIcao(form.airport)));
	const report = useWeather(({ reports }) => airport && reports[airport.icao]);
	const metar = latestMetar(report);

	// The loadsheet reports on each of its keystrokes, which a screen out of view must not pay for.
	const scope = useScopeKey();
	const { sheet, sheetForTakeoff, sheetForLanding } = useHandoff(useIsFocused() ? scope : OUT_OF_VIEW);
	const sent = sheetWeight === "towKg" ? sheetForTakeoff : sheetForLanding;
	const { mass } = useUnits();
	useLayoutEffect(() => {
		if (sent) take(sent.sendId, takeSheetWeight(sent, sheetWeight, mass));
	}, [mass, sent, sheetWeight, take]);

	const reading = readConditions(form, airport, basis.melPenalties);
	const weight = checkWeight(form, reading.weightKg, sheet, sheetWeight);
	const raised = [...weight.cautions, ...checkWeather(reading, metar)];
	const remarks: Remarks = {
		sheet: weight.sheet,
		trim: weight.trim,
		metar: form.filledFrom ? { observedAt: form.filledFrom.observedAt, sample: form.filledFrom.sample } : undefined,
		addedPenalties: addedTo(basis.melPenalties, form.addedPenalties).map((code) => penaltyLabel(basis.database, code)),
		acknowledged: raised.filter((caution) => isAcknowledged(caution, form.acknowledged)),
	};
	const cautions = raised.filter((caution) => !isAcknowledged(caution, form.acknowledged));
	const deferrals = basis.deferrals.map(({ item }) => item);
	return { basis, form, edit, airport, reading, metar, sheet, sheetWeight, cautions, remarks, deferrals };
}

export function useAirport(icao: string | undefined): Airport | undefined {
	const airports = useAirports();
	return icao && airports.status === "ready" ? airports.value.find(icao) : undefined;
}
