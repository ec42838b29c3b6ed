import { useEffect, useState } from "react";

import { useAircraft } from "@/hooks/useAircraft";
import { useDatabase } from "@/hooks/useDatabase";
import { useAirports, useMelItems } from "@/hooks/usePublished";

const STEP_MS = 100;

function Database() {
	useDatabase();
	return null;
}

function Airports() {
	useAirports();
	return null;
}

function Mel() {
	useMelItems(useAircraft()?.typeCode);
	return null;
}

const READERS = [Database, Airports, Mel];

/** Once Home is up, reads what the modules will need, one file at a time, so that none of them opens on a wait. */
export function ReadAhead() {
	const [started, setStarted] = useState(0);
	useEffect(() => {
		if (started === READERS.length) return;
		const timer = setTimeout(() => setStarted(started + 1), STEP_MS);
		return () => clearTimeout(timer);
	}, [started]);
	return READERS.slice(0, started).map((Reader, position) => <Reader key={position} />);
}
