import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MODULES } from "@/data/modules";
import { text } from "@/i18n";

import { Header } from "./Header";
import { TabBar } from "./TabBar";

export function ModuleTabs() {
	const { left, right } = useSafeAreaInsets();
	return (
		<Tabs
			tabBar={({ state, navigation }) => (
				<TabBar current={state.routes[state.index]?.name} onOpen={(name) => navigation.navigate(name)} />
			)}
			screenOptions={{
				header: ({ options }) => <Header title={options.title ?? ""} />,
				sceneStyle: { paddingLeft: left, paddingRight: right },
			}}
		>
			<Tabs.Screen name="index" options={{ title: text.frame.titles.home }} />
			{MODULES.map(({ id }) => (
				<Tabs.Screen key={id} name={id} options={{ title: text.frame.modules[id].title }} />
			))}
		</Tabs>
	);
}
