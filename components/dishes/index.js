export { default as DishesButton } from "./DishesButton.jsx";
export { default as SoldOutChip } from "./SoldOutChip.jsx";
export { default as SoldOutDialog } from "./SoldOutDialog.jsx";
export { default as SoldOutOffer } from "./SoldOutOffer.jsx";
