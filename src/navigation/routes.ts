import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryContent } from '../types/entry';

export type TabParamList = {
  Game: undefined;
  /** A new `resetToken` returns the screen to today and clears its filters. */
  Seasons: { resetToken: number } | undefined;
  /** Centres the map on the entry and opens its sheet. */
  Map: { entryId: string } | undefined;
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
  /** Edits `entryId`, resumes the stored draft, or starts a new entry from `preset`. */
  EntryEditor: {
    entryId?: string;
    resumeDraft?: boolean;
    preset?: Partial<EntryContent> & { listId?: string };
  };
  EntryDetail: { entryId: string };
  Lists: undefined;
  ListDetail: { listId: string };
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
