import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Button, RowGroup, Section } from '@/ui';
import { TaskRow } from './task-row';
import { useLawnPlan } from './use-lawn-plan';

export function MonthSection({ lawnId }: { lawnId: string }): ReactNode {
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
        {plan.months[0]?.tasks.map((task) => (
          <TaskRow key={task.id} task={task} plan={plan} />
        ))}
      </RowGroup>
    </Section>
  );
}
