import { StyleSheet, View } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { Column } from "../ui/index.js";
import Basket from "./Basket.jsx";
import CustomerPanel from "./CustomerPanel.jsx";
import Timeline from "./Timeline.jsx";

/** An order's items, customer and timeline. Children go between the last two. */
export default function OrderContents({ order, children }) {
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(680);

	return (
		<View style={[styles.parts, isSideBySide && styles.sideBySide]}>
			<Column grow={isSideBySide}>
				<Basket basket={order} />
			</Column>
			<Column gap="md" style={isSideBySide && styles.aside}>
				<CustomerPanel basket={order} />
				{children}
				<Timeline order={order} />
			</Column>
		</View>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		parts: { gap: space.xxl },
		sideBySide: { flexDirection: "row" },
		aside: { width: "36%" },
	});
