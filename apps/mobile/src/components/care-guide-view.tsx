import type { BuiltCareGuide, GuideCard } from '@lawn/agronomy';
import Leaf from 'lucide-react-native/icons/leaf';
import Shovel from 'lucide-react-native/icons/shovel';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Button, Card, Heading } from '@/ui';
import { BulletList } from './bullet-list';
import { GuideCardView } from './guide-card-view';
import { SourceList } from './source-list';

export const GUIDE_SECTION_TITLES = { prevention: 'Stop it coming back', removal: 'Not the grass you want?' };

interface CareGuideViewProps {
  guide: Pick<BuiltCareGuide, 'features' | 'cards' | 'sources'>;
  /** Shown in the Treat card: the control that sets the lawn's grass. */
  grassQuestion?: ReactNode;
  /** Shown after the main cards. */
  children?: ReactNode;
}

/** The features, cards and sources of a guide. Its hazards go in HazardCards, at the top of the screen. */
export function CareGuideView({
  guide: { features, cards, sources },
  grassQuestion,
  children,
}: CareGuideViewProps): ReactNode {
  const [isRemovalShown, setIsRemovalShown] = useState(false);
  // The cards start below the fold, so the first frame omits them.
  const areCardsRendered = useDeferredValue(true, false);
  const featureCard = features.length > 0 && (
    <Card title="Distinguishing features" icon={Leaf}>
      <BulletList items={features} />
    </Card>
  );
  if (!areCardsRendered) return featureCard;

  const renderCards = (section: GuideCard['section']): ReactNode[] =>
    cards
      .filter((card) => card.section === section)
      .map((card) => (
        <GuideCardView key={card.id} card={card}>
          {card.id === 'treat' && grassQuestion}
        </GuideCardView>
      ));
  const preventionCards = renderCards('prevention');
  const removalCards = renderCards('removal');
  return (
    <>
      {featureCard}
      {renderCards('main')}
      {children}
      {preventionCards.length > 0 && <Heading>{GUIDE_SECTION_TITLES.prevention}</Heading>}
      {preventionCards}
      {removalCards.length > 0 && <Heading>{GUIDE_SECTION_TITLES.removal}</Heading>}
      {removalCards.length > 0 && !isRemovalShown ? (
        <Button
          label="How to remove it"
          variant="secondary"
          icon={Shovel}
          onPress={() => setIsRemovalShown(true)}
        />
      ) : (
        removalCards
      )}
      <SourceList sources={sources} />
    </>
  );
}
