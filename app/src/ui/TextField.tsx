import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createUseStyles, FONTS, RADIUS, SPACING, useTheme } from './theme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Inside a map sheet, which then rises with the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isInSheet,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="textSecondary" style={styles.inset}>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={isLabelHidden ? 1.3 : 2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.inset}>
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary" style={styles.inset}>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.xs },
  frame: {
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: 10,
    fontSize: 16,
    fontFamily: FONTS.regular,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
