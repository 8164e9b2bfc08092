import { useHeaderHeight } from '@react-navigation/elements';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfferBar } from '../components/OfferBar';
import { Screen } from '../components/Screen';
import { BattleChoice } from '../components/setup/BattleChoice';
import { BattleOptions } from '../components/setup/BattleOptions';
import { CalculateBar } from '../components/setup/CalculateBar';
import { FormBody } from '../components/setup/FormBody';
import { LossOrderButton } from '../components/setup/LossOrderButton';
import { SideColumns } from '../components/setup/SideColumns';
import { SideHeader } from '../components/setup/SideHeader';
import { TechChips } from '../components/setup/TechChips';
import { UnitList } from '../components/setup/UnitList';
import { hasAnythingToClear } from '../helpers/entry';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectOffer } from '../reducers/offers';
import { selectEditionId } from '../reducers/settings';
import { selectEntry, setupCleared } from '../reducers/setups';
import type { ScreenProps } from './routes';

export function BattleSetupScreen({ navigation }: ScreenProps<'BattleSetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const canClear = useAppSelector(state => hasAnythingToClear(selectEntry(state)));
  // The keyboard covers the home bar, so the room kept for that may go under it.
  const keyboardOffset = useHeaderHeight() - useSafeAreaInsets().bottom;
  const [timesCleared, setTimesCleared] = useState(0);

  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  function clear(): void {
    setTimesCleared(timesCleared + 1);
    // A second Clear must not replace the battle that Undo would bring back.
    if (canClear) {
      dispatch(setupCleared({ editionId }));
    }
  }

  function openTechnology(): void {
    navigation.navigate('Technology');
  }

  return (
    <KeyboardAvoidingView
      testID="keyboard-frame"
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.fill}
    >
      <Screen
        notice={<OfferBar select={selectOffer} />}
        footer={<CalculateBar onClear={clear} onCalculate={() => navigation.navigate('Results')} />}
      >
        {/* A new key starts a new form: at the top, with no field in focus. */}
        <FormBody key={`${editionId} ${timesCleared}`}>
          <BattleChoice />
          <SideColumns>
            {role => (
              <>
                <SideHeader role={role} />
                <UnitList role={role} />
              </>
            )}
          </SideColumns>
          <SideColumns>
            {role => (
              <LossOrderButton
                role={role}
                onPress={() => navigation.navigate('LossOrder', { role })}
              />
            )}
          </SideColumns>
          <BattleOptions onOpenTechnology={openTechnology} />
          <TechChips onPress={openTechnology} />
        </FormBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
