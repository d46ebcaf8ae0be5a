import type { GuideCard, GuideList } from '@lawn/agronomy';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Scissors from 'lucide-react-native/icons/scissors';
import Shovel from 'lucide-react-native/icons/shovel';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  Column,
  createThemedStyles,
  Figure,
  Heading,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  useColors,
  type IconGlyph,
  type Tone,
} from '@/ui';

const CARD_ICONS: Record<GuideCard['id'], IconGlyph> = {
  identify: ScanSearch,
  remove: Shovel,
  treat: SprayCan,
  keep: Flower2,
  watering: Droplets,
  fertilizing: Sprout,
  mowing: Scissors,
  about: Info,
  advice: Lightbulb,
};

export const LIST_EMPHASES: Partial<Record<GuideList['tone'], { tone: Tone; icon: IconGlyph }>> = {
  positive: { tone: 'primary', icon: CircleCheck },
  caution: { tone: 'caution', icon: TriangleAlert },
  danger: { tone: 'danger', icon: Ban },
};

function GuideListView({ list }: { list: GuideList }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const emphasis = LIST_EMPHASES[list.tone];
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={list.title}
      style={
        emphasis
          ? [styles.emphasizedList, { backgroundColor: colors[`${emphasis.tone}Soft`] }]
          : styles.plainList
      }
    >
      <Row gap="xs">
        {emphasis && <Icon glyph={emphasis.icon} color={emphasis.tone} size={18} />}
        <Heading level={3} color={emphasis?.tone ?? 'textMuted'}>
          {list.title}
        </Heading>
      </Row>
      {list.items.map(({ title, text }, index) => (
        <View key={index}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{text}</Text>
        </View>
      ))}
    </Column>
  );
}

interface GuideCardViewProps {
  card: GuideCard;
  /** Shown between the paragraphs and the lists. */
  children?: ReactNode;
}

export function GuideCardView({ card, children }: GuideCardViewProps): ReactNode {
  return (
    <Card title={card.title} icon={CARD_ICONS[card.id]}>
      {card.figure && <Figure {...card.figure} />}
      {card.paragraphs.map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
      {children}
      {card.lists.map((list) => (
        <GuideListView key={list.title} list={list} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plainList: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.hairline },
  emphasizedList: { padding: SPACING.md, borderRadius: RADIUS.panel },
}));
