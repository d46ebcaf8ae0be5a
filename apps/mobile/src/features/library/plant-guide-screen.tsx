import {
  buildCareGuide,
  formatText,
  getCommonName,
  getTaxon,
  listCommonNames,
  type Taxon,
} from '@lawn/agronomy';
import { router, useLocalSearchParams } from 'expo-router';
import ListTree from 'lucide-react-native/icons/list-tree';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { CareGuideView } from '@/components/care-guide-view';
import { GrassPicker, type GrassChoice } from '@/components/grass-picker';
import { HazardCards } from '@/components/hazard-cards';
import { ActiveLawnPicker } from '@/components/lawn-picker';
import { NotFoundScreen } from '@/components/not-found-screen';
import { CategoryBadge } from '@/components/scan-badges';
import { createLawn, updateLawn } from '@/database/lawns';
import { useServices } from '@/services/services';
import { useLawnContext } from '@/state/lawn-context';
import { useSettings } from '@/state/use-settings';
import { Button, Card, Column, Heading, Screen, ScrollContent, Text } from '@/ui';

function PlantGuide({ taxon }: { taxon: Taxon }): ReactNode {
  const { database } = useServices();
  const { lawn, lawnContext } = useLawnContext(useSettings().activeLawnId);
  const { category, species } = taxon.guide;
  const name = getCommonName(taxon, lawnContext.country);
  const otherNames = listCommonNames(taxon).filter((otherName) => otherName !== name);
  const guide = buildCareGuide({
    taxonId: taxon.id,
    category,
    confidence: 'high',
    candidates: [],
    lawnContext,
  });

  function saveGrasses(choice: GrassChoice): Promise<unknown> {
    return lawn ? updateLawn(database, lawn.id, choice) : createLawn(database, choice);
  }

  return (
    <Screen title="Plant guide" actions={<ActiveLawnPicker />}>
      <ScrollContent>
        <Column gap="xs">
          <Heading variant="display">{name}</Heading>
          <Text variant="italic" color="textMuted">
            {taxon.scientificName}
          </Text>
          <CategoryBadge category={category} />
          {otherNames.length > 0 && (
            <Text variant="caption" color="textMuted">{`Also called ${otherNames.join(', ')}`}</Text>
          )}
        </Column>
        <HazardCards hazards={guide.hazards} />
        <CareGuideView
          guide={guide}
          grassQuestion={<GrassPicker value={lawn ?? null} onChange={saveGrasses} />}
        />
        {!taxon.species && species.length > 1 && (
          <Card title="Species in this guide" icon={ListTree}>
            {species.map((member) => (
              <Column key={member.id} gap="none">
                <Text variant="strong">{getCommonName(member, lawnContext.country)}</Text>
                <Text variant="italic" color="textMuted">
                  {member.scientificName}
                </Text>
                {member.distinction ? <Text>{formatText(member.distinction, lawnContext)}</Text> : null}
              </Column>
            ))}
          </Card>
        )}
        <Button
          label="Ask the expert"
          variant="secondary"
          icon={MessageCircle}
          onPress={() => router.navigate({ pathname: '/chat/new', params: { question: `${name}: ` } })}
        />
      </ScrollContent>
    </Screen>
  );
}

export function PlantGuideScreen(): ReactNode {
  const taxon = getTaxon(useLocalSearchParams<{ taxonId: string }>().taxonId);
  return taxon ? <PlantGuide taxon={taxon} /> : <NotFoundScreen />;
}
