import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { publishRequestSchema } from "@/contract/admin";
import type { PackageFile } from "@/contract/package";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { DownloadButton } from "../DownloadButton";
import { useAdminForm } from "../useAdminForm";

const words = text.admin.publish;

const KINDS = (["database", "airports", "mel", "checklists", "document"] as const).map((value) => ({
	value,
	label: words.kinds[value],
}));

export const usePublishForm = (current: PackageFile | undefined) =>
	useAdminForm(publishRequestSchema, {
		kind: current?.kind ?? "database",
		version: "",
		variant: (current?.kind === "database" && current.variant) || "",
		typeCode: current && "typeCode" in current ? current.typeCode : "",
		manual: current?.kind === "document" ? current.manual : "",
		title: current?.kind === "document" ? current.title : "",
	});

type Props = { form: ReturnType<typeof usePublishForm>; current: PackageFile | undefined };

/** Which package the file is a version of. For the next version of `current`, only the version can be typed. */
export function PublishFields({ form: { field, entry }, current }: Props) {
	const { kind } = entry;
	const database = current?.kind === "database" ? current : undefined;
	return (
		<>
			{current ? (
				<Text tone="muted">{words.inUse(current.version)}</Text>
			) : (
				<>
					<Select {...field("kind")} label={words.kind} options={KINDS} />
					{kind === "database" && <Field {...field("variant")} label={words.variant} note={words.variantNote} />}
					{(kind === "mel" || kind === "checklists") && (
						<Field {...field("typeCode")} label={text.admin.aircraft.type} keypad="code" />
					)}
					{kind === "document" && (
						<>
							<Field {...field("manual")} label={words.manual} autoCapitalize="words" />
							<Field {...field("title")} label={words.title} autoCapitalize="sentences" />
						</>
					)}
				</>
			)}
			{kind === "database" ? (
				<Row>
					<DownloadButton
						label={database ? words.ownWorkbook : words.sampleWorkbook}
						download={() => adminApi.saveWorkbook(words.workbookName(database), database?.id)}
					/>
				</Row>
			) : (
				<Field {...field("version")} label={words.version} />
			)}
		</>
	);
}
