export { default as NoticeStrip } from "./NoticeStrip.jsx";
