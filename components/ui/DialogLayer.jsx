import { PortalProvider } from "@gorhom/portal";
import { BlurTargetView } from "expo-blur";
import { createContext, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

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
					<View aria-hidden={openIds.length > 0} style={styles.fill}>
						<BlurTargetView ref={pageRef} style={styles.fill}>
							{children}
						</BlurTargetView>
					</View>
				</PortalProvider>
			</View>
		</DialogLayerContext>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
