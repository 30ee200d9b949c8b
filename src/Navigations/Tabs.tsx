import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../Components';
import {RADIUS, SPACE, TYPE} from '../constant/tokens';
import {themedStyles, useAppSelector, usePalette} from '../hooks';
import {AccountScreen} from '../Screens/Account/AccountScreen';
import {ThreadListScreen} from '../Screens/Messages/ThreadListScreen';
import {TodayScreen} from '../Screens/Today/TodayScreen';
import type {TabParams} from './params';

const Bar = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 64;

type Glyph = 'today' | 'chatbubbles' | 'person';

function TabGlyph({
  glyph,
  focused,
}: {
  glyph: Glyph;
  focused: boolean;
}): ReactElement {
  const styles = useStyles();
  return focused ? (
    <>
      <View style={styles.marker} />
      <Icon name={glyph} size="lg" color="link" />
    </>
  ) : (
    <Icon name={`${glyph}-outline`} size="lg" color="muted" />
  );
}

function tab(glyph: Glyph, title: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused}) => <TabGlyph glyph={glyph} focused={focused} />,
  };
}

function badge(count: number, label: string): BottomTabNavigationOptions {
  return count > 0
    ? {tabBarBadge: count > 99 ? '99+' : count, tabBarAccessibilityLabel: label}
    : {};
}

export function Tabs(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const unread = useAppSelector(state => state.messages.unread);
  const failed = useAppSelector(state => state.sync.failed.length);
  return (
    <Bar.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // As in the system's own bars, whose height is fixed.
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
        tabBarIconStyle: styles.icon,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.label, styles.badge],
      }}>
      <Bar.Screen
        name="Today"
        component={TodayScreen}
        options={tab('today', t('common.today'))}
      />
      <Bar.Screen
        name="Messages"
        component={ThreadListScreen}
        options={{
          ...tab('chatbubbles', t('common.tabs.messages')),
          ...badge(unread, t('common.tabs.unread', {count: unread})),
        }}
      />
      <Bar.Screen
        name="Account"
        component={AccountScreen}
        options={{
          ...tab('person', t('account.title')),
          ...badge(failed, t('common.tabs.failed', {failed})),
        }}
      />
    </Bar.Navigator>
  );
}

const useStyles = themedStyles(colors => ({
  icon: {marginTop: SPACE.xs},
  // The weight is in the font's name. Android drops the font if asked for another.
  label: {...TYPE.label, fontWeight: 'normal'},
  badge: {start: '65%', end: 'auto'},
  marker: {
    position: 'absolute',
    top: -9,
    width: SPACE.xl,
    height: 3,
    borderRadius: RADIUS.tight,
    backgroundColor: colors.link,
  },
}));
