import { isCalculationData, type Manifest, type PackageFile } from "@/contract/package";

/** The type whose figures depend on this file. */
const typeAtStake = (file: PackageFile) => (file.kind === "database" || file.kind === "mel" ? file.typeCode : null);

/**
 * As much of the server's offer as can be used with the files that have arrived.
 *
 * A type's aircraft, databases and MEL change together or not at all, since a mix could lose a penalty or pair an
 * index with the wrong formula. Any other file keeps its previous version by itself. Deferrals are always the
 * server's latest: one that an older MEL does not know stops calculations, where leaving it out would hide it.
 */
export function consistentPackage(
	previous: Manifest | null,
	offered: Manifest,
	hasArrived: (file: PackageFile) => boolean,
): Manifest {
	const absent = offered.files.filter((file) => !hasArrived(file));
	if (absent.length === 0) return offered;

	const heldTypes = new Set(absent.flatMap((file) => typeAtStake(file) ?? []));
	const isHeld = (file: PackageFile) => heldTypes.has(typeAtStake(file) ?? "");
	const previousFiles = previous?.files ?? [];
	const previousAircraft = previous?.aircraft ?? [];

	return {
		...offered,
		dataStamp: absent.some(isCalculationData) ? undefined : offered.dataStamp,
		files: [
			...previousFiles.filter(isHeld),
			...offered.files
				.filter((file) => !isHeld(file))
				.flatMap((file) => (hasArrived(file) ? file : previousFiles.filter(({ id }) => id === file.id))),
		],
		aircraft: offered.aircraft.flatMap((aircraft) =>
			heldTypes.has(aircraft.typeCode)
				? previousAircraft.filter(({ id, typeCode }) => id === aircraft.id && typeCode === aircraft.typeCode)
				: aircraft,
		),
	};
}
