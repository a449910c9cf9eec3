import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Image, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { ScrollColumn } from '@/ui/ScrollColumn';

const SECTIONS = [
  { title: 'about.limits', paragraphs: ['report.disclaimer', 'dispersant.noAuthorisation'] },
  {
    title: 'trajectory.forward.title',
    paragraphs: [
      'trajectory.method.drift',
      'trajectory.method.tide',
      'about.spread',
      'trajectory.method.shore',
    ],
  },
  { title: 'quantify.reportTitle', paragraphs: ['quantify.method'] },
  { title: 'dispersant.reportTitle', paragraphs: ['dispersant.method', 'dispersant.theoretical'] },
  { title: 'about.privacy', paragraphs: ['about.privacyText'] },
  {
    title: 'about.credits',
    paragraphs: ['about.shorelineCredit', 'about.methodCredit', 'about.softwareCredit'],
  },
] as const;

export function AboutScreen() {
  const { t } = useFormatter();
  const { hues } = useColors();
  return (
    <Screen title={t('about.title')} onBack={router.back}>
      <ScrollColumn isFocusable>
        <View style={styles.identity}>
          <Image
            aria-hidden
            source={require('@/assets/images/logo.png')}
            tintColor={hues.trajectory}
            style={styles.logo}
          />
          <AppText variant="screenTitle">Sillage</AppText>
          <AppText style={layout.centeredText}>{t('about.tagline')}</AppText>
          <AppText testID="about.version" variant="caption">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        {SECTIONS.map(({ title, paragraphs }) => (
          <Group key={title} title={t(title)}>
            <View style={layout.panel}>
              {paragraphs.map((key) => (
                <AppText key={key} selectable>
                  {t(key)}
                </AppText>
              ))}
            </View>
          </Group>
        ))}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4 },
  logo: { width: 88, height: 88 },
});
