import { Banner } from "@/components/Banner";
import { Text } from "@/components/Text";
import type { BlockReason } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Calculation } from "@/hooks/loadsheet/calculate-draft";
import { text } from "@/i18n";

import { describeReasons } from "../sheet/reasons";

const words = text.weightBalance.results;

const sentences = (reasons: BlockReason[], unit: MassUnit) =>
	describeReasons(reasons, unit).map((sentence, at) => (
		<Text key={at} look="small">
			{sentence}
		</Text>
	));

export function Reasons({ title, reasons, unit }: { title: string; reasons: BlockReason[]; unit: MassUnit }) {
	return (
		<Banner signal="danger" title={title}>
			{sentences(reasons, unit)}
		</Banner>
	);
}

/** What is still missing, or every reason against finalising, or that there is none. One banner is reworded for all. */
export function Verdict({ calculation, unit }: { calculation: Calculation; unit: MassUnit }) {
	const { result, faults, strays } = calculation;
	if (result?.reasons.length === 0) return <Banner signal="good" title={words.within} />;
	if (result) {
		return (
			<Banner signal="danger" title={words.blocked}>
				{sentences(result.reasons, unit)}
			</Banner>
		);
	}
	const lines = [
		...faults.map(({ label, message }) => (message ? words.wrong(label, message) : label)),
		...(strays.length > 0 ? [words.strays] : []),
	];
	return <Banner signal="accent" title={words.waiting} detail={lines.join("\n")} />;
}
