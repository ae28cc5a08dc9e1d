import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** The title of a screen or a section, with its controls as children. */
export default function Heading({ title, detail, size = "xl", children }) {
	const styles = useStyles(createStyles);

	return (
		<Row spread wrap style={styles.heading}>
			<Row wrap style={styles.part}>
				<Text role="heading" size={size} weight="bold">
					{title}
				</Text>
				{detail && <Text tone="muted">{detail}</Text>}
			</Row>
			{children && (
				<Row wrap style={styles.part}>
					{children}
				</Row>
			)}
		</Row>
	);
}

const createStyles = ({ touch }) =>
	StyleSheet.create({
		heading: { minHeight: touch, alignContent: "center" },
		part: { maxWidth: "100%" },
	});
