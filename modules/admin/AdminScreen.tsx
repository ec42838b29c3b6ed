import { useState } from "react";

import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { describeApiFailure } from "@/components/api-failure";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { AircraftSection } from "./AircraftSection";
import { FailureBanner } from "./FailureBanner";
import { FleetsSection } from "./FleetsSection";
import { PublishSection } from "./PublishSection";
import { UsersSection } from "./UsersSection";
import { useOperatorData } from "./useOperatorData";

const words = text.admin;

const SECTIONS = { publish: PublishSection, fleets: FleetsSection, aircraft: AircraftSection, users: UsersSection };

/** In the order in which a new operator is set up. */
const OPTIONS = (["publish", "fleets", "aircraft", "users"] as const).map((value) => ({
	value,
	label: words[value].section,
}));

export function AdminScreen() {
	const isAdmin = useSession(({ session }) => session?.user.role === "admin");
	return isAdmin ? <Sections /> : <EmptyState icon="lock-closed-outline" title={words.adminsOnly} />;
}

function Sections() {
	const { data, failure, refresh } = useOperatorData();
	const [section, setSection] = useState<keyof typeof SECTIONS>("publish");
	if (!data) {
		if (!failure) return <Spinner />;
		return (
			<EmptyState icon="cloud-offline-outline" title={describeApiFailure(failure)}>
				<Button label={text.common.tryAgain} onPress={refresh} />
			</EmptyState>
		);
	}

	const Section = SECTIONS[section];
	const toolbar = (
		<>
			<FailureBanner failure={failure} />
			<ChipChoice label={words.sections} options={OPTIONS} value={section} onChange={setSection} />
		</>
	);
	return <Section data={data} toolbar={toolbar} onChanged={refresh} />;
}
