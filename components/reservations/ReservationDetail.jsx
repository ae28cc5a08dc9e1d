import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { partyName, STATE_LOOKS } from "../../constants/reservationLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useLatestCopy } from "../../hooks/useReservationLists.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Card, Dialog, Figure, Row, Text } from "../ui/index.js";
import ReservationActions from "./ReservationActions.jsx";
import StateChips from "./StateChips.jsx";

/** All that is known of a reservation, kept up to date. Opening an unseen one marks it as seen. */
export default function ReservationDetail({ opened, onEdit, onClose }) {
	const when = useWhen();
	const isOffline = useIsOffline();
	const reservation = useLatestCopy(opened);
	const { unseenBookings, isWatching } = useWorkspace();
	const [markSeen] = useAction(unseenBookings.markSeen);

	const handleOpening = useEffectEvent(() => {
		Keyboard.dismiss();
		if (opened.isUnseen && isWatching && !isOffline) markSeen([opened]);
	});
	useEffect(() => handleOpening(), []);

	useEffect(() => {
		if (!reservation) onClose();
	}, [reservation, onClose]);

	if (!reservation) return null;
	const { state, time, partySize, tableLabel, seatedAt, phone, note } = reservation;
	const actions = !reservation.isCancelledOnline && (
		<ReservationActions reservation={reservation} onEdit={onEdit} onDone={onClose} />
	);

	return (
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
	);
}
