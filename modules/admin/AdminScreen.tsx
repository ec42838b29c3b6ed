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
import { RestoreBanner } from "./RestoreBanner";
import { UsersSection } from "./UsersSection";
import { LogSection } from "./log/LogSection";
import { PublishSection } from "./publish/PublishSection";
import { useOperatorData } from "./useOperatorData";

const words = text.admin;

const SECTIONS = {
	publish: PublishSection,
	fleets: FleetsSection,
	aircraft: AircraftSection,
	users: UsersSection,
	log: LogSection,
};

/** In the order in which a new operator is set up. */
const OPTIONS = (["publish", "fleets", "aircraft", "users", "log"] as const).map((value) => ({
	value,
	label: words[value].section,
}));

export function AdminScreen() {
	const isAdmin = useSession(({ session }) => session?.user.role === "admin");
	return isAdmin ? <Sections /> : <EmptyState icon="lock-closed-outline" title={words.adminsOnly} />;
}

function Sections() {
	const { data, failure, reload, refresh } = useOperatorData();
	const [section, setSection] = useState<keyof typeof SECTIONS>("publish");
	const tryAgain = <Button label={text.common.tryAgain} onPress={refresh} />;
	if (!data) {
		if (!failure) return <Spinner />;
		return (
			<EmptyState icon="cloud-offline-outline" title={describeApiFailure(failure)}>
				{tryAgain}
			</EmptyState>
		);
	}

	function open(next: typeof section) {
		setSection(next);
		reload();
	}

	const Section = SECTIONS[section];
	const toolbar = (
		<>
			<FailureBanner failure={failure} action={tryAgain} />
			<RestoreBanner onChanged={refresh} />
			<ChipChoice label={words.sections} options={OPTIONS} value={section} onChange={open} />
		</>
	);
	return <Section {...{ data, toolbar }} isOffline={failure?.status === "unreachable"} onChanged={refresh} />;
}
