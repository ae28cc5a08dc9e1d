import { createStore } from "zustand/vanilla";

/**
 * This tablet's changes to the workflow. The saved workflow is part of the tenant.
 * - `pending`: the fields on their way to the server, or null.
 * - `failure`: `{fields, error}` of the last change, if it was not saved.
 */
export function createWorkflowStore({ api, tenant }) {
	const store = createStore(() => ({ pending: null, failure: null }));

	/** The server takes only a whole workflow, so the other fields are read afresh and sent back. */
	async function save(fields) {
		const workflow = await api.saveWorkflow({ ...(await api.fetchWorkflow()), ...fields });
		tenant.receive({ ...tenant.getState().tenant, workflow });
	}

	/** One save at a time, or the slower of two would undo the other. */
	async function savePending() {
		let sent = null;
		while (sent !== store.getState().pending) {
			sent = store.getState().pending;
			await save(sent);
		}
		store.setState({ pending: null });
	}

	/** A save whose reply was lost may have worked, and then the feed shows it. */
	function dropFailureIfSaved() {
		const { failure } = store.getState();
		const { workflow } = tenant.getState().tenant;
		const isSaved = ([name, value]) => workflow[name] === value;
		if (failure && Object.entries(failure.fields).every(isSaved)) store.setState({ failure: null });
	}

	tenant.subscribe(dropFailureIfSaved);

	return {
		...store,

		/** Never rejects: what could not be saved is kept as `failure`. */
		async change(fields) {
			const { pending } = store.getState();
			store.setState({ pending: { ...pending, ...fields }, failure: null });
			if (pending) return;
			try {
				await savePending();
			} catch (error) {
				store.setState({ pending: null, failure: { fields: store.getState().pending, error } });
				dropFailureIfSaved();
			}
		},
	};
}
