import { text } from "@/i18n";
import type { ApiFailure } from "@/services/api";

export function describeApiFailure(failure: ApiFailure): string {
	return failure.status === "refused" ? failure.message : text.sync.causes[failure.status];
}
