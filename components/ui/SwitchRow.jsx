import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import ListRow from "./ListRow.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/** A setting that is on or off. The whole row is the target, as the switch alone is too small. */
export default function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
	const styles = useStyles(createStyles);

	return (
		<Tappable
			role="switch"
			aria-label={title}
			aria-checked={value}
			disabled={disabled}
			// Only the switch fades, so that the setting can still be read.
			disabledStyle={null}
			onPress={() => onChange(!value)}
		>
			<ListRow title={title} {...rowProps}>
				<Text weight="semibold" tone={value ? "brand" : "muted"}>
					{value ? "On" : "Off"}
				</Text>
				<View style={[styles.track, value && styles.trackOn, disabled && styles.faded]}>
					<View style={[styles.thumb, value && styles.thumbOn]} />
				</View>
			</ListRow>
		</Tappable>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		track: {
			width: 56,
			padding: space.xs,
			borderRadius: radius.lg,
			backgroundColor: colors.outline,
		},
		trackOn: { alignItems: "flex-end", backgroundColor: colors.brandFill },
		faded: { opacity: 0.4 },
		thumb: { width: 24, height: 24, borderRadius: radius.md, backgroundColor: colors.muted },
		thumbOn: { backgroundColor: colors.onBrand },
	});
