import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { techsOf } from '../helpers/rules/techs';
import { SPACE } from '../helpers/theme';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectEdition } from '../reducers/settings';
import { selectAreTechsUnread, selectResearch, techSwitched } from '../reducers/techs';
import type { Country, TechId } from '../types';
import { Label } from './Label';
import { LinkRow, SwitchRow } from './Row';
import { themed } from './themed';

export function CountryTechs({ country }: { country: Country }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const researched = techsOf(edition, useAppSelector(selectResearch), country.id);
  const none = useAppSelector(selectAreTechsUnread) ? 'Not read' : 'No technologies';
  const [isOpen, setOpen] = useState(false);
  const switchTech = (techId: TechId, isOn: boolean): unknown =>
    dispatch(techSwitched({ editionId: edition.id, countryId: country.id, techId, isOn }));

  if (!country.canResearch) {
    return (
      <View style={styles.barred}>
        <Label variant="strong">{country.name}</Label>
        <Label variant="small" muted>
          Can’t research
        </Label>
      </View>
    );
  }
  return (
    <View>
      <LinkRow
        title={country.name}
        detail={researched.map(({ name }) => name).join(', ') || none}
        icon={isOpen ? 'up' : 'down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.techs}>
          {edition.techs.map(tech => (
            <SwitchRow
              key={tech.id}
              title={tech.name}
              detail={tech.summary}
              isOn={researched.includes(tech)}
              onPress={() => switchTech(tech.id, !researched.includes(tech))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    barred: { paddingVertical: SPACE.s },
    techs: { paddingHorizontal: SPACE.m, backgroundColor: theme.panel },
  }),
);
