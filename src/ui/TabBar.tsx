import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { tintColor, type ModuleName } from '@/hooks/palettes';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';

import { AppText } from './AppText';
import { Icon, MODULE_ICONS } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

/** The width that the five French labels need, in multiples of the font size. */
const LABELS_WIDTH_EM = 26;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useFormatter();
  const colors = useColors();
  const fontSize = Math.min(15, useWindowDimensions().width / LABELS_WIDTH_EM);

  const tabs = state.routes.map((route, index) => {
    const module = (route.name === 'index' ? 'convert' : route.name) as ModuleName;
    // The router adds routes of its own, such as +not-found.
    if (!(module in MODULE_ICONS)) return null;
    const isSelected = index === state.index;
    const color = isSelected ? colors.hues[module] : colors.textFaint;
    const label = t(`tabs.${module}`);

    function selectTab() {
      // A nested stack listens to tabPress and returns to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={label}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        testID={`tab.${module}`}
        onPress={selectTab}
        style={[layout.target, styles.tab]}
      >
        <View style={[styles.indicator, isSelected && { backgroundColor: tintColor(color) }]}>
          <Icon
            name={isSelected ? MODULE_ICONS[module] : `${MODULE_ICONS[module]}-outline`}
            color={color}
          />
        </View>
        <AppText
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { color, fontSize }]}
        >
          {label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', paddingHorizontal: 2 },
  tab: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: 6 },
  indicator: { paddingHorizontal: 15, paddingVertical: 3, borderRadius: 14, overflow: 'hidden' },
  label: { letterSpacing: -0.3 },
});
