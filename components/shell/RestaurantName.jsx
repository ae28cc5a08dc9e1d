import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSession } from "../../hooks/useTablet.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useTenant } from "../../hooks/useWorkspace.js";
import { Icon, IconTile, Row, Tappable, Text } from "../ui/index.js";

/** The mark and the restaurant's name. For an operator it opens the tenant picker. */
export default function RestaurantName() {
	const styles = useStyles(createStyles);
	const navigation = useNavigation();
	const name = useTenant((tenant) => tenant.name);
	const canSwitchTenant = useSession((session) => session.canSwitchTenant);

	const title = (
		<Row style={styles.title}>
			<IconTile name="notifications" />
			<Text size="xl" weight="display" numberOfLines={1}>
				{name}
			</Text>
			{canSwitchTenant && <Icon name="chevron-down" tone="muted" />}
		</Row>
	);

	if (!canSwitchTenant) return title;
	return (
		<Tappable
			aria-label={`Switch restaurant, now ${name}`}
			onPress={() => navigation.navigate("TenantPicker")}
			style={styles.title}
		>
			{title}
		</Tappable>
	);
}

const createStyles = ({ touch }) =>
	StyleSheet.create({
		title: { flexShrink: 1, minHeight: touch },
	});
