import { useStore } from "zustand";
import { partyName, STATE_LOOKS } from "../../constants/reservationLabels.js";
import { dotted } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useReservationUndo } from "../../hooks/useReservations.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { SteadyArea, UndoBar } from "../ui/index.js";

/** Holds lists of reservations, above Undo for the last move: its row may have gone out of sight. */
export default function ListArea({ children }) {
	const lastMove = useStore(useWorkspace().reservations, (state) => state.lastMove);

	return (
		<SteadyArea>
			{children}
			{lastMove && <LastMove {...lastMove} />}
		</SteadyArea>
	);
}

function LastMove({ reservation, warnings }) {
	const canWrite = useCanWrite(reservation.id);
	const [undo] = useAction(useReservationUndo());
	const name = partyName(reservation);

	return (
		<UndoBar
			message={dotted(name, STATE_LOOKS[reservation.state].label)}
			warning={dotted(...warnings.map(({ message }) => message))}
			disabled={!canWrite}
			onUndo={() => undo(reservation)}
		/>
	);
}
