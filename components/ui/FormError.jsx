import Banner from "./Banner.jsx";

/** Why a form could not be saved, when no one field is at fault. */
export default function FormError({ message }) {
	if (!message) return null;
	return <Banner inset tone="danger" icon="alert-circle" message={message} />;
}
