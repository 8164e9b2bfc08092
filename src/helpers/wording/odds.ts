// An attack's figures in words, the same on every screen.
import type { Decimals } from '../../types';
import type { Excuse } from '../results/answers';
import type { FigureId } from '../results/figures';
import type { Attack, Figure } from '../results/odds';
import { formatLimit } from './format';
import { formatPercent } from './percent';

const LABELS: Record<FigureId, string> = {
  capture: 'Takes the territory',
  win: 'Attacker wins',
  sink: 'Sinks all surface ships',
  clear: 'Clears the sea zone',
  clearWithTransports: 'Clears it and keeps all transports',
  net: 'Attacker’s net IPC',
  keepTerritory: 'Defender keeps it',
  survive: 'Defender survives',
  keepSurfaceShip: 'Defender keeps a surface ship',
  keepTransports: 'Defender keeps all transports',
};

export const EXCUSES: Record<Excuse, string> = {
  tooLarge: 'Too large',
  failed: 'No result',
  stopped: 'Not calculated',
};

export interface Line extends Figure {
  label: string;
  /** Names a round limit on a figure of the defender's, where the label is for one attack alone. */
  limit: string;
  text: string;
}

export interface WordedAttack {
  title?: string;
  lines: Line[];
  excuse: Excuse | null;
}

function formatNet(value: number): string {
  const size = Math.abs(value).toFixed(1);
  return Number(size) === 0 ? size : `${value > 0 ? '+' : '−'}${size}`;
}

export function linesOf(attack: Attack, decimals: Decimals, excuse: Excuse | null): Line[] {
  const limit = formatLimit(attack.battle);
  return attack.figures.map(figure => {
    const { id, role, value } = figure;
    const format = id === 'net' ? formatNet : formatPercent;
    const text = value !== null ? format(value, decimals) : excuse ? '–' : '…';
    return { ...figure, label: LABELS[id], limit: role === 'defender' ? limit : '', text };
  });
}

/** For a screen reader. */
export function sayAttack({ title, lines, excuse }: WordedAttack): string {
  const figures = lines.map(({ label, limit, text }) => `${label}${limit} ${text}`).join(', ');
  const words = lines[0].value !== null ? figures : excuse ? EXCUSES[excuse] : 'Calculating';
  return title ? `${title}: ${words}.` : `${words}.`;
}
