import { EmptyState } from "@/components/EmptyState";
import { text } from "@/i18n";

export type FailureReason = keyof typeof text.documents.failures;

export function ViewerFailure({ reason }: { reason: FailureReason }) {
	return <EmptyState icon="alert-circle-outline" {...text.documents.failures[reason]} />;
}
