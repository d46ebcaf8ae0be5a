import dayjs from 'dayjs';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { updatePreference } from '@/database/preferences';
import { systemClock } from '@/platform/clock';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useToday } from '@/state/use-today';
import { Button, Card, ChoiceGroup, formatDate, Row, Text } from '@/ui';
import { DEVELOPER_OPTIONS, observeDeveloperOptions, type DeveloperOptions } from './developer-options';

const AI_MODE_OPTIONS: { value: DeveloperOptions['aiMode']; label: string }[] = [
  { value: 'real', label: 'Real server' },
  { value: 'grass', label: 'Fake: grass' },
  { value: 'weed', label: 'Fake: weed' },
  { value: 'low_confidence', label: 'Fake: low confidence' },
  { value: 'server_error', label: 'Fake: server error' },
];

export function DeveloperPanel(): ReactNode {
  const { database, clock } = useServices();
  const today = useToday();
  const options = useLiveQuery(observeDeveloperOptions);
  if (!options) return null;

  const updateOptions = (changes: Partial<DeveloperOptions>): Promise<void> =>
    updatePreference(database, DEVELOPER_OPTIONS, changes);

  function advanceClock(unit: 'day' | 'month'): Promise<void> {
    const targetTime = dayjs(clock.getTime()).add(1, unit).startOf('day').valueOf();
    return updateOptions({ clockOffsetMs: targetTime - systemClock.getTime() });
  }

  return (
    <Card title="Developer" icon={Wrench}>
      <ChoiceGroup
        label="AI client"
        options={AI_MODE_OPTIONS}
        value={options.aiMode}
        onChange={(aiMode) => updateOptions({ aiMode })}
      />
      <Text variant="label" color="textMuted">{`Clock: ${formatDate(today)}`}</Text>
      <Row wrap>
        <Button label="Skip to midnight" variant="secondary" onPress={() => advanceClock('day')} />
        <Button label="Skip a month" variant="secondary" onPress={() => advanceClock('month')} />
        <Button
          label="Reset clock"
          variant="secondary"
          disabled={options.clockOffsetMs === 0}
          onPress={() => updateOptions({ clockOffsetMs: 0 })}
        />
      </Row>
    </Card>
  );
}
