import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { LoadingData } from "@/contract/database";
import { HOLD_PARTS } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { type HoldEntry, NO_MASS } from "@/hooks/loadsheet/entries";
import { holdField, partLabel } from "@/hooks/loadsheet/field-names";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { setHold } from "../sheet/edits";

import { FigureField, MassField } from "./fields";
import type { Markings } from "./markings";

const words = text.weightBalance;

const WEIGHED_PARTS = HOLD_PARTS.filter((part) => part !== "bags");

type Props = { id: string; entry?: HoldEntry; loading: LoadingData; unit: MassUnit; markings: Markings };

/** The fields of a hold that is open. */
export function HoldParts({ id, entry = {}, loading: { bagMassKg, holds }, unit, markings }: Props) {
	const longest = formatQuantity(holds.find((hold) => hold.id === id)?.maxKg ?? 0, unit, "down");
	const width = longest.length > "9,999 kg".length ? 82 : 70;
	const bag = bagMassKg === undefined ? undefined : formatQuantity(bagMassKg, unit, "nearest");
	return (
		<Column gap="hair" style={useStyles().panel}>
			<Text look="smallStrong">{words.entry.partsOf(words.hold(id), unit, bag)}</Text>
			<Row wrap align="top" gap="tight">
				{bag && (
					<FigureField
						label={words.parts.bags}
						aria-label={partLabel(id, "bags")}
						width={56}
						value={entry.bags ?? ""}
						onChange={(bags) => sheetDraft.edit(setHold(id, { bags }))}
						marking={markings[holdField(id, "bags")]}
					/>
				)}
				{WEIGHED_PARTS.map((part) => (
					<MassField
						key={part}
						label={words.parts[part]}
						aria-label={partLabel(id, part)}
						width={width}
						suffix=""
						unit={unit}
						value={entry[part] ?? NO_MASS}
						onChange={(mass) => sheetDraft.edit(setHold(id, { [part]: mass }))}
						marking={markings[holdField(id, part)]}
					/>
				))}
			</Row>
		</Column>
	);
}

const useStyles = paletteStyles((palette) => ({
	panel: { paddingTop: GAP.tight, marginTop: -GAP.tight, borderTopWidth: 1, borderColor: palette.line },
}));
