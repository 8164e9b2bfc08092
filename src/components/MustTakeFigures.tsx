import type { ComponentProps, ReactElement } from 'react';
import { PENDING } from '../helpers/format';
import { Label } from './Label';
import { useTheme } from './themed';
import type { DefenseInView } from './useDefense';

export const MUST_TAKE_LEAD = 'With must take:';

type Variant = ComponentProps<typeof Label>['variant'];

interface Props extends Pick<DefenseInView, 'status' | 'defense'> {
  words: Variant;
  figures: Variant;
}

/** What follows the lead: "taken 76.7%, kept 23.3%". It goes inside a `tight` label. */
export function MustTakeFigures(props: Props): ReactElement {
  const { status, defense, words, figures } = props;
  const { attacker, defender } = useTheme();
  const part = (word: string, percent: string, color: string): ReactElement => (
    <Label tight variant={words} color={color}>
      {word}{' '}
      <Label tight variant={figures} color={color}>
        {percent}
      </Label>
    </Label>
  );
  return defense ? (
    <>
      {part('taken', defense.taken, attacker.ink)}, {part('kept', defense.kept, defender.ink)}
    </>
  ) : (
    <>{status === 'failed' ? 'no result' : PENDING}</>
  );
}
