import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { overlayStore } from '../overlayStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_ICONS = {
  index: 'map',
  bids: 'pricetags',
  earnings: 'wallet',
  profile: 'person',
} as const;

/** At this window width the longest label, in Tamil, fills its tab without any font scaling. */
const MIN_WINDOW_WIDTH = 320;

type TabName = keyof typeof TAB_ICONS;

function isTabName(routeName: string): routeName is TabName {
  return routeName in TAB_ICONS;
}

/** Use as `<Tabs tabBar={(props) => <TabBar {...props} />}>`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  // Home's main action is directly above the bar, so its toasts stay at the top.
  const hasRoomForToast = useIsFocused() && state.routes[state.index]?.name !== 'index';

  useEffect(() => {
    if (!hasRoomForToast) return undefined;
    overlayStore.setState({ toastBottomOffset: height });
    return () => overlayStore.setState({ toastBottomOffset: null });
  }, [hasRoomForToast, height]);

  function selectTab(key: string, name: TabName): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(
        ({ key, name }, index) =>
          isTabName(name) && (
            <Tab
              key={key}
              name={name}
              badge={descriptors[key]?.options.tabBarBadge}
              isSelected={index === state.index}
              onPress={() => selectTab(key, name)}
            />
          ),
      )}
    </View>
  );
}

interface TabProps {
  name: TabName;
  badge?: number | string;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, badge, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const icon = TAB_ICONS[name];
  const maxLabelScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('tabs.withBadge', { tab: label, badge }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? 'onAccent' : 'textSecondary'}
        />
        {Boolean(badge) && (
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxLabelScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 32,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: 0,
    alignItems: 'center',
    minWidth: 21,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
