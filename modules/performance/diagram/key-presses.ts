import { Platform } from "react-native";

type KeyEvent = { key: string; preventDefault: () => void };

/** Props that let a view take the focus and act on these keys in a browser. Other keys keep their meaning. */
export function keyPresses(actions: Partial<Record<string, () => void>>) {
	if (Platform.OS !== "web") return {};
	return {
		tabIndex: 0 as const,
		onKeyDown(event: KeyEvent) {
			const act = actions[event.key];
			if (!act) return;
			event.preventDefault();
			act();
		},
	};
}
