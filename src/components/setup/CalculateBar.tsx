import { useContext, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LARGE_FORCE } from '../../helpers/limits';
import { SPACE } from '../../helpers/theme';
import {
  selectBombardment,
  selectMissingForces,
  selectUnitTotal,
} from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { Button } from '../Button';
import { Label } from '../Label';
import { Note } from '../Note';
import { ButtonRow } from '../Screen';
import { TypingContext } from './typing';

interface Props {
  onClear: () => void;
  onCalculate: () => void;
}

/** What is missing, or else the totals, which have scrolled away by the end of a long list. */
function Status(): ReactElement {
  const missing = useAppSelector(selectMissingForces);
  const bombardment = useAppSelector(selectBombardment);
  const attackers = useAppSelector(state => selectUnitTotal(state, 'attacker'));
  const defenders = useAppSelector(state => selectUnitTotal(state, 'defender'));
  const isLarge = Math.max(attackers, defenders) > LARGE_FORCE;
  return (
    <>
      {bombardment && <Note>{bombardment}</Note>}
      {isLarge && <Note>{`Over ${LARGE_FORCE} units on a side: this may be slow.`}</Note>}
      {/* The totals give way to a note, to leave room for the form above a keyboard. */}
      {(missing || !(bombardment || isLarge)) && (
        <Label variant="small" muted>
          {missing ?? `${attackers} attacking, ${defenders} defending`}
        </Label>
      )}
    </>
  );
}

export function CalculateBar({ onClear, onCalculate }: Props): ReactElement {
  const isReady = useAppSelector(state => selectMissingForces(state) === null);
  const typing = useContext(TypingContext);
  const wasRefusedAtTouch = useRef(false);

  /** In a browser the field loses focus before the press ends, so look when the touch begins. */
  function noteRefusal(): boolean {
    wasRefusedAtTouch.current = typing.current?.isRefused ?? false;
    return false;
  }

  function calculate(): void {
    const isRefused = wasRefusedAtTouch.current || typing.current?.isRefused;
    wasRefusedAtTouch.current = false;
    Keyboard.dismiss();
    // Odds for a count that the player didn't mean would hide the field's message.
    if (!isRefused) {
      onCalculate();
    }
  }

  return (
    <View style={styles.bar} onStartShouldSetResponderCapture={noteRefusal}>
      <Status />
      <ButtonRow>
        <Button label="Clear" onPress={onClear} />
        <Button label="Calculate" variant="primary" disabled={!isReady} onPress={calculate} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACE.xs } });
