export { default as DraftDialog } from "./DraftDialog.jsx";
export { default as PaymentFigures } from "./PaymentFigures.jsx";
export { default as PaymentGrid } from "./PaymentGrid.jsx";
