import pLimit from "p-limit";

/**
 * A function that saves the value as it then is. Calls made during a write share the next one, or
 * a backlog of changes would swamp the storage.
 */
export function createSharedSave(savedValue, getValue) {
	const inTurn = pLimit(1);
	let nextSave = null;

	return function save() {
		nextSave ??= inTurn(() => {
			nextSave = null;
			return savedValue.save(getValue());
		});
		return nextSave;
	};
}
