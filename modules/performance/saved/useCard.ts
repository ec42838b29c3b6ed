import type { LandingResult } from "@/contract/landing";
import type { RecordOf } from "@/contract/records";
import type { LengthUnit } from "@/contract/units";
import { landingRoleOf } from "@/engine/flight/summarise";
import { markup } from "@/formats/print/markup";
import { heads, row } from "@/formats/print/page";
import { useStanding } from "@/hooks/flight/useStanding";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { distanceFigures } from "../landing/distance-tile";
import { landingReadout } from "../landing/landing-readout";
import type { ReadoutContext } from "../readout/readout";
import { takeoffReadout } from "../takeoff/takeoff-readout";

import type { Card } from "./card-page";

function brakingTable(result: LandingResult, unit: LengthUnit) {
	const { figures } = text.landing;
	const rows = result.distances.map((distance) => {
		const { figure, note = "" } = distanceFigures(result, distance, unit);
		return row([distance.label, figure, note], distance.setting === result.braking ? "total" : undefined);
	});
	return markup`<table>${heads([figures.braking, figures.required, ""])}${rows}</table>`;
}

/** A saved takeoff or landing, as it stands now. */
export function useCard(record: RecordOf<"takeoff" | "landing">): Card {
	const units = useUnits();
	const { remarks = {}, deferrals, database } = record;
	const { status, label, signal, lines, flight } = useStanding(record);
	const doubt = status === "valid" ? undefined : { label, signal };
	const context: ReadoutContext = { remarks, deferrals, databaseChecksum: database.checksum, doubt };
	const common = { record, flight, changes: lines };
	if (record.kind === "takeoff") {
		return { ...common, title: text.takeoff.cardTitle, readout: takeoffReadout(record.result, context, units) };
	}
	return {
		...common,
		title: text.landing.cardTitles[landingRoleOf(record)],
		readout: landingReadout(record, context, units),
		table: brakingTable(record.result, units.length),
	};
}
