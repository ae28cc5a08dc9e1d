import { useState } from "react";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useToast } from "../../hooks/useToast.js";
import { Card, ConfirmDialog, Heading, Page, Text } from "../ui/index.js";
import ApiUrlForm from "./ApiUrlForm.jsx";

export default function ApiUrlSection() {
	const { session } = useTablet();
	const toast = useToast();
	const savedUrl = useSession((state) => state.apiUrl);
	const [newUrl, setNewUrl] = useState(null);

	function propose(apiUrl) {
		if (apiUrl === savedUrl) toast("success", "Already using this address");
		else setNewUrl(apiUrl);
	}

	return (
		<Page>
			<Heading title="API URL" />
			<Card gap="lg">
				<Text tone="muted">
					Where this tablet gets its orders. Changing the address signs the tablet out.
				</Text>
				<ApiUrlForm saveLabel="Save address" onSave={propose} />
			</Card>
			{newUrl && (
				<ConfirmDialog
					title="Change the API URL?"
					message={`This tablet will sign out, and you will sign in again at ${newUrl}.`}
					confirmLabel="Change and sign out"
					onConfirm={() => session.changeApiUrl(newUrl)}
					onClose={() => setNewUrl(null)}
				/>
			)}
		</Page>
	);
}
