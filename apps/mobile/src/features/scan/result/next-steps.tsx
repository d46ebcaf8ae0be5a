import { canNarrowDown } from '@lawn/agronomy';
import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import type { Lawn, Scan } from '@/database/records';
import { useIsOffline } from '@/platform/network';
import { Button, Column, ListRow, MESSAGES, RowGroup, showToast, Text } from '@/ui';
import { getNextViewInstruction } from '../next-view';
import { getScanGrassChoice } from './lawn-grass-choice';
import { LawnGrassRow } from './lawn-grass-row';
import { RescanBanner } from './rescan-banner';

const NARROW_DOWN_HINT = 'A few quick questions about the plant. Uses no scan.';
const DIAGNOSIS_QUESTION = 'My lawn has brown patches. What is causing them?';

/** Renders nothing when the scan accepts no further view. */
export function AdditionalViewRow({ scan }: { scan: Scan }): ReactNode {
  const isOffline = useIsOffline();
  const instruction = getNextViewInstruction(scan);
  if (!instruction) return null;

  function openCapture(): void {
    if (isOffline) showToast('error', MESSAGES.offline, 'Adding a photo needs a connection.');
    else router.navigate({ pathname: '/capture', params: { scanId: scan.id } });
  }
  return <ListRow icon={ImagePlus} title="Add another photo" subtitle={instruction} onPress={openCapture} />;
}

/** The ways to make a result surer or to act on it. `lawn` is undefined while it loads. */
export function NextSteps({ scan, lawn }: { scan: Scan; lawn: Lawn | null | undefined }): ReactNode {
  const hasAnswers = Object.keys(scan.traitAnswers).length > 0;
  const hasQuestions = !scan.isUserChosen && (hasAnswers || canNarrowDown(scan));
  const isLow = scan.confidence === 'low';
  const grassChoice = getScanGrassChoice(scan);
  const narrowDownLabel = hasAnswers ? 'Narrow it down again' : 'Narrow it down';
  const narrowDownHint = hasAnswers ? 'This result includes your answers.' : NARROW_DOWN_HINT;
  const openQuestions = (): void => router.navigate(`/scan/${scan.id}/narrow-down`);

  const rows = [
    hasQuestions && !isLow && (
      <ListRow
        key="questions"
        icon={ListChecks}
        title={narrowDownLabel}
        subtitle={narrowDownHint}
        onPress={openQuestions}
      />
    ),
    scan.confidence !== 'high' && getNextViewInstruction(scan) && (
      <AdditionalViewRow key="view" scan={scan} />
    ),
    grassChoice && lawn !== undefined && (
      <LawnGrassRow key="lawn" scanId={scan.id} lawn={lawn} choice={grassChoice} />
    ),
    scan.lawnCondition === 'patchy' && (
      <ListRow
        key="diagnosis"
        icon={Stethoscope}
        title="This lawn looks patchy"
        subtitle="A photo cannot show why. Work out the cause in chat."
        onPress={() =>
          router.navigate({
            pathname: '/chat/new',
            params: { scanId: scan.id, question: DIAGNOSIS_QUESTION },
          })
        }
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {hasQuestions && isLow && (
        <Column gap="xs">
          <Button label={narrowDownLabel} icon={ListChecks} onPress={openQuestions} />
          <Text variant="caption" color="textMuted" isCentered>
            {narrowDownHint}
          </Text>
        </Column>
      )}
      <RescanBanner scan={scan} />
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
    </>
  );
}
