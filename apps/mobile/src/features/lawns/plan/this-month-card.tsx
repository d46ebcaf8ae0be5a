import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeLawns } from '@/database/lawns';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { Column, ListRow, Row, RowGroup, Section, SPACING, Text } from '@/ui';
import { TaskIcon } from './task-row';
import { useLawnPlan } from './use-lawn-plan';

const MAX_TASK_COUNT = 3;

function LawnInvitation(): ReactNode {
  const lawns = useLiveQuery(observeLawns);
  if (!lawns) return null;
  const hasLawns = lawns.length > 0;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarDays}
        title="What to do this month"
        subtitle={hasLawns ? 'Choose a lawn to see its jobs' : 'Add your lawn for a plan that suits it'}
        onPress={() => router.navigate(hasLawns ? '/lawns' : '/lawns/new')}
      />
    </RowGroup>
  );
}

function TaskSummary({ lawnId }: { lawnId: string }): ReactNode {
  const plan = useLawnPlan(lawnId, 1);
  if (!plan) return null;
  const tasks = plan.months.flatMap((month) => month.tasks);
  return (
    <Section title="This month">
      <RowGroup>
        <ListRow
          title={plan.lawn.name}
          subtitle={tasks.length > MAX_TASK_COUNT ? `and ${tasks.length - MAX_TASK_COUNT} more` : undefined}
          onPress={() => router.navigate(`/lawns/${lawnId}`)}
        >
          <Column gap="xs" style={styles.tasks}>
            {tasks.slice(0, MAX_TASK_COUNT).map(({ id, kind, title }) => (
              <Row key={id}>
                <TaskIcon kind={kind} size={18} />
                <Text>{title}</Text>
              </Row>
            ))}
          </Column>
        </ListRow>
      </RowGroup>
    </Section>
  );
}

/** The active lawn's most time-critical tasks, for Home. */
export function ThisMonthCard(): ReactNode {
  const { activeLawnId } = useSettings();
  return activeLawnId ? <TaskSummary lawnId={activeLawnId} /> : <LawnInvitation />;
}

const styles = StyleSheet.create({ tasks: { marginVertical: SPACING.xs } });
