export default function AppearanceSection() {
	return null;
}
