import { router } from "expo-router";

import { Button } from "@/components/Button";
import { sendWeight } from "@/hooks/flight/sent-weight";
import { text } from "@/i18n";

import { showLanding } from "../form/landing-form";
import type { CheckedForm } from "../useCheckedForm";

/** On to the destination, at the loadsheet's landing weight where there is one. */
export function ToLanding({ sheet }: Pick<CheckedForm, "sheet">) {
	function open() {
		showLanding("destination");
		if (sheet) sendWeight("landing", sheet);
		router.navigate("/landing");
	}
	return <Button label={text.takeoff.toLanding} onPress={open} />;
}
