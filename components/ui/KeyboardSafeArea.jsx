import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useIsKeyboardUp } from "../../hooks/useIsKeyboardUp.js";

const ALL_EDGES = ["top", "right", "bottom", "left"];

/** Fills the part of the screen that neither the system's bars nor the keyboard cover. */
export default function KeyboardSafeArea({ edges = ALL_EDGES, children }) {
	// The keyboard lies over the bottom bar, so room is not kept for both.
	const isKeyboardUp = useIsKeyboardUp();
	const keptEdges = isKeyboardUp ? edges.filter((edge) => edge !== "bottom") : edges;

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.seeThrough}>
			<SafeAreaView edges={keptEdges} style={styles.seeThrough}>
				{children}
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	seeThrough: { flex: 1, pointerEvents: "box-none" },
});
