import type { MonthTask } from '@lawn/agronomy';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getScanName } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { Chip, Icon, ListRow, Row, SPACING, Text } from '@/ui';
import type { CalculatorId } from '../calculators/calculators-screen';
import { TASK_KINDS } from './task-kinds';
import type { LawnPlan } from './use-lawn-plan';

const CALCULATOR_LINKS: Record<MonthTask['id'], { calculator: CalculatorId; label: string }> = {
  feed: { calculator: 'fertilizer', label: 'How much fertiliser?' },
  water: { calculator: 'sprinkler', label: 'How long to water?' },
  sow: { calculator: 'seed', label: 'How much seed?' },
  'prepare-seedbed': { calculator: 'seed', label: 'How much seed?' },
};

interface TaskProps {
  task: MonthTask;
  plan: LawnPlan;
}

export function TaskIcon({ kind, size }: { kind: MonthTask['kind']; size?: number }): ReactNode {
  return <Icon glyph={TASK_KINDS[kind].icon} color={TASK_KINDS[kind].tone} size={size} />;
}

/** The text of a task, with links to the scans and the calculator that it needs. */
export function TaskDetails({ task, plan }: TaskProps): ReactNode {
  const { country } = useSettings();
  const link = CALCULATOR_LINKS[task.id];
  const scans = task.weedGuideIds?.flatMap((id) => plan.weedScanByGuideId.get(id) ?? []);
  return (
    <>
      <Text color="textMuted">{task.text}</Text>
      {(link ?? scans) && (
        <Row wrap style={styles.links}>
          {scans?.map((scan) => (
            <Chip
              key={scan.id}
              label={`${getScanName(scan, country)} scan`}
              icon={ScanSearch}
              onPress={() => router.navigate(`/scan/${scan.id}`)}
            />
          ))}
          {link && (
            <Chip
              label={link.label}
              icon={Calculator}
              onPress={() =>
                router.navigate(`/lawns/${plan.lawn.id}/calculators?calculator=${link.calculator}`)
              }
            />
          )}
        </Row>
      )}
    </>
  );
}

export function TaskRow({ task, plan }: TaskProps): ReactNode {
  return (
    <ListRow title={task.title} leading={<TaskIcon kind={task.kind} />} style={styles.row}>
      <TaskDetails task={task} plan={plan} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, links: { marginTop: SPACING.sm } });
