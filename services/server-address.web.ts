import type { ServerAddress } from "./platform";

export const serverAddress: ServerAddress = () => window.location.origin;
