import type { ServerAddress } from "./platform";

export const serverAddress: ServerAddress = () => process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") || null;
