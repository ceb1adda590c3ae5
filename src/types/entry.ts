import type { GeoPoint } from './geo';

export const ENTRY_TYPES = [
  'harvest',
  'damage',
  'facility',
  'event',
  'observation',
  'plannedActivity',
] as const;
export const SEXES = ['male', 'female'] as const;
export const AGE_CLASSES = ['firstYear', 'secondYear', 'adult'] as const;
export const FACILITY_KINDS = [
  'hide',
  'feeder',
  'saltLick',
  'baitSite',
  'wallow',
  'cabin',
  'stand',
] as const;
export const EVENT_KINDS = ['roadkill', 'foundDead', 'other'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type Sex = (typeof SEXES)[number];
export type AgeClass = (typeof AGE_CLASSES)[number];
export type FacilityKind = (typeof FACILITY_KINDS)[number];
export type EventKind = (typeof EVENT_KINDS)[number];

export interface List {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

/** Optional details. An unset detail is an absent key, never null. */
export interface EntryDetails {
  sex?: Sex;
  ageClass?: AgeClass;
  animalCount?: number;
  weightKg?: number;
  tagNumber?: string;
  facilityKind?: FacilityKind;
  eventKind?: EventKind;
  cropName?: string;
  areaSquareMeters?: number;
  accuracyMeters?: number;
  endsAt?: string;
  groupCode?: string;
}

/** The fields that a user or an import file supplies. Instants are `Date.toISOString()` strings. */
export interface EntryContent extends GeoPoint, EntryDetails {
  type: EntryType;
  title: string;
  description: string;
  speciesId: string | null;
  occurredAt: string;
}

export interface Entry extends EntryContent {
  id: string;
  listId: string;
  /** Derived from `lat` and `lon`; null where the position is outside the D48/GK range. */
  gkE: number | null;
  gkN: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface Media {
  id: string;
  entryId: string;
  kind: 'photo' | 'video';
  /** Relative to the documents directory, whose absolute path changes between iOS app updates. */
  localPath: string;
  lat: number | null;
  lon: number | null;
  takenAt: string;
  durationSec: number | null;
}
