import { getCommonName, getPrevalence, GRASS_GUIDES, type GrassGuide } from '@lawn/agronomy';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Lawn } from '@/database/records';
import { useSettings } from '@/state/use-settings';
import { Button, ListRow, OptionRow, RowGroup, Sheet, SheetBody, Text } from '@/ui';
import { describeLawnGrasses } from './describe-lawn-grasses';

export type GrassChoice = Pick<Lawn, 'grassTaxonIds' | 'isGrassConfirmed'>;

const QUESTION = 'Which grass is your lawn?';

interface GrassPickerProps {
  value: GrassChoice | null;
  onChange: (choice: GrassChoice) => unknown;
}

function listGrassesByPrevalence(country?: string): GrassGuide[] {
  return [...GRASS_GUIDES].sort(
    (first, second) => getPrevalence({ guide: second }, country) - getPrevalence({ guide: first }, country),
  );
}

function GrassSheet({ value, onChange, onClose }: GrassPickerProps & { onClose: () => void }): ReactNode {
  const country = useSettings().country ?? undefined;
  const [selectedIds, setSelectedIds] = useState(value?.grassTaxonIds ?? []);

  function toggleGrass(id: string): void {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  async function saveChoice(): Promise<void> {
    await onChange({ grassTaxonIds: selectedIds, isGrassConfirmed: selectedIds.length > 0 });
    onClose();
  }

  return (
    <Sheet title={QUESTION} onClose={onClose} footer={<Button label="Done" onPress={saveChoice} />}>
      <ScrollView>
        <SheetBody>
          <Text color="textMuted">Tick every grass in it. Many lawns are a mix.</Text>
        </SheetBody>
        <OptionRow
          role="checkbox"
          title="Not sure"
          subtitle="Scan the lawn itself to find out"
          isSelected={selectedIds.length === 0}
          onPress={() => setSelectedIds([])}
        />
        {listGrassesByPrevalence(country).map((grass) => (
          <OptionRow
            key={grass.id}
            role="checkbox"
            title={getCommonName(grass, country)}
            subtitle={`${grass.scientificName} · ${grass.growthSeason}-season`}
            isSelected={selectedIds.includes(grass.id)}
            onPress={() => toggleGrass(grass.id)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

/** Shows a lawn's grasses, and opens a multiple choice to change them. */
export function GrassPicker(props: GrassPickerProps): ReactNode {
  const { country } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <RowGroup>
      <ListRow
        title={QUESTION}
        subtitle={describeLawnGrasses(props.value, country)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GrassSheet {...props} onClose={() => setIsOpen(false)} />}
    </RowGroup>
  );
}
