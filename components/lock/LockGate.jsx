import { StyleSheet, View } from "react-native";
import { useLock } from "../../hooks/useLock.js";
import LockScreen from "./LockScreen.jsx";

/** Hides its children while locked. They stay mounted and laid out, so a half-typed form is kept. */
export default function LockGate({ children }) {
	const isLocked = useLock((lock) => lock.isLocked);
	const isHidden = useLock((lock) => lock.isLocked || lock.isCovered);

	return (
		<>
			<View
				collapsable={false}
				aria-hidden={isHidden}
				style={[styles.app, isHidden && styles.hidden]}
			>
				{children}
			</View>
			{isLocked && (
				<View style={StyleSheet.absoluteFill}>
					<LockScreen />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	app: { flex: 1 },
	hidden: { opacity: 0, pointerEvents: "none" },
});
