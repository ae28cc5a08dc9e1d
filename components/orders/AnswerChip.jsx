import { useAnswerCountdown } from "../../hooks/useBoard.js";
import { Chip } from "../ui/index.js";

/** Appears when a new order is about to be missed. */
export default function AnswerChip({ order }) {
	const timeLeft = useAnswerCountdown(order);
	return timeLeft && <Chip label={`${timeLeft} left to answer`} icon="alarm" tone="danger" />;
}
