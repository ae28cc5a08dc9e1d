import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAction } from "../../hooks/useAction.js";
import { useTablet } from "../../hooks/useTablet.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Button } from "../ui/index.js";

const ONLY_LOOKING = {
	tone: "info",
	icon: "eye",
	message: "Only looking: this tablet doesn’t ring or print",
};
const NOBODY_WATCHING = {
	tone: "danger",
	icon: "eye-off",
	message: "Nobody is watching for orders. This tablet is only looking.",
};

export default function OnlyLookingBanner() {
	const { session } = useTablet();
	const { isWatching, connectivity } = useWorkspace();
	const isWatched = useStore(connectivity, (state) => state.isWatched);
	const isOffline = useIsOffline();
	const [takeOrders] = useAction(() => session.setWatching(true));
	if (isWatching) return null;

	return (
		<View style={styles.share}>
			<Banner {...(isWatched ? ONLY_LOOKING : NOBODY_WATCHING)}>
				<Button label="Take orders on this tablet" disabled={isOffline} onPress={takeOrders} />
			</Banner>
		</View>
	);
}

const styles = StyleSheet.create({
	share: { flexGrow: 1, flexBasis: 540 },
});
