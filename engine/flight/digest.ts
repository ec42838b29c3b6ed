const DRAWING = ["geometry", "taxiways", "widthM"];

const isRecord = (value: unknown): value is object => typeof value === "object" && !!value && !Array.isArray(value);

/** Keys in order, with no empty value and no drawing, so that equal data gives equal text however it was built. */
function canonical(_: string, value: unknown): unknown {
	if (!isRecord(value)) return value;
	const kept = Object.entries(value).filter(([key, part]) => part !== null && !DRAWING.includes(key));
	return Object.fromEntries(kept.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Tells whether plain data has changed, by FNV-1a. Records store it, so it must never be altered. */
export function digest(data: unknown): string {
	const text = JSON.stringify(data, canonical);
	let hash = 0x811c9dc5;
	for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
	return (hash >>> 0).toString(36);
}
