import {
	DELAY_MINUTES,
	MAX_PREP_MINUTES,
	MIN_PREP_MINUTES,
	prepMinutesFor,
} from "@passbell/domain/orders/promise.js";
import { isHeld, isInKitchen } from "@passbell/domain/orders/status.js";
import { localTime } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useChosenPrepMinutes } from "../../hooks/useBoard.js";
import { useDayAndTime } from "../../hooks/useWhen.js";
import { useServerTime, useTenant, useTimezone, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Card, Choices, Row, Stepper, TapGuard, Text } from "../ui/index.js";
import PromiseChip from "./PromiseChip.jsx";

const USUAL_PREP_TIMES = [10, 20, 30, 45, 60].map((value) => ({ value, label: String(value) }));

/** Sets the prep time before Accept, and puts the promised time back while the order is cooking. */
export default function PromisePanel({ order }) {
	if (order.status === "new") return <PrepTime order={order} />;
	if (isHeld(order)) return <StartTime order={order} />;
	if (isInKitchen(order) && order.promisedAt) return <PromisedTime order={order} />;
	return null;
}

function PrepTime({ order }) {
	const { board } = useWorkspace();
	const tenant = useTenant();
	const defaultMinutes = useServerTime((now) => prepMinutesFor(order, tenant, now));
	const minutes = useChosenPrepMinutes(order) ?? defaultMinutes;
	const choose = (chosen) => board.choosePrepMinutes(order.id, chosen);

	return (
		<Card raised caption="Prep time">
			<Stepper
				label="prep time"
				unit="min"
				step={5}
				min={MIN_PREP_MINUTES}
				max={MAX_PREP_MINUTES}
				value={minutes}
				onChange={choose}
			/>
			<Choices
				even
				label="Prep time in minutes"
				options={USUAL_PREP_TIMES}
				value={minutes}
				onChange={choose}
			/>
		</Card>
	);
}

function StartTime({ order }) {
	const dayAndTime = useDayAndTime();

	return (
		<Card raised caption="Goes to the kitchen">
			<Text size="md" weight="bold">
				{dayAndTime(order.heldUntil)}
			</Text>
			<Text tone="muted">{order.prepMinutes} min to prepare</Text>
		</Card>
	);
}

function PromisedTime({ order }) {
	const { orderActions } = useWorkspace();
	const timezone = useTimezone();
	const canWrite = useCanWrite(order.id);
	const [delay] = useAction((minutes) => orderActions.delay(order, minutes));

	return (
		<Card raised caption="Promised for">
			<Row wrap>
				<Text size="lg" weight="bold">
					{localTime(order.promisedAt, timezone)}
				</Text>
				<PromiseChip order={order} />
			</Row>
			{/* A delay can't be taken back, so a double tap must count once. */}
			<TapGuard showing={order.promisedAt}>
				<Row wrap>
					{DELAY_MINUTES.map((minutes) => (
						<Button
							key={minutes}
							label={`+${minutes} min`}
							aria-label={`Delay by ${minutes} minutes`}
							disabled={!canWrite}
							onPress={() => delay(minutes)}
							style={styles.delay}
						/>
					))}
				</Row>
			</TapGuard>
		</Card>
	);
}

const styles = StyleSheet.create({
	delay: { flexGrow: 1, paddingHorizontal: 4 },
});
