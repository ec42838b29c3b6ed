import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { PackageFile } from "@/contract/package";
import { formatUtcDate, formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { RemoveButton } from "../ConfirmedAction";
import { SectionList } from "../SectionList";
import type { SectionProps } from "../useOperatorData";

import { PublishForm } from "./PublishForm";

const words = text.admin.publish;

const ICONS = {
	database: "speedometer-outline",
	airports: "map-outline",
	mel: "construct-outline",
	checklists: "checkbox-outline",
	document: "document-text-outline",
} as const;

function kindOf(file: PackageFile) {
	if (file.kind === "database") return words.databaseFor(file);
	return file.kind === "document" ? file.manual : words.kinds[file.kind];
}

export function PublishSection({ data, toolbar, isOffline, onChanged }: SectionProps) {
	return (
		<SectionList
			{...{ words, toolbar, isOffline }}
			items={data.files}
			// The library is long, so it sorts last.
			nameOf={(file) => `${file.kind === "document" ? "~" : ""} ${kindOf(file)} ${file.title}`}
			row={(file, revise) => (
				<ListRow
					icon={ICONS[file.kind]}
					title={file.title}
					detail={`${kindOf(file)} · ${words.versionOf(file.version, formatUtcDate(file.publishedAt))}`}
					badges={file.kind === "database" && !file.forFlight && <Badge signal="caution" label={words.notForFlight} />}
					actions={
						<RemoveButton
							words={words.withdraw(file.title)}
							disabled={isOffline}
							send={() => adminApi.withdraw(file.id)}
							onChanged={onChanged}
						/>
					}
					onPress={revise}
				>
					{file.confirmation && (
						<Text look="small" tone="muted">
							{words.confirmed(
								file.confirmation.suspectCount,
								file.confirmation.by,
								formatUtcDateTime(file.confirmation.at),
							)}
						</Text>
					)}
				</ListRow>
			)}
			form={(current, onClose) => <PublishForm {...{ current, onClose, onChanged }} />}
		/>
	);
}
