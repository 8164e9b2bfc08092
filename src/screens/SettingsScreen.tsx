import type { ReactElement } from 'react';
import { Choices } from '../components/Choices';
import { Heading, Label } from '../components/Label';
import { LinkRow, SwitchRow } from '../components/Row';
import { Screen, ScrollBody } from '../components/Screen';
import { formatPercent } from '../helpers/wording/percent';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import {
  decimalsChosen,
  errorReportingSwitched,
  selectEdition,
  selectSettings,
} from '../reducers/settings';
import { DECIMALS } from '../types';
import type { ScreenProps } from './routes';

const DECIMAL_CHOICES = DECIMALS.map(value => ({ value, label: String(value) }));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const { decimals, errorReporting } = useAppSelector(selectSettings);
  return (
    <Screen>
      <ScrollBody>
        <LinkRow
          title="Edition"
          value={edition.name}
          onPress={() => navigation.navigate('EditionPicker')}
        />
        <Heading>Decimal places</Heading>
        <Choices
          label="Decimal places"
          choices={DECIMAL_CHOICES}
          value={decimals}
          onChoose={value => dispatch(decimalsChosen(value))}
        />
        <Label variant="small" muted>
          Two chances in three reads {formatPercent(2 / 3, decimals)}.
        </Label>
        <SwitchRow
          title="Error reporting"
          detail="Nothing is sent: the app works offline and only stores this choice."
          isOn={errorReporting}
          onPress={() => dispatch(errorReportingSwitched(!errorReporting))}
        />
        <Heading>About</Heading>
        <Label variant="small" muted>
          Battle Odds is an independent companion tool. It is not endorsed by or affiliated with the
          board game’s rights holders.
        </Label>
      </ScrollBody>
    </Screen>
  );
}
