import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { retreatBanOf } from '../../helpers/wording/landing';
import { sayAttack } from '../../helpers/wording/odds';
import type { Line, WordedAttack } from '../../helpers/wording/odds';
import { explainSecond } from '../../helpers/wording/titles';
import { attacksIn } from '../../reducers/battleSelectors';
import type { Battle, Result } from '../../types';
import { Announcement } from '../Announcement';
import { Heading, Label } from '../Label';
import { Note } from '../Note';
import { OddsBar } from '../OddsBar';
import { useTheme } from '../themed';
import { useOdds } from '../useOdds';
import { Figure } from './Figure';
import type { FigureSize } from './Figure';
import { IpcRow } from './IpcRow';
import { Waiting } from './Waiting';

/** Each side's chances, with the bar between them. The entered attack's net is in its IPC tiles. */
function Figures({ attack, isFirst }: { attack: WordedAttack; isFirst: boolean }): ReactElement {
  const theme = useTheme();
  const draw = (test: (line: Line) => boolean, size: FigureSize = 'chance'): ReactElement[] =>
    attack.lines.filter(test).map(({ id, role, label, limit, text }) => {
      const color = role && theme[role].ink;
      return <Figure key={id} size={size} color={color} label={label + limit} value={text} />;
    });
  return (
    <View style={styles.lines}>
      <Announcement isQueued text={sayAttack(attack)} />
      {draw(({ kind }) => kind === 'lead', isFirst ? 'headline' : 'lead')}
      {/* Reversed, "Clears it and keeps…" follows "Clears". */}
      {draw(({ kind, role }) => kind !== 'lead' && role === 'attacker').reverse()}
      {draw(({ kind }) => kind === 'net' && !isFirst)}
      <OddsBar figures={attack.lines} height={isFirst ? 16 : 6} />
      {draw(({ role }) => role === 'defender')}
    </View>
  );
}

/** The attack as entered, and then the second attack in a panel of its own. */
export function Headline({ battle, result }: { battle: Battle; result: Result }): ReactElement {
  const borderColor = useTheme().line;
  const [entered, second] = useOdds(battle);
  const retreatBan = retreatBanOf(battle);
  return (
    <>
      <View testID="entered-attack" style={styles.lines}>
        {second && <Heading>{entered.title}</Heading>}
        {retreatBan !== null && <Note>{retreatBan}</Note>}
        <Figures attack={entered} isFirst />
        <IpcRow result={result} net={entered.lines.find(({ id }) => id === 'net')?.text} />
      </View>
      {second && (
        <View testID="second-attack" style={[styles.lines, styles.panel, { borderColor }]}>
          <Heading variant="small" muted>
            <Label variant="strong">{second.title}:</Label> {explainSecond(attacksIn(battle))}
          </Heading>
          <Waiting battles={attacksIn(battle).slice(1)}>
            <Figures attack={second} isFirst={false} />
          </Waiting>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  panel: { padding: SPACE.s, borderWidth: 1 },
});
