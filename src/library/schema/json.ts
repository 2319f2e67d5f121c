/** A column of JSON text. */
export type Json = string;

export function toJson(value: object): Json;
export function toJson(value: object | null): Json | null;
export function toJson(value: object | null): Json | null {
  return value === null ? null : JSON.stringify(value);
}

/** Trusts the column: values are validated on their way in. */
export function fromJson<T>(text: Json): T;
export function fromJson<T>(text: Json | null): T | null;
export function fromJson<T>(text: Json | null): T | null {
  return text === null ? null : (JSON.parse(text) as T);
}
