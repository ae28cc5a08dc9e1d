import { shortId } from "@passbell/domain/tenantSearch.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { dotted, timezoneLabel } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Card, Chip, Column, Icon, Row, Tappable, Text } from "../ui/index.js";
import HealthFacts from "./HealthFacts.jsx";
import { healthFacts, orderingLook } from "./healthWords.js";

function TenantRow({ row: { tenant, hasNamesake, health, concerns }, now, canSwitch }) {
	const styles = useStyles(createStyles);
	const navigation = useNavigation();
	const { session } = useTablet();
	const isCurrent = useSession(({ tenantId }) => tenantId === tenant.id);
	const [switchHere] = useAction(() => session.chooseTenant(tenant.id));
	const backToOrders = () => navigation.popTo("Main", { screen: "Orders" });

	const idWords = hasNamesake && `ID ${shortId(tenant)}`;
	const ordering = health && orderingLook(health);
	const facts = health ? healthFacts(health, now) : [];

	return (
		<Tappable
			aria-label={[tenant.name, idWords, isCurrent && "current"].filter(Boolean).join(", ")}
			accessibilityHint={dotted(ordering?.label, ...facts.map(({ words }) => words))}
			disabled={!isCurrent && !canSwitch}
			onPress={isCurrent ? backToOrders : switchHere}
		>
			<Card>
				<Row gap="md">
					{concerns.length > 0 ? (
						<Icon name="alert-circle" size="xl" tone="danger" />
					) : (
						<Icon name="storefront-outline" size="xl" tone="muted" />
					)}
					<Column gap="xs" grow>
						<Row>
							<Row grow wrap>
								<Text size="md" weight="bold">
									{tenant.name}
								</Text>
								{isCurrent && <Chip label="Current" icon="checkmark" tone="brand" />}
								<Text size="xs" tone="muted">
									{dotted(idWords, timezoneLabel(tenant.timezone), tenant.currency)}
								</Text>
							</Row>
							<Row style={styles.ordering}>{ordering && <Chip {...ordering} />}</Row>
						</Row>
						{health && <HealthFacts facts={facts} concerns={concerns} />}
					</Column>
					<Icon name="chevron-forward" tone="muted" />
				</Row>
			</Card>
		</Tappable>
	);
}

export default memo(TenantRow);

const createStyles = ({ chipHeight, scaled }) =>
	StyleSheet.create({
		// Room for the widest chip, so that another one doesn't wrap the name and move the rows below.
		ordering: { minWidth: scaled(160), minHeight: chipHeight, justifyContent: "flex-end" },
	});
