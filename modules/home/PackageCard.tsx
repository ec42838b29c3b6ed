import { useState } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { PackageFile } from "@/contract/package";
import { formatUtcDate } from "@/formats/utc";
import { useAbsence } from "@/hooks/useAbsence";
import { useAircraft } from "@/hooks/useAircraft";
import { useNow } from "@/hooks/useNow";
import { text } from "@/i18n";
import { usePackage } from "@/store/usePackage";

import { byRelevance, isOld } from "./packages";

const words = text.home.packages;

const IN_VIEW = 8;
const MORE = 50;

export function PackageCard() {
	const files = usePackage(({ manifest }) => manifest?.files) ?? [];
	const aircraft = useAircraft();
	const absence = useAbsence("file");
	const now = useNow(60_000);
	const [count, setCount] = useState(IN_VIEW);
	const listed = byRelevance(files, aircraft);
	const hidden = listed.slice(count);
	return (
		<Card title={words.title}>
			{files.length === 0 && <Text tone="muted">{absence?.title ?? text.common.nothingPublished}</Text>}
			{listed.slice(0, count).map((file) => (
				<PackageLine key={file.id} file={file} old={isOld(file, now)} />
			))}
			{hidden.length > 0 && (
				<Button
					label={words.more(hidden.length, hidden.filter((file) => isOld(file, now)).length)}
					onPress={() => setCount(count + MORE)}
				/>
			)}
		</Card>
	);
}

function PackageLine({ file, old }: { file: PackageFile; old: boolean }) {
	return (
		<Row>
			<Column grow gap="hair">
				<Text look="smallStrong">{words.name(file)}</Text>
				<Text look="small" tone="muted">
					{words.version(file.version, formatUtcDate(file.publishedAt))}
				</Text>
			</Column>
			{old && <Badge signal="caution" label={words.old} />}
		</Row>
	);
}
