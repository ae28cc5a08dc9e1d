import { dotted } from "../../constants/wording.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Card, Column, Row, Text } from "../ui/index.js";

/** Whom to call before closing a day. Its props come from `useShutOut`. */
export default function ShutOutList({ orders, bookings, hasAllBookings }) {
	const { board } = useWorkspace();
	const when = useWhen();
	const isOffline = useIsOffline();

	return (
		<>
			{orders.length + bookings.length > 0 && (
				<Card raised caption="Outside these hours">
					{orders.map(({ id, number, requestedFor, customerName, customerPhone }) => (
						<Row key={id}>
							<Customer
								what={dotted(when(requestedFor), `Order #${number}`)}
								who={dotted(customerName, customerPhone)}
							/>
							<Button
								label="Open"
								aria-label={`Open order ${number}`}
								onPress={() => board.openOrder(id)}
							/>
						</Row>
					))}
					{bookings.map(({ id, time, partySize, name, phone }) => (
						<Row key={id}>
							<Customer
								what={dotted(when(time), `Booking for ${partySize}`)}
								who={dotted(name, phone)}
							/>
						</Row>
					))}
				</Card>
			)}
			{!hasAllBookings && (
				<Text tone="muted">
					{isOffline ? "Bookings can’t be checked while offline." : "Checking for bookings…"}
				</Text>
			)}
		</>
	);
}

function Customer({ what, who }) {
	return (
		<Column grow gap="xs">
			<Text weight="bold">{what}</Text>
			<Text tone="muted">{who}</Text>
		</Column>
	);
}
