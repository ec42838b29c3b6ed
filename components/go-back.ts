import { router } from "expo-router";

/** A screen opened from a link may have nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));
