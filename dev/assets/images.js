import { themeFor } from "../../constants/theme.js";

const { colors, tints } = themeFor({ mode: "dark", textSize: "standard" });

/** `scale` is the bell's share of the picture. Android crops an adaptive icon to its middle. */
const IMAGES = {
	icon: { size: 1024, scale: 0.76, paint: "url(#amber)", hasGround: true },
	"adaptive-icon": { size: 1024, scale: 0.52, paint: "url(#amber)" },
	"monochrome-icon": { size: 1024, scale: 0.52, paint: "white" },
	"notification-icon": { size: 96, scale: 1, paint: "white" },
	splash: { size: 768, scale: 0.8, paint: "url(#amber)" },
};

/** Each picture as `{name, size, svg}`. */
export function drawImages() {
	return Object.entries(IMAGES).map(([name, image]) => ({
		name,
		size: image.size,
		svg: draw(image),
	}));
}

function draw({ size, scale, paint, hasGround }) {
	return `
		<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
			<linearGradient id="amber" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="40">
				<stop stop-color="${colors.brandFill}" />
				<stop offset="1" stop-color="${colors.brandFillEnd}" />
			</linearGradient>
			<linearGradient id="ground" x2="0" y2="0.8">
				<stop stop-color="${tints.brand}" />
				<stop offset="1" stop-color="${colors.page}" />
			</linearGradient>
			<mask id="shine">
				<rect x="-50" y="-50" width="100" height="100" fill="white" />
				<path d="M-25 10 A26.5 26.5 0 0 1 -10 -6.5" fill="none" stroke="black" stroke-width="4" stroke-linecap="round" />
			</mask>
			${hasGround ? '<rect x="-50" y="-50" width="100" height="100" fill="url(#ground)" />' : ""}
			<g transform="scale(${scale})" fill="${paint}">
				<rect x="-9" y="-31" width="18" height="7" rx="3.5" />
				<rect x="-2.75" y="-26" width="5.5" height="11" />
				<path d="M-35 18 A35 35 0 0 1 35 18 q0 2 -2 2 h-66 q-2 0 -2 -2" mask="url(#shine)" />
				<rect x="-42" y="24" width="84" height="9" rx="4.5" />
				<path d="M-22 -23 l-6 -8 M-33 -12 l-9 -5 M22 -23 l6 -8 M33 -12 l9 -5" stroke="${paint}" stroke-width="4.5" stroke-linecap="round" />
			</g>
		</svg>`;
}
