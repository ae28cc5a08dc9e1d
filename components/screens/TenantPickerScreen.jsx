export default function TenantPickerScreen() {
	return null;
}
