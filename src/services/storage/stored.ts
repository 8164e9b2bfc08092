import type { CountryTech, EditionId, Entry, Settings } from '../../types';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the app stores, by key. */
export type StoredValues = { settings: Settings } & Record<`setup:${EditionId}`, Entry> &
  Record<`techs:${EditionId}`, CountryTech[]>;

export type StorageKey = keyof StoredValues;

export type StoredValue = StoredValues[StorageKey];

/** The faults that have a notice, most urgent first. */
export const NOTICE_KINDS = ['unsaved', 'newer', 'unread', 'repaired'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A change is `withheld` while it would replace a value that the player hasn't seen. */
export type FaultKind = NoticeKind | 'withheld';

export interface Fault {
  kind: FaultKind;
  key: StorageKey;
  isPresent: boolean;
}

/** A usable value made from whatever was stored, and whether any of that had to be replaced. */
export interface Validated<T> {
  value: T;
  isRepaired: boolean;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isSwitch(value: unknown): boolean {
  return typeof value === 'boolean';
}

export function isOneOf<T>(options: readonly T[], value: unknown): value is T {
  return options.includes(value as T);
}

export function isIdOf<T>(items: { id: T }[], value: unknown): value is T {
  return items.some(({ id }) => id === value);
}

export function isDistinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function fieldsOf(value: unknown): Record<string, unknown> {
  return isRecord(value) ? value : {};
}
