import type { HoldPart } from "@/contract/loadsheet";
import { text } from "@/i18n";

// The names by which a fault or a reason points at a field. Without a category or a part, it means them all.

const words = text.weightBalance;

export const zoneField = (zone: string, category?: string) => (category ? `zone/${zone}/${category}` : `zone/${zone}`);
export const holdField = (hold: string, part?: HoldPart) => (part ? `hold/${hold}/${part}` : `hold/${hold}`);
export const totalField = (category: string) => `total/${category}`;
export const crewField = (station: string) => `crew/${station}`;
export const optionField = (option: string) => `option/${option}`;

export const seatLabel = (zone: string, category: string) => `${words.zone(zone)} ${words.category(category)}`;
export const partLabel = (hold: string, part: HoldPart) => `${words.hold(hold)} ${words.parts[part]}`;
export const totalLabel = (category: string) => `${words.entry.total} ${words.category(category)}`;
