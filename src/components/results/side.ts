import type { Battle, Role } from '../../types';

/** What every part of one side's result is drawn from. */
export interface SideProps {
  role: Role;
  battle: Battle;
  format: (chance: number) => string;
}
