import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, RowGroup, Section, SPACING } from '@/ui';
import { ExpandableRow } from './expandable-row';
import { TaskDetails, TaskIcon } from './task-row';
import { useLawnPlan } from './use-lawn-plan';

export function MonthSection({ lawnId }: { lawnId: string }): ReactNode {
  const styles = useStyles();
  const plan = useLawnPlan(lawnId, 1);
  if (!plan) return null;
  return (
    <Section
      title="This month"
      action={
        <Button
          label="Year plan"
          variant="quiet"
          icon={CalendarDays}
          onPress={() => router.navigate(`/lawns/${lawnId}/plan`)}
        />
      }
    >
      <RowGroup>
        {plan.months[0]?.tasks.map((task, index) => (
          <ExpandableRow
            key={task.id}
            title={task.title}
            leading={<TaskIcon kind={task.kind} />}
            isInitiallyExpanded={index === 0}
          >
            <View style={styles.details}>
              <TaskDetails task={task} plan={plan} />
            </View>
          </ExpandableRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { padding: SPACING.lg, paddingTop: 0, borderBottomWidth: 1, borderColor: colors.hairline },
}));
