export { default as AlertsOffBanner } from "./AlertsOffBanner.jsx";
export { default as AlertsSection } from "./AlertsSection.jsx";
