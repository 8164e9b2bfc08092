import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitTotalOf } from '../../helpers/battle/forces';
import { opponentOf } from '../../helpers/rules/roles';
import { SPACE } from '../../helpers/theme';
import { formatQuantity, ROLE_NAMES } from '../../helpers/wording/format';
import { selectBattle, selectCountryName } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEdition } from '../../reducers/settings';
import { countryChosen, selectCountryId } from '../../reducers/setups';
import type { CountryId, Role } from '../../types';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { SideBand } from '../SideBand';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';

function UnitTotal({ role }: { role: Role }): ReactElement {
  const total = useAppSelector(state => unitTotalOf(selectBattle(state), role));
  // Three digits and the noun would wrap on a narrow phone, and push this column down.
  return (
    <SideBand role={role} detail={total < 100 ? formatQuantity(total, 'unit') : String(total)} />
  );
}

function CountryPicker({ role, onClose }: { role: Role; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { id: editionId, countries } = useAppSelector(selectEdition);
  const chosen = useAppSelector(state => selectCountryId(state, role));
  const taken = useAppSelector(state => selectCountryId(state, opponentOf(role)));
  const title = `${ROLE_NAMES[role]} country`;

  function choose(countryId: CountryId): void {
    dispatch(countryChosen({ editionId, role, countryId }));
    onClose();
  }

  return (
    <Dialog title={title} onCancel={onClose}>
      <Choices
        label={title}
        columns={2}
        choices={countries
          .filter(({ id }) => id !== taken)
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={chosen}
        onChoose={choose}
      />
      <Button label="Swap the two countries" onPress={() => choose(taken)} />
    </Dialog>
  );
}

export function SideHeader({ role }: { role: Role }): ReactElement {
  const colors = useTheme()[role];
  const country = useAppSelector(state => selectCountryName(state, role));
  const [isPicking, setPicking] = useState(false);
  return (
    <View testID={`${role}-header`} style={styles.header}>
      <UnitTotal role={role} />
      <Touchable
        label={`${ROLE_NAMES[role]} country: ${country}`}
        onPress={() => setPicking(true)}
        style={[styles.country, { backgroundColor: colors.tint }]}
      >
        <Label variant="title" color={colors.ink} style={styles.name} maxFontSizeMultiplier={2}>
          {country}
        </Label>
        <Icon name="down" color={colors.ink} />
      </Touchable>
      {isPicking && <CountryPicker role={role} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1 },
  country: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.s },
  name: { flex: 1 },
});
