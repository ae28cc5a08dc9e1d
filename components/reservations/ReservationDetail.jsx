import { isActive, nextStates } from "@passbell/domain/reservations/states.js";
import { useState } from "react";
import { MOVE_LOOKS, partyName, STATE_LOOKS } from "../../constants/reservationLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useReservationMove } from "../../hooks/useReservations.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useWhen } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import {
	Banner,
	Button,
	Card,
	ConfirmDialog,
	Dialog,
	Figure,
	Row,
	TapGuard,
	Text,
} from "../ui/index.js";
import StateChips from "./StateChips.jsx";

const QUESTIONS = {
	cancelled: { title: "Cancel this booking?", confirmLabel: "Yes, cancel it" },
	no_show: { title: "Mark as a no-show?", confirmLabel: "Yes, no-show" },
};

/** All that is known of a reservation, with a button for each thing that can be done to it. */
export default function ReservationDetail({ reservation, onEdit, onClose }) {
	const when = useWhen();
	const canWrite = useCanWrite(reservation.id);
	const moveTo = useReservationMove(reservation);
	const close = useWhileMounted(onClose);
	const moveAndClose = (state) => moveTo(state).then(close);
	const [move, isMoving] = useAction(moveAndClose);
	const [stateToConfirm, setStateToConfirm] = useState(null);
	const [usualState, ...otherStates] = nextStates(reservation);
	const { state, time, partySize, tableLabel, seatedAt, phone, note } = reservation;

	const actions = isActive(reservation) && (
		<>
			{otherStates.map((other) => (
				<Button
					key={other}
					label={MOVE_LOOKS[other].label}
					tone="danger"
					disabled={!canWrite}
					onPress={() => setStateToConfirm(other)}
				/>
			))}
			<Button label="Edit" icon="create-outline" disabled={!canWrite} onPress={onEdit} />
			<TapGuard showing={state}>
				<Button
					primary
					label={MOVE_LOOKS[usualState].label}
					busy={isMoving}
					disabled={!canWrite}
					onPress={() => move(usualState)}
				/>
			</TapGuard>
		</>
	);

	return (
		<>
			<Dialog
				title={partyName(reservation)}
				chips={<StateChips reservation={reservation} />}
				tone={STATE_LOOKS[state].tone}
				width={560}
				actions={actions}
				onClose={onClose}
			>
				<Row wrap gap="xxxl">
					<Figure label="Time" value={when(time)} />
					<Figure label="Party size" value={partySize} />
					<Figure label="Table" value={tableLabel ?? "—"} />
					{seatedAt && seatedAt !== time && <Figure label="Seated at" value={when(seatedAt)} />}
				</Row>
				{phone && (
					<Card raised gap="xs" caption="Phone">
						<Text selectable size="md" weight="bold">
							{phone}
						</Text>
					</Card>
				)}
				{note && <Banner inset icon="chatbubble" message={note} />}
			</Dialog>
			{otherStates.includes(stateToConfirm) && (
				<ConfirmDialog
					{...QUESTIONS[stateToConfirm]}
					message={`${partyName(reservation)} will no longer be expected at ${when(time)}. This can’t be undone.`}
					disabled={!canWrite}
					onConfirm={() => moveAndClose(stateToConfirm)}
					onClose={() => setStateToConfirm(null)}
				/>
			)}
		</>
	);
}
