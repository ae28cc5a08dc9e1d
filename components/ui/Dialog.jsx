import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FormLockContext } from "../../hooks/useIsFormLocked.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import Button from "./Button.jsx";
import DialogFoot from "./DialogFoot.jsx";
import OfflineChip from "./OfflineChip.jsx";
import Overlay from "./Overlay.jsx";
import RingingOrder from "./RingingOrder.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/**
 * A centred card, open for as long as it is mounted.
 * @param props.chips shown beside the title
 * @param props.actions the buttons at its foot
 * @param props.error words that stay in view beside the buttons
 * @param props.warning the same in amber, while there is no error
 * @param props.locked disables the fields, for as long as they are being saved
 * @param props.isCramped lets the title and buttons scroll too; a change mounts them afresh
 * @param props.holdsList takes the full height and leaves scrolling to a list inside
 */
export default function Dialog({
	title,
	chips,
	tone = "brand",
	width = 520,
	actions,
	error,
	warning,
	locked = false,
	isCramped = false,
	holdsList = false,
	onClose,
	children,
}) {
	const { colors, scaled, space, touch } = useTheme();
	const styles = useStyles(createStyles);
	const workspace = useWorkspace();
	const [roomHeight, setRoomHeight] = useState(Infinity);
	const [cardHeight, setCardHeight] = useState(0);
	const hasRoomAbove = (roomHeight - cardHeight) / 2 >= touch + 2 * space.xs;
	const placeInCard = isCramped ? styles.atFoot : styles.besideClose;
	const ringsInHeader = Boolean(workspace) && !hasRoomAbove && !isCramped;

	const ringingOrder = workspace && (
		<RingingOrder
			onPress={workspace.board.openOrder}
			style={hasRoomAbove ? styles.aboveCard : placeInCard}
		/>
	);
	const header = (
		<Row style={styles.header}>
			<Row grow wrap style={ringsInHeader && styles.beforeRinging}>
				<Text role="heading" size="xl" weight="bold" numberOfLines={2}>
					{title}
				</Text>
				{chips}
				{workspace && <OfflineChip />}
			</Row>
			<Button iconOnly icon="close" label="Close" onPress={onClose} />
		</Row>
	);
	const body = (
		<View style={[styles.body, holdsList && styles.tall]}>
			<FormLockContext value={locked}>{children}</FormLockContext>
		</View>
	);

	return (
		<Overlay
			onDismiss={onClose}
			onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
		>
			<View
				role="dialog"
				aria-label={title}
				onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
				onAccessibilityEscape={onClose}
				style={[styles.card, { maxWidth: scaled(width) }, holdsList && styles.tall]}
			>
				<View style={[styles.statusBar, { backgroundColor: colors[tone] }]} />
				{!isCramped && header}
				{holdsList ? (
					body
				) : (
					<ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar>
						{isCramped && header}
						{body}
						{isCramped && <DialogFoot actions={actions} />}
					</ScrollView>
				)}
				<DialogFoot error={error} warning={warning} actions={!isCramped && actions} />
				{!hasRoomAbove && ringingOrder}
			</View>
			{hasRoomAbove && ringingOrder}
		</Overlay>
	);
}

const createStyles = ({ colors, radius, scaled, space, touch }) =>
	StyleSheet.create({
		card: {
			width: "100%",
			maxHeight: "100%",
			borderRadius: radius.xl,
			borderWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
			overflow: "hidden",
		},
		tall: { flex: 1, maxHeight: 760 },
		statusBar: { height: 3 },
		header: {
			paddingHorizontal: space.xl,
			paddingVertical: space.md,
			borderBottomWidth: 1,
			borderColor: colors.line,
		},
		// Its room is kept free, or an arriving order could wrap the header and move the buttons.
		beforeRinging: { marginRight: scaled(136) },
		besideClose: { position: "absolute", top: space.lg, right: space.xl + touch + space.md },
		// Once the header has scrolled away, a field is in that place.
		atFoot: { alignSelf: "center", margin: space.xs },
		aboveCard: { position: "absolute", top: space.xs },
		body: { padding: space.xl, gap: space.lg },
	});
