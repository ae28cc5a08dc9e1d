import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useHasRoom, useStyles, useTheme } from "../../hooks/useTheme.js";
import { Card, Column, IconTile, KeyboardSafeArea, Page, Row, Text } from "../ui/index.js";

/**
 * The frame of the screens before sign-in: Passbell's mark beside a card with a form.
 * @param [props.exit] a button beside the title
 */
export default function WelcomePage({ title, message, exit, children }) {
	const { colors, tints } = useTheme();
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(880);

	return (
		<LinearGradient
			colors={[tints.brand, colors.page]}
			start={[0, 0]}
			end={[0.45, 0.8]}
			style={styles.fill}
		>
			<KeyboardSafeArea>
				<Page style={[styles.page, isSideBySide && styles.sideBySide]}>
					<Column gap="md" style={isSideBySide ? styles.markBeside : styles.markAbove}>
						<IconTile name="notifications" isLarge={isSideBySide} />
						<Text size="xxl" weight="display">
							Passbell
						</Text>
						{isSideBySide && (
							<Text size="md" tone="muted">
								Every online order, from the first ring to the pass.
							</Text>
						)}
					</Column>
					<Card gap="lg" style={styles.card}>
						<Column gap="xs">
							<Row spread>
								<Text role="heading" size="xl" weight="bold">
									{title}
								</Text>
								{exit}
							</Row>
							<Text tone="muted">{message}</Text>
						</Column>
						{children}
					</Card>
				</Page>
			</KeyboardSafeArea>
		</LinearGradient>
	);
}

const createStyles = ({ radius, scaled, space }) =>
	StyleSheet.create({
		fill: { flex: 1 },
		page: { alignItems: "center", justifyContent: "center", gap: space.xl },
		sideBySide: { flexDirection: "row", gap: 2 * space.xxxl },
		markBeside: { width: scaled(260) },
		markAbove: { flexDirection: "row", alignItems: "center" },
		card: { width: "100%", maxWidth: scaled(460), padding: space.xxl, borderRadius: radius.xl },
	});
