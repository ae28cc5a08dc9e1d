import { oldestFirst } from "@passbell/domain/orders/board.js";
import { nameToCall } from "@passbell/domain/orders/customer.js";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { statusLabel } from "../../constants/orderLabels.js";
import { counted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { SetbackChips } from "../orders/index.js";
import { Button, Chip, Dialog, ListRow, Text } from "../ui/index.js";
import CatchUpButton from "./CatchUpButton.jsx";

/** Each order that the server has lost or set back. */
export default function RewindDialog({ notice, onClose }) {
	const styles = useStyles(createStyles);
	const { rewind } = useWorkspace();
	const { lost, erasedCount, setBack } = useStore(rewind);
	const byId = useOrders((state) => state.byId);
	const behind = [...setBack.keys()].flatMap((id) => byId.get(id) ?? []).sort(oldestFirst);

	function acknowledge() {
		rewind.acknowledge();
		onClose();
	}

	return (
		<Dialog
			title={notice.title}
			tone="danger"
			width={720}
			holdsList
			warning={
				erasedCount > 0 &&
				`This tablet was signed out, so it has no copy of ${counted(erasedCount, "lost order")}. Check the kitchen’s tickets.`
			}
			actions={
				<>
					<CatchUpButton orders={behind} />
					<Button label="Got it" primary onPress={acknowledge} />
				</>
			}
			onClose={onClose}
		>
			<FlatList
				data={[...lost, ...behind]}
				renderItem={({ item }) => <OrderRow order={item} isLost={lost.includes(item)} />}
				ListHeaderComponent={
					<Text size="md">
						Don’t cook, charge or refund these twice. Move each order that is still on the board on
						to where it was. Recent bookings and settings may be gone too.
					</Text>
				}
				contentContainerStyle={styles.rows}
			/>
		</Dialog>
	);
}

function OrderRow({ order, isLost }) {
	const status = statusLabel(order.type, order.status);

	return (
		<ListRow
			title={`#${order.number} · ${nameToCall(order)}`}
			chip={isLost ? <Chip label="Lost" tone="danger" /> : <SetbackChips order={order} />}
			detail={
				isLost
					? `It was ${status}. Its own notice has the order, to read or print.`
					: `It is now ${status}.`
			}
		/>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		rows: { gap: space.md },
	});
