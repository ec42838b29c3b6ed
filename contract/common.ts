import { z } from "zod";

import "./plain-words";

export const idSchema = z.uuid();

/** An instant in UTC, as `Date.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

/** A UTC calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export const icaoSchema = z.string().regex(/^[A-Z][A-Z0-9]{3}$/, "must be a four-character ICAO code");

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** A name or title on one line. */
export const label = (maxLength: number) => z.string().trim().min(1, "is required").max(maxLength);

export const typeCodeSchema = label(12).toUpperCase();
