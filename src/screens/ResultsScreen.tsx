import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Heading, Label } from '../components/Label';
import { BattleSummary } from '../components/results/BattleSummary';
import { Busy } from '../components/results/Busy';
import { ResultDetails } from '../components/results/ResultDetails';
import { Screen, ScrollBody } from '../components/Screen';
import { selectBattle } from '../reducers/battleSelectors';
import { calculationDismissed, selectCalc, waitingContinued } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import type { ScreenProps } from './routes';

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement {
  const dispatch = useAppDispatch();
  const { status, wait, result, failure } = useAppSelector(selectCalc);
  const battle = useAppSelector(selectBattle);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(calculationDismissed())),
    [navigation, dispatch],
  );

  return (
    <Screen>
      <ScrollBody>
        <BattleSummary battle={battle} />
        {status === 'running' && wait !== 'brief' && (
          <Busy
            isOverdue={wait === 'overdue'}
            onKeepWaiting={() => dispatch(waitingContinued())}
            onCancel={() => navigation.goBack()}
          />
        )}
        {failure !== null && (
          <>
            <Heading variant="title">No result</Heading>
            <Label role="alert">{failure}</Label>
            <Button
              label="Back to the setup"
              variant="primary"
              onPress={() => navigation.goBack()}
            />
          </>
        )}
        {result && <ResultDetails battle={battle} result={result} />}
      </ScrollBody>
    </Screen>
  );
}
