import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useBusySpell, useIsPaused } from "../../hooks/useOrdering.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, TapGuard } from "../ui/index.js";
import BusyDialog from "./BusyDialog.jsx";
import PauseDialog from "./PauseDialog.jsx";

export default function OrderingControls({ stacked }) {
	const isOffline = useIsOffline();

	return (
		<>
			<BusyButton stacked={stacked} disabled={isOffline} />
			<PauseToggle stacked={stacked} disabled={isOffline} />
		</>
	);
}

function BusyButton(buttonProps) {
	const styles = useStyles(createStyles);
	const spell = useBusySpell();
	const [isAsking, setIsAsking] = useState(false);

	return (
		<>
			<Button
				label={spell ? `+${spell.extraMinutes} min` : "Busy"}
				aria-label={spell ? `Busy, +${spell.extraMinutes} min` : "Busy"}
				icon={spell ? "flame" : "flame-outline"}
				tone={spell ? "brand" : "text"}
				onPress={() => setIsAsking(true)}
				style={spell && styles.busy}
				{...buttonProps}
			/>
			{isAsking && <BusyDialog onClose={() => setIsAsking(false)} />}
		</>
	);
}

function PauseToggle(buttonProps) {
	const styles = useStyles(createStyles);
	const { ordering } = useWorkspace();
	const isPaused = useIsPaused();
	const [isAsking, setIsAsking] = useState(false);
	const [resume, isResuming] = useAction(ordering.resume);
	// Two people may reach for Pause together, and the slower one must not lift it.
	const guard = useSlideGuard([isPaused ? "resume" : "pause"]);
	// A pause from elsewhere answers the question, which must not come back when that pause ends.
	if (isPaused && isAsking) setIsAsking(false);

	if (isPaused) {
		return (
			<TapGuard among={guard} showing="resume">
				<Button
					label="Paused"
					accessibilityHint="Resumes ordering"
					icon="pause"
					tone="danger"
					busy={isResuming}
					onPress={() => resume()}
					style={styles.paused}
					{...buttonProps}
				/>
			</TapGuard>
		);
	}
	return (
		<>
			<Button label="Pause" icon="pause" onPress={() => setIsAsking(true)} {...buttonProps} />
			{isAsking && <PauseDialog onClose={() => setIsAsking(false)} />}
		</>
	);
}

const createStyles = ({ colors, tints }) =>
	StyleSheet.create({
		busy: { borderColor: colors.brand, backgroundColor: tints.brand },
		paused: { borderColor: colors.danger, backgroundColor: tints.danger },
	});
