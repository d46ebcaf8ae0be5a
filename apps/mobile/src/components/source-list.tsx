import type { Source } from '@lawn/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/ui';

/** Links to the pages behind a piece of advice, collapsed at first. */
export function SourceList({ sources }: { sources: readonly Source[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (sources.length === 0) return null;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="xs">
          <Text variant="label" color="textMuted">{`Sources (${sources.length})`}</Text>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
        </Row>
      </Touchable>
      {isExpanded &&
        sources.map(({ title, url }) => (
          <Touchable key={url} role="link" onPress={() => Linking.openURL(url)}>
            <Row>
              <Icon glyph={ExternalLink} color="primary" size={16} />
              <Text variant="caption" color="primary">
                {title}
              </Text>
            </Row>
          </Touchable>
        ))}
    </View>
  );
}
