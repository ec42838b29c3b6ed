import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { CORNER, GAP } from "@/constants/metrics";
import type { TakeoffResult } from "@/contract/takeoff";
import { clamp } from "@/engine/numbers";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { keyPresses } from "../../diagram/key-presses";

import { RAIL_INSET, Track, TRACK_HEIGHT } from "./Track";
import { speedAt, type V1Range, v1RangeOf, verdictOf } from "./v1-range";

const words = text.diagram.slider;

const DRAG_SLOP = 4;
const PAGE_KT = 5;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
	result: TakeoffResult;
	/** Without it, the slider only shows the V1. */
	onChange?: (v1: number) => void;
	/** A change of input has dropped the V1 that the crew chose. */
	wasReset?: boolean;
};

export function V1Slider({ result, onChange, wasReset = false }: Props) {
	const unit = useUnits().length;
	const range = v1RangeOf(result);
	if (!range) return null;

	const verdict = verdictOf(result, range, wasReset, unit);
	const choose = result.hasDistances ? onChange : undefined;
	return (
		<Card signal={result.valid ? undefined : "danger"} style={styles.card}>
			<Control range={range} valid={result.valid} verdict={verdict.words} onChange={choose} />
			<Text look={verdict.tone === "muted" ? "small" : "smallStrong"} tone={verdict.tone} style={styles.verdict}>
				{verdict.words}
			</Text>
		</Card>
	);
}

type ControlProps = Pick<Props, "onChange"> & { range: V1Range; valid: boolean; verdict: string };

function Control({ range, valid, verdict, onChange }: ControlProps) {
	const [width, setWidth] = useState(0);
	const { min, max, v1 } = range;
	const fixed = !onChange;

	const choose = (speed: number) => {
		const next = clamp(speed, min, max);
		if (!onChange || next === v1) return;
		haptics.step();
		onChange(next);
	};
	const follow = ({ x }: { x: number }) => choose(speedAt((x - RAIL_INSET) / (width - 2 * RAIL_INSET), range));

	// Each step is a new calculation, so these run on the JavaScript thread. A drag up or down scrolls the page.
	const drag = Gesture.Pan()
		.withTestId("v1-drag")
		.enabled(!fixed)
		.runOnJS(true)
		.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
		.failOffsetY([-3 * DRAG_SLOP, 3 * DRAG_SLOP])
		.onStart(follow)
		.onUpdate(follow);
	const tap = Gesture.Tap()
		.withTestId("v1-tap")
		.enabled(!fixed)
		.runOnJS(true)
		.maxDistance(3 * DRAG_SLOP)
		.onStart(follow);

	const keys = keyPresses({
		ArrowLeft: () => choose(v1 - 1),
		ArrowDown: () => choose(v1 - 1),
		ArrowRight: () => choose(v1 + 1),
		ArrowUp: () => choose(v1 + 1),
		PageDown: () => choose(v1 - PAGE_KT),
		PageUp: () => choose(v1 + PAGE_KT),
		Home: () => choose(min),
		End: () => choose(max),
	});

	return (
		<Row gap="hair">
			<IconButton
				outlined
				icon="remove"
				label={words.down}
				disabled={fixed || v1 <= min}
				onPress={() => choose(v1 - 1)}
			/>
			<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
				<View
					{...keys}
					accessible
					// With role="slider", iOS would not let VoiceOver adjust it. A browser gets that role from this one.
					accessibilityRole="adjustable"
					accessibilityActions={ACTIONS}
					onAccessibilityAction={({ nativeEvent }) => choose(nativeEvent.actionName === "increment" ? v1 + 1 : v1 - 1)}
					aria-label={words.name}
					aria-disabled={fixed}
					aria-valuemin={min}
					aria-valuemax={max}
					aria-valuenow={v1}
					aria-valuetext={`${words.speed(v1)}. ${verdict}`}
					collapsable={false}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					style={styles.track}
				>
					{width > 0 && <Track range={range} width={width} valid={valid} />}
				</View>
			</GestureDetector>
			<IconButton outlined icon="add" label={words.up} disabled={fixed || v1 >= max} onPress={() => choose(v1 + 1)} />
		</Row>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: GAP.tight + GAP.hair },
	track: { flex: 1, height: TRACK_HEIGHT, borderRadius: CORNER.control },
	verdict: { textAlign: "center" },
});
