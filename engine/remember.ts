type AnyMap<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

export function remember<Key, Value>(known: AnyMap<Key, Value>, key: Key, make: () => Value): Value {
	let value = known.get(key);
	if (value === undefined) known.set(key, (value = make()));
	return value;
}
