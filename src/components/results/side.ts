import type { Battle, Role } from '../../types';

/** What every part of one side's result is drawn from. */
export interface SideProps {
  role: Role;
  battle: Battle;
  /** Never gives 0%: the engine leaves the rarest forces out, so any of them may be possible. */
  format: (chance: number) => string;
}
