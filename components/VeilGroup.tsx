import { createContext, type ReactNode, use } from "react";

import { Veil } from "./Standby";

const Hides = createContext(false);

export type VeilGroupProps = { hides: boolean; children: ReactNode };

/** Veils every `InGroup` within it, and leaves the rest in view. */
export function VeilGroup({ hides, children }: VeilGroupProps) {
	return <Hides value={hides}>{children}</Hides>;
}

export function InGroup({ children }: { children: ReactNode }) {
	return <Veil hides={use(Hides)}>{children}</Veil>;
}
