export { default as LostOrderDialog } from "./LostOrderDialog.jsx";
export { default as RewindDialog } from "./RewindDialog.jsx";
