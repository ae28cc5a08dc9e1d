// Widths at the standard text size. An estimate will do, as the row wraps if it is too low.
const CHARACTER = 6.6;
const PADDING = 16;
const ICON = 17;
const ICON_CHIP = 21;
const GAP = 4;

/**
 * Fits chips, the most pressing first, into one row. Words matter more than icons, so those go
 * first. Then chips shrink, from the last one back. The first always keeps its words.
 */
export function fittedInRow(chips, room) {
	if (widthOf(chips) <= room) return chips;
	const fitted = chips.map((chip) => ({ ...chip, icon: undefined }));
	for (let last = chips.length - 1; last > 0 && widthOf(fitted) > room; last--) {
		fitted[last] = shrunk(chips[last]);
	}
	return fitted;
}

function shrunk(chip) {
	return chip.icon
		? { ...chip, iconOnly: true }
		: { ...chip, label: chip.shortLabel ?? chip.label };
}

function widthOf(chips) {
	return chips.reduce((sum, chip) => sum + GAP + chipWidth(chip), -GAP);
}

function chipWidth({ label, icon, iconOnly, loud }) {
	if (iconOnly) return ICON_CHIP;
	return PADDING + (icon ? ICON : 0) + label.length * CHARACTER * (loud ? 1.15 : 1);
}
