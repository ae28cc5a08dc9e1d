export { default as PrintersSection } from "./PrintersSection.jsx";
export { default as PrintTroubleBanner } from "./PrintTroubleBanner.jsx";
export { default as ReprintButton } from "./ReprintButton.jsx";
export { default as TicketChip } from "./TicketChip.jsx";
