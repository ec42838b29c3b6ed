import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Dialog } from "@/components/Dialog";
import { Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { Text } from "@/components/Text";
import type { PublishRequest } from "@/contract/admin";
import type { PackageFile } from "@/contract/package";
import type { PublishConditions, PublishPreview, PublishReply } from "@/contract/publishing";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";
import type { PickedFile } from "@/services/file-picker";

import { FailureBanner } from "../FailureBanner";
import type { FormProps } from "../FormDialog";

import { Preview, Reach } from "./Effect";
import { FileChoice, useFileChoice } from "./FileChoice";
import { PublishFields, usePublishForm } from "./PublishFields";

const words = text.admin.publish;

/** What is published is what was checked, whatever was typed or picked meanwhile. */
type Checked = { request: PublishRequest; file: PickedFile; preview: PublishPreview };

/** One `Dialog` shows the form, then what would happen, then the outcome: iOS presents no modal while another closes. */
export function PublishForm({ current, onClose, onChanged }: FormProps & { current: PackageFile | undefined }) {
	const form = usePublishForm(current);
	const choice = useFileChoice(form.entry.kind);
	const [upload] = useState(() => new AbortController());
	const [sent, setSent] = useState(0);
	const [checked, setChecked] = useState<Checked>();
	const [isConfirmed, setIsConfirmed] = useState(false);
	const [published, setPublished] = useState<PublishReply>();

	const controls = { signal: upload.signal, onUploadProgress: setSent };
	const newVersionOf = current?.id;

	function check() {
		const request = form.validate();
		const file = choice.usable;
		if (!request || !file) return;
		setSent(0);
		void form.run(
			() => adminApi.preview({ ...request, newVersionOf }, file, controls),
			(preview) => setChecked({ request, file, preview }),
		);
	}

	function publish({ request, file, preview }: Checked) {
		const conditions: PublishConditions = {
			newVersionOf,
			replaces: preview.replaces?.checksum ?? "nothing",
			confirmSuspects: isConfirmed ? "true" : undefined,
		};
		setSent(0);
		void form.run(
			() => adminApi.publish({ ...request, ...conditions }, file, controls),
			(reply) => {
				setPublished(reply);
				onChanged();
			},
		);
	}

	function back() {
		form.clearFailure();
		setChecked(undefined);
		setIsConfirmed(false);
	}

	function cancel() {
		upload.abort();
		// An upload that had all arrived is published all the same.
		if (checked) onChanged();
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
				<Reach effect={published} kind={published.file.kind} />
			</Dialog>
		);
	}
	if (checked) {
		const { needsConfirmation } = checked.preview;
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
							onPress={() => publish(checked)}
						/>
					</>
				}
			>
				<FailureBanner failure={form.failure} />
				{/* A long review gives way during the upload, so that a refusal is not scrolled out of view. */}
				{progress || <Preview preview={checked.preview} kind={checked.request.kind} isMeantToReplace={!!current} />}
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
			<PublishFields {...{ form, current }} />
			<FileChoice choice={choice} isRequired={form.tried} />
			{progress}
		</Dialog>
	);
}

const styles = StyleSheet.create({ confirmation: { width: "100%" } });
