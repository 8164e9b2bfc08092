import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { battleTypeChosen, selectBattleType, sidesSwapped } from '../../reducers/setups';
import type { BattleType } from '../../types';
import { Button } from '../Button';
import { Choices } from '../Choices';
import type { Choice } from '../Choices';

const BATTLE_TYPE_CHOICES: Choice<BattleType>[] = [
  { value: 'land', label: 'Land' },
  { value: 'sea', label: 'Sea' },
];

/** Where the battle is fought, and which way round. */
export function BattleChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  return (
    <View style={styles.row}>
      <View style={styles.types}>
        <Choices
          label="Battle type"
          choices={BATTLE_TYPE_CHOICES}
          value={battleType}
          onChoose={type => dispatch(battleTypeChosen({ editionId, battleType: type }))}
        />
      </View>
      <Button label="Swap sides" onPress={() => dispatch(sidesSwapped({ editionId }))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  types: { flexGrow: 1, flexBasis: 150 },
});
