import { showMessage } from "react-native-flash-message";
import { dotted } from "../constants/wording.js";
import { useTablet } from "./useTablet.js";
import { useWorkspace } from "./useWorkspace.js";

/** `toast(type, words)`. One that comes after a switch of restaurant names the one that it is about. */
export function useToast() {
	const { session } = useTablet();
	const workspace = useWorkspace();

	return (type, words) => {
		const hasLeft = workspace && workspace.tenantId !== session.getState().tenantId;
		showMessage({
			type,
			message: dotted(hasLeft && workspace.tenant.getState().tenant.name, words),
		});
	};
}
