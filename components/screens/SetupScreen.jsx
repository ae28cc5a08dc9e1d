import { useTablet } from "../../hooks/useTablet.js";
import { ApiUrlForm, WelcomePage } from "../account/index.js";
import { Button } from "../ui/index.js";

export default function SetupScreen({ navigation }) {
	const { session } = useTablet();
	const isFromSignIn = navigation.canGoBack();

	async function save(apiUrl) {
		await session.changeApiUrl(apiUrl);
		navigation.popTo("SignIn");
	}

	return (
		<WelcomePage
			title={isFromSignIn ? "Change API URL" : "Set up this tablet"}
			message="Enter the address that your ordering platform gave you."
			exit={
				isFromSignIn && <Button label="Go back" icon="arrow-back" onPress={navigation.goBack} />
			}
		>
			<ApiUrlForm saveLabel="Continue" onSave={save} />
		</WelcomePage>
	);
}
