import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import type { Tone } from "@/constants/palettes";
import { formatAge } from "@/formats/utc";
import { closes, isConditionReport } from "@/formats/weather/in-force";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { CheckedForm } from "../useCheckedForm";
import { joined } from "../words/figures";

import type { CheckedNotice } from "./check-notices";
import { describeNotice, describeValidity } from "./describe-notice";

const words = text.performance.notices;

/** A line for each notice that changes the runway, and one for all that only name it. A tap opens their text. */
export function RunwayNotices({ ident, checkedForm }: { ident: string; checkedForm: CheckedForm }) {
	const { notices, screen, edit } = checkedForm;
	const { now, fetchedAge } = checkedForm.reports;
	const { length } = useUnits();
	const [reading, setReading] = useState(false);
	if (notices.length === 0) return null;

	const summaryOf = ({ effect }: CheckedNotice) => describeNotice(effect, screen, length);
	const classed = notices.filter(summaryOf);
	const others = notices.filter((notice) => !summaryOf(notice));
	const fetched = fetchedAge && words.fetched(fetchedAge);

	function timesOf({ notam, effect, expired }: CheckedNotice) {
		const hasBegun = !notam.start || new Date(notam.start) <= now;
		if (isConditionReport(effect) && notam.start && hasBegun)
			return joined([expired && words.expired, words.observed(formatAge(notam.start, now))]);
		return joined([describeValidity(hasBegun ? { ...notam, start: null } : notam), fetched]);
	}

	return (
		<Column gap="hair">
			{classed.map((notice, index) => (
				<Row key={index}>
					<Line
						title={`${notice.notam.id}: ${summaryOf(notice)}`}
						detail={timesOf(notice)}
						tone={closes(notice, screen) ? "danger" : notice.expired ? "muted" : "caution"}
						onPress={() => setReading(true)}
					/>
					{notice.apply && (
						<Button
							kind="soft"
							label={words.apply}
							aria-label={words.applyNotice(notice.notam.id)}
							onPress={() => notice.apply && edit(notice.apply)}
						/>
					)}
				</Row>
			))}
			{others.length > 0 && (
				<Row>
					<Line
						title={words.toRead(others.length, ident)}
						detail={joined([fetched])}
						tone="accent"
						onPress={() => setReading(true)}
					/>
				</Row>
			)}
			{reading && (
				<Dialog
					title={words.title(ident)}
					onClose={() => setReading(false)}
					actions={<Button kind="primary" label={text.common.done} onPress={() => setReading(false)} />}
				>
					{[...classed, ...others].map(({ notam, expired }, index) => (
						<Column key={index} role="article" aria-label={notam.id} gap="hair">
							<Text look="strong">{joined([notam.id, expired && words.expired])}</Text>
							<Text look="small" tone="muted">
								{joined([describeValidity(notam), fetched])}
							</Text>
							<Text selectable>{notam.text}</Text>
						</Column>
					))}
				</Dialog>
			)}
		</Column>
	);
}

function Line({ title, detail, tone, onPress }: { title: string; detail: string; tone: Tone; onPress: () => void }) {
	return (
		<Touchable style={styles.line} onPress={onPress}>
			<Icon name="document-text-outline" tone={tone} />
			<Column grow gap="hair">
				<Text look="smallStrong" tone={tone}>
					{title}
				</Text>
				<Text look="small" tone="muted">
					{detail}
				</Text>
			</Column>
		</Touchable>
	);
}

const styles = StyleSheet.create({ line: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.close } });
