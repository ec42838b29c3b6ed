import { router } from "expo-router";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, IconButton } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { FlightNews } from "@/components/cockpit/FlightNews";
import { goBack } from "@/components/go-back";
import { GAP } from "@/constants/metrics";
import { useAircraft, useDatabaseEntry, useFlight, useTypeName } from "@/hooks/useAircraft";
import { useFormFactor } from "@/hooks/useFormFactor";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { StorageWarning } from "./StorageWarning";
import { SyncChip } from "./SyncChip";

const { frame } = text;

/** On every screen: which aircraft and flight it is about, and how the data stands. */
export function Header({ title, canGoBack }: { title: string; canGoBack?: boolean }) {
	const styles = useStyles();
	const formFactor = useFormFactor();
	const { top } = useSafeAreaInsets();
	const oneRow = formFactor === "landscape";
	return (
		<View style={[styles.bar, { paddingTop: top + GAP.hair }]}>
			<Row gap="tight">
				{canGoBack && <IconButton label={frame.back} icon="chevron-back" onPress={goBack} style={styles.back} />}
				<Row grow gap="normal">
					<Title>{title}</Title>
					{oneRow && <FlightChips />}
				</Row>
				{formFactor !== "phone" && <NotForFlight />}
				<SyncChip iconOnly={formFactor === "phone"} />
				<IconButton label={frame.titles.history} icon="time-outline" onPress={() => router.navigate("/history")} />
				<IconButton
					label={frame.titles.settings}
					icon="settings-outline"
					onPress={() => router.navigate("/settings")}
				/>
			</Row>
			{!oneRow && <FlightChips />}
			<StorageWarning />
			<FlightNews />
		</View>
	);
}

export function ModalHeader({ title }: { title: string }) {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	// An iOS sheet starts below the status bar.
	return (
		<Row spread style={[styles.bar, { paddingTop: GAP.hair + (Platform.OS === "ios" ? 0 : top) }]}>
			<Title>{title}</Title>
			<Button kind="link" label={text.common.done} onPress={goBack} />
		</Row>
	);
}

function Title({ children }: { children: string }) {
	return (
		<Text look="title" role="heading" aria-level={1} numberOfLines={1} style={useStyles().yielding}>
			{children}
		</Text>
	);
}

function FlightChips() {
	const aircraft = useAircraft();
	const flight = useFlight();
	const typeCode = useTypeName(aircraft);
	const aircraftName = aircraft ? text.common.aircraft({ ...aircraft, typeCode }) : frame.noAircraft;
	const flightName = flight ? text.common.flight(flight) : frame.noFlight;
	return (
		<Row>
			<Chip
				label={aircraftName}
				tone={aircraft ? "text" : "muted"}
				aria-label={frame.aircraftChip(aircraftName)}
				onPress={() => router.navigate("/aircraft")}
			/>
			<Chip
				label={flightName}
				tone={flight ? "text" : "muted"}
				aria-label={frame.flightChip(flightName)}
				onPress={() => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"))}
			/>
		</Row>
	);
}

function NotForFlight() {
	const styles = useStyles();
	const database = useDatabaseEntry(useAircraft());
	if (!database || database.forFlight) return null;
	return (
		<Text look="smallStrong" tone="caution" style={styles.sample}>
			{text.common.notForFlight}
		</Text>
	);
}

const useStyles = paletteStyles((palette) => ({
	bar: {
		paddingLeft: GAP.wide,
		paddingRight: GAP.close,
		paddingBottom: GAP.hair,
		borderBottomWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.bar,
	},
	back: { marginLeft: -GAP.normal },
	yielding: { flexShrink: 1 },
	sample: { marginHorizontal: GAP.close },
}));
