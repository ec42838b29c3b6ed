import { Banner } from "@/components/Banner";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { PackageKind } from "@/contract/package";
import type { PublishEffect, PublishPreview, RunwayChanges } from "@/contract/publishing";
import { text } from "@/i18n";

import { DatabaseReview } from "../review/DatabaseReview";

const words = text.admin.publish;

type PreviewProps = { preview: PublishPreview; kind: PackageKind; isMeantToReplace: boolean };

export function Preview({ preview, kind, isMeantToReplace }: PreviewProps) {
	const { replaces, runwayChanges, review } = preview;
	return (
		<>
			<Text look="strong">{words.edition(preview)}</Text>
			{replaces ? (
				<Banner signal={isMeantToReplace ? "accent" : "caution"} title={words.replaces(words.edition(replaces))} />
			) : (
				<Text>{words.replacesNothing}</Text>
			)}
			<Reach effect={preview} kind={kind} />
			{runwayChanges && <RunwayChangeList changes={runwayChanges} />}
			{review && <DatabaseReview review={review} />}
		</>
	);
}

/** Whom a file reaches, and what to look out for. It reads the same before and after publishing. */
export function Reach({
	effect: { aircraft, outdatedUsers, warnings },
	kind,
}: {
	effect: PublishEffect;
	kind: PackageKind;
}) {
	return (
		<>
			{aircraft?.length === 0 ? (
				<Banner
					signal="caution"
					title={words.reachesNone}
					detail={kind === "database" ? words.assignIt : words.checkType}
				/>
			) : (
				<Text>{aircraft ? words.reaches(aircraft) : words.reachesAll}</Text>
			)}
			{outdatedUsers.length > 0 && (
				<Banner signal="caution" title={words.outdated} detail={words.outdatedUsers(outdatedUsers)} />
			)}
			{warnings.length > 0 && <Banner signal="caution" title={words.warnings} detail={warnings.join("\n")} />}
		</>
	);
}

function RunwayChangeList({ changes: { count, first } }: { changes: RunwayChanges }) {
	return (
		<Column>
			<Text look="eyebrow" role="heading" aria-level={3}>
				{words.runwaysChanged(count)}
			</Text>
			{first.map(({ runway, kind, details }) => (
				<Column key={runway} gap="hair">
					<Text look="smallStrong" tone={kind === "longer" ? "caution" : "text"}>
						{words.runwayChange[kind](runway)}
					</Text>
					{details.length > 0 && <Text look="small">{details.join("\n")}</Text>}
				</Column>
			))}
			{count > first.length && <Text tone="muted">{words.more(count - first.length)}</Text>}
		</Column>
	);
}
