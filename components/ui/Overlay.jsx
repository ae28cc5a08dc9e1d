import { Portal } from "@gorhom/portal";
import { BlurView } from "expo-blur";
import { use, useEffect, useId } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { DialogLayerContext } from "./DialogLayer.jsx";

/** Centres its child over the dimmed page and above the keyboard. A tap beside it dismisses. */
export default function Overlay({ onDismiss, children }) {
	const { mode } = useTheme();
	const styles = useStyles(createStyles);
	const { pageRef, openIds, setOpenIds } = use(DialogLayerContext);
	const id = useId();

	useBackButton(onDismiss);
	useEffect(() => {
		// Otherwise it would go on typing into the page behind.
		Keyboard.dismiss();
		setOpenIds((ids) => [...ids, id]);
		return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
	}, [id, setOpenIds]);

	return (
		<Portal>
			<View aria-hidden={openIds.at(-1) !== id} style={StyleSheet.absoluteFill}>
				<BlurView
					blurTarget={pageRef}
					blurMethod="dimezisBlurViewSdk31Plus"
					intensity={20}
					tint={mode}
					style={StyleSheet.absoluteFill}
				/>
				<Pressable
					aria-hidden
					onPress={onDismiss}
					style={[StyleSheet.absoluteFill, styles.scrim]}
				/>
				<KeyboardAvoidingView behavior="padding" style={styles.seeThrough}>
					<SafeAreaView style={styles.seeThrough}>
						<View style={[styles.seeThrough, styles.centre]}>{children}</View>
					</SafeAreaView>
				</KeyboardAvoidingView>
			</View>
		</Portal>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		scrim: { backgroundColor: colors.scrim },
		seeThrough: { flex: 1, pointerEvents: "box-none" },
		centre: { alignItems: "center", justifyContent: "center", padding: space.md },
	});
