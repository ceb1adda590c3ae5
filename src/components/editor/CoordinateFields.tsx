import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { COORDINATE_SYSTEMS } from '../../services/coordinates/parseCoordinatePair';
import {
  checkCoordinateTexts,
  getCoordinateTexts,
  setCoordinateSystem,
  setCoordinateText,
  splitPastedPair,
} from '../../services/editor/locationInput';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

const AXES = { wgs: ['lat', 'lon'], gk: ['gkE', 'gkN'] } as const;

/** The decimal pad of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinateFields(): ReactElement {
  const { t } = useTranslation();
  const { value: location, setValue, errorMessage } = useEntryField('location');
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const texts = getCoordinateTexts(location);
  const validities = checkCoordinateTexts(location);

  function changeText(axisIndex: number, text: string): void {
    const nextLocation = setCoordinateText(location, axisIndex, text);
    // A pair that is typed key by key is split only when the field loses focus.
    const isKeystroke = Math.abs(text.length - texts[axisIndex].length) === 1;
    setValue(isKeystroke ? nextLocation : splitPastedPair(nextLocation));
  }

  function isErrorVisible(axisIndex: number): boolean {
    const isComplete = texts[axisIndex] !== '' && axisIndex !== focusedIndex;
    return !validities[axisIndex] && (isComplete || !!errorMessage);
  }

  return (
    <>
      <SegmentedControl
        label={t('editor.location.system')}
        options={COORDINATE_SYSTEMS.map(value => ({
          value,
          label: t(`location.formats.${value}`),
        }))}
        value={location.system}
        onChange={system => setValue(setCoordinateSystem(location, system))}
      />
      {AXES[location.system].map((axis, axisIndex) => (
        <TextField
          key={axisIndex}
          label={t(`editor.fields.${axis}`)}
          value={texts[axisIndex]}
          onChangeText={text => changeText(axisIndex, text)}
          onFocus={() => setFocusedIndex(axisIndex)}
          onBlur={() => {
            setFocusedIndex(null);
            setValue(splitPastedPair(location));
          }}
          errorMessage={isErrorVisible(axisIndex) ? t(`editor.errors.${axis}`) : undefined}
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
        />
      ))}
      <AppText variant="caption" color="hintText">
        {t('editor.location.pasteHint')}
      </AppText>
    </>
  );
}
