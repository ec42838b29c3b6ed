import { Banner } from "@/components/Banner";
import { Text } from "@/components/Text";
import type { Signal } from "@/constants/palettes";
import type { MassUnit } from "@/contract/units";
import { useLimits } from "@/hooks/flight/useLimits";
import type { Calculation } from "@/hooks/loadsheet/calculate-draft";
import { text } from "@/i18n";

import { type Limits, limitWarnings } from "../sheet/limits";
import { describeReasons } from "../sheet/reasons";

const words = text.weightBalance.results;

type Said = { signal: Signal; title: string; sentences: string[] };

export function Sentences({ signal, title, sentences }: Said) {
	return (
		<Banner signal={signal} title={title}>
			{sentences.map((sentence, at) => (
				<Text key={at} look="small">
					{sentence}
				</Text>
			))}
		</Banner>
	);
}

function verdictOf({ result, faults, strays }: Calculation, limits: Limits, unit: MassUnit): Said {
	if (!result) {
		const needed = faults.map(({ label, message }) => (message ? words.wrong(label, message) : label));
		return {
			signal: "accent",
			title: words.waiting,
			sentences: strays.length > 0 ? [...needed, words.strays] : needed,
		};
	}
	const reasons = describeReasons(result, unit);
	const cautions = [
		...limitWarnings(result, limits, unit).map(({ title }) => `${title}.`),
		...(result.input.tripFuelKg === 0 ? [words.noTripFuel] : []),
	];
	if (reasons.length > 0) return { signal: "danger", title: words.blocked, sentences: [...reasons, ...cautions] };
	if (cautions.length > 0) return { signal: "caution", title: words.check, sentences: cautions };
	return { signal: "good", title: words.within, sentences: [] };
}

/** What is still missing, every reason against finalising, what to check first, or that there is nothing. */
export function Verdict({ calculation, unit }: { calculation: Calculation; unit: MassUnit }) {
	return <Sentences {...verdictOf(calculation, useLimits(), unit)} />;
}
