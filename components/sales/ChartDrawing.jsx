import { Defs, G, Line, LinearGradient, Path, Rect, Stop, Svg, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/fonts.js";
import { useTheme } from "../../hooks/useTheme.js";

/** @param props.chart from `layOutChart` */
export default function ChartDrawing({ width, height, chart, chosen }) {
	const { colors, fontSize, radius, space, tints } = useTheme();
	const { bars, barWidth, baseline, gridLines, left, slotWidth } = chart;

	return (
		<Svg width={width} height={height}>
			<Defs>
				<LinearGradient id="bar" x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={colors.brandFill} />
					<Stop offset="1" stopColor={colors.brandFillEnd} />
				</LinearGradient>
			</Defs>
			{bars.length > 1 && (
				<Rect
					x={bars[chosen].centre - slotWidth / 2}
					width={slotWidth}
					height={baseline}
					rx={space.sm}
					fill={tints.brand}
				/>
			)}
			{gridLines.map(({ y, label }) => (
				<G key={label}>
					<Line x1={left} x2={width} y1={y} y2={y} stroke={colors.line} />
					<Label x={left - space.sm} y={y + fontSize.xs / 3} anchor="end" text={label} />
				</G>
			))}
			{bars.map(({ date, centre, top, amount, dayLabel }) => (
				<G key={date}>
					<Path
						d={barOutline({ centre, top, baseline, barWidth, maxRadius: radius.sm })}
						fill="url(#bar)"
					/>
					{amount && <Label x={centre} y={top - space.sm} text={amount} isStrong />}
					{dayLabel && <Label x={centre} y={height - space.xs} text={dayLabel} />}
				</G>
			))}
		</Svg>
	);
}

function Label({ x, y, text, anchor = "middle", isStrong = false }) {
	const { colors, fontSize } = useTheme();

	return (
		<Text
			x={x}
			y={y}
			textAnchor={anchor}
			fontSize={fontSize.xs}
			fontFamily={isStrong ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
			fill={isStrong ? colors.text : colors.muted}
		>
			{text}
		</Text>
	);
}

/** A rectangle with only its top corners rounded. */
function barOutline({ centre, top, baseline, barWidth, maxRadius }) {
	const left = centre - barWidth / 2;
	const right = centre + barWidth / 2;
	const radius = Math.min(maxRadius, barWidth / 4, baseline - top);
	return [
		`M ${left} ${baseline} V ${top + radius}`,
		`Q ${left} ${top} ${left + radius} ${top} H ${right - radius}`,
		`Q ${right} ${top} ${right} ${top + radius} V ${baseline} Z`,
	].join(" ");
}
