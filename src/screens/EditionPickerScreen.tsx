import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { EditionCard } from '../components/EditionCard';
import { Heading, Label } from '../components/Label';
import { Screen, ScrollBody } from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { editionChosen, selectSettings } from '../reducers/settings';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import type { EditionId } from '../types';
import type { ScreenProps } from './routes';

export function EditionPickerScreen({ navigation }: ScreenProps<'EditionPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const { activeEdition, onboarded } = useAppSelector(selectSettings);

  // Settings that are read late may show that this is no first launch.
  useEffect(() => {
    if (onboarded && !navigation.canGoBack()) {
      navigation.popTo('BattleSetup');
    }
  }, [onboarded, navigation]);

  function choose(editionId: EditionId): void {
    dispatch(editionChosen(editionId));
    // On first launch there is no Battle Setup to go back to, and this replaces the picker.
    navigation.popTo('BattleSetup');
  }

  return (
    <Screen>
      <ScrollBody>
        <Heading variant="title">Which edition is on the table?</Heading>
        {EDITION_IDS.map(id => (
          <EditionCard
            key={id}
            edition={EDITIONS[id]}
            isActive={onboarded && id === activeEdition}
            onPress={() => choose(id)}
          />
        ))}
        <Label variant="small" muted>
          You can change it in Settings. Each edition keeps its own battle and technologies.
        </Label>
      </ScrollBody>
    </Screen>
  );
}
