declare module "react-native-web" {
	import type { CSSProperties } from "react";

	/** Called as a function, it turns a list of styles into class names and an inline style. */
	export const StyleSheet: {
		(styles: unknown[]): [className: string, inline: CSSProperties | undefined];
		create<Sheet>(sheet: Sheet): Sheet;
	};
}
