import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { MassUnit } from "@/contract/units";
import { shownAs } from "@/formats/fields";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { asTyped } from "@/hooks/loadsheet/entries";
import { removeStrays, type Stray } from "@/hooks/loadsheet/strays";
import { text } from "@/i18n";

const words = text.weightBalance.entry;

export function StrayNotice({ strays, unit }: { strays: Stray[]; unit: MassUnit }) {
	const lines = strays.map(({ label, typed }) => {
		if (typeof typed === "string") return `${label}: ${typed}`;
		const mass = shownAs(asTyped(typed, unit), unit);
		return `${label}: ${mass.text} ${mass.unit}`;
	});
	return (
		<Banner
			signal="danger"
			title={words.strays}
			detail={[...lines, words.straysHint].join("\n")}
			action={<Button kind="link" label={words.removeStrays} onPress={() => sheetDraft.edit(removeStrays(strays))} />}
		/>
	);
}
