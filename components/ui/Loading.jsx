import { ActivityIndicator, StyleSheet } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Button from "./Button.jsx";
import Column from "./Column.jsx";
import EmptyState from "./EmptyState.jsx";
import Text from "./Text.jsx";

/**
 * Stands in for data that has not arrived: a spinner or, after a failure, why and a way to retry.
 * @param {string} props.what such as "orders"
 */
export default function Loading({ what, error, onRetry }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);

	if (error) {
		return (
			<EmptyState
				icon="cloud-offline-outline"
				tone="danger"
				title={`Couldn’t load ${what}`}
				message={error.message}
			>
				<Button label="Try again" icon="refresh" onPress={onRetry} />
			</EmptyState>
		);
	}
	return (
		<Column gap="md" style={styles.waiting}>
			<ActivityIndicator size="large" color={colors.brand} aria-label="Loading" />
			<Text tone="muted">Loading {what}…</Text>
		</Column>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		waiting: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
	});
