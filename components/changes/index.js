export { default as ChangedBanner } from "./ChangedBanner.jsx";
export { default as ChangedChip } from "./ChangedChip.jsx";
export { default as ChangeDialog } from "./ChangeDialog.jsx";
