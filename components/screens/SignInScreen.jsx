import { useSession } from "../../hooks/useTablet.js";
import { SignInForm, UnendedLoginBanner, WelcomePage } from "../account/index.js";
import { SignedOutBanner } from "../alerts/index.js";
import { Button, Row, Text } from "../ui/index.js";

export default function SignInScreen({ navigation }) {
	const apiUrl = useSession((session) => session.apiUrl);

	return (
		<WelcomePage title="Sign in" message="Use the same account as in the web admin.">
			<SignedOutBanner />
			<UnendedLoginBanner />
			<SignInForm />
			<Row spread gap="md">
				<Text size="xs" tone="muted" numberOfLines={2}>
					{apiUrl}
				</Text>
				<Button label="Change API URL" onPress={() => navigation.navigate("Setup")} />
			</Row>
		</WelcomePage>
	);
}
