export { PRINT_DELAY_KINDS, PRINT_FAILURE_KINDS } from "./noticeKinds.js";
export { default as PrinterChoice } from "./PrinterChoice.jsx";
export { default as PrintersSection } from "./PrintersSection.jsx";
export { default as PrintWarnings } from "./PrintWarnings.jsx";
export { default as ReprintButton } from "./ReprintButton.jsx";
export { default as TicketChip, useTicketLook } from "./TicketChip.jsx";
export { default as TroubleDialog } from "./TroubleDialog.jsx";
