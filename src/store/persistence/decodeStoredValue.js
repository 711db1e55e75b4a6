const getJsonType = value => Object.prototype.toString.call(value);

function migrateState({state, version: storedVersion}, {version, migrations}) {
  if (storedVersion === version) {
    return state;
  }
  const migrate = migrations[storedVersion];
  if (!migrate) {
    throw new Error(`No migration from version ${storedVersion} to ${version}`);
  }
  return migrateState(
    {state: migrate(state), version: storedVersion + 1},
    {version, migrations},
  );
}

/**
 * Returns the {state, version} in json, migrated to format.version. Throws if
 * a field has another type than in format.initialState; a missing field keeps
 * its initial value, and a field that starts as null may have any type.
 */
export function decodeStoredValue(json, format) {
  const state = migrateState(JSON.parse(json), format);
  for (const [field, initialValue] of Object.entries(format.initialState)) {
    const expectedType = getJsonType(initialValue);
    if (
      initialValue !== null &&
      field in state &&
      getJsonType(state[field]) !== expectedType
    ) {
      throw new TypeError(`Field "${field}" must be of type ${expectedType}`);
    }
  }
  return {state, version: format.version};
}
