import type { OnOtherTabWrite } from "./platform";

/** A tablet runs one copy of the app. */
export const onOtherTabWrite: OnOtherTabWrite = () => {};
