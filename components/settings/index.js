export { default as AppearanceSection } from "./AppearanceSection.jsx";
export { default as ReceiptSection } from "./ReceiptSection.jsx";
export { default as WorkflowSection } from "./WorkflowSection.jsx";
