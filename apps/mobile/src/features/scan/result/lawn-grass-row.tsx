import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { describeLawnGrasses } from '@/components/describe-lawn-grasses';
import type { GrassChoice } from '@/components/grass-picker';
import { upsertScanLawn } from '@/database/lawns';
import type { Lawn } from '@/database/records';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { Button, ListRow, Sheet } from '@/ui';
import { isChoiceRecorded, mergeGrassChoices } from './lawn-grass-choice';

interface LawnGrassRowProps {
  scanId: string;
  lawn: Lawn | null;
  choice: GrassChoice;
}

/** "This is my lawn": records the scanned grass on the scan's lawn, or on a new one. */
export function LawnGrassRow({ scanId, lawn, choice }: LawnGrassRowProps): ReactNode {
  const { database } = useServices();
  const { country } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveGrasses(grasses: GrassChoice): Promise<void> {
    setIsSheetOpen(false);
    await upsertScanLawn(database, scanId, grasses);
  }

  if (lawn && isChoiceRecorded(lawn, choice)) {
    return (
      <ListRow
        icon={CircleCheck}
        title={`Grass saved to ${lawn.name}`}
        subtitle={describeLawnGrasses(lawn, country)}
        onPress={() => router.navigate(`/lawns/${lawn.id}`)}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={MapPin}
        title="This is my lawn"
        subtitle={
          choice.isGrassConfirmed
            ? 'Get weed advice that is safe for this grass.'
            : 'Get weed advice that is safe for every grass this could be.'
        }
        onPress={() => (lawn?.grassTaxonIds.length ? setIsSheetOpen(true) : saveGrasses(choice))}
      />
      {isSheetOpen && lawn && (
        <Sheet
          title={`Change the grass of ${lawn.name}?`}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <>
              <Button
                label="Add it to the mix"
                onPress={() => saveGrasses(mergeGrassChoices(lawn, choice))}
              />
              <Button
                label="Replace the saved grass"
                variant="secondary"
                onPress={() => saveGrasses(choice)}
              />
            </>
          }
        >
          <ScrollView>
            <ListRow title="Saved now" subtitle={describeLawnGrasses(lawn, country)} />
            <ListRow title="This scan" subtitle={describeLawnGrasses(choice, country)} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
