import type { RecordStanding } from "@/hooks/flight/useStanding";

import { Badge } from "../Badge";
import { Banner } from "../Banner";

type Props = { standing: RecordStanding };

/** Nothing for a record that holds. */
export function StandingBadge({ standing: { status, signal, label } }: Props) {
	return status === "valid" || status === "checking" ? null : <Badge signal={signal} label={label} />;
}

/** Says what has changed under a record, if anything has. */
export function StandingBanner({ standing: { signal, label, lines } }: Props) {
	return lines.length > 0 && <Banner signal={signal} title={label} detail={lines.join("\n")} />;
}
