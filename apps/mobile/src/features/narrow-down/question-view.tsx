import type { TraitOptionId, TraitQuestion } from '@lawn/agronomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, createThemedStyles, Heading, RADIUS, Row, SPACING, Text, Touchable } from '@/ui';
import { TraitDrawing } from './trait-drawing';

interface QuestionViewProps {
  question: TraitQuestion;
  onAnswer: (optionId: TraitOptionId) => unknown;
}

export function QuestionView({ question, onAnswer }: QuestionViewProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Column gap="xs" aria-live="polite">
        <Heading variant="title">{question.question}</Heading>
        <Text color="textMuted">{question.hint}</Text>
      </Column>
      <Row wrap role="group" aria-label="Answers" align="stretch" justify="center">
        {question.options.map(({ id, label }) => (
          <Touchable key={id} onPress={() => onAnswer(id)} style={styles.option}>
            <View style={styles.drawing}>
              <TraitDrawing questionId={question.id} optionId={id} />
            </View>
            <Text variant="strong" isCentered style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    width: '48%',
    maxWidth: 220,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  drawing: { backgroundColor: colors.surfaceMuted },
  label: { padding: SPACING.sm, lineHeight: 21 },
}));
