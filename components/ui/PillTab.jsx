import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

function PillTab({
	value,
	label,
	shortLabel,
	icon,
	count = 0,
	stacked,
	tone,
	isChosen,
	onChoose,
	onMeasure,
}) {
	const styles = useStyles(createStyles);
	const words = (
		<Text size={stacked ? "xs" : "sm"} weight="semibold" tone={tone} numberOfLines={1}>
			{shortLabel ?? label}
		</Text>
	);

	return (
		<Tappable
			role="tab"
			aria-label={count > 0 ? `${label}, ${count}` : label}
			aria-selected={isChosen}
			onPress={() => onChoose(value)}
			onLayout={({ nativeEvent }) => onMeasure(value, nativeEvent.layout.width)}
			style={[styles.tab, stacked && styles.narrow]}
		>
			<View style={styles.line}>
				{icon && <Icon name={icon} tone={tone} />}
				{!stacked && words}
				{count > 0 && (
					<View style={styles.count}>
						<Text size="xs" weight="bold" tone="onBrand">
							{count}
						</Text>
					</View>
				)}
			</View>
			{stacked && words}
		</Tappable>
	);
}

export default memo(PillTab);

const createStyles = ({ colors, radius, scaled, space, touch }) =>
	StyleSheet.create({
		tab: {
			flexShrink: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: touch,
			minWidth: touch,
			paddingHorizontal: space.md,
		},
		narrow: { flexGrow: 1, minWidth: touch + space.sm, paddingHorizontal: space.sm },
		line: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: scaled(21) },
		count: {
			minWidth: 21,
			alignItems: "center",
			paddingHorizontal: 6,
			paddingVertical: 2,
			borderRadius: radius.md,
			backgroundColor: colors.brandFill,
		},
	});
