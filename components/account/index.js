export { default as AccountSection } from "./AccountSection.jsx";
export { default as ApiUrlForm } from "./ApiUrlForm.jsx";
export { default as ApiUrlSection } from "./ApiUrlSection.jsx";
export { default as SignInForm } from "./SignInForm.jsx";
export { default as UnendedLoginBanner } from "./UnendedLoginBanner.jsx";
export { default as WelcomePage } from "./WelcomePage.jsx";
