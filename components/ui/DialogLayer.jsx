import { PortalProvider } from "@gorhom/portal";
import { BlurTargetView } from "expo-blur";
import { createContext, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTablet } from "../../hooks/useTablet.js";

const DOUBLE_TAP_TIME = 300;

export const DialogLayerContext = createContext(null);

/**
 * Draws dialogs over its children. They are plain views, not native modals: iOS shows only one
 * modal at a time, and a modal would cover the toasts and the lock screen.
 */
export default function DialogLayer({ children }) {
	const pageRef = useRef(null);
	const [openIds, setOpenIds] = useState([]);
	const layer = useMemo(() => ({ pageRef, openIds, setOpenIds }), [openIds]);

	return (
		<DialogLayerContext value={layer}>
			<View style={styles.fill}>
				<PortalProvider>
					{/* Never flattened, or each dialog would give the native navigator a new parent. */}
					<View collapsable={false} aria-hidden={openIds.length > 0} style={styles.fill}>
						<BlurTargetView ref={pageRef} style={styles.fill}>
							{children}
						</BlurTargetView>
					</View>
				</PortalProvider>
				<TapShield key={openIds.join()} />
			</View>
		</DialogLayerContext>
	);
}

/** Briefly takes all taps, so that a double tap can't hit what a dialog has brought or uncovered. */
function TapShield() {
	const { clock } = useTablet().device;
	const [isUp, setIsUp] = useState(true);
	useEffect(() => clock.after(DOUBLE_TAP_TIME, () => setIsUp(false)), [clock]);
	return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
