import type { Category } from '@lawn/contract';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Scan } from '@/database/records';
import { EmptyState, ListRow, RowGroup, SPACING } from '@/ui';

const QUESTIONS: Record<Category | 'general', string[]> = {
  general: [
    'Why does my lawn have brown patches?',
    'How high should I mow?',
    'What does my lawn need this month?',
    'How often should I water?',
  ],
  grass: [
    'How high should I mow it?',
    'How much water does it need?',
    'When should I fertilise it?',
    'Will it grow in shade?',
  ],
  weed: [
    'How do I get rid of it?',
    'Can I remove it without chemicals?',
    'How do I stop it coming back?',
    'Is it safe around pets?',
  ],
  other: ['Is it safe around pets?', 'Is it bad for my lawn?', 'How do I remove it safely?'],
};
const MAX_QUESTION_COUNT = 4;

function listQuestions(scan: Scan | null): string[] {
  if (!scan || (scan.category === 'other' && !scan.scientificName)) return QUESTIONS.general;
  return [
    ...(scan.lawnCondition === 'patchy' ? QUESTIONS.general.slice(0, 1) : []),
    ...(scan.confidence === 'high' ? [] : ['Could it be something else?']),
    ...QUESTIONS[scan.category],
  ].slice(0, MAX_QUESTION_COUNT);
}

interface SuggestedQuestionsProps {
  scan: Scan | null;
  onSend: (text: string) => Promise<unknown>;
}

/** Fills a conversation that has no message yet. */
export function SuggestedQuestions({ scan, onSend }: SuggestedQuestionsProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon={Sprout}
        title="Ask the lawn expert"
        text="Answers come from AI and can be wrong. Always read the product label."
      />
      <RowGroup>
        {listQuestions(scan).map((question) => (
          <ListRow key={question} title={question} onPress={() => onSend(question)} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 } });
