import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SnackbarOutletContext } from '../../context/SnackbarContext';
import { useRequiredContext } from '../../context/useRequiredContext';

/** Displays the snackbar inside the focused screen's layout, where it covers no control. */
export function SnackbarOutlet(): ReactElement | null {
  const { snackbar, registerOutlet } = useRequiredContext(SnackbarOutletContext, 'SnackbarHost');
  useFocusEffect(registerOutlet);
  return useIsFocused() ? snackbar : null;
}
