import { SECOND } from "@passbell/domain/time.js";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTablet } from "../../hooks/useTablet.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

const SHOWN_FOR = 5 * SECOND;

const LOOKS = {
	success: { tone: "success", icon: "checkmark-circle" },
	warning: { tone: "brand", icon: "warning" },
	danger: { tone: "danger", icon: "alert-circle" },
};

/** Draws `showMessage({type, message})`, where the type is "success", "warning" or "danger". */
export default function Toasts() {
	const styles = useStyles(createStyles);
	return (
		<View style={[StyleSheet.absoluteFill, styles.untouchable]}>
			<FlashMessage position="bottom" autoHide={false} MessageComponent={Toast} />
		</View>
	);
}

function Toast({ message: toast }) {
	const { clock } = useTablet().device;
	const { colors, space } = useTheme();
	const styles = useStyles(createStyles);
	const marginBottom = useSafeAreaInsets().bottom + space.xxl;
	const { tone, icon } = LOOKS[toast.type];

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(toast.message);
		return clock.after(SHOWN_FOR, hideMessage);
	}, [clock, toast]);

	return (
		<Row gap="md" style={[styles.toast, { marginBottom, borderColor: colors[tone] }]}>
			<Icon name={icon} tone={tone} size="xl" />
			<Text size="md" weight="semibold">
				{toast.message}
			</Text>
		</Row>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		// A toast must never take a tap that was meant for the card under it.
		untouchable: { pointerEvents: "none" },
		toast: {
			alignSelf: "center",
			maxWidth: "80%",
			paddingHorizontal: space.xl,
			paddingVertical: space.lg,
			borderRadius: radius.lg,
			borderWidth: 1,
			backgroundColor: colors.raised,
			boxShadow: `0 8px 24px ${colors.scrim}`,
		},
	});
