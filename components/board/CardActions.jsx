import { canUndo } from "@passbell/domain/orders/status.js";
import { StyleSheet } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { NextStepButton, UndoButton } from "../orders/index.js";
import { Row, TapGuard } from "../ui/index.js";

export default function CardActions({ order }) {
	const styles = useStyles(createStyles);
	// When Undo runs out, the next step's button widens into its place.
	const hasUndo = useServerTime((now) => canUndo(order, now));
	const guard = useSlideGuard([hasUndo ? "undo" : "next"]);

	return (
		<Row gap="xs" style={styles.actions}>
			<TapGuard among={guard} showing="next">
				<NextStepButton order={order} style={styles.nextStep} />
			</TapGuard>
			<UndoButton order={order} iconOnly />
		</Row>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		actions: { paddingHorizontal: space.md, paddingBottom: space.md },
		nextStep: { flex: 1, paddingHorizontal: space.xs },
	});
