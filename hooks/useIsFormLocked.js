import { createContext, use } from "react";

export const FormLockContext = createContext(false);

/** Whether the form around this control is being saved, so that a change now would be lost. */
export function useIsFormLocked() {
	return use(FormLockContext);
}
