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

function AnalysisProgress({ loadingProgress }: { loadingProgress: number | null }): ReactNode {
  return (
    <Column gap="sm" align="center" aria-live="polite">
      <ActivityIndicator aria-label="Analysing your photo" size="large" color={useColors().primary} />
      <Text variant="heading" isCentered>
        {loadingProgress === null
          ? 'Identifying your plant…'
          : `Getting ready… ${Math.floor(loadingProgress * 100)}%`}
      </Text>
      <Text color="textMuted" isCentered>
        {loadingProgress === null
          ? 'This usually takes a few seconds.'
          : 'The server is loading its models. Your photo will be analysed as soon as it finishes.'}
      </Text>
    </Column>
  );
}

function FailureMessage({ failure }: { failure: AnalysisFailure }): ReactNode {
  const isOffline = useIsOffline();
  const [title, text] =
    failure.status === 'quota_exceeded'
      ? ['No free scans left today', 'Save this photo for later, and analyse it after midnight.']
      : [isOffline ? MESSAGES.offline : describeError(failure.error), 'This did not use up a scan.'];
  return (
    <Column accessible role="alert" gap="sm" align="center">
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

  return (
    <Screen
      title="Analysing"
      onBack={discardAnalysis}
      footer={
        <>
          {!isRunning && <Button label="Retry" icon={RotateCw} onPress={retryAnalysis} />}
          <Row wrap>
            {!isRunning && job.kind === 'new' && (
              <Button
                label="Save for later"
                variant="secondary"
                onPress={() => saveForLater(services, job.scan, job.photo)}
                style={styles.grow}
              />
            )}
            <Button label="Cancel" variant="secondary" onPress={discardAnalysis} style={styles.grow} />
          </Row>
        </>
      }
    >
      <ScrollView contentContainerStyle={[layoutStyles.contentWidth, styles.grow]}>
        <View style={styles.photo}>
          <JobPhoto job={job} />
          <CornerMarks />
        </View>
        <View style={styles.message}>
          {isRunning ? (
            <AnalysisProgress loadingProgress={state.loadingProgress} />
          ) : (
            <FailureMessage failure={state} />
          )}
        </View>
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
  message: { padding: SPACING.xl },
});
