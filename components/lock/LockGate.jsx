export default function LockGate({ children }) {
	return children;
}
