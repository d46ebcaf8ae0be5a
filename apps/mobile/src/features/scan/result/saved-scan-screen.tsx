import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CareGuideView } from '@/components/care-guide-view';
import { GrassPicker } from '@/components/grass-picker';
import { LawnPicker } from '@/components/lawn-picker';
import { NotFoundScreen } from '@/components/not-found-screen';
import { upsertScanLawn } from '@/database/lawns';
import type { Scan } from '@/database/records';
import { observeScan, updateScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { useLawnContext } from '@/state/lawn-context';
import { buildScanGuide } from '@/state/scan-guide';
import { useLiveQuery } from '@/state/use-live-query';
import { Button, Card, formatDateTime, Icon, Row, RowGroup, Screen, SPACING, Text, Touchable } from '@/ui';
import { AlternativesCard, CorrectionNotice, openCorrection } from '../correction/correction-cards';
import { getNextViewInstruction } from '../next-view';
import { AdditionalViewRow, NextSteps } from './next-steps';
import { NoteSheet } from './note-sheet';
import { ResultLayout } from './result-layout';
import { ScanActions } from './scan-actions';
import { ScanPhotos } from './scan-photos';

function ScanContent({ scan, onEditNote }: { scan: Scan; onEditNote: () => void }): ReactNode {
  const { database } = useServices();
  const { lawn, lawnContext } = useLawnContext(scan.lawnId);
  const guide = useMemo(() => buildScanGuide(scan, lawnContext), [scan, lawnContext]);
  const assignLawn = (lawnId: string | null): Promise<void> => updateScan(database, scan.id, { lawnId });
  const grassQuestion = lawn !== undefined && (
    <>
      <GrassPicker value={lawn} onChange={(choice) => upsertScanLawn(database, scan.id, choice)} />
      {!lawn && (
        <LawnPicker label="Advice for" emptyLabel="No lawn chosen" lawnId={null} onChange={assignLawn} />
      )}
    </>
  );
  return (
    <ResultLayout
      scan={scan}
      hazards={guide.hazards}
      photo={<ScanPhotos scan={scan} />}
      badgeAction={
        <Button
          label="Not right?"
          variant="quiet"
          onPress={() => openCorrection(scan.id)}
          style={styles.badgeAction}
        />
      }
    >
      <Row wrap gap="none" justify="space-between" style={styles.details}>
        <Row gap="xs" style={styles.savedState}>
          <Icon glyph={Check} color="primary" size={16} />
          <Text variant="caption" color="textMuted">{`Saved · ${formatDateTime(scan.createdAt)}`}</Text>
        </Row>
        <LawnPicker label="Lawn" lawnId={scan.lawnId} onChange={assignLawn} />
      </Row>
      <CorrectionNotice scan={scan} />
      <NextSteps scan={scan} lawn={lawn} />
      {scan.note ? (
        <Card title="Your note" icon={NotebookPen}>
          <Touchable accessibilityHint="Edits the note" onPress={onEditNote} style={styles.note}>
            <Text>{scan.note}</Text>
          </Touchable>
        </Card>
      ) : null}
      <CareGuideView guide={guide} grassQuestion={grassQuestion}>
        <AlternativesCard scan={scan} lawnContext={lawnContext} />
        {scan.confidence === 'high' && getNextViewInstruction(scan) ? (
          <RowGroup>
            <AdditionalViewRow scan={scan} />
          </RowGroup>
        ) : null}
      </CareGuideView>
    </ResultLayout>
  );
}

/** Result and Scan detail. */
export function SavedScanScreen({ title, scanId }: { title: string; scanId: string | null }): ReactNode {
  const scan = useLiveQuery(observeScan, scanId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const editNote = (): void => setIsEditingNote(true);
  if (scan === undefined) return null;
  if (!scan) return <NotFoundScreen />;
  return (
    <Screen
      title={title}
      actions={<ScanActions scan={scan} />}
      footer={
        <Row align="stretch">
          <Button
            label={scan.note ? 'Edit note' : 'Add note'}
            variant="secondary"
            onPress={editNote}
            style={styles.noteButton}
          />
          <Button
            label="Ask the expert about this"
            variant={scan.confidence === 'low' ? 'secondary' : 'primary'}
            onPress={() => router.navigate({ pathname: '/chat/new', params: { scanId: scan.id } })}
            style={styles.chatButton}
          />
        </Row>
      }
    >
      <ScanContent scan={scan} onEditNote={editNote} />
      {isEditingNote && <NoteSheet scan={scan} onClose={() => setIsEditingNote(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badgeAction: { paddingHorizontal: 0 },
  details: { marginVertical: -SPACING.sm },
  savedState: { maxWidth: '100%', marginRight: SPACING.sm, paddingVertical: SPACING.xs },
  note: { marginVertical: -SPACING.sm },
  noteButton: { maxWidth: '32%', paddingHorizontal: SPACING.sm, flexGrow: 1 },
  chatButton: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
