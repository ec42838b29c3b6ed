import { Component } from "react";
import { View } from "react-native";

/**
 * Stands in for react-native-pdf's native view only: the library's own JavaScript runs above it.
 * Like the real one, it reports through `onChange`, in messages of the form "pageChanged|3|10".
 */
export const pdfView = { pageCount: 10, error: null, shown: null };

class NativePdfView extends Component {
	page = 1;
	loadCount = 0;

	send = (...parts) => this.props.onChange({ nativeEvent: { message: parts.join("|") } });

	componentDidMount() {
		pdfView.shown = this;
		this.load();
	}

	/** Any change of a prop that reaches the native side loads the file again, and on iOS goes back to `page`. */
	componentDidUpdate(before) {
		if (JSON.stringify(before) !== JSON.stringify(this.props)) this.load();
	}

	load() {
		this.loadCount++;
		if (pdfView.error) return this.send("error", pdfView.error);
		this.send("loadComplete", pdfView.pageCount, 595, 842, "[]");
		this.turnTo(this.props.page);
	}

	turnTo(page) {
		this.page = page;
		this.send("pageChanged", page, pdfView.pageCount);
	}

	render = () => <View testID="native-pdf" />;
}

export const nativeComponentModule = {
	__esModule: true,
	default: NativePdfView,
	Commands: { setNativePage: (view, page) => view.turnTo(page) },
};
