import { createHash } from "node:crypto";

import type { Aircraft } from "@/contract/aircraft";
import { isCalculationData, type Manifest, type PackageFile } from "@/contract/package";

type Published = Pick<Manifest, "aircraft" | "files">;

/** The aircraft of these fleets, and the files that their crews need. */
export function shareOfFleets(published: Published, fleetIds: string[]): Published {
	const aircraft = published.aircraft.filter(({ fleetId }) => fleetIds.includes(fleetId));
	return { aircraft, files: published.files.filter((file) => isFor(aircraft, file)) };
}

function isFor(aircraft: Aircraft[], file: PackageFile): boolean {
	switch (file.kind) {
		case "database":
			return aircraft.some(({ perfDbId }) => perfDbId === file.id);
		case "mel":
		case "checklists":
			return aircraft.some(({ typeCode }) => typeCode === file.typeCode);
		case "airports":
		case "document":
			return true;
	}
}

export function dataStampOf({ aircraft, files }: Published): string {
	const checksums = files.filter(isCalculationData).map(({ checksum }) => checksum);
	return createHash("sha256")
		.update(JSON.stringify([aircraft, checksums]))
		.digest("hex");
}
