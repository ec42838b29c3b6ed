import { type AccessibilityProps, Platform, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";

import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Standby } from "@/components/Standby";
import { Text } from "@/components/Text";
import { CORNER, GAP } from "@/constants/metrics";
import type { TakeoffResult } from "@/contract/takeoff";
import { clamp } from "@/engine/numbers";
import { useSize } from "@/hooks/useSize";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { TouchLayer } from "../../diagram/TouchLayer";
import { keyPresses } from "../../diagram/key-presses";

import { EmptyRail, RAIL_INSET, Track, TRACK_HEIGHT } from "./Track";
import { speedAt, type V1Range, v1RangeOf, verdictOf } from "./v1-range";

const words = text.diagram.slider;

const DRAG_SLOP = 4;
const PAGE_KT = 5;

type Props = {
	/** Without a V1 the slider is empty. It keeps its place, so that nothing jumps while a field is typed. */
	result: TakeoffResult | null;
	/** Without it, the slider only shows the V1. */
	onChange?: (v1: number) => void;
	/** A change of input has dropped the V1 that the crew chose. */
	wasReset?: boolean;
};

export function V1Slider({ result, onChange, wasReset = false }: Props) {
	const unit = useUnits().length;
	const range = v1RangeOf(result);
	const verdict = verdictOf(result, range, wasReset, unit);
	const valid = verdict.tone !== "danger";
	const choose = result?.hasDistances ? onChange : undefined;
	return (
		<Card signal={valid ? undefined : "danger"} style={styles.card}>
			{!range && <EmptyRail />}
			<Standby style={styles.control}>
				{range && <Control range={range} valid={valid} verdict={verdict.words} onChange={choose} />}
			</Standby>
			<Text look={verdict.tone === "muted" ? "small" : "smallStrong"} tone={verdict.tone} style={styles.verdict}>
				{verdict.words}
			</Text>
		</Card>
	);
}

type ControlProps = Pick<Props, "onChange"> & { range: V1Range; valid: boolean; verdict: string };

function Control({ range, valid, verdict, onChange }: ControlProps) {
	const { size, gauge } = useSize("v1-rail");
	const width = size?.width ?? 0;
	const { min, max, v1 } = range;
	const fixed = !onChange;

	const choose = (speed: number) => {
		const next = clamp(speed, min, max);
		if (!onChange || next === v1) return;
		haptics.step();
		onChange(next);
	};
	const step = useStableCallback((knots: number) => choose(v1 + knots));
	const follow = useStableCallback((x: number) => choose(speedAt((x - RAIL_INSET) / (width - 2 * RAIL_INSET), range)));

	const keys = keyPresses({
		ArrowLeft: () => step(-1),
		ArrowDown: () => step(-1),
		ArrowRight: () => step(1),
		ArrowUp: () => step(1),
		PageDown: () => step(-PAGE_KT),
		PageUp: () => step(PAGE_KT),
		Home: () => choose(min),
		End: () => choose(max),
	});

	return (
		<Row gap="hair">
			<IconButton outlined icon="remove" label={words.down} disabled={fixed || v1 <= min} onPress={() => step(-1)} />
			<View
				{...keys}
				{...adjustable(step)}
				aria-label={words.name}
				aria-disabled={fixed}
				aria-valuemin={min}
				aria-valuemax={max}
				aria-valuenow={v1}
				aria-valuetext={`${words.speed(v1)}. ${verdict}`}
				style={styles.track}
			>
				{gauge}
				{width > 0 && <Track range={range} width={width} valid={valid} />}
				<Finger onMove={follow} />
			</View>
			<IconButton outlined icon="add" label={words.up} disabled={fixed || v1 >= max} onPress={() => step(1)} />
		</Row>
	);
}

/** With the role of a slider, iOS would not let VoiceOver adjust it. */
function adjustable(step: (knots: number) => void): AccessibilityProps {
	if (Platform.OS === "web") return { role: "slider" };
	return {
		accessible: true,
		accessibilityRole: "adjustable",
		accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
		onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1),
	};
}

/** Each step is a new calculation, so these run on the JavaScript thread. */
function Finger({ onMove }: { onMove: (x: number) => void }) {
	const follow = ({ x }: { x: number }) => onMove(x);
	const drag = Gesture.Pan()
		.withTestId("v1-drag")
		.runOnJS(true)
		.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
		.failOffsetY([-3 * DRAG_SLOP, 3 * DRAG_SLOP])
		.onStart(follow)
		.onUpdate(follow);
	const tap = Gesture.Tap()
		.withTestId("v1-tap")
		.runOnJS(true)
		.maxDistance(3 * DRAG_SLOP)
		.onStart(follow);
	return <TouchLayer gesture={Gesture.Race(drag, tap)} />;
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: GAP.tight + GAP.hair },
	control: { minHeight: TRACK_HEIGHT },
	track: { flex: 1, height: TRACK_HEIGHT, borderRadius: CORNER.control },
	verdict: { textAlign: "center" },
});
