import type { Edition, EditionId } from '../../types';
import * as all from './all';

const oldestFirst: Edition[] = Object.values(all).sort((a, b) => a.year - b.year);

export const EDITION_IDS: EditionId[] = oldestFirst.map(({ id }) => id);

export const EDITIONS: Record<EditionId, Edition> = Object.fromEntries(
  oldestFirst.map(edition => [edition.id, edition]),
);
