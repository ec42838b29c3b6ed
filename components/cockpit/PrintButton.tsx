import { text } from "@/i18n";
import { printHtml } from "@/services/printing";

import { Button } from "../Button";
import { toast } from "../Toasts";

const words = text.weightBalance.actions;

/** `html` gives the page at the moment of the tap, or nothing when there is nothing to print. */
export function PrintButton({ html }: { html: () => string | undefined }) {
	function print() {
		const page = html();
		if (page) printHtml(page).catch(() => toast("danger", words.printFailed));
	}
	return <Button icon="print-outline" label={words.print} onPress={print} />;
}
