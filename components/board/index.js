export { default as BoardToolbar } from "./BoardToolbar.jsx";
export { default as EmptyBoard } from "./EmptyBoard.jsx";
export { default as HiddenOrdersChip } from "./HiddenOrdersChip.jsx";
export { default as Lanes } from "./Lanes.jsx";
export { default as StorefrontBanner } from "./StorefrontBanner.jsx";
