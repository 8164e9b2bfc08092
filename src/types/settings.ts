import type { EditionId } from './edition';

export const DECIMALS = [0, 1, 2] as const;
export type Decimals = (typeof DECIMALS)[number];

export interface Settings {
  activeEdition: EditionId;
  decimals: Decimals;
  errorReporting: boolean;
  onboarded: boolean;
}
