import { Banner } from "@/components/Banner";
import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { figureIn, formatNumber, formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Figures, LimitWeight, Margin } from "../results/Figures";
import { ResultCard, type ResultContext } from "../results/ResultCard";
import { celsius, joined } from "../words/figures";

const words = text.takeoff;
const { figures } = words;
const common = text.performance.result;

const COLUMNS = [20, 20, 20, 14, 27, 21];

type Props = { result: TakeoffResult };

export function TakeoffFigures({ result, remarks, deferrals }: Props & ResultContext) {
	const units = useUnits();
	const { input } = result;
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
			note={result.obstaclesChecked ? undefined : { label: words.obstaclesUnchecked, signal: "caution" }}
		>
			{overweight ? <Overweight result={result} /> : <Speeds result={result} trim={remarks.trim} />}
		</ResultCard>
	);
}

function Speeds({ result, trim }: Props & { trim: number | undefined }) {
	const { length, mass } = useUnits();
	const { todM, asdM, stopMarginM, weightMarginKg, declared } = result;
	return (
		<>
			<Figures columns={COLUMNS}>
				<Figure
					look="hero"
					label={figures.v1}
					value={`${result.v1Sel}`}
					unit="kt"
					tone={result.valid ? undefined : "danger"}
				/>
				<Figure look="hero" label={figures.vr} value={`${result.vr}`} unit="kt" />
				<Figure look="hero" label={figures.v2} value={`${result.v2}`} unit="kt" />
				<Figure look="hero" label={figures.flaps} value={result.flap} />
				<Assumed result={result} />
				<LimitWeight limitKg={result.limitWeightKg} code={result.limitCode} />
			</Figures>
			<Figures columns={COLUMNS}>
				{result.hasDistances && <Figure look="heading" label={figures.balanced} value={`${result.v1Bal}`} unit="kt" />}
				{todM !== null && <Distance label={figures.tod} metres={todM} availableM={declared.todaM} unit={length} />}
				{asdM !== null && <Distance label={figures.asd} metres={asdM} availableM={declared.asdaM} unit={length} />}
				{trim !== undefined && (
					<Figure look="heading" label={figures.trim} value={formatNumber(trim, 1)} unit={words.trimUnit} />
				)}
				{stopMarginM !== null && <Margin label={figures.stopMargin} value={stopMarginM} unit={length} />}
				{weightMarginKg !== null && <Margin label={common.weightMargin} value={weightMarginKg} unit={mass} />}
			</Figures>
		</>
	);
}

function Overweight({ result }: Props) {
	const { mass } = useUnits();
	const { weightMarginKg, noAssumedTempReason: reason } = result;
	const excess = weightMarginKg !== null && formatQuantity(-weightMarginKg, mass, "up");
	return (
		<>
			<Banner
				signal="danger"
				title={excess ? common.overweightBy(excess) : words.noWeightWorks}
				detail={words.overweightHint}
			/>
			<Row wrap gap="section" align="top">
				<LimitWeight limitKg={result.limitWeightKg} code={result.limitCode} />
				<Figure look="title" label={figures.flaps} value={result.flap} />
				{isBarred(reason) && <NotPermitted reason={reason} />}
			</Row>
		</>
	);
}

type DistanceProps = { label: string; metres: number; availableM: number; unit: LengthUnit };

function Distance({ label, metres, availableM, unit }: DistanceProps) {
	const tone = metres > Math.ceil(availableM) ? "danger" : undefined;
	return <Figure look="heading" label={label} value={figureIn(metres, unit, "up")} unit={unit} tone={tone} />;
}

const isBarred = (reason: TakeoffResult["noAssumedTempReason"]) => reason === "contaminated" || reason === "penalty";

function Assumed({ result }: Props) {
	const { assumedTempC, highestAssumedTempC, noAssumedTempReason: reason } = result;
	if (isBarred(reason)) return <NotPermitted reason={reason} />;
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
