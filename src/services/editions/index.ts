import type { Edition, EditionId } from '../../types';
import { anniv50 } from './anniv50';
import { classic } from './classic';
import { revised } from './revised';

export const EDITIONS: Record<EditionId, Edition> = { classic, revised, anniv50 };
