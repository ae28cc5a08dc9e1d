export { default as ChangedBanner } from "./ChangedBanner.jsx";
export { default as ChangeDialog } from "./ChangeDialog.jsx";
export { default as PartReadyBanner } from "./PartReadyBanner.jsx";
