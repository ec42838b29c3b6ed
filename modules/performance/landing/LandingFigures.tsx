import { Banner } from "@/components/Banner";
import { Figure } from "@/components/Figure";
import type { LandingResult } from "@/contract/landing";
import { figureIn, formatNumber, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Figures, LimitWeight, Margin } from "../results/Figures";
import { ResultCard, type ResultContext } from "../results/ResultCard";

import { chosenBraking } from "./braking";

const words = text.landing;
const { figures } = words;
const common = text.performance.result;

const COLUMNS = [19, 21, 32, 23, 21];

function describePhase({ phase, factor }: LandingResult) {
	const name = words.phases[phase];
	return factor === null ? name : words.factored(name, formatNumber(factor, 3).replace(/0$/, ""));
}

export function LandingFigures({ result, ...context }: { result: LandingResult } & ResultContext) {
	const { length, mass } = useUnits();
	const { input, overweight } = result;
	const { label = "", meters = null, marginM = null, exceedsLda = false } = chosenBraking(result) ?? {};
	return (
		<ResultCard
			result={result}
			{...context}
			overweight={overweight}
			place={input.runway.ident ?? ""}
			length={`LDA ${formatQuantity(result.ldaM, length, "down")}`}
			configuration={words.reversers(input.reversers).toLowerCase()}
			note={{ label: describePhase(result), signal: "accent" }}
		>
			{overweight && (
				<Banner
					signal="danger"
					title={common.overweightBy(formatQuantity(-result.weightMarginKg, mass, "up"))}
					detail={words.overweightHint}
				/>
			)}
			{exceedsLda && marginM !== null && (
				<Banner signal="danger" title={words.doesNotFit(label, formatQuantity(-marginM, length, "up"))} />
			)}
			{meters === null && <Banner signal="danger" title={words.settingUnavailable(label)} />}
			<Figures columns={COLUMNS}>
				<Figure look="hero" label={figures.vref} value={String(result.vref)} unit="kt" />
				<Figure look="hero" label={figures.vapp} value={String(result.vapp)} unit="kt" />
				{meters === null ? (
					<Figure look="title" label={figures.required} value={words.unavailable} tone="danger" />
				) : (
					<Figure
						look="hero"
						label={figures.required}
						value={figureIn(meters, length, "up")}
						unit={length}
						tone={exceedsLda ? "danger" : undefined}
					/>
				)}
				<Figure look="title" label={figures.lda} value={figureIn(result.ldaM, length, "down")} unit={length} />
				<LimitWeight limitKg={result.limitWeightKg} code={result.limitCode} />
			</Figures>
			<Figures columns={COLUMNS}>
				<Figure look="heading" label={figures.flaps} value={input.flap} />
				<Figure look="heading" label={figures.additive} value={`+${result.vappAddKt}`} unit="kt" />
				<Figure look="heading" label={figures.braking} value={label} />
				{marginM !== null && <Margin label={figures.margin} value={marginM} unit={length} />}
				<Margin label={common.weightMargin} value={result.weightMarginKg} unit={mass} />
			</Figures>
		</ResultCard>
	);
}
