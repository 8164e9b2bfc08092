import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Role } from '../types';

export type Routes = {
  EditionPicker: undefined;
  BattleSetup: undefined;
  LossOrder: { role: Role };
  Technology: undefined;
  Results: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
