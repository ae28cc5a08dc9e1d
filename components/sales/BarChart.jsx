import { currencyDecimals, moneyFormatter } from "@passbell/domain/money.js";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useTenant } from "../../hooks/useWorkspace.js";
import { Tappable } from "../ui/index.js";
import ChartDrawing from "./ChartDrawing.jsx";
import ChartLabels from "./ChartLabels.jsx";
import { barAt, layOutChart } from "./chartLayout.js";

/** Fills the room it is given. A tap anywhere on it chooses the nearest bar. */
export default function BarChart({ label, bars, chosen, onChoose }) {
	const { fontSize } = useTheme();
	const styles = useStyles(createStyles);
	const { currency, locale } = useTenant();
	const [size, setSize] = useState(null);
	const touchedX = useRef(0);
	const formatAmount = useMemo(
		() => moneyFormatter({ currency, locale }, { wholeUnits: true }),
		[currency, locale],
	);
	const wholeUnit = 10 ** currencyDecimals(currency);
	const chart =
		size && layOutChart(bars, { ...size, fontSize: fontSize.xs, formatAmount, wholeUnit });

	function measure({ nativeEvent }) {
		const { width, height } = nativeEvent.layout;
		// A tab that is out of view can measure zero.
		if (width > 0) setSize({ width, height });
	}

	return (
		<Tappable
			role="img"
			aria-label={label}
			onLayout={measure}
			onPressIn={({ nativeEvent }) => (touchedX.current = nativeEvent.locationX)}
			onPress={() => onChoose(barAt(chart, touchedX.current))}
			style={styles.frame}
		>
			<View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
				{chart && <ChartDrawing {...size} chart={chart} chosen={chosen} />}
				{chart && <ChartLabels chart={chart} />}
			</View>
		</Tappable>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		frame: { flexGrow: 1, minHeight: scaled(180) },
		// `locationX` counts from the view that was touched, which must be the frame.
		untouchable: { pointerEvents: "none" },
	});
