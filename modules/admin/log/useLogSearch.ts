import { useEffect, useState } from "react";

import type { LogFilter, LogPage } from "@/contract/log-search";
import { adminApi } from "@/services/admin-api";
import type { ApiFailure } from "@/services/api";

import { useAdminCall } from "../useAdminForm";

const TYPING_PAUSE_MS = 300;

type Found = { filter: LogFilter; page?: LogPage; failure?: ApiFailure };

/** The entries that match. `page` is `undefined` until those of this very filter have come. */
export function useLogSearch(filter: LogFilter, isOffline: boolean) {
	const [found, setFound] = useState<Found>();
	const { busy, failure: moreFailure, run } = useAdminCall();

	useEffect(() => {
		if (isOffline) return;
		let isLatest = true;
		const timer = setTimeout(async () => {
			const outcome = await adminApi.searchLog(filter);
			if (isLatest) setFound(outcome.status === "ok" ? { filter, page: outcome.value } : { filter, failure: outcome });
		}, TYPING_PAUSE_MS);
		return () => {
			isLatest = false;
			clearTimeout(timer);
		};
	}, [filter, isOffline]);

	const { page, failure } = found?.filter === filter ? found : {};

	function showMore() {
		if (!page?.next) return;
		const query = { ...filter, after: page.next };
		void run(
			() => adminApi.searchLog(query),
			({ entries, next }) =>
				setFound((now) =>
					now?.page === page ? { filter, page: { entries: [...page.entries, ...entries], next } } : now,
				),
		);
	}

	return { page, failure: failure ?? moreFailure, isFetchingMore: busy, showMore };
}
