import { useHeaderHeight } from '@react-navigation/elements';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Choices } from '../components/Choices';
import type { Choice } from '../components/Choices';
import { OfferBar } from '../components/OfferBar';
import { Screen } from '../components/Screen';
import { BattleOptions } from '../components/setup/BattleOptions';
import { CalculateBar } from '../components/setup/CalculateBar';
import { FormBody } from '../components/setup/FormBody';
import { LossOrderButton } from '../components/setup/LossOrderButton';
import { SideColumns } from '../components/setup/SideColumns';
import { SideHeader } from '../components/setup/SideHeader';
import { TechChips } from '../components/setup/TechChips';
import { UnitList } from '../components/setup/UnitList';
import { hasAnythingToClear } from '../helpers/entry';
import { calculationRequested } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectOffer } from '../reducers/offers';
import { selectEditionId } from '../reducers/settings';
import { battleTypeChosen, selectBattleType, selectEntry, setupCleared } from '../reducers/setups';
import type { BattleType } from '../types';
import type { ScreenProps } from './routes';

const BATTLE_TYPE_CHOICES: Choice<BattleType>[] = [
  { value: 'land', label: 'Land' },
  { value: 'sea', label: 'Sea' },
];

export function BattleSetupScreen({ navigation }: ScreenProps<'BattleSetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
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

  function calculate(): void {
    dispatch(calculationRequested());
    navigation.navigate('Results');
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.fill}
    >
      <Screen
        notice={<OfferBar select={selectOffer} />}
        footer={<CalculateBar onClear={clear} onCalculate={calculate} />}
      >
        {/* A new key starts a new form: at the top, with no field in focus. */}
        <FormBody key={`${editionId} ${timesCleared}`}>
          <Choices
            label="Battle type"
            choices={BATTLE_TYPE_CHOICES}
            value={battleType}
            onChoose={type => dispatch(battleTypeChosen({ editionId, battleType: type }))}
          />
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
          <BattleOptions onOpenTechnology={() => navigation.navigate('Technology')} />
          <TechChips />
        </FormBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
