import { router } from "expo-router";

/** As a parameter, since an item's number may hold a space or a slash. */
export const openItem = (number: string) => router.push({ pathname: "/mel/[id]", params: { id: number } });
