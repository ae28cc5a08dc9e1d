import { useTablet } from "../../hooks/useTablet.js";
import { ApiUrlForm, WelcomePage } from "../account/index.js";

export default function SetupScreen({ navigation }) {
	const { session } = useTablet();

	async function save(apiUrl) {
		await session.changeApiUrl(apiUrl);
		navigation.popTo("SignIn");
	}

	return (
		<WelcomePage
			title="Set up this tablet"
			message="Enter the address that your ordering platform gave you."
		>
			<ApiUrlForm saveLabel="Continue" onSave={save} />
		</WelcomePage>
	);
}
