import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { describeApiFailure } from "@/components/api-failure";
import type { ApiFailure } from "@/services/api";

export function FailureBanner({ failure, action }: { failure: ApiFailure | undefined; action?: ReactNode }) {
	if (!failure) return null;
	const detail = failure.status === "refused" ? failure.problems?.join("\n") : undefined;
	return <Banner signal="danger" title={describeApiFailure(failure)} {...{ detail, action }} />;
}
