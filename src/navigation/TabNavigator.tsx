import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { lazy, type ReactElement } from 'react';
import SeasonsScreen from '../screens/SeasonsScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const GameScreen = lazy(() => import('../screens/GameScreen'));
const MapScreen = lazy(() => import('../screens/MapScreen'));
const WeatherScreen = lazy(() => import('../screens/WeatherScreen'));
const RegulationsScreen = lazy(() => import('../screens/RegulationsScreen'));

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Seasons"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Game" component={GameScreen} />
      <Tab.Screen name="Seasons" component={SeasonsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Weather" component={WeatherScreen} />
      <Tab.Screen name="Regulations" component={RegulationsScreen} />
    </Tab.Navigator>
  );
}
