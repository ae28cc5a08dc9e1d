import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Card, Column, Row, Text } from "../ui/index.js";

/** Its props are a Section of sections.js. */
export default function ReportSection({ title, lines, total, notes = [] }) {
	const styles = useStyles(createStyles);

	return (
		<Card caption={title} style={styles.card}>
			<Column gap="xs">
				{lines.length === 0 && <Text tone="muted">Nothing sold</Text>}
				{lines.map((line) => (
					<ReportLine key={line.label} {...line} tone={line.needsAction ? "brand" : "text"} />
				))}
			</Column>
			{total && (
				<Column gap="xs">
					<View style={styles.rule} />
					<ReportLine {...total} size="md" weight="bold" />
					{notes.map((note) => (
						<ReportLine key={note.label} {...note} tone="muted" />
					))}
				</Column>
			)}
		</Card>
	);
}

/** Each part is a text of its own, so that a right-to-left one can't reorder the others. */
function ReportLine({ lead, qty, label, amount, tone, size, weight }) {
	const styles = useStyles(createStyles);
	const figure = useMoney()(amount);
	const look = { tone, size, weight };
	const words = [lead, qty, label].filter(Boolean).join(" ");

	return (
		<Row accessible aria-label={`${words}, ${figure}`} gap="xs" style={styles.line}>
			{lead && (
				<Text {...look} style={styles.whole}>
					{lead}
				</Text>
			)}
			{qty && (
				<Text weight="bold" style={[styles.whole, styles.qty]}>
					{qty}
				</Text>
			)}
			<Text {...look}>{label}</Text>
			<Text {...look} style={[styles.whole, styles.figure]}>
				{figure}
			</Text>
		</Row>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		card: { flex: 1 },
		rule: { height: 1, marginBottom: space.xs, backgroundColor: colors.outline },
		line: { alignItems: "flex-start" },
		whole: { flexShrink: 0 },
		qty: { minWidth: scaled(28) },
		figure: { marginLeft: "auto", paddingLeft: space.sm },
	});
