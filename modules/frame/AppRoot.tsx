import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { enableScreens } from "react-native-screens";

import { Toasts } from "@/components/Toasts";
import { useAutoSync } from "@/hooks/useAutoSync";
import { keepAppOffline } from "@/services/offline-shell";
import { startApp } from "@/store/account";
import { useSession } from "@/store/useSession";

import { KeepAwake } from "./KeepAwake";
import { ReadAhead } from "./ReadAhead";
import { RootStack } from "./RootStack";
import { ThemeScope } from "./ThemeScope";

void preventAutoHideAsync();
// Off by default on the web, where tabs out of view would stay within reach of the keyboard.
if (Platform.OS === "web") enableScreens();

export function AppRoot() {
	const [fontsLoaded, fontError] = useFonts({
		Inter_400Regular,
		Inter_600SemiBold,
		Inter_800ExtraBold,
		...Ionicons.font,
	});
	const status = useSession((session) => session.status);
	const ready = status !== "starting" && (fontsLoaded || fontError !== null);

	useEffect(() => {
		void startApp();
		keepAppOffline();
	}, []);
	useEffect(() => {
		if (ready) void hideAsync();
	}, [ready]);
	useAutoSync();

	if (!ready) return null;
	return (
		<GestureHandlerRootView style={styles.fill}>
			<ThemeScope>
				{/* Android draws the app edge to edge, and so under the keyboard. On iOS each scroll view makes room. */}
				<KeyboardAvoidingView enabled={Platform.OS === "android"} behavior="padding" style={styles.fill}>
					<RootStack signedIn={status === "signedIn"} />
				</KeyboardAvoidingView>
				{status === "signedIn" && <ReadAhead />}
				{status === "signedIn" && <KeepAwake />}
				<Toasts />
			</ThemeScope>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
