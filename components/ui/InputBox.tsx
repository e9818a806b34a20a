import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useContext, useRef, useState } from 'react';
import { Pressable, type TextInput, type TextInputProps, View } from 'react-native';
import { scaleLimit, size, useColors } from '@/shared/theme';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { InputContext } from './inputContext';
import { Text } from './Text';

interface InputBoxProps extends Pick<TextInputProps, 'inputMode' | 'placeholder' | 'selectTextOnFocus'> {
  /** Gives the test ids `field-<name>` and `error-<name>`. */
  name: string;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onLeave: () => void;
  unit?: string;
  /** Drawn in place of the unit, where the unit can change. */
  unitSwitch?: ReactNode;
  hint?: string;
  error?: string;
  /** Stands under the message, such as ways to mend the text. */
  children?: ReactNode;
}

export function FieldMessage({ name, children }: { name: string; children: string }): ReactNode {
  return (
    <View role="alert" style={useStyles().message}>
      <Icon of={CircleAlert} color="danger" size={size.inlineIcon} />
      <Text variant="label" weight="medium" color="danger" grow testID={`error-${name}`}>
        {children}
      </Text>
    </View>
  );
}

export function FieldHint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={useStyles().below}>
      {children}
    </Text>
  );
}

/** An outlined box with its label inside, above the text. The whole box takes the tap. */
export function InputBox({
  name,
  label,
  unit,
  unitSwitch,
  hint,
  error,
  onLeave,
  children,
  ...input
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { Input } = useContext(InputContext);
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}
      >
        <View style={styles.content}>
          <Text variant="label" color="textMuted" aria-hidden>
            {label}
          </Text>
          <View style={styles.valueLine}>
            <Input
              ref={inputRef}
              testID={`field-${name}`}
              aria-label={[label, unit, error].filter(Boolean).join(', ')}
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              maxFontSizeMultiplier={scaleLimit('value')}
              placeholderTextColor={colors.textMuted}
              style={styles.input}
              onFocus={() => setFocused(true)}
              onBlur={() => {
                setFocused(false);
                onLeave();
              }}
              {...input}
            />
            {unit !== undefined && !unitSwitch && (
              <Text color="textMuted" aria-hidden>
                {unit}
              </Text>
            )}
          </View>
        </View>
        {unitSwitch}
      </Pressable>
      {error !== undefined && <FieldMessage name={name}>{error}</FieldMessage>}
      {error === undefined && hint ? <FieldHint>{hint}</FieldHint> : null}
      {children}
    </View>
  );
}
