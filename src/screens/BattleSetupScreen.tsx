import { useHeaderHeight } from '@react-navigation/elements';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTightRoom } from '../components/Label';
import { Screen } from '../components/Screen';
import { BattleChoice } from '../components/setup/BattleChoice';
import { BattleOptions } from '../components/setup/BattleOptions';
import { Combatants, OneShotUnits } from '../components/setup/Forces';
import { FormBody } from '../components/setup/FormBody';
import type { FormHandle } from '../components/setup/FormBody';
import { LossOrderButton } from '../components/setup/LossOrderButton';
import { SetupFooter } from '../components/setup/SetupFooter';
import type { Room } from '../components/setup/SetupFooter';
import { SideGrid } from '../components/setup/SideGrid';
import { TechChips } from '../components/setup/TechChips';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectEditionId } from '../reducers/settings';
import { setupCleared } from '../reducers/setups';
import type { Role } from '../types';
import type { ScreenProps } from './routes';

/** Every keypad is taller than this, and leaves a small phone less than `CRAMPED_HEIGHT`. */
const LEAST_KEYPAD = 150;
const CRAMPED_HEIGHT = 300;
/** No whole screen is shorter. */
const LEAST_SCREEN = 400;

export function BattleSetupScreen({ navigation }: ScreenProps<'BattleSetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const form = useRef<FormHandle>(null);
  // The keyboard covers the home bar, so the padding for that bar may lie behind the keyboard.
  const keyboardOffset = useHeaderHeight() - useSafeAreaInsets().bottom;
  const [timesCleared, setTimesCleared] = useState(0);
  const crampedHeight = useTightRoom(CRAMPED_HEIGHT);
  const frameHeight = useWindowDimensions().height - keyboardOffset;
  const [room, setRoom] = useState<Room>('full');

  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  function noteHeight(height: number): void {
    const isKeypadUp = height < Math.max(LEAST_SCREEN, frameHeight - LEAST_KEYPAD);
    setRoom(height < crampedHeight ? 'cramped' : isKeypadUp ? 'aboveKeypad' : 'full');
  }

  function clear(): void {
    setTimesCleared(timesCleared + 1);
    dispatch(setupCleared({ editionId }));
  }

  function showOptions(): void {
    Keyboard.dismiss();
    form.current?.showOptions();
  }

  function openLossOrder(role: Role): void {
    navigation.navigate('LossOrder', { role });
  }

  function lossOrderButton(role: Role): ReactElement {
    return <LossOrderButton role={role} onPress={() => openLossOrder(role)} />;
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
        hasOffers
        onHeight={noteHeight}
        footer={
          <SetupFooter
            room={room}
            onShowOptions={showOptions}
            onReorder={openLossOrder}
            onClear={clear}
            onCalculate={() => navigation.navigate('Results')}
          />
        }
      >
        <FormBody
          // A new key starts a new form: at the top, with no field in focus.
          key={`${editionId} ${timesCleared}`}
          ref={form}
          options={
            <>
              <BattleOptions onOpenTechnology={openTechnology} />
              <TechChips onPress={openTechnology} />
            </>
          }
        >
          <BattleChoice />
          <Combatants />
          <OneShotUnits />
          <SideGrid rows={[lossOrderButton]} />
        </FormBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
