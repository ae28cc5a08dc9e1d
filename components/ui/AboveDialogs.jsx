import { Portal } from "@gorhom/portal";
import { use, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ABOVE_DIALOGS, DialogLayerContext } from "./DialogLayer.jsx";

/**
 * A full-width part of the page that no dialog may cover. While one is open, this is drawn along
 * the top of the screen, and dialogs keep below it. Its place in the page is kept meanwhile.
 */
export default function AboveDialogs({ disabled = false, children }) {
	const { openIds, setRoomAbove } = use(DialogLayerContext);
	const isLifted = openIds.length > 0 && !disabled;

	useEffect(() => () => setRoomAbove(0), [setRoomAbove]);

	return (
		<View
			onLayout={({ nativeEvent }) => setRoomAbove(nativeEvent.layout.height)}
			style={isLifted && styles.vacated}
		>
			{children}
			{isLifted && (
				<Portal hostName={ABOVE_DIALOGS}>
					<SafeAreaView edges={["top", "left", "right"]} style={styles.lifted}>
						{children}
					</SafeAreaView>
				</Portal>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	vacated: { opacity: 0 },
	lifted: { position: "absolute", top: 0, left: 0, right: 0 },
});
