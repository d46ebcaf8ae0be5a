import type { TaskKind } from '@lawn/agronomy';
import Grip from 'lucide-react-native/icons/grip';
import Leaf from 'lucide-react-native/icons/leaf';
import Shovel from 'lucide-react-native/icons/shovel';
import Wheat from 'lucide-react-native/icons/wheat';
import { JOURNAL_KINDS } from '@/components/journal-entry-row';
import type { IconGlyph, Tone } from '@/ui';

export const TASK_KINDS: Record<TaskKind, { label: string; icon: IconGlyph; tone: Tone }> = {
  mow: { ...JOURNAL_KINDS.mowing, label: 'Mow' },
  water: { ...JOURNAL_KINDS.watering, label: 'Water' },
  feed: { ...JOURNAL_KINDS.feeding, label: 'Feed' },
  weed: { label: 'Weed', icon: Shovel, tone: 'weed' },
  seed: { label: 'Plant', icon: Wheat, tone: 'primary' },
  aerate: { label: 'Aerate', icon: Grip, tone: 'other' },
  other: { label: 'Other', icon: Leaf, tone: 'primary' },
};
