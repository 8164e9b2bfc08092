import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Announcement } from '../components/Announcement';
import { Button } from '../components/Button';
import { Heading, Label } from '../components/Label';
import { BattleSummary } from '../components/results/BattleSummary';
import { Busy } from '../components/results/Busy';
import { ResultDetails } from '../components/results/ResultDetails';
import { SteadyScroll } from '../components/results/SteadyScroll';
import { WhatIfUndo } from '../components/results/WhatIfUndo';
import { Screen } from '../components/Screen';
import { selectBattle } from '../reducers/battleSelectors';
import { resultsClosed, resultsOpened, selectAnswer, selectIsWaitedFor } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { editUndone, selectEntry, selectWhatIfToUndo } from '../reducers/setups';
import type { Entry } from '../types';
import type { ScreenProps } from './routes';

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement {
  const dispatch = useAppDispatch();
  const battle = useAppSelector(selectBattle);
  const answer = useAppSelector(state => selectAnswer(state, battle));
  const isBusy = useAppSelector(state => selectIsWaitedFor(state, battle));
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

  const entry = useAppSelector(selectEntry);
  const hasResult = Boolean(answer?.result);
  const lastShown = useRef<Entry | null>(null);
  useEffect(() => {
    if (hasResult) {
      lastShown.current = entry;
    }
  }, [hasResult, entry]);

  /** Goes back to where the wait began: the result before a what-if, or else Battle Setup. */
  function cancel(): void {
    if (stepToUndo?.before.entry === lastShown.current) {
      dispatch(editUndone({ editionId: entry.editionId }));
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen footer={hasUndo && <WhatIfUndo step={stepToUndo?.name ?? null} />}>
      <SteadyScroll page={battle.key}>
        <BattleSummary battle={battle} />
        {isBusy && <Busy onCancel={cancel} />}
        {answer?.failure && (
          <>
            <Announcement text={answer.failure.message} />
            <Heading variant="title">No result</Heading>
            <Label role="alert">{answer.failure.message}</Label>
            <Button
              label="Back to the setup"
              variant="primary"
              onPress={() => navigation.goBack()}
            />
          </>
        )}
        {answer?.result && <ResultDetails battle={battle} result={answer.result} />}
      </SteadyScroll>
    </Screen>
  );
}
