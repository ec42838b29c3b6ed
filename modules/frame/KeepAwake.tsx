import { usePathname } from "expo-router";
import { useEffect } from "react";

import { keepAwake } from "@/services/keep-awake";

/** A crew reads from these without touching them: the calculations, saved ones too, and an open checklist. */
const READ_ALOUD = /^\/(weight-balance|loadsheet|takeoff|landing|checklists\/)/;

export function KeepAwake() {
	const isWanted = READ_ALOUD.test(usePathname());
	useEffect(() => (isWanted ? keepAwake() : undefined), [isWanted]);
	return null;
}
