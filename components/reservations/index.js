export { default as BookingDialog } from "./BookingDialog.jsx";
export { default as DayView } from "./DayView.jsx";
export { default as ReservationDetail } from "./ReservationDetail.jsx";
export { default as UnseenDialog } from "./UnseenDialog.jsx";
export { default as WalkInDialog } from "./WalkInDialog.jsx";
