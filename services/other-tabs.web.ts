import type { OnOtherTabWrite } from "./platform";

export const onOtherTabWrite: OnOtherTabWrite = (listener) =>
	window.addEventListener("storage", ({ key, newValue }) => {
		if (key !== null && newValue !== null) listener(key, newValue);
	});
