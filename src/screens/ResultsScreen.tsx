import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Announcement } from '../components/Announcement';
import { Button } from '../components/Button';
import { Heading, Label } from '../components/Label';
import { BattleSummary } from '../components/results/BattleSummary';
import { Busy } from '../components/results/Busy';
import { ResultDetails } from '../components/results/ResultDetails';
import { Screen, ScrollBody } from '../components/Screen';
import { selectBattle } from '../reducers/battleSelectors';
import { resultsClosed, resultsOpened, selectCalculation } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import type { ScreenProps } from './routes';

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement {
  const dispatch = useAppDispatch();
  const battle = useAppSelector(selectBattle);
  const shown = useAppSelector(state => {
    const { status, isBusy, result, failure } = selectCalculation(state, battle);
    return { isBusy: status === 'running' && isBusy, result, failure };
  }, shallowEqual);

  // Not `beforeRemove`, which never comes when Android destroys the activity.
  useEffect(() => {
    dispatch(resultsOpened());
    return () => {
      dispatch(resultsClosed());
    };
  }, [dispatch]);

  return (
    <Screen>
      <ScrollBody>
        <BattleSummary battle={battle} />
        {shown.isBusy && <Busy battle={battle} onCancel={() => navigation.goBack()} />}
        {shown.failure !== null && (
          <>
            <Announcement text={shown.failure} />
            <Heading variant="title">No result</Heading>
            <Label role="alert">{shown.failure}</Label>
            <Button
              label="Back to the setup"
              variant="primary"
              onPress={() => navigation.goBack()}
            />
          </>
        )}
        {shown.result && <ResultDetails battle={battle} result={shown.result} />}
      </ScrollBody>
    </Screen>
  );
}
