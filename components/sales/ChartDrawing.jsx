import { Defs, Line, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";

/** @param props.chart from `layOutChart` */
export default function ChartDrawing({ width, height, chart, chosen }) {
	const { colors, radius, space, tints } = useTheme();
	const { bars, barWidth, baseline, gridLines, left, slotWidth } = chart;

	return (
		<Svg width={width} height={height}>
			<Defs>
				<LinearGradient id="bar" x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={colors.brandFill} />
					<Stop offset="1" stopColor={colors.brandFillEnd} />
				</LinearGradient>
			</Defs>
			<Rect
				x={bars[chosen].centre - slotWidth / 2}
				width={slotWidth}
				height={baseline}
				rx={space.sm}
				fill={tints.brand}
			/>
			{gridLines.map(({ y, label }) => (
				<Line key={label} x1={left} x2={width} y1={y} y2={y} stroke={colors.line} />
			))}
			{bars.map(({ key, centre, top }) => (
				<Path
					key={key}
					d={barOutline({ centre, top, baseline, barWidth, maxRadius: radius.sm })}
					fill="url(#bar)"
				/>
			))}
		</Svg>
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
