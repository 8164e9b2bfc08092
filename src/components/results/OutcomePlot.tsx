import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FlatListInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatForce, ROLE_NAMES } from '../../helpers/format';
import { formatPercent } from '../../helpers/percent';
import { MAX_CONTENT_WIDTH, SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals, selectEdition } from '../../reducers/settings';
import type { Outcome, Role } from '../../types';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { BarGroup } from './BarGroup';
import type { Bars } from './BarGroup';

const MAX_BARS_IN_VIEW = 30;

interface Props {
  role: Role;
  outcomes: Outcome[];
  /** The chance that fills the plot's height. */
  highest: number;
  openOn: number;
}

/** Worked out, not measured, so that the bars are drawn in the screen's first frame. */
function usePlotWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACE.m;
}

export function OutcomePlot({ role, outcomes, highest, openOn }: Props): ReactElement {
  const edition = useAppSelector(selectEdition);
  const decimals = useAppSelector(selectDecimals);
  const colors = useTheme()[role];
  const list = useRef<FlatListInstance>(null);
  const [selected, setSelected] = useState(openOn);
  const plotWidth = usePlotWidth();
  const scrolls = outcomes.length > MAX_BARS_IN_VIEW;

  const bars = useMemo((): Bars => {
    const width = plotWidth / Math.min(outcomes.length, MAX_BARS_IN_VIEW);
    return {
      outcomes,
      width,
      perGroup: Math.ceil((TOUCH_TARGET - SPACE.xs) / width),
      highest,
      colors,
      describe: ({ units, p }) => `${formatForce(edition, units)}: ${formatPercent(p, decimals)}`,
      onSelect: setSelected,
    };
  }, [plotWidth, outcomes, highest, colors, edition, decimals]);
  const { perGroup, width } = bars;
  const groupStarts = useMemo(
    () =>
      Array.from({ length: Math.ceil(outcomes.length / perGroup) }, (_, group) => group * perGroup),
    [outcomes, perGroup],
  );
  const firstBarInView = (centre: number): number =>
    Math.max(0, Math.min(centre - MAX_BARS_IN_VIEW / 2, outcomes.length - MAX_BARS_IN_VIEW));

  function stepTo(index: number): void {
    setSelected(index);
    list.current?.scrollToOffset({ offset: firstBarInView(index) * width, animated: false });
  }

  const name = ROLE_NAMES[role];
  return (
    <View style={styles.plot}>
      <View role="radiogroup" aria-label={`${name} outcomes`}>
        <FlatList
          ref={list}
          horizontal
          scrollEnabled={scrolls}
          data={groupStarts}
          extraData={selected}
          keyExtractor={String}
          getItemLayout={(_, index) => ({
            index,
            length: Math.min(perGroup, outcomes.length - index * perGroup) * width,
            offset: index * perGroup * width,
          })}
          initialScrollIndex={Math.ceil(firstBarInView(openOn) / perGroup)}
          initialNumToRender={Math.ceil(MAX_BARS_IN_VIEW / perGroup) + 1}
          windowSize={3}
          renderItem={({ item: start }) => (
            <BarGroup
              bars={bars}
              start={start}
              selected={selected >= start && selected < start + perGroup ? selected : null}
            />
          )}
        />
      </View>
      <Label variant="small" muted style={styles.centred}>
        {scrolls ? `Units left. Swipe for all ${outcomes.length} outcomes.` : 'Units left'}
      </Label>
      <View style={[styles.readout, { backgroundColor: colors.tint }]}>
        <IconButton
          icon="left"
          label={`Previous ${role} outcome`}
          color={colors.ink}
          disabled={selected === 0}
          onPress={() => stepTo(selected - 1)}
        />
        <View accessible aria-live="polite" testID={`${role}-selected`} style={styles.selection}>
          <Label variant="title" color={colors.ink} style={styles.centred}>
            {formatPercent(outcomes[selected].p, decimals)}
          </Label>
          <Label variant="small" style={styles.centred}>
            {formatForce(edition, outcomes[selected].units)}
          </Label>
        </View>
        <IconButton
          icon="right"
          label={`Next ${role} outcome`}
          color={colors.ink}
          disabled={selected === outcomes.length - 1}
          onPress={() => stepTo(selected + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: SPACE.xs },
  readout: { flexDirection: 'row' },
  selection: { flex: 1, paddingVertical: SPACE.s },
  centred: { textAlign: 'center' },
});
