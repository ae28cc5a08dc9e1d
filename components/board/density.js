import { useIsShort, useTheme } from "../../hooks/useTheme.js";

const ROOMY = {
	number: "xl",
	requested: "lg",
	name: "md",
	fact: "sm",
	padding: 12,
	gap: 8,
	lineGap: 4,
};
const COMPACT = {
	number: "lg",
	requested: "md",
	name: "sm",
	fact: "xs",
	padding: 8,
	gap: 4,
	lineGap: 0,
	isCompact: true,
};

/** A card's text sizes and spacing. A small tablet gets the compact ones, to show three in a lane. */
export function useDensity(cardWidth) {
	const { scaled } = useTheme();
	return useIsShort() || cardWidth < scaled(220) ? COMPACT : ROOMY;
}
