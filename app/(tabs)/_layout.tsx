import { ModuleTabs } from "@/modules/frame/ModuleTabs";
import { SheetReporter } from "@/modules/weight-balance/SheetReporter";

export default function TabsLayout() {
	return (
		<>
			<ModuleTabs />
			<SheetReporter />
		</>
	);
}
