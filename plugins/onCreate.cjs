/** Puts a Kotlin statement at the start of an activity's or application's `onCreate`, once. */
exports.addToOnCreate = function addToOnCreate(mod, statement) {
	const { contents } = mod.modResults;
	if (contents.includes(statement)) return mod;
	mod.modResults.contents = contents.replace(/super\.onCreate\(.*\)/, `$&\n    ${statement}`);
	return mod;
};
