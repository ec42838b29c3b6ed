import { Banner } from "@/components/Banner";
import { Figure } from "@/components/Figure";
import type { LandingResult } from "@/contract/landing";
import { figureIn, formatNumber, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { chosenBraking } from "./braking";
import { Figures, LimitWeight, Margin, ResultCard, type ResultContext } from "../results/ResultCard";
import { joined } from "../words/figures";

const words = text.landing;
const { figures } = words;
const common = text.performance.result;

export function LandingFigures({ result, remarks, deferrals }: { result: LandingResult } & ResultContext) {
	const { length, mass } = useUnits();
	const { input, factor, overweight } = result;
	const { label = "", meters = null, marginM = null, exceedsLda = false } = chosenBraking(result) ?? {};
	return (
		<ResultCard
			result={result}
			remarks={remarks}
			deferrals={deferrals}
			overweight={overweight}
			place={input.runway.ident ?? ""}
			length={`LDA ${formatQuantity(result.ldaM, length, "down")}`}
			configuration={joined([common.flaps(input.flap), words.reversers(input.reversers)]).toLowerCase()}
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
			<Figures>
				<Figure look="hero" label={figures.vref} value={String(result.vref)} unit="kt" />
				<Figure look="hero" label={figures.vapp} value={String(result.vapp)} unit="kt" />
				{meters !== null && (
					<Figure
						look="hero"
						label={joined([figures.required, label])}
						value={figureIn(meters, length, "up")}
						unit={length}
						tone={exceedsLda ? "danger" : "landing"}
					/>
				)}
				<LimitWeight result={result} />
			</Figures>
			<Figures>
				<Figure look="heading" label={figures.additive} value={`+${result.vappAddKt}`} unit="kt" />
				<Figure look="heading" label={figures.lda} value={figureIn(result.ldaM, length, "down")} unit={length} />
				{marginM !== null && <Margin label={figures.margin} value={marginM} unit={length} />}
				<Figure
					look="heading"
					label={words.factor(words.phases[result.phase])}
					value={factor === null ? words.unavailable : `× ${formatNumber(factor, 3).replace(/0$/, "")}`}
				/>
				<Margin label={common.weightMargin} value={result.weightMarginKg} unit={mass} />
			</Figures>
		</ResultCard>
	);
}
