import { useMemo } from "react";

/** The same object for as long as this small piece of plain data stays equal, though a sync rebuilds its source. */
export function useDeepMemo<Data>(data: Data): Data {
	const json = JSON.stringify(data);
	return useMemo(() => JSON.parse(json), [json]);
}
