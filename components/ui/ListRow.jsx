import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Card from "./Card.jsx";
import Column from "./Column.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A card in a list or a settings section: what it is on the left, its controls as children. */
export default function ListRow({ icon, tone = "brand", title, chip, detail, children }) {
	const styles = useStyles(createStyles);

	return (
		<Card>
			<Row gap="md" wrap>
				<Row gap="md" style={styles.subject}>
					{icon && <Icon name={icon} size="xl" tone={tone} />}
					<Column gap="xs" grow>
						<Row wrap>
							<Text size="md" weight="bold">
								{title}
							</Text>
							{chip}
						</Row>
						{detail && <Text tone="muted">{detail}</Text>}
					</Column>
				</Row>
				{children && (
					<Row gap="md" wrap style={styles.controls}>
						{children}
					</Row>
				)}
			</Row>
		</Card>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		subject: { flexGrow: 1, flexBasis: scaled(220) },
		controls: { maxWidth: "100%" },
	});
