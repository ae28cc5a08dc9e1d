import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export async function keepScreenAwake(shouldStayAwake) {
	// After a swipe-away Android makes a new window, which the library skips while its hold is on.
	await deactivateKeepAwake();
	if (shouldStayAwake) await activateKeepAwakeAsync();
}
