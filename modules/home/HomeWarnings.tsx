import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { router } from "expo-router";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { formatUtcDateTime } from "@/formats/utc";
import { useAircraft, useFleetAircraft } from "@/hooks/useAircraft";
import { useNow } from "@/hooks/useNow";
import { useAircraftWithExpiredDeferrals, useOpenDeferrals } from "@/hooks/useOpenDeferrals";
import { text } from "@/i18n";
import { usePackage } from "@/store/usePackage";
import { useSession } from "@/store/useSession";
import { useLastSync } from "@/store/useSync";

const words = text.home.warnings;

const EXPIRY_NOTICE_MS = 3 * millisecondsInDay;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

export function HomeWarnings() {
	return (
		<>
			<RestoredServer />
			<ExpiredDeferrals />
			<SessionExpiry />
			<WrongClock />
		</>
	);
}

function RestoredServer() {
	const restore = usePackage(({ manifest }) => manifest?.restore);
	const { title, ahead, level } = text.sync.restore;
	return restore && <Banner signal="caution" title={title} detail={restore.isTabletAhead ? ahead : level} />;
}

function ExpiredDeferrals() {
	const aircraft = useAircraft();
	const fleet = useFleetAircraft();
	const affected = useAircraftWithExpiredDeferrals();
	const open = useOpenDeferrals(aircraft?.id);
	const expired = open.status === "ready" ? open.value.filter((deferral) => deferral.expired) : [];
	const others = fleet.filter(({ id }) => id !== aircraft?.id && affected.includes(id));
	return (
		<>
			{aircraft && expired.length > 0 && (
				<Banner
					signal="danger"
					title={words.expired([aircraft.registration])}
					detail={words.stillApplies(expired.map(({ melItemNumber, item }) => `${melItemNumber} ${item?.title ?? ""}`))}
					action={<Button kind="link" label={text.cockpit.openMel} onPress={() => router.navigate("/mel")} />}
				/>
			)}
			{others.length > 0 && <Banner signal="caution" title={words.expired(others.map((each) => each.registration))} />}
		</>
	);
}

function SessionExpiry() {
	const expiresAt = useSession(({ session }) => session?.expiresAt);
	const now = useNow(millisecondsInMinute);
	if (!expiresAt || Date.parse(expiresAt) - now.getTime() > EXPIRY_NOTICE_MS) return null;
	return (
		<Banner
			signal="caution"
			{...words.sessionEnds(formatUtcDateTime(expiresAt))}
			action={<Button kind="link" label={words.renew} onPress={() => router.navigate("/renew-session")} />}
		/>
	);
}

function WrongClock() {
	const offsetMs = useLastSync((last) => last.clockOffsetMs);
	if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return null;
	return <Banner signal="caution" {...words.clock(Math.round(offsetMs / millisecondsInMinute))} />;
}
