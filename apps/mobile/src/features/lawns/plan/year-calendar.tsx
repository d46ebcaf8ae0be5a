import { formatList, type PlanMonth, type TaskKind } from '@lawn/agronomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, createThemedStyles, RADIUS, Row, Text, useColors } from '@/ui';
import { TASK_KINDS } from './task-kinds';

const CALENDAR_KINDS: TaskKind[] = ['mow', 'water', 'feed', 'weed', 'seed', 'aerate'];
/** Twelve columns cannot reflow. The list below the calendar has the same content at any text size. */
const MAX_FONT_SCALE = 1.2;

function KindRow({ kind, months }: { kind: TaskKind; months: PlanMonth[] }): ReactNode {
  const styles = useStyles();
  const { label, tone } = TASK_KINDS[kind];
  const dueStyle = { backgroundColor: useColors()[tone] };
  const dueMonths = months.filter(({ tasks }) => tasks.some((task) => task.kind === kind));
  if (dueMonths.length === 0) return null;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${label}: ${formatList(dueMonths.map(({ name }) => name))}`}
      style={styles.row}
    >
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      {months.map((month) => (
        <View key={month.name} style={[styles.cell, dueMonths.includes(month) ? dueStyle : styles.idle]} />
      ))}
    </Row>
  );
}

/** A grid of task kinds by month. The first of `months` is marked as the current one. */
export function YearCalendar({ title, months }: { title: string; months: PlanMonth[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card title={title}>
      <Column gap="sm">
        <Row aria-hidden style={styles.row}>
          <View style={styles.label} />
          {months.map(({ name }, index) => (
            <View key={name} style={[styles.cell, index === 0 && styles.current]}>
              <Text
                variant="label"
                color={index === 0 ? 'onFlag' : 'textMuted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
              >
                {name[0]}
              </Text>
            </View>
          ))}
        </Row>
        {CALENDAR_KINDS.map((kind) => (
          <KindRow key={kind} kind={kind} months={months} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2 },
  label: { width: 60, flexShrink: 0 },
  cell: { flex: 1, height: 24, justifyContent: 'center', borderRadius: RADIUS.badge },
  idle: { backgroundColor: colors.surfaceMuted },
  current: { backgroundColor: colors.flag },
}));
