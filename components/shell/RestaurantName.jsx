import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSession } from "../../hooks/useTablet.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { useTenant } from "../../hooks/useWorkspace.js";
import { Icon, IconTile, Row, Tappable, Text } from "../ui/index.js";

const SHORT_NAME = 11;

/**
 * The mark and the restaurant's name. With a choice of restaurants, it opens the tenant picker.
 * @param props.isCrowded drops the mark and sets the name small, so that it can still be read
 */
export default function RestaurantName({ isCrowded }) {
	const styles = useStyles(createStyles);
	const navigation = useNavigation();
	const name = useTenant((tenant) => tenant.name);
	const canSwitchTenant = useSession((session) => session.canSwitchTenant);
	const hasRoomForMark = useHasRoom(760) && !isCrowded;
	const isShort = name.length <= SHORT_NAME && !canSwitchTenant;
	const fitsOneLine = useHasRoom(900) && isShort && !isCrowded;

	const title = (
		<Row style={styles.title}>
			{hasRoomForMark && <IconTile name="notifications" />}
			<Text size={fitsOneLine ? "xl" : "sm"} weight="display" numberOfLines={fitsOneLine ? 1 : 2}>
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
		title: { flexShrink: 1, minHeight: touch, overflow: "hidden" },
	});
