export { default as FigureCard } from "./FigureCard.jsx";
export { default as SalesHeading } from "./SalesHeading.jsx";
export { default as SalesReport } from "./SalesReport.jsx";
export { default as UpdatedChip } from "./UpdatedChip.jsx";
