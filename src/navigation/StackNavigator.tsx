import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { DrawerNavigator } from './DrawerNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackParamList } from './routes';

const SpeciesDetailScreen = lazy(() => import('../screens/SpeciesDetailScreen'));
const NotificationSettingsScreen = lazy(() => import('../screens/NotificationSettingsScreen'));
const EntryEditorScreen = lazy(() => import('../screens/EntryEditorScreen'));
const CameraScreen = lazy(() => import('../screens/CameraScreen'));
const MediaViewerScreen = lazy(() => import('../screens/MediaViewerScreen'));
const EntryDetailScreen = lazy(() => import('../screens/EntryDetailScreen'));
const ListsScreen = lazy(() => import('../screens/ListsScreen'));
const ListDetailScreen = lazy(() => import('../screens/ListDetailScreen'));
const YearSummaryScreen = lazy(() => import('../screens/YearSummaryScreen'));
const SummaryEntriesScreen = lazy(() => import('../screens/SummaryEntriesScreen'));
const GroupScreen = lazy(() => import('../screens/GroupScreen'));
const SettingsScreen = lazy(() => import('../screens/SettingsScreen'));
const AboutScreen = lazy(() => import('../screens/AboutScreen'));

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={DrawerNavigator} />
      <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen
        name="EntryEditor"
        component={EntryEditorScreen}
        getId={({ params }) => params.entryId}
      />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="Lists" component={ListsScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
      <Stack.Screen name="SummaryEntries" component={SummaryEntriesScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
