import {
  MAX_TRAIT_QUESTIONS,
  selectNextQuestion,
  type TraitOptionId,
  type TraitQuestionId,
} from '@lawn/agronomy';
import { isDanger } from '@lawn/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { HazardCards } from '@/components/hazard-cards';
import { NotFoundScreen } from '@/components/not-found-screen';
import type { Scan } from '@/database/records';
import { observeScan, updateScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { useLawnContext } from '@/state/lawn-context';
import { buildScanGuide, interpretScan } from '@/state/scan-guide';
import { useLiveQuery } from '@/state/use-live-query';
import { Button, layoutStyles, navigateBack, Row, Screen, ScrollContent, Text } from '@/ui';
import { OutcomeView } from './outcome-view';
import { QuestionView } from './question-view';

function NarrowDown({ scan }: { scan: Scan }): ReactNode {
  const { database } = useServices();
  const { lawnContext } = useLawnContext(scan.lawnId);
  const [answers, setAnswers] = useState<[TraitQuestionId, TraitOptionId | null][]>([]);
  const question = selectNextQuestion(scan.candidates, Object.fromEntries(answers));
  const dangers = buildScanGuide(scan, lawnContext).hazards.filter(isDanger);

  async function recordAnswer(questionId: TraitQuestionId, optionId: TraitOptionId | null): Promise<void> {
    const nextAnswers: typeof answers = [...answers, [questionId, optionId]];
    const traitAnswers = Object.fromEntries(nextAnswers);
    if (!selectNextQuestion(scan.candidates, traitAnswers)) {
      const identification = interpretScan({ ...scan, traitAnswers }, lawnContext);
      await updateScan(database, scan.id, {
        ...identification,
        traitAnswers,
        isUserChosen: false,
        replacedIdentification: null,
      });
    }
    setAnswers(nextAnswers);
  }

  const progress = question && (
    <Text
      variant="label"
      color="chalk"
    >{`Question ${answers.length + 1} of up to ${MAX_TRAIT_QUESTIONS}`}</Text>
  );
  const footer = (
    <Row>
      {answers.length > 0 && (
        <Button label="Previous" variant="quiet" onPress={() => setAnswers(answers.slice(0, -1))} />
      )}
      {question ? (
        <Button
          label="Not sure"
          variant="secondary"
          onPress={() => recordAnswer(question.id, null)}
          style={layoutStyles.fill}
        />
      ) : (
        <Button label="See the guide" onPress={navigateBack} style={layoutStyles.fill} />
      )}
    </Row>
  );
  return (
    <Screen title="Narrow it down" kind="modal" headerContent={progress} footer={footer}>
      <ScrollContent key={answers.length}>
        {/* The questions ask the user to handle the plant. */}
        {answers.length === 0 && <HazardCards hazards={dangers} />}
        {question ? (
          <QuestionView question={question} onAnswer={(optionId) => recordAnswer(question.id, optionId)} />
        ) : (
          <OutcomeView scan={scan} dangers={dangers} lawnContext={lawnContext} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function NarrowDownScreen(): ReactNode {
  const scan = useLiveQuery(observeScan, useLocalSearchParams<{ id: string }>().id);
  if (scan === undefined) return null;
  return scan ? <NarrowDown scan={scan} /> : <NotFoundScreen />;
}
