import { useEffect, useEffectEvent, useRef, type RefCallback, type RefObject } from 'react';
import { useFormState } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import type { EntryForm } from '../../services/editor/entryForm';
import { VALIDATED_FIELD_NAMES } from '../../services/editor/validateEntryForm';

interface ErrorScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the only child of the scroll view. */
  contentRef: RefObject<View | null>;
  /** Returns the ref for the view that contains the named fields. */
  registerSection(...fieldNames: (keyof EntryForm)[]): RefCallback<View>;
}

/** Scrolls to the first invalid field each time that Save is refused. */
export function useScrollToError(): ErrorScrolling {
  const { errors, submitCount } = useFormState<EntryForm>();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionsRef = useRef(new Map<keyof EntryForm, View | null>());

  const scrollToFirstError = useEffectEvent(() => {
    const fieldName = VALIDATED_FIELD_NAMES.find(name => errors[name]);
    if (fieldName && contentRef.current) {
      sectionsRef.current
        .get(fieldName)
        ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    }
  });

  useEffect(() => scrollToFirstError(), [submitCount]);

  return {
    scrollViewRef,
    contentRef,
    registerSection:
      (...fieldNames) =>
      view =>
        fieldNames.forEach(name => sectionsRef.current.set(name, view)),
  };
}
