import type { ReactNode } from "react";

import type { VeilGroupProps } from "./VeilGroup";

// A rule in the page's own style sheet joins the two, so one attribute veils dozens and none is drawn again.

export function VeilGroup({ hides, children }: VeilGroupProps) {
	return (
		<div data-veils={hides ? "" : undefined} style={{ display: "contents" }}>
			{children}
		</div>
	);
}

export function InGroup({ children }: { children: ReactNode }) {
	return (
		<div data-in-group style={{ display: "contents" }}>
			{children}
		</div>
	);
}
