import { localTime } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { STATE_LOOKS } from "../../constants/reservationLabels.js";
import { counted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useTimezone } from "../../hooks/useWorkspace.js";
import { Row, Tappable, Text } from "../ui/index.js";

/** @param props.table one of `tablesAt`, or the `label` of one that `isUnlisted` */
export default function TableTile({ table, style, ...props }) {
	const styles = useStyles(createStyles);
	const status = statusOf(table, useTimezone());
	const seats = !table.isUnlisted && counted(table.seats, "seat");

	return (
		<Tappable
			aria-label={[table.label, seats, status.label].filter(Boolean).join(", ")}
			style={[styles.tile, style]}
			{...props}
		>
			<Row spread gap="xs">
				<Text size="md" weight="bold" numberOfLines={1}>
					{table.label}
				</Text>
				<Text size="xs" tone="muted" style={styles.seats}>
					{seats}
				</Text>
			</Row>
			<Text size="xs" weight="bold" tone={status.tone}>
				{status.label}
			</Text>
		</Tappable>
	);
}

function statusOf({ isUnlisted, holder, nextBooking, isNeededSoon }, timezone) {
	if (isUnlisted) return { label: "No longer listed", tone: "danger" };
	if (holder?.state === "seated") return STATE_LOOKS.seated;
	if (holder) return { label: `Held ${localTime(holder.time, timezone)}`, tone: "brand" };
	const label = nextBooking ? `Free to ${localTime(nextBooking.time, timezone)}` : "Free";
	return { label, tone: isNeededSoon ? "brand" : "success" };
}

const createStyles = ({ colors, radius, scaled, space }) =>
	StyleSheet.create({
		tile: {
			minWidth: scaled(108),
			maxWidth: scaled(280),
			paddingHorizontal: space.md,
			paddingVertical: space.sm,
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
		},
		seats: { flexShrink: 0 },
	});
