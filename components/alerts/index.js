export { default as AlertsOffBanner } from "./AlertsOffBanner.jsx";
export { default as AlertsSection } from "./AlertsSection.jsx";
export { default as SignedOutBanner } from "./SignedOutBanner.jsx";
export { default as SoundOffBanner } from "./SoundOffBanner.jsx";
