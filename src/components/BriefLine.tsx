import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OddsLine } from '../helpers/wording/odds';
import { shortenToFit } from '../helpers/wording/shorten';
import { Label, useLettersAcross } from './Label';
import { useInk } from './themed';

export const BRIEF_LINE_HEIGHT = 14;
/** Room for " >99.99%". */
const PERCENT_WIDTH = 64;

/** A chance and its label, kept to one line. */
export function BriefLine({ label, percent, role }: OddsLine): ReactElement {
  const text = { tight: true, color: useInk(role) };
  return (
    <Label {...text} variant="brief" style={styles.line}>
      {shortenToFit([label], useLettersAcross('brief', PERCENT_WIDTH))[0]}{' '}
      <Label {...text} variant="briefLabel">
        {percent}
      </Label>
    </Label>
  );
}

const styles = StyleSheet.create({ line: { lineHeight: BRIEF_LINE_HEIGHT } });
