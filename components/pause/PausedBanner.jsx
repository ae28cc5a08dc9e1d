import { formatStopwatch, SECOND } from "@passbell/domain/time.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useIsPaused } from "../../hooks/useOrdering.js";
import { useTablet } from "../../hooks/useTablet.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useIsOffline, useServerTime, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { AlertText, Button, Icon, Row, TapGuard } from "../ui/index.js";

const EXTENSION_MINUTES = 15;
const LINGER = 1.5 * SECOND;

export default function PausedBanner() {
	const styles = useStyles(createStyles);
	const { clock } = useTablet().device;
	const { ordering } = useWorkspace();
	const isPaused = useIsPaused();
	const isOffline = useIsOffline();
	const [hasJustResumed, setHasJustResumed] = useState(false);
	const [resume, isResuming] = useAction(async () => {
		await ordering.resume();
		setHasJustResumed(true);
		clock.after(LINGER, () => setHasJustResumed(false));
	});

	if (isPaused) {
		return (
			<Row style={[styles.banner, styles.paused]}>
				<Icon name="pause-circle" tone="onAlarm" />
				<Countdown />
				<ExtendButton />
				<Button
					label="Resume"
					tone="alarmOnWhite"
					disabled={isOffline || isResuming}
					onPress={resume}
					style={styles.resume}
				/>
			</Row>
		);
	}
	// The banner keeps its place for a moment, so that nothing slides under a second tap on Resume.
	if (!isResuming && !hasJustResumed) return null;
	return (
		<Row style={[styles.banner, styles.resumed]}>
			<Icon name="checkmark-circle" tone="success" />
			<AlertText weight="bold" tone="success">
				Ordering resumed
			</AlertText>
		</Row>
	);
}

function ExtendButton() {
	const styles = useStyles(createStyles);
	const { ordering } = useWorkspace();
	const canWrite = useCanWrite("pause");
	const endsAt = useTenant((tenant) => tenant.pausedUntil);
	const [extend] = useAction(() => ordering.extendPause(EXTENSION_MINUTES));
	if (!endsAt) return null;

	return (
		<TapGuard showing={endsAt}>
			<Button
				label={`Extend ${EXTENSION_MINUTES} min`}
				tone="onAlarm"
				disabled={!canWrite}
				onPress={extend}
				style={styles.extend}
			/>
		</TapGuard>
	);
}

/** A screen reader hears the time at which the pause ends, as that does not change each second. */
function Countdown() {
	const styles = useStyles(createStyles);
	const when = useWhen();
	const endsAt = useTenant((tenant) => tenant.pausedUntil);
	const timeLeft = useServerTime((now) => endsAt && formatStopwatch(Date.parse(endsAt) - now));

	return (
		<AlertText
			spokenAs={`Ordering paused until ${endsAt ? when(endsAt) : "resumed"}`}
			weight="bold"
			tone="onAlarm"
			style={styles.message}
		>
			{endsAt ? `Ordering paused · resumes in ${timeLeft}` : "Ordering paused until resumed"}
		</AlertText>
	);
}

const createStyles = ({ colors, space, tints, touch }) =>
	StyleSheet.create({
		banner: {
			flexGrow: 1,
			flexShrink: 1,
			flexBasis: 540,
			minHeight: touch + 2 * space.xs,
			paddingHorizontal: space.lg,
		},
		paused: { backgroundColor: colors.alarmFill },
		resumed: { backgroundColor: tints.success },
		message: { flex: 1 },
		extend: { borderColor: colors.onAlarm, backgroundColor: colors.alarmFill },
		resume: { borderWidth: 0, backgroundColor: colors.onAlarm },
	});
