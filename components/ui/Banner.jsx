import { StyleSheet } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import AlertText from "./AlertText.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";

/** A message across the screen or, with `inset`, inside a form or card. Children are buttons. */
export default function Banner({
	message,
	icon,
	tone = "brand",
	inset = false,
	children,
	...textProps
}) {
	const { tints } = useTheme();
	const styles = useStyles(createStyles);

	return (
		<Row style={[styles.banner, inset && styles.inset, { backgroundColor: tints[tone] }]}>
			<Icon name={icon} tone={tone} />
			<AlertText weight="semibold" tone={tone} style={styles.message} {...textProps}>
				{message}
			</AlertText>
			{children}
		</Row>
	);
}

const createStyles = ({ radius, space }) =>
	StyleSheet.create({
		banner: { paddingHorizontal: space.lg, paddingVertical: space.xs },
		inset: { width: "100%", paddingHorizontal: space.md, borderRadius: radius.md },
		message: { flex: 1, marginVertical: space.sm },
	});
