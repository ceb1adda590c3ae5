import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { usePlatform } from '../../context/PlatformContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { EntryForm } from '../../services/editor/entryForm';
import { resolvePosition } from '../../services/editor/locationInput';
import { deleteCaptures, type MediaItem } from '../../services/media/mediaFiles';
import { useEntryField } from './useEntryField';
import { useEntryTitle } from './useEntryTitle';

type EditorScreenProps = StackScreenProps<'EntryEditor'>;

interface FormMedia {
  items: MediaItem[];
  openCamera(kind: MediaItem['kind']): void;
  openViewer(initialIndex: number): void;
  /** The file of a saved item stays until the entry is saved. */
  removeItem(item: MediaItem): void;
}

export function useFormMedia(savedMedia: readonly MediaItem[]): FormMedia {
  const { fileSystem } = usePlatform();
  const navigation = useNavigation<EditorScreenProps['navigation']>();
  const route = useRoute<EditorScreenProps['route']>();
  const { getValues, setValue } = useFormContext<EntryForm>();
  const getEntryTitle = useEntryTitle();
  const capturedMedia = useEntryField('capturedMedia').value;
  const removedMediaIds = useEntryField('removedMediaIds').value;
  const items = [...savedMedia.filter(({ id }) => !removedMediaIds.includes(id)), ...capturedMedia];
  const { capturedItem } = route.params;

  useEffect(() => {
    if (capturedItem) {
      const otherItems = getValues('capturedMedia').filter(({ id }) => id !== capturedItem.id);
      setValue('capturedMedia', [...otherItems, capturedItem]);
      navigation.setParams({ capturedItem: undefined });
    }
  }, [capturedItem, getValues, navigation, setValue]);

  return {
    items,
    openCamera: kind => navigation.navigate('Camera', { kind, editorRouteKey: route.key }),
    openViewer(initialIndex) {
      const form = getValues();
      const { lat = null, lon = null } = resolvePosition(form.location) ?? {};
      const title = getEntryTitle(form);
      const entry = { title, speciesId: form.speciesId, occurredAt: form.occurredAt, lat, lon };
      navigation.navigate('MediaViewer', { entry, items, initialIndex });
    },
    removeItem(item) {
      if (savedMedia.some(({ id }) => id === item.id)) {
        setValue('removedMediaIds', [...removedMediaIds, item.id]);
      } else {
        setValue(
          'capturedMedia',
          capturedMedia.filter(({ id }) => id !== item.id),
        );
        void deleteCaptures(fileSystem, [item]);
      }
    },
  };
}
