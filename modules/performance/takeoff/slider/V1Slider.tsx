import { type AccessibilityProps, Platform, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";

import { IconButton } from "@/components/Button";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { CORNER, GAP, TOUCH_TARGET } from "@/constants/metrics";
import type { TakeoffResult } from "@/contract/takeoff";
import { clamp } from "@/engine/numbers";
import { paletteStyles } from "@/hooks/usePalette";
import { useSize } from "@/hooks/useSize";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { TouchLayer } from "../../diagram/TouchLayer";
import { keyPresses } from "../../diagram/key-presses";

import { EmptyRail, RAIL_INSET, Track, TRACK_HEIGHT } from "./Track";
import { speedAt, type V1Range, v1RangeOf, messageOf } from "./v1-range";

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
	const message = messageOf(result, range, wasReset, unit);
	const valid = message.tone !== "danger";
	// Measured out here, so that the track is complete in the render that brings it back.
	const { size, gauge } = useSize("v1-rail");
	const styles = useStyles();
	return (
		<View style={styles.slider}>
			<Text look={message.tone === "muted" ? "small" : "smallStrong"} tone={message.tone} style={styles.message}>
				{message.words}
			</Text>
			<View style={styles.control}>
				<View style={styles.rail}>{gauge}</View>
				{range ? (
					<Control range={range} width={size?.width ?? 0} valid={valid} message={message.words} onChange={onChange} />
				) : (
					<EmptyRail />
				)}
			</View>
		</View>
	);
}

type ControlProps = Pick<Props, "onChange"> & { range: V1Range; width: number; valid: boolean; message: string };

function Control({ range, width, valid, message, onChange }: ControlProps) {
	const styles = useStyles();
	const { min, max, v1 } = range;
	const fixed = !onChange;

	const choose = (speed: number) => {
		const next = clamp(speed, min, max);
		if (!onChange || next === v1) return;
		haptics.step();
		onChange(next);
	};
	const step = (knots: number) => choose(v1 + knots);
	const follow = (x: number) => choose(speedAt((x - RAIL_INSET) / (width - 2 * RAIL_INSET), range));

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
				aria-valuetext={`${words.speed(v1)}. ${message}`}
				style={styles.track}
			>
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

const useStyles = paletteStyles((palette) => ({
	slider: { paddingHorizontal: GAP.normal, paddingVertical: GAP.tight, borderTopWidth: 1, borderColor: palette.line },
	control: { height: TRACK_HEIGHT },
	rail: { position: "absolute", inset: 0, marginHorizontal: TOUCH_TARGET + GAP.hair },
	track: { flex: 1, height: TRACK_HEIGHT, borderRadius: CORNER.control },
	message: { textAlign: "center" },
}));
