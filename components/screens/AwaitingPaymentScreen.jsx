export default function AwaitingPaymentScreen() {
	return null;
}
