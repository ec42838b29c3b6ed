import { useEffect, useState } from "react";
import { Image, type ImageSize, StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { lightPalette } from "@/constants/palettes";
import { text } from "@/i18n";

const EMBEDDED = /^data:image\/(png|jpeg|gif|webp);base64,/i;

/** A picture at its own size, or as wide as the page. A document fetches nothing, so it must be part of the file. */
export function Picture({ uri, description }: { uri: string; description: string }) {
	const [size, setSize] = useState<ImageSize | "unreadable">();
	const isEmbedded = EMBEDDED.test(uri);
	useEffect(() => {
		if (!isEmbedded) return;
		Image.getSize(
			uri,
			(width, height) => setSize({ width, height }),
			() => setSize("unreadable"),
		);
	}, [uri, isEmbedded]);

	if (!isEmbedded || size === "unreadable") {
		return <Banner signal="accent" title={text.documents.imageLeftOut(description)} style={styles.note} />;
	}
	if (!size) return null;
	const shape = { maxWidth: size.width, aspectRatio: size.width / size.height };
	return <Image source={{ uri }} aria-label={description} resizeMode="contain" style={[styles.picture, shape]} />;
}

const styles = StyleSheet.create({
	// A chart with a clear background is drawn for white paper.
	picture: { width: "100%", backgroundColor: lightPalette.ground },
	note: { width: "100%" },
});
