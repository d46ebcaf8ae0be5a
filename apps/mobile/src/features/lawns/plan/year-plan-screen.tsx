import type { PlanMonth } from '@lawn/agronomy';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/not-found-screen';
import { RegionFields } from '@/components/region-fields';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { Banner, Column, RowGroup, Screen, ScrollContent, Text } from '@/ui';
import { ReminderSetting } from '../reminders/reminder-setting';
import { useRouteLawn } from '../use-route-lawn';
import { ExpandableRow } from './expandable-row';
import { TaskRow } from './task-row';
import { useLawnPlan, type LawnPlan } from './use-lawn-plan';
import { YearCalendar } from './year-calendar';

function ClimatePrompt(): ReactNode {
  const { database } = useServices();
  return (
    <Banner tone="caution" icon={MapPin} title="Where are you?">
      <Text>These months are a rough guide until we know your climate.</Text>
      <RegionFields value={useSettings()} onChange={(region) => updateSettings(database, region)} />
    </Banner>
  );
}

function MonthPanel({ month, plan }: { month: PlanMonth; plan: LawnPlan }): ReactNode {
  const isCurrent = month === plan.months[0];
  return (
    <RowGroup>
      <ExpandableRow
        title={isCurrent ? `${month.name} · this month` : month.name}
        summary={month.tasks.map(({ title }) => title).join(' · ')}
        isInitiallyExpanded={isCurrent}
      >
        {month.tasks.map((task) => (
          <TaskRow key={task.id} task={task} plan={plan} />
        ))}
      </ExpandableRow>
    </RowGroup>
  );
}

function YearPlan({ lawnId }: { lawnId: string }): ReactNode {
  const plan = useLawnPlan(lawnId);
  if (!plan) return null;
  return (
    <>
      <YearCalendar title={plan.lawn.name} months={plan.months} />
      <ReminderSetting />
      <Column gap="sm">
        {plan.months.map((month) => (
          <MonthPanel key={month.startDate} month={month} plan={plan} />
        ))}
      </Column>
    </>
  );
}

export function YearPlanScreen(): ReactNode {
  const { lawn, lawnContext } = useRouteLawn();
  if (!lawn) return lawn === null && <NotFoundScreen />;
  return (
    <Screen title="Year plan">
      <ScrollContent>
        {!lawnContext.climate && <ClimatePrompt />}
        <YearPlan lawnId={lawn.id} />
      </ScrollContent>
    </Screen>
  );
}
