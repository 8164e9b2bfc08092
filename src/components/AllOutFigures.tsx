import type { ComponentProps, ReactElement } from 'react';
import { PENDING } from '../helpers/wording/format';
import { Label } from './Label';
import { useTheme } from './themed';
import type { DefenderInView } from './useDefenderFigures';

type Variant = ComponentProps<typeof Label>['variant'];

interface Props extends Pick<DefenderInView, 'status' | 'figures'> {
  words: Variant;
  percents: Variant;
}

/** What follows the lead: "taken 76.7%, kept 23.3%". It goes inside a `tight` label. */
export function AllOutFigures({ status, figures, words, percents }: Props): ReactElement {
  const { attacker, defender } = useTheme();
  const part = (word: string, percent: string, color: string): ReactElement => (
    <Label tight variant={words} color={color}>
      {word}&nbsp;
      <Label tight variant={percents} color={color}>
        {percent}
      </Label>
    </Label>
  );
  return figures ? (
    <>
      {part('taken', figures.taken, attacker.ink)}, {part('kept', figures.kept, defender.ink)}
    </>
  ) : (
    <>{status === 'failed' ? 'no result' : PENDING}</>
  );
}
