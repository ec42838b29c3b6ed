import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { publishRequestSchema } from "@/contract/admin";
import type { PackageFile } from "@/contract/package";
import type { PublishConditions, PublishPreview, PublishReply } from "@/contract/publishing";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { FailureBanner } from "../FailureBanner";
import type { FormProps } from "../FormDialog";
import { DatabaseReview } from "../review/DatabaseReview";
import { useAdminForm } from "../useAdminForm";

import { Reach, RunwayChangeList } from "./Effect";
import { FileChoice, useFileChoice } from "./FileChoice";

const words = text.admin.publish;

const KINDS = (["database", "airports", "mel", "checklists", "document"] as const).map((value) => ({
	value,
	label: words.kinds[value],
}));

/** With a current package, the form is for its next version, and only the version can be typed. */
const entryFor = (current: PackageFile | undefined) => ({
	kind: current?.kind ?? "database",
	version: "",
	variant: (current?.kind === "database" && current.variant) || "",
	typeCode: current && "typeCode" in current ? current.typeCode : "",
	manual: current?.kind === "document" ? current.manual : "",
	title: current?.kind === "document" ? current.title : "",
});

/** One `Dialog` shows the form, then what would happen, then the outcome: iOS presents no modal while another closes. */
export function PublishForm({ current, onClose, onChanged }: FormProps & { current: PackageFile | undefined }) {
	const form = useAdminForm(publishRequestSchema, entryFor(current));
	const { kind } = form.entry;
	const choice = useFileChoice(kind);
	const [upload] = useState(() => new AbortController());
	const [sent, setSent] = useState(0);
	const [preview, setPreview] = useState<PublishPreview>();
	const [isConfirmed, setIsConfirmed] = useState(false);
	const [published, setPublished] = useState<PublishReply>();

	const file = choice.usable;
	const controls = { signal: upload.signal, onUploadProgress: setSent };

	function check() {
		setSent(0);
		form.submit(
			file && ((request) => adminApi.preview({ ...request, newVersionOf: current?.id }, file, controls)),
			setPreview,
		);
	}

	function publish({ replaces }: PublishPreview) {
		setSent(0);
		const conditions: PublishConditions = {
			newVersionOf: current?.id,
			replaces: replaces?.checksum ?? "nothing",
			confirmSuspects: isConfirmed ? "true" : undefined,
		};
		form.submit(file && ((request) => adminApi.publish({ ...request, ...conditions }, file, controls)), (reply) => {
			setPublished(reply);
			onChanged();
		});
	}

	function back() {
		form.clearFailure();
		setPreview(undefined);
		setIsConfirmed(false);
	}

	function cancel() {
		upload.abort();
		// An upload that had all arrived is published all the same.
		if (form.busy && preview) onChanged();
		onClose();
	}

	const progress = form.busy && (
		<>
			<Meter label={words.progress} share={sent} />
			<Text look="small">{sent < 1 ? words.uploading(Math.floor(sent * 100)) : words.checking}</Text>
		</>
	);

	if (published) {
		return (
			<Dialog
				title={words.published}
				onClose={onClose}
				actions={<Button kind="primary" label={text.common.done} onPress={onClose} />}
			>
				<Text look="strong">{words.edition(published.file)}</Text>
				<Reach effect={published} kind={kind} />
			</Dialog>
		);
	}
	if (preview) {
		const { replaces, runwayChanges, review, needsConfirmation } = preview;
		return (
			<Dialog
				title={words.beforePublishing}
				onClose={cancel}
				actions={
					<>
						{needsConfirmation && (
							<Row style={styles.confirmation}>
								<Chip
									icon={isConfirmed ? "checkbox" : "square-outline"}
									label={words.confirmSuspects}
									on={isConfirmed}
									onPress={() => setIsConfirmed(!isConfirmed)}
								/>
							</Row>
						)}
						<Button label={text.common.cancel} onPress={cancel} />
						<Button label={words.back} disabled={form.busy} onPress={back} />
						<Button
							kind="primary"
							label={words.confirm}
							disabled={needsConfirmation && !isConfirmed}
							busy={form.busy}
							onPress={() => publish(preview)}
						/>
					</>
				}
			>
				<FailureBanner failure={form.failure} />
				{progress}
				<Text look="strong">{words.edition(preview)}</Text>
				{replaces ? (
					<Banner signal={current ? "accent" : "caution"} title={words.replaces(words.edition(replaces))} />
				) : (
					<Text>{words.replacesNothing}</Text>
				)}
				<Reach effect={preview} kind={kind} />
				{runwayChanges && <RunwayChangeList changes={runwayChanges} />}
				{review && <DatabaseReview review={review} />}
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
					<Button kind="primary" label={words.check} busy={form.busy} onPress={check} />
				</>
			}
		>
			<FailureBanner failure={form.failure} />
			{current ? (
				<Text tone="muted">{words.inUse(current.version)}</Text>
			) : (
				<>
					<Select {...form.field("kind")} label={words.kind} options={KINDS} />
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
				</>
			)}
			{kind !== "database" && <Field {...form.field("version")} label={words.version} />}
			<FileChoice choice={choice} isRequired={form.tried} />
			{progress}
		</Dialog>
	);
}

const styles = StyleSheet.create({ confirmation: { width: "100%" } });
