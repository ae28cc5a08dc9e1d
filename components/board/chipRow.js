// Widths at the standard text size. An estimate will do, as the row wraps if it is too low.
const CHARACTER = 6.6;
const PADDING = 16;
const ICON = 17;
const ICON_CHIP = 21;
const GAP = 4;

/**
 * Fits chips, the most pressing first, into one row. Words matter more than icons, so those go
 * first. Then chips shrink, from the last one back. The first always keeps its words.
 * If no row can hold them, they wrap in their shortest words, as none may be hidden.
 */
export function fittedInRow(chips, room) {
	const inWords = chips.map((chip) => ({ ...chip, icon: undefined }));
	const rows = [chips];
	for (let count = chips.length; count > 0; count--) {
		rows.push([...inWords.slice(0, count), ...chips.slice(count).map(shrunk)]);
	}
	return rows.find((row) => widthOf(row) <= room) ?? inWords.map(shrunk);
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
