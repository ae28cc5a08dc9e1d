import { UNTIL_DAY_ENDS } from "@passbell/domain/dishes/soldOut.js";
import { isSameName } from "@passbell/domain/names.js";
import { StyleSheet, View } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useSoldOut } from "../../hooks/useDishes.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { dishSubject } from "../../stores/dishesStore.js";
import { Button, Column, Row, TapGuard, Text } from "../ui/index.js";
import OrdersNeeding from "./OrdersNeeding.jsx";

/** A dish or a modifier, with the buttons that mark it sold out or bring it back. */
export default function StockRow({ name, detail, onOpenOrder }) {
	const styles = useStyles(createStyles);
	const entry = useSoldOut().find((soldOut) => isSameName(soldOut.name, name));
	const state = entry && `Sold out ${entry.until ? "today" : "until further notice"}`;

	return (
		<Column style={styles.row}>
			<Row wrap>
				<View style={styles.words}>
					<Text size="md" weight="bold">
						{name}
					</Text>
					{(state ?? detail) && <Text tone={entry ? "danger" : "muted"}>{state ?? detail}</Text>}
				</View>
				<TapGuard showing={Boolean(entry)}>
					<StockButtons name={name} isSoldOut={Boolean(entry)} />
				</TapGuard>
			</Row>
			{entry && <OrdersNeeding entry={entry} onOpen={onOpenOrder} />}
		</Column>
	);
}

function StockButtons({ name, isSoldOut }) {
	const { dishes } = useWorkspace();
	const disabled = !useCanWrite(dishSubject(name));
	const [mark] = useAction((until) => dishes.markSoldOut(name, until));
	const [bringBack] = useAction(() => dishes.bringBack(name));
	const named = (label) => ({ label, "aria-label": `${label}: ${name}`, disabled });

	if (isSoldOut) return <Button {...named("Bring back")} tone="success" onPress={bringBack} />;
	return (
		<Row>
			<Button {...named("Sold out today")} tone="danger" onPress={() => mark(UNTIL_DAY_ENDS)} />
			<Button {...named("Until further notice")} onPress={() => mark(null)} />
		</Row>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		row: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.line },
		words: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(140) },
	});
