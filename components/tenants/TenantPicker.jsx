import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import { useIsKeyboardUp } from "../../hooks/useIsKeyboardUp.js";
import { useStyles } from "../../hooks/useTheme.js";
import { SignedOutBanner } from "../alerts/index.js";
import { Column, IconTile, KeyboardSafeArea, Row, SearchField, Text } from "../ui/index.js";
import TenantList from "./TenantList.jsx";

/** @param props.exit the button that leaves without choosing */
export default function TenantPicker({ title, message, exit, isOffline = false }) {
	const styles = useStyles(createStyles);
	const [typed, setTyped] = useState("");
	// Typing never waits for the list to be drawn.
	const query = useDeferredValue(typed);
	// The keyboard takes half of a landscape tablet, and the matches need the rest.
	const isKeyboardUp = useIsKeyboardUp();

	return (
		<KeyboardSafeArea>
			<Column gap="md" grow style={styles.picker}>
				<Row gap="md">
					<IconTile name="notifications" />
					<Text role="heading" size="xl" weight="display" style={styles.title}>
						{title}
					</Text>
					{exit}
				</Row>
				{!isKeyboardUp && <Text tone="muted">{message}</Text>}
				<SignedOutBanner />
				<SearchField label="Search restaurants" onChangeText={setTyped} />
				<TenantList query={query} isOffline={isOffline} />
			</Column>
		</KeyboardSafeArea>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		title: { flex: 1 },
		picker: {
			alignSelf: "center",
			width: "100%",
			maxWidth: scaled(760),
			padding: space.xl,
			paddingBottom: space.md,
		},
	});
