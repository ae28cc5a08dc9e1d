import { Portal } from "@gorhom/portal";
import { BlurView } from "expo-blur";
import { use, useEffect, useId } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useOnHighlight } from "../../hooks/useOnHighlight.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { DialogLayerContext } from "./DialogLayer.jsx";
import KeyboardSafeArea from "./KeyboardSafeArea.jsx";

/** Centres its child over the dimmed page and above the keyboard. A tap beside it dismisses. */
export default function Overlay({ onDismiss, onLayout, children }) {
	const { mode } = useTheme();
	const styles = useStyles(createStyles);
	const { pageRef, openIds, setOpenIds, roomAbove } = use(DialogLayerContext);
	const id = useId();

	useBackButton(onDismiss);
	useOnHighlight(onDismiss);
	useEffect(() => {
		// Otherwise it would go on typing into the page behind.
		Keyboard.dismiss();
		setOpenIds((ids) => [...ids, id]);
		return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
	}, [id, setOpenIds]);

	// The host gives its portals no keys, so a dialog would inherit the views of one that has closed.
	return (
		<Portal>
			{/* Never flattened, or a second dialog would give this one's native views a new parent. */}
			<View
				key={id}
				collapsable={false}
				aria-hidden={openIds.at(-1) !== id}
				style={StyleSheet.absoluteFill}
			>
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
				<KeyboardSafeArea>
					<View onLayout={onLayout} style={[styles.centre, { marginTop: roomAbove }]}>
						{children}
					</View>
				</KeyboardSafeArea>
			</View>
		</Portal>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		scrim: { backgroundColor: colors.scrim },
		centre: {
			flex: 1,
			pointerEvents: "box-none",
			alignItems: "center",
			justifyContent: "center",
			padding: space.md,
		},
	});
