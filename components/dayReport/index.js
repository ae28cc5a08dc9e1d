export { default as DayChooser } from "./DayChooser.jsx";
export { default as DayReport } from "./DayReport.jsx";
export { default as PrintReportButton } from "./PrintReportButton.jsx";
