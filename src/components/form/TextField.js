import {useImperativeHandle, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import useScrollToField from '../../hooks/useScrollToField';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FormField from './FormField';
import InputFrame from './InputFrame';

/**
 * Edits the string field `name` of `form`, the result of useForm. The return
 * key focuses `nextFieldName` when given. Other props go to AppTextInput.
 */
export default function TextField({
  form,
  name,
  label,
  hint,
  unit,
  right,
  nextFieldName,
  formatOnBlur,
  multiline = false,
  style,
  ...inputProps
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const scrollToField = useScrollToField();

  // An invalid field can have the focus already and be scrolled out of view.
  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      scrollToField(containerRef.current);
    },
  }));

  function handleFocus() {
    setIsFocused(true);
    scrollToField(containerRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    scrollToField(null);
    if (formatOnBlur) {
      field.onChange(formatOnBlur(field.value));
    }
    field.onBlur();
  }

  function handleLayout() {
    if (isFocused) {
      scrollToField(containerRef.current);
    }
  }

  const returnKeyProps = nextFieldName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextFieldName),
      }
    : {enterKeyHint: multiline ? 'enter' : 'done'};

  return (
    <FormField
      ref={containerRef}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      onLayout={handleLayout}
      style={style}>
      <InputFrame focused={isFocused} invalid={fieldState.invalid}>
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={fieldState.error?.message ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          multiline={multiline}
          style={[styles.input, multiline && styles.multilineInput]}
          {...returnKeyProps}
          {...inputProps}
        />
        {unit && (
          <AppText color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {right}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: spacing.md},
  multilineInput: {minHeight: sizes.multilineInput, textAlignVertical: 'top'},
  unit: {paddingRight: spacing.md},
});
