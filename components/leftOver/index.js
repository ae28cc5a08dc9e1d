export { default as LeftOverBanner } from "./LeftOverBanner.jsx";
