import { useEffect } from "react";
import { useStore } from "zustand";

import type { Checklist } from "@/contract/checklist";
import type { MelItem } from "@/contract/mel";
import type { PackageFile, PackageFileOf, PackageKind } from "@/contract/package";
import {
	type AirportIndex,
	byPublication,
	CONTENT,
	type Content,
	contentKey,
	type Loadable,
} from "@/store/package-content";
import { syncNow } from "@/store/sync";
import { usePackage } from "@/store/usePackage";

const LOADING = { status: "loading" } as const;
const MISSING = { status: "missing" } as const;

/** The installed files of one kind, oldest first. */
export function usePackageFiles<Kind extends PackageKind>(kind: Kind): PackageFileOf<Kind>[] {
	const files = usePackage(({ manifest }) => manifest?.files);
	return (files ?? []).filter((file): file is PackageFileOf<Kind> => file.kind === kind).sort(byPublication);
}

/** Reads these files as one, on first use. */
export function useContent<Value>({ cache, load }: Content<Value>, files: PackageFile[]): Loadable<Value> {
	const key = contentKey(files);
	const content = useStore(cache, (entries) => entries[key]?.content);
	useEffect(() => {
		if (files.length === 0 || content) return;
		void load(files).then(() => {
			if (cache.getState()[key]?.content.status === "damaged") void syncNow();
		});
	}, [cache, content, files, key, load]);
	return files.length === 0 ? MISSING : (content ?? LOADING);
}

function useTypeFiles(kind: "mel" | "checklists", typeCode: string | null | undefined): PackageFile[] {
	return usePackageFiles(kind).filter((file) => file.typeCode === typeCode);
}

export const useAirports = (): Loadable<AirportIndex> => useContent(CONTENT.airports, usePackageFiles("airports"));

export const useMelItems = (typeCode: string | null | undefined): Loadable<MelItem[]> =>
	useContent(CONTENT.mel, useTypeFiles("mel", typeCode));

export const useChecklists = (typeCode: string | null | undefined): Loadable<Checklist[]> =>
	useContent(CONTENT.checklists, useTypeFiles("checklists", typeCode));
