import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { CountryTechs } from '../components/CountryTechs';
import { Dialog } from '../components/Dialog';
import { Label } from '../components/Label';
import { ButtonRow, Screen, ScrollBody } from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectEdition } from '../reducers/settings';
import { selectResearch, techsReset } from '../reducers/techs';

export function TechnologyScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const hasTechs = useAppSelector(state =>
    selectResearch(state).some(({ techIds }) => techIds.length > 0),
  );
  const [isConfirming, setConfirming] = useState(false);

  function reset(): void {
    dispatch(techsReset(edition.id));
    setConfirming(false);
  }

  return (
    // The button is in the footer, where the dialog's Cancel opens, so a second tap can't confirm.
    <Screen
      footer={
        <ButtonRow>
          <Button label="Reset all" disabled={!hasTechs} onPress={() => setConfirming(true)} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <Label variant="small" muted>
          A country’s technologies apply to every battle that it fights. Changes are saved at once.
        </Label>
        <View>
          {edition.countries.map(country => (
            <CountryTechs key={country.id} country={country} />
          ))}
        </View>
      </ScrollBody>
      {isConfirming && (
        <Dialog title="Reset all technologies?" onCancel={() => setConfirming(false)}>
          <Label>Every country in the {edition.name} edition loses its technologies.</Label>
          <Button label="Reset technologies" variant="primary" onPress={reset} />
        </Dialog>
      )}
    </Screen>
  );
}
