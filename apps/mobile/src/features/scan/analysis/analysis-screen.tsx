import { Redirect, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useIsOffline } from '@/platform/network';
import { useServices } from '@/services/services';
import {
  Button,
  Column,
  describeError,
  Icon,
  layoutStyles,
  MESSAGES,
  navigateBack,
  Row,
  Screen,
  SPACING,
  Text,
  useColors,
} from '@/ui';
import { CornerMarks } from '../corner-marks';
import { saveForLater } from '../pending/save-for-later';
import { JobPhoto } from './job-photo';
import { useScanJob, type ScanJob } from './scan-job';
import { useAnalysis, type AnalysisFailure } from './use-analysis';

interface AnalysisProgressProps {
  loadingProgress: number | null;
  onCancel: () => void;
}

/** Cancel is off centre, where the second tap of a double tap on the shutter cannot hit it. */
function AnalysisProgress({ loadingProgress, onCancel }: AnalysisProgressProps): ReactNode {
  const [title, text] =
    loadingProgress === null
      ? ['Identifying your plant…', 'This takes a few seconds.']
      : [
          `Getting ready… ${Math.floor(loadingProgress * 100)}%`,
          'The server is loading its models. Your photo is next.',
        ];
  return (
    <Row gap="md" style={styles.progress}>
      <ActivityIndicator aria-label="Analysing your photo" size="large" color={useColors().primary} />
      <Column fill gap="none" aria-live="polite">
        <Text variant="button" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      </Column>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Row>
  );
}

function FailureMessage({ failure }: { failure: AnalysisFailure }): ReactNode {
  const isOffline = useIsOffline();
  const [title, text] =
    failure.status === 'quota_exceeded'
      ? ['No free scans left today', 'Save this photo for later, and analyse it after midnight.']
      : [isOffline ? MESSAGES.offline : describeError(failure.error), 'This did not use up a scan.'];
  return (
    <Column accessible role="alert" gap="sm" align="center" style={styles.message}>
      <Icon glyph={CircleAlert} color="caution" size={36} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {text}
      </Text>
    </Column>
  );
}

function JobAnalysis({ job }: { job: ScanJob }): ReactNode {
  const services = useServices();
  const { state, retryAnalysis, cancelAnalysis } = useAnalysis(job);
  const isRunning = state.status === 'running';

  function discardAnalysis(): void {
    cancelAnalysis();
    if (job.kind === 'new') router.replace('/capture');
    else navigateBack();
  }

  const failureActions = (
    <>
      <Button label="Retry" icon={RotateCw} onPress={retryAnalysis} />
      <Row wrap>
        {job.kind === 'new' && (
          <Button
            label="Save for later"
            variant="secondary"
            onPress={async () => saveForLater(services, job.scan, await job.photo)}
            style={styles.grow}
          />
        )}
        <Button label="Cancel" variant="secondary" onPress={discardAnalysis} style={styles.grow} />
      </Row>
    </>
  );
  return (
    <Screen
      title="Analysing"
      onBack={discardAnalysis}
      footer={
        isRunning ? (
          <AnalysisProgress loadingProgress={state.loadingProgress} onCancel={discardAnalysis} />
        ) : (
          failureActions
        )
      }
    >
      <ScrollView contentContainerStyle={[layoutStyles.contentWidth, styles.grow]}>
        <View style={styles.photo}>
          <JobPhoto job={job} />
          <CornerMarks />
        </View>
        {!isRunning && <FailureMessage failure={state} />}
      </ScrollView>
    </Screen>
  );
}

export function AnalysisScreen(): ReactNode {
  const job = useScanJob();
  return job ? <JobAnalysis job={job} /> : <Redirect href="/capture" />;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 140 },
  progress: { paddingVertical: SPACING.md },
  message: { padding: SPACING.xl },
});
