import { PortalHost, PortalProvider } from "@gorhom/portal";
import { BlurTargetView } from "expo-blur";
import { createContext, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTablet } from "../../hooks/useTablet.js";

const DOUBLE_TAP_TIME = 300;

export const ABOVE_DIALOGS = "aboveDialogs";
export const DialogLayerContext = createContext(null);

/**
 * Draws dialogs over its children. They are plain views, not native modals: iOS shows only one
 * modal at a time, and a modal would cover the toasts and the lock screen.
 */
export default function DialogLayer({ children }) {
	const pageRef = useRef(null);
	const [openIds, setOpenIds] = useState([]);
	const [roomAbove, setRoomAbove] = useState(0);
	const layer = useMemo(
		() => ({ pageRef, openIds, setOpenIds, roomAbove, setRoomAbove }),
		[openIds, roomAbove],
	);

	return (
		<DialogLayerContext value={layer}>
			<View style={styles.fill}>
				<PortalProvider shouldAddRootHost={false}>
					{/* Never flattened, or each dialog would give the native navigator a new parent. */}
					<View collapsable={false} aria-hidden={openIds.length > 0} style={styles.fill}>
						<BlurTargetView ref={pageRef} style={styles.fill}>
							{children}
						</BlurTargetView>
					</View>
					<PortalHost name="root" />
					<PortalHost name={ABOVE_DIALOGS} />
				</PortalProvider>
				<TapShield key={openIds.length > 0 ? `${openIds} ${roomAbove}` : "page"} />
			</View>
		</DialogLayerContext>
	);
}

/** Briefly takes all taps, so that none hits what a dialog has just brought, moved or uncovered. */
function TapShield() {
	const { clock } = useTablet().device;
	const [isUp, setIsUp] = useState(true);
	useEffect(() => clock.after(DOUBLE_TAP_TIME, () => setIsUp(false)), [clock]);
	return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
