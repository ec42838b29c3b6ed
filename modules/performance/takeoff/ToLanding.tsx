import { router } from "expo-router";

import { Button } from "@/components/Button";
import { useScopeKey } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { sendSheet } from "@/store/useHandoff";

import { showLanding } from "../form/landing-form";
import type { CheckedForm } from "../useCheckedForm";

/** On to the destination, at the loadsheet's landing weight where there is one. */
export function ToLanding({ sheet }: Pick<CheckedForm, "sheet">) {
	const scope = useScopeKey();
	function open() {
		showLanding("destination");
		if (sheet) sendSheet(scope, sheet, "landing");
		router.navigate("/landing");
	}
	return <Button label={text.takeoff.toLanding} onPress={open} />;
}
