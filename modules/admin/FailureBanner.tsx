import { Banner } from "@/components/Banner";
import { describeApiFailure } from "@/components/api-failure";
import type { ApiFailure } from "@/services/api";

export function FailureBanner({ failure }: { failure: ApiFailure | undefined }) {
	if (!failure) return null;
	const detail = failure.status === "refused" ? failure.problems?.join("\n") : undefined;
	return <Banner signal="danger" title={describeApiFailure(failure)} detail={detail} />;
}
