import { getDefaultUnits } from '@lawn/agronomy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/logo';
import { RegionFields, type RegionChoice } from '@/components/region-fields';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import {
  APP_NAME,
  Button,
  Card,
  Column,
  createThemedStyles,
  Heading,
  layoutStyles,
  MESSAGES,
  Section,
  SPACING,
  Stripes,
  Text,
} from '@/ui';

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { database } = useServices();
  const { country, subdivision, climate } = useSettings();
  const [region, setRegion] = useState<RegionChoice>({ country, subdivision, climate });

  function completeOnboarding(): Promise<void> {
    return updateSettings(database, {
      ...region,
      units: getDefaultUnits(region.country ?? undefined),
      onboardingDone: true,
    });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Stripes style={{ height: insets.top }} />
      <ScrollView>
        <Stripes>
          <Column align="center" gap="sm" style={[layoutStyles.contentWidth, styles.hero]}>
            <Logo size={72} />
            <Heading level={1} color="chalk">
              {APP_NAME}
            </Heading>
            <Text variant="heading" color="chalk" isCentered>
              Photograph a grass or weed. Get advice that suits your lawn.
            </Text>
          </Column>
        </Stripes>
        <Column gap="lg" style={[layoutStyles.contentWidth, styles.content]}>
          <Card title="Before you start" icon={ShieldCheck}>
            <Text>
              To answer you, we send your photos and questions to our server, with your region and grass type.
              It keeps none of them. Your scans, notes and chats stay on this device.
            </Text>
          </Card>
          <Section title="Where is your lawn? (optional)">
            <RegionFields value={region} onChange={setRegion} />
          </Section>
          <Text variant="caption" color="textMuted">
            {MESSAGES.disclaimer}
          </Text>
        </Column>
      </ScrollView>
      <View style={styles.footer}>
        <View style={[layoutStyles.contentWidth, styles.content]}>
          <Button label="Agree and start" onPress={completeOnboarding} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { padding: SPACING.xl },
  content: { padding: SPACING.lg },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
}));
