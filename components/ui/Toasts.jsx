import { SECOND } from "@passbell/domain/time.js";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useTablet } from "../../hooks/useTablet.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import AlertText from "./AlertText.jsx";
import Icon from "./Icon.jsx";
import KeyboardSafeArea from "./KeyboardSafeArea.jsx";
import Row from "./Row.jsx";

const SHOWN_FOR = 5 * SECOND;

const LOOKS = {
	success: { tone: "success", icon: "checkmark-circle" },
	warning: { tone: "brand", icon: "warning" },
	danger: { tone: "danger", icon: "alert-circle" },
};

/** Draws what `useToast` shows, where the type is "success", "warning" or "danger". */
export default function Toasts() {
	const styles = useStyles(createStyles);
	return (
		<View style={[StyleSheet.absoluteFill, styles.untouchable]}>
			<KeyboardSafeArea>
				<View style={styles.untouchable}>
					<FlashMessage position="bottom" autoHide={false} MessageComponent={Toast} />
				</View>
			</KeyboardSafeArea>
		</View>
	);
}

function Toast({ message: toast }) {
	const { clock } = useTablet().device;
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const { tone, icon } = LOOKS[toast.type];

	useEffect(() => clock.after(SHOWN_FOR, hideMessage), [clock, toast]);

	return (
		<Row gap="md" style={[styles.toast, { borderColor: colors[tone] }]}>
			<Icon name={icon} tone={tone} size="xl" />
			<AlertText size="md" weight="semibold">
				{toast.message}
			</AlertText>
		</Row>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		// A toast must never take a tap that was meant for the card under it.
		untouchable: { flex: 1, pointerEvents: "none" },
		toast: {
			alignSelf: "center",
			maxWidth: "80%",
			marginBottom: space.xxl,
			paddingHorizontal: space.xl,
			paddingVertical: space.lg,
			borderRadius: radius.lg,
			borderWidth: 1,
			backgroundColor: colors.raised,
			boxShadow: `0 8px 24px ${colors.scrim}`,
		},
	});
