export { default as SalesHeading } from "./SalesHeading.jsx";
export { default as SalesReport } from "./SalesReport.jsx";
