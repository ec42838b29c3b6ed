export function remember<Key, Value>(known: Map<Key, Value>, key: Key, make: () => Value): Value {
	let value = known.get(key);
	if (value === undefined) known.set(key, (value = make()));
	return value;
}
