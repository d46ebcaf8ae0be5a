import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/logo';
import {
  APP_NAME,
  Column,
  createThemedStyles,
  Heading,
  IconButton,
  layoutStyles,
  navigateBack,
  Row,
  SPACING,
  Stripes,
  Text,
} from '@/ui';

interface PaywallLayoutProps {
  headline: string;
  detail: string;
  children: ReactNode;
}

/** Unlike the header of a Screen, the headline scrolls away, so that large text leaves room for the plans. */
export function PaywallLayout({ headline, detail, children }: PaywallLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stripes style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[layoutStyles.contentWidth, styles.titleRow]}>
        <IconButton label="Close" icon={X} color="chalk" onPress={navigateBack} />
        <Heading level={1} variant="heading" color="chalk">{`${APP_NAME} Premium`}</Heading>
      </Row>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Column align="center" gap="sm" style={[layoutStyles.contentWidth, styles.hero]}>
          <Logo size={72} />
          <Heading variant="title" color="chalk" isCentered>
            {headline}
          </Heading>
          <Text variant="button" color="chalkMuted" isCentered>
            {detail}
          </Text>
        </Column>
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>
          <Column gap="lg" style={[layoutStyles.contentWidth, styles.bodyContent]}>
            {children}
          </Column>
        </View>
      </ScrollView>
    </Stripes>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titleRow: { minHeight: 56, padding: SPACING.xs },
  scrollContent: { flexGrow: 1 },
  hero: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  body: { flexGrow: 1, backgroundColor: colors.background },
  bodyContent: { padding: SPACING.lg },
}));
