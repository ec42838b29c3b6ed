import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// Most tablets have nothing to vibrate with, which is no fault.
const ignore = () => {};

export const haptics = {
	/** One step of a slider, or one item ticked. */
	step: () => void selectionAsync().catch(ignore),
	done: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
	refused: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
