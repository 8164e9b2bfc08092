import { useHeaderHeight } from '@react-navigation/elements';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Choices } from '../components/Choices';
import type { Choice } from '../components/Choices';
import { Screen } from '../components/Screen';
import { BattleOptions } from '../components/setup/BattleOptions';
import { CalculateBar } from '../components/setup/CalculateBar';
import { FormBody } from '../components/setup/FormBody';
import { LossOrderButton } from '../components/setup/LossOrderButton';
import { SideColumns } from '../components/setup/SideColumns';
import { SideHeader } from '../components/setup/SideHeader';
import { TechChips } from '../components/setup/TechChips';
import { TypingContext } from '../components/setup/typing';
import type { Typing } from '../components/setup/typing';
import { UnitList } from '../components/setup/UnitList';
import { calculationRequested } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectEditionId } from '../reducers/settings';
import { battleTypeChosen, selectBattleType, setupCleared } from '../reducers/setups';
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
  const headerHeight = useHeaderHeight();
  const typing = useRef<Typing | null>(null);
  const [timesCleared, setTimesCleared] = useState(0);

  function clear(): void {
    setTimesCleared(timesCleared + 1);
    dispatch(setupCleared({ editionId }));
  }

  function calculate(): void {
    dispatch(calculationRequested());
    navigation.navigate('Results');
  }

  return (
    <TypingContext value={typing}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        <Screen footer={<CalculateBar onClear={clear} onCalculate={calculate} />}>
          {/* A new key starts a new form: at the top, without typed text or its messages. */}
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
    </TypingContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
