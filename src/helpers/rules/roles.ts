import type { Role } from '../../types';

export function opponentOf(role: Role): Role {
  return role === 'attacker' ? 'defender' : 'attacker';
}

export function byRole<T>(make: (role: Role) => T): Record<Role, T> {
  return { attacker: make('attacker'), defender: make('defender') };
}
