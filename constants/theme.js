// A "tone" names both a colour and the tint that it stays readable on.
export const PALETTES = {
	dark: {
		colors: {
			page: "#0C0F17",
			card: "#151923",
			raised: "#1E2433",
			line: "#252B39",
			outline: "#39425A",
			text: "#F8FAFC",
			muted: "#94A3B8",
			brand: "#F59E0B",
			info: "#38BDF8",
			progress: "#A78BFA",
			success: "#10B981",
			danger: "#FB7185",
			scrim: "rgba(4, 6, 10, 0.72)",
		},
		tints: {
			text: "#262C3A",
			muted: "#262C3A",
			brand: "#372D20",
			info: "#183043",
			progress: "#2A2942",
			success: "#132F30",
			danger: "#382632",
		},
	},
	light: {
		colors: {
			page: "#F8FAFC",
			card: "#FFFFFF",
			raised: "#F1F5F9",
			line: "#E2E8F0",
			outline: "#BCC7D6",
			text: "#0F172A",
			muted: "#475569",
			brand: "#B45309",
			info: "#0369A1",
			progress: "#6D28D9",
			success: "#047857",
			danger: "#BE123C",
			scrim: "rgba(15, 23, 42, 0.45)",
		},
		tints: {
			text: "#E8EDF4",
			muted: "#E8EDF4",
			brand: "#FEF4CF",
			info: "#E0F2FE",
			progress: "#EDE9FE",
			success: "#D1FAE5",
			danger: "#FFE4E6",
		},
	},
};

const COLORS_OF_BOTH_MODES = {
	brandFill: "#F59E0B",
	brandFillEnd: "#D97706",
	brandGlow: "rgba(245, 158, 11, 0.45)",
	onBrand: "#0F172A",
	paper: "#FBFAF5",
	ink: "#16161A",
	alarmFill: "#E11D48",
	onAlarm: "#FFFFFF",
	alarmOnWhite: "#9F1239",
};

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.35 };

const FONT_SIZES = { xs: 13, sm: 15, md: 17, lg: 20, xl: 24, xxl: 30 };

function buildTheme(mode, textScale) {
	const scaled = (size) => Math.round(size * textScale);
	return {
		mode,
		colors: { ...PALETTES[mode].colors, ...COLORS_OF_BOTH_MODES },
		tints: PALETTES[mode].tints,
		space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
		radius: { sm: 10, md: 14, lg: 18, xl: 24 },
		fontSize: Object.fromEntries(
			Object.entries(FONT_SIZES).map(([name, size]) => [name, scaled(size)]),
		),
		/** The least height and width of anything that can be tapped. */
		touch: 48,
		chipHeight: scaled(17) + 4,
		textScale,
		/** Grows a width or height with the text that it holds. */
		scaled,
	};
}

const themes = new Map();

/** The same object for the same choices, so that styles are built once for each. */
export function themeFor({ mode, textSize }) {
	const key = `${mode} ${textSize}`;
	if (!themes.has(key)) themes.set(key, buildTheme(mode, TEXT_SCALES[textSize]));
	return themes.get(key);
}
