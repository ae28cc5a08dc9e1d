export { default as Basket } from "./Basket.jsx";
export { default as NextStepButton } from "./NextStepButton.jsx";
export { default as OrderChips } from "./OrderChips.jsx";
export { default as OrderDetail } from "./OrderDetail.jsx";
export { default as PaymentMethodSelect } from "./PaymentMethodSelect.jsx";
export { default as PaymentQuestion } from "./PaymentQuestion.jsx";
export { default as PromiseChip } from "./PromiseChip.jsx";
export { default as UndoButton } from "./UndoButton.jsx";
