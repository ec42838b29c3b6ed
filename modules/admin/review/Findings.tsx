import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Tone } from "@/constants/palettes";
import type { ReviewLine } from "@/formats/review-lines";
import { text } from "@/i18n";

const SHOWN_WITH_EACH_TAP = 25;

type Props = {
	title: string;
	hint?: string;
	tone?: Tone;
	/** Of them all, where `lines` has been cut. */
	count: number;
	lines: ReviewLine[];
	shownAtFirst: number;
	onChoose?: (at: number) => void;
};

export function Findings({ title, hint, tone, count, lines, shownAtFirst, onChoose }: Props) {
	const [shown, setShown] = useState(shownAtFirst);
	const Line = onChoose ? Touchable : View;
	return (
		<Column gap="tight">
			<Text look="strong" tone={tone} role="heading" aria-level={3}>
				{title}
			</Text>
			{hint && count > 0 && (
				<Text look="small" tone="muted">
					{hint}
				</Text>
			)}
			{lines.slice(0, shown).map(({ finding, where }, at) => (
				<Line key={at} onPress={onChoose && (() => onChoose(at))}>
					<Text look="smallStrong">{finding}</Text>
					<Text look="small" tone="muted">
						{where}
					</Text>
				</Line>
			))}
			{shown < lines.length ? (
				<Row>
					<Button
						kind="link"
						label={text.review.showMore(count - shown)}
						onPress={() => setShown(shown + SHOWN_WITH_EACH_TAP)}
					/>
				</Row>
			) : (
				count > lines.length && <Text tone="muted">{text.review.notListed(count - lines.length)}</Text>
			)}
		</Column>
	);
}
