import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Announcement } from '../components/Announcement';
import { Button } from '../components/Button';
import { Heading, Label } from '../components/Label';
import { BattleSummary } from '../components/results/BattleSummary';
import { Busy } from '../components/results/Busy';
import { ResultDetails } from '../components/results/ResultDetails';
import { WhatIfUndo } from '../components/results/WhatIfUndo';
import { Screen, ScrollBody } from '../components/Screen';
import { selectBattle } from '../reducers/battleSelectors';
import { resultsClosed, resultsOpened, selectAnswer, selectIsBusy } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectWhatIfToUndo } from '../reducers/setups';
import type { ScreenProps } from './routes';

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement {
  const dispatch = useAppDispatch();
  const battle = useAppSelector(selectBattle);
  const answer = useAppSelector(state => selectAnswer(state, battle));
  const isBusy = useAppSelector(state => !selectAnswer(state, battle) && selectIsBusy(state));
  const stepToUndo = useAppSelector(selectWhatIfToUndo);
  // Once there, Undo stays, so that one tap too many can't land on what lies behind it.
  const [hasUndo, setHasUndo] = useState(false);
  if (stepToUndo !== null && !hasUndo) {
    setHasUndo(true);
  }

  // Not `beforeRemove`, which never comes when Android destroys the activity.
  useEffect(() => {
    dispatch(resultsOpened());
    return () => {
      dispatch(resultsClosed());
    };
  }, [dispatch]);

  return (
    <Screen footer={hasUndo && <WhatIfUndo step={stepToUndo} />}>
      <ScrollBody>
        <BattleSummary battle={battle} />
        {isBusy && <Busy onCancel={() => navigation.goBack()} />}
        {answer && answer.failure !== null && (
          <>
            <Announcement text={answer.failure} />
            <Heading variant="title">No result</Heading>
            <Label role="alert">{answer.failure}</Label>
            <Button
              label="Back to the setup"
              variant="primary"
              onPress={() => navigation.goBack()}
            />
          </>
        )}
        {answer?.result && <ResultDetails battle={battle} result={answer.result} />}
      </ScrollBody>
    </Screen>
  );
}
