import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/Dialog";
import { text } from "@/i18n";
import type { ApiOutcome } from "@/services/api";

import { FailureBanner } from "./FailureBanner";
import type { useAdminCall } from "./useAdminForm";

export type FormProps = { onClose: () => void; onChanged: () => void };

type Props<Request> = FormProps & {
	title: string;
	form: ReturnType<typeof useAdminCall> & { validate: () => Request | undefined };
	send: (request: Request) => Promise<ApiOutcome<unknown>>;
	children: ReactNode;
};

/** Closes only once the server has taken the change. */
export function FormDialog<Request>({ title, form, send, onClose, onChanged, children }: Props<Request>) {
	function finish() {
		onChanged();
		onClose();
	}
	function save() {
		const request = form.validate();
		if (request) void form.run(() => send(request), finish);
	}
	function cancel() {
		// A conflict means that the list behind is out of date.
		if (form.failure) onChanged();
		onClose();
	}
	return (
		<ConfirmDialog title={title} confirmLabel={text.common.save} busy={form.busy} onConfirm={save} onClose={cancel}>
			<FailureBanner failure={form.failure} />
			{children}
		</ConfirmDialog>
	);
}
