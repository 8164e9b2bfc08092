import type { Role } from '../types';

export interface SideColors {
  /** A ground for `onBand` text. */
  band: string;
  /** Text and marks on the ground or the tint. */
  ink: string;
  tint: string;
}

export interface Theme extends Record<Role, SideColors> {
  ground: string;
  panel: string;
  line: string;
  /** The part of the odds bar that is neither side's. */
  nobody: string;
  ink: string;
  muted: string;
  header: string;
  onBand: string;
  signal: string;
  onSignal: string;
  signalTint: string;
  scrim: string;
}

const NAVY = '#0B1F3F';
const IN_BOTH = {
  onBand: '#FFFFFF',
  signal: '#FFCC00',
  onSignal: NAVY,
  scrim: '#020812B3',
};

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    ...IN_BOTH,
    ground: '#FFFFFF',
    panel: '#EDF1F7',
    line: '#C9D2DF',
    nobody: '#9AA3B0',
    ink: NAVY,
    muted: '#4A5B75',
    header: NAVY,
    signalTint: '#FFEE99',
    attacker: { band: '#C8102E', ink: '#B80E2A', tint: '#FCE9EC' },
    defender: { band: '#1450B4', ink: '#1450B4', tint: '#E5EEFC' },
  },
  dark: {
    ...IN_BOTH,
    ground: '#081529',
    panel: '#152A4A',
    line: '#2E456A',
    nobody: '#6B7482',
    ink: '#F2F6FC',
    muted: '#A9B8CF',
    header: '#152A4A',
    signalTint: '#463D12',
    attacker: { band: '#C8102E', ink: '#FF929C', tint: '#3A1628' },
    defender: { band: '#1F5FCC', ink: '#8FBBFF', tint: '#122C58' },
  },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const TOUCH_TARGET = 44;
/** How far the system's text size may enlarge text that has to share a fixed room. */
export const TIGHT_FONT_SCALE = 1.3;
export const MAX_CONTENT_WIDTH = 640;
/** The footer's place for options and notices holds three lines of small type. */
export const NOTICE = { lineHeight: 13, height: 39 } as const;
/** A control there is still a thumb's size: it reaches up over the figures, which take no taps. */
export const NOTICE_REACH = {
  marginTop: NOTICE.height - TOUCH_TARGET,
  paddingTop: TOUCH_TARGET - NOTICE.height,
};

export const TYPE = {
  headline: { fontSize: 52, fontWeight: '900' },
  figure: { fontSize: 24, fontWeight: '900' },
  title: { fontSize: 20, fontWeight: '800' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '700' },
  small: { fontSize: 14, fontWeight: '400' },
  briefLabel: { fontSize: 13, fontWeight: '700' },
  brief: { fontSize: 13, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '700' },
  fine: { fontSize: 12, fontWeight: '400' },
} as const;
