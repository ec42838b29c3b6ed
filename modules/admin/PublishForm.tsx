import { useEffect, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { maxUploadBytes, maxUploadMb, publishRequestSchema } from "@/contract/admin";
import type { PackageFile } from "@/contract/package";
import type { PublishReply } from "@/contract/publishing";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";
import { type PickedFile, pickFile, releasePickedFiles } from "@/services/file-picker";

import { FailureBanner } from "./FailureBanner";
import type { FormProps } from "./FormDialog";
import { useAdminForm } from "./useAdminForm";

const words = text.admin.publish;

const KINDS = (["database", "airports", "mel", "checklists", "document"] as const).map((value) => ({
	value,
	label: words.kinds[value],
}));

/** With a current package, the form starts as its next version. */
const entryFor = (current: PackageFile | undefined) => ({
	kind: current?.kind ?? "database",
	version: "",
	variant: (current?.kind === "database" && current.variant) || "",
	typeCode: current && "typeCode" in current ? current.typeCode : "",
	manual: current?.kind === "document" ? current.manual : "",
	title: current?.kind === "document" ? current.title : "",
});

export function PublishForm({ current, onClose, onChanged }: FormProps & { current: PackageFile | undefined }) {
	const form = useAdminForm(publishRequestSchema, entryFor(current));
	const [file, setFile] = useState<PickedFile | null>(null);
	const [asked, setAsked] = useState(false);
	const [notOpened, setNotOpened] = useState(false);
	const [sent, setSent] = useState(0);
	const [upload] = useState(() => new AbortController());
	const [published, setPublished] = useState<PublishReply>();
	const { kind } = form.entry;
	useEffect(() => releasePickedFiles, []);

	const tooLarge = (file?.size ?? 0) > maxUploadBytes(kind);
	const absence = notOpened ? words.notOpened : asked && !file && words.noFile;
	const fileProblem = tooLarge ? words.tooLarge(maxUploadMb(kind)) : absence;

	function choose() {
		setNotOpened(false);
		pickFile().then(
			(picked) => setFile(picked ?? file),
			() => {
				setFile(null);
				setNotOpened(true);
			},
		);
	}

	function publish() {
		setAsked(true);
		if (!file || tooLarge) return;
		setSent(0);
		form.submit(
			(request) => adminApi.publish(request, file, upload.signal, setSent),
			(reply) => {
				setPublished(reply);
				onChanged();
			},
		);
	}

	function cancel() {
		upload.abort();
		// An upload that had all arrived is published all the same.
		if (form.busy) onChanged();
		onClose();
	}

	// One `Dialog` shows the form and then the outcome: iOS presents no modal while another is closing.
	if (published) {
		const {
			file: { title, version },
			warnings,
		} = published;
		return (
			<Dialog
				title={words.published}
				onClose={onClose}
				actions={<Button kind="primary" label={text.common.done} onPress={onClose} />}
			>
				<Text>{words.reaches(title, version)}</Text>
				{warnings.length > 0 && <Banner signal="caution" title={words.warnings} detail={warnings.join("\n")} />}
			</Dialog>
		);
	}
	return (
		<Dialog
			title={current ? words.revise(current.title) : words.add}
			onClose={cancel}
			actions={
				<>
					<Button label={text.common.cancel} onPress={cancel} />
					<Button kind="primary" label={words.confirm} busy={form.busy} onPress={publish} />
				</>
			}
		>
			<FailureBanner failure={form.failure} />
			<Select {...form.field("kind")} label={words.kind} options={KINDS} disabled={!!current} />
			{kind === "database" && <Field {...form.field("variant")} label={words.variant} note={words.variantNote} />}
			{(kind === "mel" || kind === "checklists") && (
				<Field {...form.field("typeCode")} label={text.admin.aircraft.type} keypad="code" />
			)}
			{kind === "document" && (
				<>
					<Field {...form.field("manual")} label={words.manual} autoCapitalize="words" />
					<Field {...form.field("title")} label={words.title} autoCapitalize="sentences" />
				</>
			)}
			{kind !== "database" && (
				<Field {...form.field("version")} label={words.version} note={current && words.inUse(current.version)} />
			)}
			<Row>
				<Button icon="attach-outline" label={words.choose} onPress={choose} />
				<Text look="small" numberOfLines={2} style={{ flex: 1 }}>
					{file?.name}
				</Text>
			</Row>
			<Text look="small" tone={fileProblem ? "danger" : "muted"}>
				{fileProblem || words.accepts(words.formats[kind], maxUploadMb(kind))}
			</Text>
			{form.busy && (
				<>
					<Meter label={words.progress} share={sent} />
					<Text look="small">{sent < 1 ? words.uploading(Math.floor(sent * 100)) : words.checking}</Text>
				</>
			)}
		</Dialog>
	);
}
