import { text } from "@/i18n";
import type { ApiFailure } from "@/services/api";

export function describeApiFailure(failure: ApiFailure): string {
	if (failure.status === "refused") return failure.message;
	return failure.status === "unreachable" ? text.common.requiresConnection : text.sync.causes.unreadable;
}
