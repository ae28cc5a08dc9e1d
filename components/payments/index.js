export { default as DraftDialog } from "./DraftDialog.jsx";
export { default as DraftGrid } from "./DraftGrid.jsx";
