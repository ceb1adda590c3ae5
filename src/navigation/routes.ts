import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryPreset } from '../services/editor/loadEditorSession';
import type { EntryFilter } from '../services/entries/entryFilter';
import type { MediaItem } from '../services/media/mediaFiles';
import type { ShareableEntry } from '../services/media/shareEntry';

export type TabParamList = {
  Game: undefined;
  /** A new `resetToken` returns the screen to today and clears its filters. */
  Seasons: { resetToken: number } | undefined;
  /** Centres the map on the entry and opens its sheet. */
  Map: { entryId: string; panelKind?: 'entry' | 'wind' } | undefined;
  Weather: undefined;
  Regulations: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
};

export type StackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  SpeciesDetail: { speciesId: string };
  NotificationSettings: undefined;
  /** Edits the entry or unsaved draft `entryId`, or starts a new entry from `preset`. */
  EntryEditor: { entryId?: string; preset?: EntryPreset; capturedItem?: MediaItem };
  /** Passes its result to the editor's route as `capturedItem`. */
  Camera: { kind: MediaItem['kind']; editorRouteKey: string };
  MediaViewer: { entry: ShareableEntry; items: MediaItem[]; initialIndex: number };
  EntryDetail: { entryId: string };
  Lists: undefined;
  ListDetail: { listId: string };
  YearSummary: undefined;
  /** The entries behind one row of the summary. */
  SummaryEntries: { title: string; scopeLabel: string; filter: EntryFilter };
  /** `code` fills the join form in. */
  Group: { code?: string } | undefined;
  Settings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
