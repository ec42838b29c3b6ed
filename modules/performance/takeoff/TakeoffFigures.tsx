import { Banner } from "@/components/Banner";
import { Figure } from "@/components/Figure";
import type { TakeoffResult } from "@/contract/takeoff";
import { figureIn, formatNumber, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Figures, LimitWeight, Margin, ResultCard, type ResultContext } from "../results/ResultCard";
import { celsius, joined } from "../words/figures";

const words = text.takeoff;
const { figures } = words;

type Props = { result: TakeoffResult };

export function TakeoffFigures({ result, remarks, deferrals }: Props & ResultContext) {
	const units = useUnits();
	const { input, weightMarginKg, stopMarginM } = result;
	const overweight = result.invalidReason === "overweight";
	return (
		<ResultCard
			result={result}
			remarks={remarks}
			deferrals={deferrals}
			overweight={overweight}
			place={words.place(input.runway.ident ?? "", input.intersection)}
			length={`TORA ${formatQuantity(result.declared.toraM, units.length, "down")}`}
			configuration={joined([
				words.switched(words.antiIce, input.antiIce),
				words.switched(words.packs, input.packsOn),
			]).toLowerCase()}
			warning={result.obstaclesChecked ? undefined : words.obstaclesUnchecked}
		>
			{overweight && (
				<Banner
					signal="danger"
					title={
						weightMarginKg === null
							? words.noWeightWorks
							: text.performance.result.overweightBy(formatQuantity(-weightMarginKg, units.mass, "up"))
					}
					detail={words.overweightHint}
				/>
			)}
			<Figures>
				<Speed label={figures.v1} knots={result.v1Sel} refused={!result.valid} />
				<Speed label={figures.vr} knots={result.vr} />
				<Speed label={figures.v2} knots={result.v2} />
				<Figure look="hero" label={figures.flaps} value={result.flap} />
				<Assumed result={result} />
				<LimitWeight result={result} />
			</Figures>
			{!overweight && (
				<Figures>
					{result.hasDistances && (
						<Figure look="heading" label={figures.balanced} value={`${result.v1Bal}`} unit="kt" />
					)}
					<Distance label={figures.tod} metres={result.todM} availableM={result.declared.todaM} />
					<Distance label={figures.asd} metres={result.asdM} availableM={result.declared.asdaM} />
					{stopMarginM !== null && <Margin label={figures.stopMargin} value={stopMarginM} unit={units.length} />}
					{weightMarginKg !== null && (
						<Margin label={text.performance.result.weightMargin} value={weightMarginKg} unit={units.mass} />
					)}
					{remarks.trim !== undefined && (
						<Figure look="heading" label={figures.trim} value={formatNumber(remarks.trim, 1)} unit={words.trimUnit} />
					)}
				</Figures>
			)}
		</ResultCard>
	);
}

function Speed({ label, knots, refused }: { label: string; knots: number | null; refused?: boolean }) {
	if (knots === null) return null;
	return <Figure look="hero" label={label} value={String(knots)} unit="kt" tone={refused ? "danger" : undefined} />;
}

function Distance({ label, metres, availableM }: { label: string; metres: number | null; availableM: number }) {
	const { length } = useUnits();
	if (metres === null) return null;
	const tone = metres > Math.ceil(availableM) ? "danger" : undefined;
	return <Figure look="heading" label={label} value={figureIn(metres, length, "up")} unit={length} tone={tone} />;
}

function Assumed({ result }: Props) {
	const { assumedTempC, highestAssumedTempC, noAssumedTempReason: reason } = result;
	if (reason === "contaminated" || reason === "penalty") return <NotPermitted reason={reason} />;
	if (assumedTempC === null) {
		const note = reason ? words.whyFullThrust[reason] : undefined;
		return <Figure look="title" label={figures.assumed} value={words.fullThrust} note={note} />;
	}
	const capped = highestAssumedTempC !== null && highestAssumedTempC > assumedTempC;
	const note = capped ? words.highest(celsius(highestAssumedTempC)) : undefined;
	return <Figure look="hero" label={figures.assumed} value={formatNumber(assumedTempC)} unit="°C" note={note} />;
}

export function NotPermitted({ reason }: { reason: "contaminated" | "penalty" }) {
	return <Figure look="title" label={figures.assumed} value={words.notPermitted} note={words.whyFullThrust[reason]} />;
}
