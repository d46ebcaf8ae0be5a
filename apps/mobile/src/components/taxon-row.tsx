import { getCommonName, type Taxon } from '@lawn/agronomy';
import { isDanger } from '@lawn/contract';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '@/state/use-settings';
import { EmptyState, Icon, ListRow, Row, SPACING, Text, type PressHandler } from '@/ui';
import { CategoryBadge } from './scan-badges';

interface TaxonRowProps {
  taxon: Taxon;
  subtitle?: string;
  onPress: PressHandler;
}

export function TaxonRow({ taxon, ...props }: TaxonRowProps): ReactNode {
  const { category, hazards } = taxon.guide;
  return (
    <ListRow {...props} title={getCommonName(taxon, useSettings().country ?? undefined)}>
      <Row wrap style={styles.badges}>
        <CategoryBadge category={category} />
        <Text variant="italic" color="textMuted">
          {taxon.scientificName}
        </Text>
        {hazards.some(isDanger) && (
          <Row gap="xs">
            <Icon glyph={OctagonAlert} color="danger" size={16} />
            <Text variant="label" color="danger">
              Danger
            </Text>
          </Row>
        )}
      </Row>
    </ListRow>
  );
}

export function NoMatchingTaxon(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No plant by that name"
      text="Try fewer letters, or another of its names."
    />
  );
}

const styles = StyleSheet.create({ badges: { marginVertical: SPACING.xs } });
