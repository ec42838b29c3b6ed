import { create } from "zustand";

export type StorageFault =
	/** The last change could not be written, and will be lost if the app closes. */
	| "unsaved"
	/** What was stored could not be read, and the store started empty. */
	| "damaged"
	/** A later version of the app wrote it. It is left as it is, so changes are not kept. */
	| "newer";

/** What is wrong with each persisted store, by its name. Empty when all is well. */
export const useStorageFaults = create<Partial<Record<string, StorageFault>>>()(() => ({}));

export function reportStorageFault(name: string, fault: StorageFault | null): void {
	const { [name]: known = null, ...others } = useStorageFaults.getState();
	if (known !== fault) useStorageFaults.setState(fault ? { ...others, [name]: fault } : others, true);
}
