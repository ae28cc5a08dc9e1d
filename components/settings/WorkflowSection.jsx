export default function WorkflowSection() {
	return null;
}
