import { hex } from 'wcag-contrast';
import { THEMES } from './theme';

test.each(Object.entries(THEMES))(
  '%s text has WCAG AA contrast on every ground that it is used on',
  (_, theme) => {
    const { attacker, defender } = theme;
    const grounds = [theme.ground, theme.panel, attacker.tint, defender.tint];
    const pairs = [
      ...[theme.ink, theme.muted, attacker.ink, defender.ink].flatMap(text =>
        grounds.map(ground => [text, ground]),
      ),
      ...[theme.header, attacker.band, defender.band].map(ground => [theme.onBand, ground]),
      [theme.onSignal, theme.signal],
      [theme.ink, theme.signalTint],
      [theme.muted, theme.signalTint],
      [theme.ground, theme.ink],
    ];
    expect(pairs.filter(([text, ground]) => hex(text, ground) < 4.5)).toEqual([]);
  },
);
