import { type ReactNode, useEffect, useState } from "react";

import type { Fleet } from "@/contract/account";
import type { ListedUser } from "@/contract/admin";
import type { Aircraft } from "@/contract/aircraft";
import type { PublishedFile } from "@/contract/publishing";
import { adminApi } from "@/services/admin-api";
import type { ApiFailure } from "@/services/api";
import { syncNow } from "@/store/sync";
import { useOnline } from "@/store/useSync";

/** The whole operator, which is more than the admin's own package holds. */
export type OperatorData = { users: ListedUser[]; fleets: Fleet[]; aircraft: Aircraft[]; files: PublishedFile[] };

export type SectionProps = { data: OperatorData; toolbar: ReactNode; isOffline: boolean; onChanged: () => void };

type Loaded = { status: "ok"; value: OperatorData } | ApiFailure;

async function load(): Promise<Loaded> {
	const [users, fleets, aircraft, files] = await Promise.all([
		adminApi.listUsers(),
		adminApi.listFleets(),
		adminApi.listAircraft(),
		adminApi.listPublished(),
	]);
	if (users.status !== "ok") return users;
	if (fleets.status !== "ok") return fleets;
	if (aircraft.status !== "ok") return aircraft;
	if (files.status !== "ok") return files;
	const value = { users: users.value, fleets: fleets.value, aircraft: aircraft.value, files: files.value };
	return { status: "ok", value };
}

/** The last data stays through a failure, so that a form that is open keeps what was typed. */
export function useOperatorData() {
	const online = useOnline();
	const [data, setData] = useState<OperatorData>();
	const [failure, setFailure] = useState<ApiFailure>();
	const [loads, setLoads] = useState(0);

	useEffect(() => {
		let isLatest = true;
		void load().then((loaded) => {
			if (!isLatest) return;
			setFailure(loaded.status === "ok" ? undefined : loaded);
			if (loaded.status === "ok") setData(loaded.value);
		});
		return () => {
			isLatest = false;
		};
	}, [loads, online]);

	const reload = () => setLoads((count) => count + 1);

	/** After a change, which the admin's own tablet should get too. */
	function refresh() {
		reload();
		void syncNow();
	}

	return { data, failure, reload, refresh };
}
