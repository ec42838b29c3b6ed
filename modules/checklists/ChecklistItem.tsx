import type { Ref } from "react";
import { Pressable, type View } from "react-native";

import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { CORNER, GAP } from "@/constants/metrics";
import type { Checklist } from "@/contract/checklist";
import { paletteStyles } from "@/hooks/usePalette";

type Props = {
	item: Checklist["items"][number];
	isTicked: boolean;
	isNext: boolean;
	isLocked: boolean;
	onPress: () => void;
	ref?: Ref<View>;
};

/** Not a `Touchable`, which fades when it is disabled: a crew reads ahead. */
export function ChecklistItem({ item, isTicked, isNext, isLocked, onPress, ref }: Props) {
	const styles = useStyles();
	const tone = isTicked ? "good" : "text";
	return (
		<Pressable
			ref={ref}
			role="checkbox"
			aria-checked={isTicked}
			disabled={isLocked}
			onPress={onPress}
			style={({ pressed }) => [styles.item, isNext && styles.next, pressed && styles.pressed]}
		>
			<Icon
				name={isTicked ? "checkbox" : "square-outline"}
				size={28}
				tone={isTicked ? "good" : isNext ? "accent" : "muted"}
			/>
			<Column grow gap="tight">
				<Row wrap spread style={styles.words}>
					<Text look="heading" tone={tone} style={styles.challenge}>
						{item.text}
					</Text>
					<Text look="heading" tone={isNext ? "accent" : tone} style={styles.response}>
						{item.response}
					</Text>
				</Row>
				{item.remarks && <Text>{item.remarks}</Text>}
			</Column>
		</Pressable>
	);
}

const useStyles = paletteStyles((palette) => ({
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: GAP.normal,
		padding: GAP.wide,
		borderRadius: CORNER.card,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	next: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
	pressed: { backgroundColor: palette.track },
	words: { columnGap: GAP.section, rowGap: GAP.hair },
	challenge: { flexShrink: 1 },
	response: { flexShrink: 1, marginLeft: "auto", textAlign: "right" },
}));
