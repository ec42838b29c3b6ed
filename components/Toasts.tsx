import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { GAP, WIDTH } from "@/constants/metrics";
import type { Signal } from "@/constants/palettes";

import { Banner } from "./Banner";

/** A passing message. What the user must act on belongs in a banner that stays. */
export function toast(signal: Signal, title: string, detail?: string) {
	Toast.show({ type: signal, text1: title, text2: detail, visibilityTime: signal === "danger" ? 8000 : 3000 });
}

const bannerOf = (signal: Signal): ToastConfig[string] =>
	function ToastBanner({ text1 = "", text2, isVisible }) {
		return isVisible && <Banner signal={signal} title={text1} detail={text2} style={styles.toast} />;
	};

const CONFIG: ToastConfig = {
	accent: bannerOf("accent"),
	good: bannerOf("good"),
	caution: bannerOf("caution"),
	danger: bannerOf("danger"),
};

export function Toasts() {
	return <Toast config={CONFIG} type="good" topOffset={useSafeAreaInsets().top + GAP.close} />;
}

const styles = StyleSheet.create({ toast: { width: "92%", maxWidth: WIDTH.dialog } });
