import { useStore } from "zustand";
import { dotted } from "../../constants/wording.js";
import { Banner } from "../ui/index.js";
import { PRINT_DELAY_KINDS, PRINT_FAILURE_KINDS } from "./noticeKinds.js";

const KINDS = { ...PRINT_FAILURE_KINDS, ...PRINT_DELAY_KINDS };

/** The notices about printing, without their buttons. None names a customer. */
export default function PrintWarnings({ workspace }) {
	const notices = useStore(workspace.notices, (state) => state.notices);

	return Object.entries(KINDS).flatMap(([kind, { tone, icon }]) =>
		notices
			.filter((notice) => notice.kind === kind)
			.map(({ id, title, detail, chip }) => (
				<Banner
					inset
					key={`${kind} ${id}`}
					tone={tone}
					icon={icon}
					message={dotted(title, detail, chip)}
				/>
			)),
	);
}
