import { Stack } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { text } from "@/i18n";

import { Header, ModalHeader } from "./Header";

const { titles } = text.frame;

/** Every screen that lies over the tabs. One that is not listed here would open without a session. */
const DETAILS = {
	aircraft: titles.aircraftSelect,
	history: titles.history,
	"loadsheet/[id]": titles.savedLoadsheet,
	"takeoff/[id]": titles.savedTakeoff,
	"landing/[id]": titles.savedLanding,
	"mel/[id]": titles.melItem,
	"documents/[id]": titles.document,
	"checklists/[id]": titles.checklist,
	"renew-session": titles.renewSession,
	manage: titles.admin,
};

export function RootStack({ signedIn }: { signedIn: boolean }) {
	const { bottom, left, right } = useSafeAreaInsets();
	const clearOfEdges = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
	return (
		<Stack screenOptions={{ header: ({ options }) => <Header title={options.title ?? ""} canGoBack /> }}>
			<Stack.Protected guard={signedIn}>
				<Stack.Screen name="(tabs)" options={{ headerShown: false }} />
				{Object.entries(DETAILS).map(([name, title]) => (
					<Stack.Screen key={name} name={name} options={{ title, contentStyle: clearOfEdges }} />
				))}
				<Stack.Screen
					name="settings"
					options={{ presentation: "modal", header: () => <ModalHeader title={titles.settings} /> }}
				/>
			</Stack.Protected>
			<Stack.Protected guard={!signedIn}>
				<Stack.Screen name="sign-in" options={{ headerShown: false }} />
			</Stack.Protected>
			<Stack.Screen name="+not-found" options={{ headerShown: false }} />
		</Stack>
	);
}
