import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { GAP, WIDTH } from "@/constants/metrics";
import type { Checklist } from "@/contract/checklist";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { ChecklistItem } from "./ChecklistItem";
import { progressOf, resetRuns, restoreRuns, type Run, setTicked, useRuns } from "./useRuns";
import { useScrollToNext } from "./useScrollToNext";

const words = text.checklists;

/** For so long after a tap, its item takes no second one and nothing moves under the finger. */
const DOUBLE_TAP_MS = 500;

export function ChecklistRun({ checklist, scope }: { checklist: Checklist; scope: string }) {
	const { kind, title, remarks, items } = checklist;
	const { ticked, completedAt, wasRevised } = progressOf(checklist, useRuns());
	const [lastTap, setLastTap] = useState<{ index: number; underNotice: boolean }>();
	const [resetRun, setResetRun] = useState<Run[]>([]);
	const { page, pageEvents, content, next } = useScrollToNext(ticked, !!lastTap);

	useEffect(() => {
		if (!lastTap) return;
		const timer = setTimeout(() => setLastTap(undefined), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [lastTap]);

	function toggle(index: number) {
		const count = index === ticked ? index + 1 : index;
		setTicked(scope, checklist, count);
		setLastTap({ index, underNotice: wasRevised });
		setResetRun([]);
		if (count === items.length) haptics.done();
		else haptics.step();
	}

	return (
		<>
			<Column style={styles.head}>
				<Row>
					<Column grow gap="hair">
						<Row wrap>
							<Text look="title" role="heading" aria-level={2} style={styles.title}>
								{title}
							</Text>
							{kind === "nonnormal" && <Badge signal="caution" label={words.kinds.nonnormal} />}
						</Row>
						<Text look="strong" role="status" tone={completedAt ? "good" : "muted"}>
							{completedAt ? words.completedAt(formatUtcDateTime(completedAt)) : words.progress(ticked, items.length)}
						</Text>
					</Column>
					{resetRun.length > 0 && ticked === 0 && !wasRevised && (
						<Button kind="soft" icon="arrow-undo-outline" label={words.undo} onPress={() => restoreRuns(resetRun)} />
					)}
					<Button
						icon="refresh-outline"
						label={words.reset}
						disabled={ticked === 0}
						onPress={() => setResetRun(resetRuns(scope, checklist))}
					/>
				</Row>
				<Meter label={title} share={ticked / items.length} signal={completedAt ? "good" : "accent"} />
				{(wasRevised || lastTap?.underNotice) && <Banner signal="caution" {...words.revisedSince} />}
			</Column>
			<Page ref={page} {...pageEvents}>
				<View ref={content} collapsable={false} style={styles.items}>
					{remarks && <Text style={styles.remarks}>{remarks}</Text>}
					{items.map((item, index) => (
						<ChecklistItem
							key={index}
							ref={index === Math.min(ticked, items.length - 1) ? next : undefined}
							item={item}
							isTicked={index < ticked}
							isNext={index === ticked}
							isLocked={(index !== ticked && index !== ticked - 1) || index === lastTap?.index}
							onPress={() => toggle(index)}
						/>
					))}
				</View>
			</Page>
		</>
	);
}

const styles = StyleSheet.create({
	head: {
		width: "100%",
		maxWidth: WIDTH.page,
		alignSelf: "center",
		paddingHorizontal: GAP.wide,
		paddingTop: GAP.normal,
		paddingBottom: GAP.tight,
	},
	title: { flexShrink: 1 },
	remarks: { marginBottom: GAP.tight },
	items: { gap: GAP.close },
});
