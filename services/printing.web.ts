import type { PrintHtml } from "./platform";

const FRAME_ID = "print-frame";

/** On the web, expo-print prints the whole page and ignores the HTML that it is given. */
export const printHtml: PrintHtml = async (html) => {
	// Some browsers print after `print` has returned, so a frame stays until the next one replaces it.
	document.getElementById(FRAME_ID)?.remove();
	const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html, tabIndex: -1 });
	frame.setAttribute("sandbox", "allow-same-origin allow-modals");
	frame.setAttribute("aria-hidden", "true");
	frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
	await new Promise((loaded) => {
		frame.onload = loaded;
		document.body.append(frame);
	});
	frame.contentWindow?.print();
};
