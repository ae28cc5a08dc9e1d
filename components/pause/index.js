export { default as OrderingBadges } from "./OrderingBadges.jsx";
export { default as OrderingControls } from "./OrderingControls.jsx";
export { default as PausedBanner } from "./PausedBanner.jsx";
