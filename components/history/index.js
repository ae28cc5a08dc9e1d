export { default as HistoryDialog } from "./HistoryDialog.jsx";
