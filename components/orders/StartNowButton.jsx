import { localDate } from "@passbell/domain/time.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useDayAndTime } from "../../hooks/useWhen.js";
import { useTimezone, useToday, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, ConfirmDialog } from "../ui/index.js";

/** Releases a held order. That can't be taken back, so it asks first about another day's order. */
export default function StartNowButton({ order, ...buttonProps }) {
	const { orderActions } = useWorkspace();
	const canWrite = useCanWrite(order.id);
	const dayAndTime = useDayAndTime();
	const isForToday = localDate(order.requestedFor, useTimezone()) === useToday();
	const [isAsking, setIsAsking] = useState(false);
	const start = () => orderActions.start(order);
	const [startAtOnce] = useAction(start);

	return (
		<>
			<Button
				label="Start now"
				aria-label={`Start now order ${order.number}`}
				disabled={!canWrite}
				onPress={isForToday ? startAtOnce : () => setIsAsking(true)}
				{...buttonProps}
			/>
			{isAsking && (
				<ConfirmDialog
					title={`Start #${order.number} now?`}
					message={`${dayAndTime(order.requestedFor)} is when it is wanted. The kitchen will get it straight away.`}
					confirmLabel="Start now"
					disabled={!canWrite}
					onConfirm={start}
					onClose={() => setIsAsking(false)}
				/>
			)}
		</>
	);
}
