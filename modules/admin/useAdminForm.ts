import { useState } from "react";
import type { z } from "zod";

import { text } from "@/i18n";
import type { ApiFailure, ApiOutcome } from "@/services/api";

/** One call to the server at a time, with its failure if it had one. */
export function useAdminCall() {
	const [busy, setBusy] = useState(false);
	const [failure, setFailure] = useState<ApiFailure>();

	async function run<Value>(call: () => Promise<ApiOutcome<Value>>, onDone: (value: Value) => void) {
		if (busy) return;
		setBusy(true);
		setFailure(undefined);
		const outcome = await call();
		setBusy(false);
		if (outcome.status === "ok") onDone(outcome.value);
		else setFailure(outcome);
	}

	return { busy, failure, run, clearFailure: () => setFailure(undefined) };
}

function describe(issue: z.core.$ZodIssue): string {
	if (issue.code === "invalid_type" || issue.message === "is required") return text.fields.empty;
	return issue.message.charAt(0).toUpperCase() + issue.message.slice(1);
}

/** A form's entries, checked by the schema that the server checks its request with. */
export function useAdminForm<Entry extends object, Request>(
	schema: z.ZodType<Request>,
	initial: Entry,
	toRequest?: (entry: Entry) => unknown,
) {
	const [entry, setEntry] = useState(initial);
	const [tried, setTried] = useState(false);
	const call = useAdminCall();
	const read = schema.safeParse(toRequest ? toRequest(entry) : entry);

	const change = (changes: Partial<Entry>) => setEntry((before) => ({ ...before, ...changes }));

	/** The props of the control for one entry. */
	function field<Name extends keyof Entry>(name: Name) {
		const issue = tried ? read.error?.issues.find(({ path }) => path.includes(name)) : undefined;
		const onChange = (value: Entry[Name]) => setEntry((before) => ({ ...before, [name]: value }));
		return { value: entry[name], onChange, problem: issue && describe(issue) };
	}

	/** The request, unless a field is wrong. From now on, each wrong field says so. */
	function validate() {
		setTried(true);
		return read.data;
	}

	return { entry, change, field, validate, tried, ...call };
}
